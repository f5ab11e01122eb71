import { useMemo, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import BalanceChart from '../../components/chart/BalanceChart';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectScopeMinimum } from '../../store/selectors';
import { selectChartRange } from '../../store/summarySelectors';

const DAY_COUNTS = [30, 90, 365];
const DEFAULT_DAY_COUNT = 90;
const CHART_HEIGHT = 124;

/** The balance over a range of the user's choice, with its paydays and its lowest point. */
function ProjectionCard() {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
    const { fromDate, toDate, balances, lowest, paydays } = useSelector((state) =>
        selectChartRange(state, dayCount),
    );
    const minimumBalance = useSelector(selectScopeMinimum);
    const series = useMemo(
        () => [
            {
                label: t('dashboard.balance'),
                values: balances,
                color: 'balanceLine',
                hasFill: true,
            },
        ],
        [balances, t],
    );
    const lowestDate = formatDate(lowest.date, 'monthDay');
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <AppText variant="caption" style={styles.lowest}>
                    <Trans
                        i18nKey={
                            lowest.date === fromDate ? 'dashboard.lowestToday' : 'dashboard.lowest'
                        }
                        values={{ date: lowestDate }}
                        components={{
                            amount: (
                                <Amount variant="captionStrong" value={lowest.balance} isBalance />
                            ),
                        }}
                    />
                </AppText>
                <SegmentedControl
                    isCompact
                    label={t('chart.horizon')}
                    options={DAY_COUNTS.map((value) => ({
                        value,
                        label: t(`dashboard.ranges.${value}.label`),
                        accessibilityLabel: t(`dashboard.ranges.${value}.name`),
                    }))}
                    value={dayCount}
                    onChange={setDayCount}
                />
            </View>
            <BalanceChart
                fromDate={fromDate}
                series={series}
                height={CHART_HEIGHT}
                minimum={minimumBalance}
                paydays={paydays}
                markerDate={lowest.date}
                summary={t('dashboard.chartSummary', {
                    range: t(`dashboard.ranges.${dayCount}.name`),
                    firstBalance: formatMoney(balances[0]),
                    lastBalance: formatMoney(balances[balances.length - 1]),
                    lastDate: formatDate(toDate, 'monthDay'),
                    lowestBalance: formatMoney(lowest.balance),
                    lowestDate,
                })}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: SPACING.sm - 2, paddingBottom: SPACING.sm + SPACING.xs },
    // Text that lacks room moves under the control, which stays in place when the range changes.
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap-reverse',
        justifyContent: 'flex-end',
        alignItems: 'center',
        columnGap: SPACING.sm,
    },
    lowest: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
});

export default ProjectionCard;
