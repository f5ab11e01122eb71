import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { i18n } from '../../locales/i18n';
import { selectAccountById, selectScope } from '../../store/selectors';

function describeReachDate({ isReached, reachDate }, { formatDate }) {
    if (isReached) {
        return i18n.t('goal.reached');
    }
    return reachDate
        ? i18n.t('goal.reachDate', { date: formatDate(reachDate, 'monthDayYear') })
        : i18n.t('goal.notWithinHorizon');
}

function describeTargetDate({ goal, isReached, monthlyAmount }, { formatDate, formatMoney }) {
    if (isReached || goal.targetDate === null) {
        return null;
    }
    const date = formatDate(goal.targetDate, 'monthDayYear');
    if (monthlyAmount === null) {
        return i18n.t('goal.targetDatePassed', { date });
    }
    return monthlyAmount === 0
        ? i18n.t('goal.reachedByGrowth', { date })
        : i18n.t('goal.monthlyAmount', { date, amount: formatMoney(monthlyAmount) });
}

/** A goal's `progress`, from selectSavingsProjection. A tap opens its editor. */
function GoalCard({ progress, style }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const { goal, savedAmount, percentage, isReached, allocationIds, billNames } = progress;
    const accountName = useSelector((state) =>
        selectScope(state).account ? null : selectAccountById(state, goal.accountId)?.name,
    );
    const details = [
        describeTargetDate(progress, formatters),
        billNames.length > 0 && t('goal.paysBills', { names: billNames.join(', ') }),
        accountName && t('goal.inAccount', { name: accountName }),
    ].filter(Boolean);

    function addAllocation() {
        const { id: goalId, accountId } = goal;
        navigation.navigate('SeriesEditor', { type: 'allocation', goalId, accountId });
    }

    return (
        <Card style={[styles.card, style]}>
            <Touchable
                style={styles.summary}
                onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
            >
                <ListRow
                    icon="flag-outline"
                    iconColor="savings"
                    title={goal.name}
                    subtitle={t('goal.savedOfTarget', {
                        saved: formatters.formatMoney(savedAmount),
                        target: formatters.formatMoney(goal.target),
                    })}
                    trailing={<AppText variant="title">{percentage}%</AppText>}
                    style={styles.row}
                />
                <ProgressBar percentage={percentage} />
                <View style={styles.details}>
                    <AppText variant="captionStrong">
                        {describeReachDate(progress, formatters)}
                    </AppText>
                    {details.map((text) => (
                        <AppText key={text} variant="caption" numberOfLines={3}>
                            {text}
                        </AppText>
                    ))}
                </View>
            </Touchable>
            {allocationIds.length === 0 && !isReached && (
                <Button
                    variant="secondary"
                    icon="add"
                    label={t('goal.addAllocation')}
                    aria-label={t('goal.addAllocationTo', { name: goal.name })}
                    onPress={addAllocation}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.md },
    summary: { gap: SPACING.sm + 2 },
    row: { minHeight: 0, paddingVertical: 0 },
    details: { gap: 2 },
});

export default GoalCard;
