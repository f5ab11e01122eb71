import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import BalanceChart from '../../components/chart/BalanceChart';
import LegendItem from '../../components/chart/LegendItem';
import HeroAmount from '../../components/HeroAmount';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectScopeMinimum } from '../../store/selectors';
import YearCountControl from './YearCountControl';

/**
 * The savings at the horizon, or the balance when there are none, with the chart and the horizon
 * picker. `children` follow the picker.
 */
function SavingsChartCard({ projection, onYearCountChange, children }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const minimumBalance = useSelector(selectScopeMinimum);
    const { fromDate, toDate, balances, savings, years, hasSavings } = projection;
    const { closingBalance, closingSavings } = years[years.length - 1];
    const title = t(hasSavings ? 'savings.savingsIn' : 'savings.balanceIn', {
        count: years.length,
    });
    const savingsLine = { label: t('savings.savings'), color: 'savings' };
    const balanceLine = { label: t('savings.balance'), color: 'balanceLine', isDashed: hasSavings };
    const series = [
        hasSavings && { ...savingsLine, values: savings, hasFill: true, isBalance: false },
        { ...balanceLine, values: balances, hasFill: !hasSavings },
    ].filter(Boolean);
    const summaries = series.map(({ label, values }) =>
        t('savings.lineSummary', {
            label,
            start: formatMoney(values[0]),
            end: formatMoney(values[values.length - 1]),
        }),
    );

    return (
        <Card style={[styles.card, children && styles.cardWithFooter]}>
            <View>
                <AppText role="heading" variant="label">
                    {title}
                </AppText>
                {hasSavings ? (
                    <>
                        <HeroAmount
                            label={title}
                            testID="projected-savings"
                            value={closingSavings}
                        />
                        <View style={styles.legend}>
                            <LegendItem {...savingsLine} />
                            <LegendItem {...balanceLine}>
                                <Amount isBalance variant="caption" value={closingBalance} />
                            </LegendItem>
                        </View>
                    </>
                ) : (
                    <HeroAmount
                        label={title}
                        isBalance
                        testID="projected-balance"
                        value={closingBalance}
                    />
                )}
            </View>
            <BalanceChart
                fromDate={fromDate}
                series={series}
                height={150}
                minimum={minimumBalance}
                summary={t('savings.chartSummary', {
                    date: formatDate(toDate, 'monthDayYear'),
                    lines: summaries.join(' '),
                })}
            />
            <View>
                <YearCountControl value={years.length} onChange={onYearCountChange} />
                {children}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    cardWithFooter: { paddingBottom: SPACING.xs },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});

export default SavingsChartCard;
