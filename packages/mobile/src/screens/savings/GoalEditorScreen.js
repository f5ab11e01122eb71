import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import { createAccountOption } from '../../components/createAccountOption';
import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import HeroAmountField from '../../components/fields/HeroAmountField';
import SaveFooter from '../../components/fields/SaveFooter';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ListGroup from '../../components/ListGroup';
import { useDialog } from '../../components/overlays/DialogProvider';
import { useCommit } from '../../hooks/useCommit';
import { useEditor } from '../../hooks/useEditor';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { deleteGoal, saveGoal } from '../../records';
import { selectAccountAllocations, selectGoalById } from '../../store/savingsSelectors';
import { selectScope, selectScopeAccounts } from '../../store/selectors';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { addDays } from '../../utils/calendar';
import AllocationLinksField from './AllocationLinksField';
import { createGoalFormSchema, getGoalFormValues } from './goalForm';

function readInitialState(state, goalId) {
    const goal = selectGoalById(state, goalId);
    const { accountIds, currency } = selectScope(state);
    const accountId = goal?.accountId ?? accountIds[0];
    const locale = selectLocale(state);
    const allocations = selectAccountAllocations(state, accountId);
    return {
        goal,
        currency,
        schema: createGoalFormSchema({ locale, currency }),
        defaultValues: getGoalFormValues(goal, { accountId, allocations, locale, currency }),
    };
}

/** Creates a savings goal, or edits the one with `goalId`. */
function GoalEditorScreen({ route }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const showDialog = useDialog();
    const today = useSelector(selectToday);
    const accounts = useSelector(selectScopeAccounts);
    const { goal, currency, schema, defaultValues } = useInitialSelection((state) =>
        readInitialState(state, route.params?.goalId),
    );
    const editor = useEditor({ schema, defaultValues });
    const { control } = editor;

    async function submitGoal(values) {
        await commit(saveGoal, { ...values, id: goal?.id, isExisting: Boolean(goal) });
        editor.closeEditor();
    }

    async function confirmDeletion() {
        const isConfirmed = await showDialog({
            title: t('goal.deleteTitle', { name: goal.name }),
            message: t('goal.deleteMessage'),
            choices: [{ value: true, label: t('common.delete'), variant: 'danger' }],
        });
        if (isConfirmed) {
            await editor.runAction(async () => {
                const undoMessage = t('goal.deleted', { name: goal.name });
                await commit(deleteGoal, { id: goal.id }, { undoMessage });
                editor.closeEditor();
            });
        }
    }

    return (
        <Screen
            title={t(goal ? 'goal.editTitle' : 'savings.newGoal')}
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
                <TextField control={control} name="name" label={t('common.name')} />
                {!goal && accounts.length > 1 && (
                    <ListGroup>
                        <SelectField
                            control={control}
                            name="accountId"
                            label={t('goal.account')}
                            options={accounts.map(createAccountOption)}
                        />
                    </ListGroup>
                )}

                <AmountField
                    control={control}
                    name="startAmount"
                    label={t('goal.startAmount')}
                    placeholder="0"
                    currency={currency}
                />
                <ListGroup>
                    <DateField
                        control={control}
                        name="targetDate"
                        label={t('goal.targetDate')}
                        emptyLabel={t('goal.noTargetDate')}
                        minDate={addDays(today, 1)}
                    />
                </ListGroup>

                <TextField
                    control={control}
                    name="growthRatePct"
                    label={t('savings.growth')}
                    hint={t('goal.growthHint')}
                    inputMode="decimal"
                    placeholder="0"
                    suffix="%"
                    selectTextOnFocus
                />
                <AllocationLinksField control={control} goalId={goal?.id} />
                {goal && (
                    <Button variant="danger" label={t('goal.delete')} onPress={confirmDeletion} />
                )}
            </ScreenScrollView>
        </Screen>
    );
}

export default GoalEditorScreen;
