import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HeroAmount from '../../components/HeroAmount';
import SplitBar from '../../components/SplitBar';
import PeriodTotals from '../../components/timeline/PeriodTotals';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { splitPay } from './splitPay';

function listTotals(cycle) {
    const { pay, bills, allocations, transfers, balanceUpdates } = cycle;
    return [
        {
            name: 'pay',
            labelKey: 'payCycle.pay',
            value: pay,
            color: 'income',
            isOptional: cycle.isBeforeFirstPayday,
        },
        { name: 'bills', labelKey: 'payCycle.bills', value: -bills },
        { name: 'setAside', labelKey: 'payCycle.setAside', value: -allocations, color: 'savings' },
        {
            name: 'transfers',
            labelKey: 'payCycle.transfers',
            value: transfers,
            color: 'transfer',
            isOptional: true,
        },
        {
            name: 'balanceUpdates',
            labelKey: 'timeline.balanceUpdates',
            value: balanceUpdates,
            isOptional: true,
        },
    ];
}

/** What is left of a cycle's pay, and where the rest goes. Before the first payday, only its totals. */
function CycleSummary({ cycle }) {
    const { t } = useTranslation();
    const { formatDateRange, formatMoney } = useFormatters();
    const { fromDate, toDate, leftOver, openingBalance } = cycle;
    if (cycle.isBeforeFirstPayday) {
        return <PeriodTotals totals={listTotals(cycle)} />;
    }
    const shortfallKey =
        openingBalance >= -leftOver ? 'payCycle.shortfallCovered' : 'payCycle.shortfallUncovered';
    return (
        <View style={styles.summary}>
            <View accessible>
                <AppText variant="label">{t('payCycle.leftOver')}</AppText>
                {/* The key keeps a recycled card from animating and announcing another cycle's figure. */}
                <HeroAmount
                    key={fromDate}
                    label={`${formatDateRange(fromDate, toDate)}, ${t('payCycle.leftOver')}`}
                    value={leftOver}
                    maxFontSize={32}
                    testID="leftOver"
                />
            </View>
            <SplitBar segments={splitPay(cycle)} />
            {leftOver < 0 && openingBalance > 0 && (
                <AppText variant="caption" color="warning">
                    {t(shortfallKey, { amount: formatMoney(openingBalance) })}
                </AppText>
            )}
            <PeriodTotals totals={listTotals(cycle)} />
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.sm },
});

export default CycleSummary;
