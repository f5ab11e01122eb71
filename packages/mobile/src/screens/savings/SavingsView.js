import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ScreenList from '../../components/layout/ScreenList';
import Section from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRelatedDebts } from '../../store/debtSelectors';
import { selectSavingsProjection } from '../../store/savingsSelectors';
import { selectScopeAccounts } from '../../store/selectors';
import UsualDifferenceCard from '../balance/UsualDifferenceCard';
import OwedProjectionCard from '../debts/OwedProjectionCard';
import GoalCard from './GoalCard';
import GrowthControl from './GrowthControl';
import SavingsChartCard from './SavingsChartCard';
import YearTable from './YearTable';

/** The projection of the active scope, its goals and the table by year. */
function SavingsView({ yearCount, onYearCountChange }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const scopeAccounts = useSelector(selectScopeAccounts);
    // A card's difference reaches the projection through its payments.
    const accounts = Array.from(new Set([...scopeAccounts, ...useSelector(selectRelatedDebts)]));
    const [trialRatePct, setTrialRatePct] = useState(null);
    const projection = useSelector((state) =>
        selectSavingsProjection(state, yearCount, trialRatePct),
    );
    const { goals, years, hasSavings, lastIncomeDate } = projection;
    const goalRates = goals.map(({ goal }) => goal.growthRatePct);
    const newGoalAction = {
        label: t('savings.newGoal'),
        icon: 'add',
        onPress: () => navigation.navigate('GoalEditor'),
    };

    return (
        <ScreenList
            data={goals}
            extraData={trialRatePct}
            keyExtractor={({ goalId }) => goalId}
            initialNumToRender={3}
            renderItem={({ item }) => (
                <GoalCard progress={item} trialRatePct={trialRatePct} style={styles.goal} />
            )}
            ListHeaderComponentStyle={[styles.header, goals.length === 0 && styles.goal]}
            ListHeaderComponent={
                <>
                    <SavingsChartCard projection={projection} onYearCountChange={onYearCountChange}>
                        {/* A trial stays in view, so that it can be reset. */}
                        {(hasSavings || trialRatePct !== null) && (
                            <GrowthControl
                                highestGoalRatePct={Math.max(0, ...goalRates)}
                                onChange={setTrialRatePct}
                            />
                        )}
                    </SavingsChartCard>
                    {lastIncomeDate && (
                        <Banner
                            message={t('savings.noIncomeAfter', {
                                date: formatDate(lastIncomeDate, 'monthDayYear'),
                            })}
                        />
                    )}
                    {accounts.map((account) => (
                        <UsualDifferenceCard key={account.id} account={account} />
                    ))}
                    <Section title={t('savings.goals')} action={goals.length > 0 && newGoalAction}>
                        {goals.length === 0 && (
                            <EmptyState
                                icon="flag-outline"
                                iconColor="savings"
                                title={t('savings.noGoals')}
                                action={newGoalAction}
                            />
                        )}
                    </Section>
                </>
            }
            ListFooterComponent={
                <>
                    <OwedProjectionCard yearCount={yearCount} style={styles.goal} />
                    <YearTable years={years} hasSavings={hasSavings} />
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.sm + SPACING.xs },
    goal: { marginBottom: SPACING.sm + SPACING.xs },
});

export default SavingsView;
