import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Chip from '../Chip';

/**
 * The years or months of a DatePicker, four to a row. Each of `periods` is
 * `{startDate, label, accessibilityLabel?, testID, isSelected, disabled}`.
 */
function PeriodGrid({ label, periods, onSelect }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {periods.map(({ startDate, accessibilityLabel, ...chipProps }) => (
                <Chip
                    key={startDate}
                    {...chipProps}
                    role="radio"
                    aria-label={accessibilityLabel ?? chipProps.label}
                    aria-checked={chipProps.isSelected}
                    style={styles.chip}
                    onPress={() => onSelect(startDate)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {
        flexGrow: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'stretch',
        gap: SPACING.sm,
        paddingVertical: SPACING.sm,
    },
    chip: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0 },
});

export default PeriodGrid;
