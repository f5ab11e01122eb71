import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ItemTile from '../../components/ItemTile';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import { RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectExpensesById, selectGoalSeries } from '../../store/savingsSelectors';
import { selectAccountById, selectScope } from '../../store/selectors';
import { selectLocale } from '../../store/sessionSlice';
import { describeGoal } from './describeGoal';

/** One of the `goals` of selectSavingsProjection. A tap on its heading opens its editor. */
function GoalCard({ progress, trialRatePct, style }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const { goal, savedAmount, percentage, isReached } = progress;
    const { id: goalId, accountId, name, icon } = goal;
    const locale = useSelector(selectLocale);
    const expensesById = useSelector(selectExpensesById);
    const { allocations, bills } = useSelector((state) => selectGoalSeries(state, goalId));
    const accountName = useSelector((state) =>
        selectScope(state).account ? null : selectAccountById(state, accountId)?.name,
    );
    const context = { allocations, bills, expensesById, formatters, locale, trialRatePct };
    const subtitleParts = [
        t('goal.savedOfTarget', {
            saved: formatters.formatMoney(savedAmount),
            target: formatters.formatMoney(goal.target),
        }),
        bills.length > 0 && t('goal.paysBills', { count: bills.length }),
        accountName,
    ];

    return (
        <Card testID="goal-card" style={[styles.card, style]}>
            <ListRow
                leading={<ItemTile icon={icon} name={name} type="goal" />}
                title={name}
                subtitle={subtitleParts.filter(Boolean).join(' · ')}
                trailing={<AppText variant="title">{percentage}%</AppText>}
                onPress={() => navigation.navigate('GoalEditor', { goalId })}
            />
            <ProgressBar percentage={percentage} />
            <View style={styles.footer}>
                <View accessible style={styles.lines}>
                    {describeGoal(progress, context).map(({ text, color }) => (
                        <AppText key={text} variant="caption" color={color}>
                            {text}
                        </AppText>
                    ))}
                </View>
                <Button
                    variant="link"
                    label={t('goal.update')}
                    aria-label={t('goal.updateTitle', { name })}
                    onPress={() => navigation.navigate('GoalUpdate', { goalId })}
                />
            </View>
            {allocations.length === 0 && !isReached && (
                <Button
                    variant="secondary"
                    icon="add"
                    label={t('goal.addAllocation')}
                    aria-label={t('goal.addAllocationTo', { name })}
                    style={styles.addButton}
                    onPress={() =>
                        navigation.navigate('SeriesEditor', {
                            type: 'allocation',
                            goalId,
                            accountId,
                        })
                    }
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: 0,
        paddingHorizontal: SPACING.md,
        paddingTop: SPACING.xs,
        paddingBottom: 0,
        borderRadius: RADII.group,
    },
    footer: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
    // The padding centres the first line on the link beside it.
    lines: { flex: 1, gap: 2, paddingVertical: SPACING.md - 3 },
    addButton: { marginBottom: SPACING.md },
});

export default GoalCard;
