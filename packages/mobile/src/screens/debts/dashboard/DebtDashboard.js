import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import TabScreen from '../../../components/layout/TabScreen';
import { SPACING } from '../../../constants/theme';
import { getOwedAmount } from '../../../forecast';
import { selectDebtPayment, selectDebtSummary } from '../../../store/debtSelectors';
import { selectScope } from '../../../store/selectors';
import UsualDifferenceCards from '../../dashboard/UsualDifferenceCards';
import OwedChart from '../OwedChart';
import ComingUpSection from './ComingUpSection';
import OwedCard from './OwedCard';

const MIN_CHART_DAY_COUNT = 90;
const NO_PAYOFF_DAY_COUNT = 5 * 365;

/** Lists what is owed on each day of the chart, which runs to the payoff if there is one. */
function listOwedAmounts({ balances, payoffDate }, isPaidInFull) {
    const payoffDayCount =
        payoffDate === null ? NO_PAYOFF_DAY_COUNT : balances.findIndex((balance) => balance >= 0);
    const dayCount = Math.max(isPaidInFull ? 0 : payoffDayCount, MIN_CHART_DAY_COUNT);
    return balances.slice(0, dayCount + 1).map(getOwedAmount);
}

/** The Dashboard of a card or loan. */
function DebtDashboard() {
    const { t } = useTranslation();
    const { account } = useSelector(selectScope);
    const summary = useSelector(selectDebtSummary);
    const payment = useSelector((state) => selectDebtPayment(state, account.id));
    const isPaidInFull = payment?.next?.links.paymentRule === 'statement';
    const owedAmounts = useMemo(
        () => listOwedAmounts(summary, isPaidInFull),
        [summary, isPaidInFull],
    );
    return (
        <TabScreen title={t('tabs.dashboard')}>
            <ScreenScrollView>
                <OwedCard {...{ account, payment, summary, isPaidInFull }} />
                <UsualDifferenceCards />
                {owedAmounts.some((amount) => amount > 0) && (
                    <Card style={styles.chartCard}>
                        <OwedChart owedAmounts={owedAmounts} height={112} />
                    </Card>
                )}
                <ComingUpSection />
            </ScreenScrollView>
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    chartCard: { paddingVertical: SPACING.sm + SPACING.xs },
});

export default DebtDashboard;
