import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import BalanceChart from '../../components/chart/BalanceChart';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** The balance over the next 90 days, with its lowest point. */
function ProjectionCard({ projection: { fromDate, toDate, balances, lowest } }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const lowestDate = formatDate(lowest.date, 'monthDay');
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <AppText role="heading" variant="label">
                    {t('dashboard.next90Days')}
                </AppText>
                <AppText testID="lowest-in-90-days" variant="caption">
                    {t('dashboard.lowest')}{' '}
                    <Amount variant="captionStrong" value={lowest.balance} isBalance />{' '}
                    {t('dashboard.onDate', { date: lowestDate })}
                </AppText>
            </View>
            <BalanceChart
                fromDate={fromDate}
                series={[
                    {
                        label: t('dashboard.balance'),
                        values: balances,
                        color: 'balanceLine',
                        hasFill: true,
                    },
                ]}
                height={110}
                markerDate={lowest.date}
                summary={t('dashboard.chartSummary', {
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
    card: { gap: SPACING.sm, paddingVertical: SPACING.md },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
    },
});

export default ProjectionCard;
