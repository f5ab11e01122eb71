import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import SelectField from '../../../components/fields/SelectField';
import ListGroup from '../../../components/ListGroup';
import { selectLinkableGoals } from '../../../store/seriesSelectors';

/** The goal that an allocation adds to, or that a bill is paid from. */
function GoalField({ form: { control, setValue }, type }) {
    const { t } = useTranslation();
    const [accountId, goalId] = useWatch({ control, name: ['accountId', 'goalId'] });
    const goals = useSelector((state) => selectLinkableGoals(state, accountId));
    const isLinkValid = goalId === null || goals.some(({ id }) => id === goalId);

    // A goal belongs to one account, so choosing another account clears it.
    useEffect(() => {
        if (!isLinkValid) {
            setValue('goalId', null);
        }
    }, [isLinkValid, setValue]);

    const isBill = type === 'bill';
    if (isBill && goals.length === 0) {
        return null;
    }
    return (
        <ListGroup>
            <SelectField
                control={control}
                name="goalId"
                label={t(`series.editor.${type}Goal`)}
                hint={
                    isBill
                        ? goalId && t('series.editor.billGoalHint')
                        : goals.length === 0 && t('series.editor.noGoalsHint')
                }
                options={[
                    { value: null, label: t('series.editor.noGoal') },
                    ...goals.map(({ id, name }) => ({ value: id, label: name })),
                ]}
            />
        </ListGroup>
    );
}

export default GoalField;
