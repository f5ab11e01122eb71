import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ScreenList from '../../components/layout/ScreenList';
import TabScreen from '../../components/layout/TabScreen';
import Section from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { selectSavingsProjection } from '../../store/savingsSelectors';
import GoalCard from './GoalCard';
import GrowthControl from './GrowthControl';
import SavingsChartCard from './SavingsChartCard';
import YearTable from './YearTable';

const DEFAULT_YEAR_COUNT = 5;

/** The Long-Term Savings tab: the projection, the goals and the table by year. */
function SavingsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [yearCount, setYearCount] = useState(DEFAULT_YEAR_COUNT);
    const [trialRatePct, setTrialRatePct] = useState(null);
    const projection = useSelector((state) =>
        selectSavingsProjection(state, yearCount, trialRatePct),
    );
    const { goals, years } = projection;
    const newGoalAction = {
        label: t('savings.newGoal'),
        icon: 'add',
        onPress: () => navigation.navigate('GoalEditor'),
    };

    return (
        <TabScreen title={t('savings.title')}>
            <ScreenList
                data={goals}
                keyExtractor={({ goalId }) => goalId}
                initialNumToRender={3}
                renderItem={({ item }) => <GoalCard progress={item} style={styles.goal} />}
                ListHeaderComponentStyle={[styles.header, goals.length === 0 && styles.goal]}
                ListHeaderComponent={
                    <>
                        <SavingsChartCard projection={projection} onYearCountChange={setYearCount}>
                            <GrowthControl
                                goalRates={goals.map(({ goal }) => goal.growthRatePct)}
                                onChange={setTrialRatePct}
                            />
                        </SavingsChartCard>
                        <Section
                            title={t('savings.goals')}
                            action={goals.length > 0 && newGoalAction}
                        >
                            {goals.length === 0 && (
                                <EmptyState
                                    icon="flag-outline"
                                    title={t('savings.noGoals')}
                                    action={newGoalAction}
                                />
                            )}
                        </Section>
                    </>
                }
                ListFooterComponent={<YearTable years={years} />}
            />
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.xs },
    goal: { marginBottom: SPACING.sm + SPACING.xs },
});

export default SavingsScreen;
