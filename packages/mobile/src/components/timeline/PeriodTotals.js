import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Stat from '../Stat';

/**
 * The signed totals of a period, three to a line where they fit. Each of `totals` is `{name,
 * labelKey, value, color?, isOptional?}`, and an optional one is left out while it is zero.
 */
function PeriodTotals({ totals }) {
    const { t } = useTranslation();
    return (
        <View style={styles.totals}>
            {totals
                .filter(({ value, isOptional }) => value !== 0 || !isOptional)
                .map(({ name, labelKey, value, color }) => (
                    <Stat
                        key={name}
                        label={t(labelKey)}
                        value={value}
                        color={value === 0 ? 'textSecondary' : color}
                        showPlus
                        style={styles.total}
                        testID={name}
                    />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    totals: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACING.sm,
        rowGap: SPACING.xs + 2,
    },
    total: { minWidth: '30%', maxWidth: '100%' },
});

export default PeriodTotals;
