import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import BalanceChart from '../../components/chart/BalanceChart';
import LegendItem from '../../components/chart/LegendItem';
import HeroAmount from '../../components/HeroAmount';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const YEAR_COUNTS = [1, 2, 3, 5, 10];

/** The savings at the horizon, the chart and the horizon picker. `children` follow the picker. */
function SavingsChartCard({ projection, onYearCountChange, children }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const { fromDate, toDate, balances, savings, years } = projection;
    const { closingBalance, closingSavings } = years[years.length - 1];
    const savingsLine = { label: t('savings.savings'), color: 'savings' };
    const balanceLine = { label: t('savings.balance'), color: 'balanceLine', isDashed: true };

    return (
        <Card style={styles.card}>
            <View>
                <AppText role="heading" variant="label">
                    {t('savings.savingsIn', { count: years.length })}
                </AppText>
                <HeroAmount testID="projected-savings" value={closingSavings} />
                <View style={styles.legend}>
                    <LegendItem {...savingsLine} />
                    <LegendItem {...balanceLine}>
                        <Amount isBalance variant="captionStrong" value={closingBalance} />
                    </LegendItem>
                </View>
            </View>
            <View style={styles.chart}>
                <BalanceChart
                    fromDate={fromDate}
                    series={[
                        { ...savingsLine, values: savings, hasFill: true },
                        { ...balanceLine, values: balances },
                    ]}
                    height={150}
                    summary={t('savings.chartSummary', {
                        date: formatDate(toDate, 'monthDayYear'),
                        startSavings: formatMoney(savings[0]),
                        endSavings: formatMoney(closingSavings),
                        startBalance: formatMoney(balances[0]),
                        endBalance: formatMoney(closingBalance),
                    })}
                />
                <AppText variant="small">{t('chart.bandCaption')}</AppText>
            </View>
            <View>
                <SegmentedControl
                    label={t('chart.horizon')}
                    options={YEAR_COUNTS.map((count) => ({
                        value: count,
                        label: t('savings.yearsShort', { count }),
                        accessibilityLabel: t('savings.years', { count }),
                    }))}
                    value={years.length}
                    onChange={onYearCountChange}
                />
                {children}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: SPACING.xs },
    chart: { gap: SPACING.xs },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});

export default SavingsChartCard;
