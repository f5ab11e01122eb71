import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import TabScreen from '../../components/layout/TabScreen';
import { selectForecastSummary } from '../../store/summarySelectors';
import NextBillsSection from './NextBillsSection';
import NextPaydaySection from './NextPaydaySection';
import ProjectionCard from './ProjectionCard';
import TodaySection from './TodaySection';
import WeekSummaryCard from './WeekSummaryCard';

/** This week's figures, today's items, the next 90 days, the next payday and the next bills. */
function DashboardScreen({ navigation }) {
    const { t } = useTranslation();
    const summary = useSelector(selectForecastSummary);
    const { week, hasIncome, nextPayday, nextBills, projection } = summary;

    return (
        <TabScreen title={t('tabs.dashboard')}>
            <ScreenScrollView>
                <WeekSummaryCard summary={summary} />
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
                <TodaySection week={week} />
                {(hasIncome || nextBills.length > 0) && <ProjectionCard projection={projection} />}
                {hasIncome && <NextPaydaySection payday={nextPayday} />}
                <NextBillsSection bills={nextBills} />
            </ScreenScrollView>
        </TabScreen>
    );
}

export default DashboardScreen;
