import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import TabScreen from '../../components/layout/TabScreen';
import { selectForecastSummary } from '../../store/summarySelectors';
import { selectHasSeries } from '../../store/timelineSelectors';
import { createScopedScreen } from '../debts/createScopedScreen';
import DebtDashboard from '../debts/dashboard/DebtDashboard';
import DashboardBanners from './DashboardBanners';
import ProjectionCard from './ProjectionCard';
import TodaySection from './TodaySection';
import UpcomingSection from './UpcomingSection';
import UsualDifferenceCards from './UsualDifferenceCards';
import WeekSummaryCard from './WeekSummaryCard';

/** This week's figures, the notices, the chart, today's items, and the next payday and bills. */
function DashboardScreen({ navigation }) {
    const { t } = useTranslation();
    const summary = useSelector(selectForecastSummary);
    const { week, hasIncome } = summary;
    const hasSeries = useSelector(selectHasSeries);

    return (
        <TabScreen title={t('tabs.dashboard')}>
            <ScreenScrollView>
                <WeekSummaryCard summary={summary} />
                <DashboardBanners summary={summary} />
                <UsualDifferenceCards />
                {!hasIncome && (
                    <EmptyState
                        icon="wallet-outline"
                        title={t('dashboard.noIncome')}
                        action={{
                            label: t('series.types.income.add'),
                            onPress: () => navigation.navigate('SeriesEditor', { type: 'income' }),
                        }}
                    />
                )}
                {hasSeries && <ProjectionCard />}
                <TodaySection week={week} />
                <UpcomingSection summary={summary} />
            </ScreenScrollView>
        </TabScreen>
    );
}

export default createScopedScreen(DashboardScreen, DebtDashboard);
