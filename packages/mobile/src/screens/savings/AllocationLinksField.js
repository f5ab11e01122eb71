import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ItemTile from '../../components/ItemTile';
import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { describeSchedule } from '../../locales/describeSchedule';
import { selectAccountAllocations } from '../../store/savingsSelectors';
import { selectRecords } from '../../store/selectors';

/** The goal form's `isLinkedById`: a switch for each running allocation of its `accountId`. */
function AllocationLinksField({ control, goalId }) {
    const { t } = useTranslation();
    const accountId = useWatch({ control, name: 'accountId' });
    const allocations = useSelector((state) => selectAccountAllocations(state, accountId));
    const { savingsGoals } = useSelector(selectRecords);
    const { field } = useController({ control, name: 'isLinkedById' });
    const isLinked = (allocation) => field.value[allocation.id] ?? allocation.goalId === goalId;
    if (allocations.length === 0) {
        return null;
    }

    function describeAllocation(allocation) {
        const otherGoal = savingsGoals.find(
            ({ id, closedDate }) =>
                id === allocation.goalId && id !== goalId && closedDate === null,
        );
        const key = isLinked(allocation) ? 'goal.movesFrom' : 'goal.linkedTo';
        return otherGoal ? t(key, { name: otherGoal.name }) : describeSchedule(allocation);
    }

    function toggleLink(allocation) {
        const isLinkedById = { ...field.value, [allocation.id]: !isLinked(allocation) };
        if (isLinkedById[allocation.id] === (allocation.goalId === goalId)) {
            delete isLinkedById[allocation.id];
        }
        field.onChange(isLinkedById);
    }

    return (
        <Section title={t('goal.allocations')}>
            <ListGroup note={t('goal.allocationsHint')}>
                {allocations.map((allocation) => (
                    <SwitchRow
                        key={allocation.id}
                        leading={
                            <ItemTile
                                icon={allocation.icon}
                                name={allocation.name}
                                type="allocation"
                            />
                        }
                        title={allocation.name}
                        subtitle={describeAllocation(allocation)}
                        value={isLinked(allocation)}
                        onChange={() => toggleLink(allocation)}
                    />
                ))}
            </ListGroup>
        </Section>
    );
}

export default AllocationLinksField;
