import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import TabScreen from '../../components/layout/TabScreen';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { selectOutlook } from '../../store/outlookSelectors';
import ProjectionCard from './ProjectionCard';
import UpcomingRow from './UpcomingRow';
import WeekSummaryCard from './WeekSummaryCard';

/** Rows shown for a payday that several sources share. The Income list has them all. */
const MAX_PAYDAY_ROW_COUNT = 3;

function renderEntries(entries) {
    return entries.map((entry) => <UpcomingRow key={entry.id} entry={entry} />);
}

/** This week's figures, the next 90 days, the next payday and the next bills. */
function DashboardScreen({ navigation }) {
    const { t } = useTranslation();
    const outlook = useSelector(selectOutlook);
    const { hasIncome, nextPayday, nextBills, projection } = outlook;
    const addSeries = (type) => navigation.navigate('SeriesEditor', { type });
    const openList = (type) => navigation.navigate('SeriesList', { type });

    return (
        <TabScreen title={t('tabs.dashboard')}>
            <ScreenScrollView>
                <WeekSummaryCard outlook={outlook} />
                {!hasIncome && (
                    <EmptyState
                        icon="wallet-outline"
                        title={t('dashboard.noIncome')}
                        action={{
                            label: t('dashboard.addIncome'),
                            onPress: () => addSeries('income'),
                        }}
                    />
                )}
                {(hasIncome || nextBills.length > 0) && <ProjectionCard projection={projection} />}
                {hasIncome && (
                    <Section
                        title={t('dashboard.nextPayday')}
                        action={{ label: t('dashboard.income'), onPress: () => openList('income') }}
                    >
                        <ListGroup testID="next-payday">
                            {nextPayday ? (
                                renderEntries(nextPayday.entries.slice(0, MAX_PAYDAY_ROW_COUNT))
                            ) : (
                                <ListRow
                                    icon="add"
                                    title={t('dashboard.addIncome')}
                                    subtitle={t('dashboard.noPayday')}
                                    onPress={() => addSeries('income')}
                                />
                            )}
                        </ListGroup>
                    </Section>
                )}
                <Section
                    title={t('dashboard.nextBills')}
                    action={{ label: t('dashboard.seeAll'), onPress: () => openList('bill') }}
                >
                    <ListGroup testID="next-bills">
                        {nextBills.length > 0 ? (
                            renderEntries(nextBills)
                        ) : (
                            <ListRow
                                icon="add"
                                aria-label={t('series.types.bill.add')}
                                title={t('series.types.bill.add')}
                                subtitle={t('dashboard.noBills')}
                                onPress={() => addSeries('bill')}
                            />
                        )}
                    </ListGroup>
                </Section>
            </ScreenScrollView>
        </TabScreen>
    );
}

export default DashboardScreen;
