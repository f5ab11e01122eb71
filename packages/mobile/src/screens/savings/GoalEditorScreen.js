import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { createAccountOption } from '../../components/createAccountOption';
import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import HeroAmountField from '../../components/fields/HeroAmountField';
import IconNameField from '../../components/fields/IconNameField';
import PercentField from '../../components/fields/PercentField';
import SaveFooter from '../../components/fields/SaveFooter';
import SelectField from '../../components/fields/SelectField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ListGroup from '../../components/ListGroup';
import { useDialog } from '../../components/overlays/DialogProvider';
import { useApplyToQuestion } from '../../hooks/useApplyToQuestion';
import { useCommit } from '../../hooks/useCommit';
import { useEditor } from '../../hooks/useEditor';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { deleteGoal, hasGoalPaidBill, listGoalApplyToChoices, saveGoal } from '../../records';
import { selectRecords, selectScopeCashAccounts } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { addDays } from '../../utils/calendar';
import AllocationLinksField from './AllocationLinksField';
import { createGoalFormSchema, getGoalFormValues, listEditedFields, toGoalInput } from './goalForm';
import { readGoalState } from './readGoalState';

function readInitialState(state, goalId) {
    const goalState = readGoalState(state, goalId);
    return { ...goalState, defaultValues: getGoalFormValues(goalState.goal, goalState) };
}

/** Creates a savings goal, or edits the one with `goalId`. */
function GoalEditorScreen({ route }) {
    const { t } = useTranslation();
    const store = useStore();
    const commit = useCommit();
    const showDialog = useDialog();
    const askApplyTo = useApplyToQuestion();
    const today = useSelector(selectToday);
    const accounts = useSelector(selectScopeCashAccounts);
    const initialState = useInitialSelection((state) =>
        readInitialState(state, route.params?.goalId),
    );
    const { goal, currency, defaultValues } = initialState;
    const editor = useEditor({
        schema: (values) =>
            createGoalFormSchema(listEditedFields(values, initialState), initialState),
        defaultValues,
    });
    const { control } = editor;
    const getRecords = () => selectRecords(store.getState());

    async function submitGoal(output) {
        const input = toGoalInput(output, goal);
        const choices = listGoalApplyToChoices(getRecords(), input, { today });
        const applyTo = await askApplyTo(choices, ['goalId'], { future: t('goal.fromToday') });
        if (applyTo) {
            const undoMessage = t('goal.saved', { name: input.name ?? goal.name });
            await commit(saveGoal, { ...input, applyTo }, { undoMessage });
            editor.closeEditor();
        }
    }

    async function confirmDeletion() {
        const { id, name } = goal;
        const hasPaidBill = hasGoalPaidBill(getRecords(), id, today);
        const isConfirmed = await showDialog({
            title: t('goal.deleteTitle', { name }),
            message: t(hasPaidBill ? 'goal.closeMessage' : 'goal.deleteMessage'),
            choices: [{ value: true, label: t('common.delete'), variant: 'danger' }],
        });
        if (isConfirmed) {
            await commit(deleteGoal, { id }, { undoMessage: t('goal.deleted', { name }) });
            editor.closeEditor();
        }
    }

    return (
        <Screen
            title={t(goal ? 'goal.editTitle' : 'savings.newGoal')}
            headerAction={
                goal && (
                    <IconButton
                        icon="trash-outline"
                        label={t('goal.delete')}
                        onPress={() => editor.runAction(confirmDeletion)}
                    />
                )
            }
            footer={<SaveFooter editor={editor} label={t('goal.save')} onSave={submitGoal} />}
        >
            <ScreenScrollView>
                <HeroAmountField
                    control={control}
                    name="target"
                    label={t('goal.target')}
                    currency={currency}
                    autoFocus={!goal}
                />
                <IconNameField control={control} type="goal" label={t('common.name')} />
                <ListGroup>
                    {!goal && accounts.length > 1 && (
                        <SelectField
                            control={control}
                            name="accountId"
                            label={t('goal.account')}
                            options={accounts.map(createAccountOption)}
                        />
                    )}
                    <DateField
                        control={control}
                        name="targetDate"
                        label={t('goal.targetDate')}
                        emptyLabel={t('goal.noTargetDate')}
                        minDate={addDays(today, 1)}
                    />
                </ListGroup>
                <AmountField
                    control={control}
                    name="savedAmount"
                    label={t(goal ? 'goal.savedAmount' : 'goal.startAmount')}
                    placeholder="0"
                    currency={currency}
                />
                <PercentField
                    control={control}
                    name="growthRatePct"
                    label={t('savings.growth')}
                    hint={t('goal.growthHint')}
                />
                <AllocationLinksField control={control} goalId={goal?.id} />
            </ScreenScrollView>
        </Screen>
    );
}

export default GoalEditorScreen;
