import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A choice among a few `options`, each `{value, label, accessibilityLabel?}`, on one line. */
function SegmentedControl({ label, options, value, onChange, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.accessibilityLabel ?? option.label}
                        aria-checked={isSelected}
                        style={styles.segment}
                        onPress={() => onChange(option.value)}
                    >
                        <View style={[styles.content, isSelected && styles.selected]}>
                            <AppText
                                variant="row"
                                color={isSelected ? COLORS.text : COLORS.textSecondary}
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                style={styles.label}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', borderRadius: RADII.list, backgroundColor: COLORS.well },
    segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.input + 1,
    },
    selected: { backgroundColor: COLORS.accentTint },
    label: { fontSize: 14, textAlign: 'center' },
});

export default SegmentedControl;
