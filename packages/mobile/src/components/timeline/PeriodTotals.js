import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Stat from '../Stat';

/**
 * The signed totals of a period, in two or three columns where they fit. Each of `totals` is
 * `{name, labelKey, value, color?, isOptional?}`, and an optional one is left out while it is zero.
 */
function PeriodTotals({ totals }) {
    const { t } = useTranslation();
    const shownTotals = totals.filter(({ value, isOptional }) => value !== 0 || !isOptional);
    // Three columns would leave the last of four totals alone on its line.
    const hasTwoColumns = shownTotals.length === 4;
    return (
        <View style={styles.totals}>
            {shownTotals.map(({ name, labelKey, value, color }) => (
                <Stat
                    key={name}
                    label={t(labelKey)}
                    value={value}
                    color={value === 0 ? 'textSecondary' : color}
                    showPlus
                    style={[styles.total, hasTwoColumns && styles.wideTotal]}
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
    wideTotal: { minWidth: '48%' },
});

export default PeriodTotals;
