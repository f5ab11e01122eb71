import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { SPACING } from '../../constants/theme';
import { selectAccountAllocations } from '../../store/savingsSelectors';
import { selectRecords } from '../../store/selectors';

/** The goal form's `allocationIds`: a switch for each allocation of the form's `accountId`. */
function AllocationLinksField({ control, goalId }) {
    const { t } = useTranslation();
    const accountId = useWatch({ control, name: 'accountId' });
    const allocations = useSelector((state) => selectAccountAllocations(state, accountId));
    const { savingsGoals } = useSelector(selectRecords);
    const { field } = useController({ control, name: 'allocationIds' });

    function describeOtherLink(allocation) {
        const otherGoal = savingsGoals.find(({ id }) => id === allocation.goalId && id !== goalId);
        const key = field.value.includes(allocation.id) ? 'goal.movesFrom' : 'goal.linkedTo';
        return otherGoal && t(key, { name: otherGoal.name });
    }

    function changeLink(allocationId, isLinked) {
        const otherIds = field.value.filter((id) => id !== allocationId);
        field.onChange(isLinked ? [...otherIds, allocationId] : otherIds);
    }

    return (
        <Section title={t('goal.allocations')}>
            <AppText variant="caption" style={styles.hint}>
                {t(allocations.length > 0 ? 'goal.allocationsHint' : 'goal.noAllocations')}
            </AppText>
            <ListGroup>
                {allocations.map((allocation) => (
                    <SwitchRow
                        key={allocation.id}
                        title={allocation.name}
                        subtitle={describeOtherLink(allocation)}
                        value={field.value.includes(allocation.id)}
                        onChange={(isLinked) => changeLink(allocation.id, isLinked)}
                    />
                ))}
            </ListGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    hint: { marginBottom: SPACING.sm },
});

export default AllocationLinksField;
