import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import HeroAmountField from '../../../components/fields/HeroAmountField';
import SaveFooter from '../../../components/fields/SaveFooter';
import SegmentedField from '../../../components/fields/SegmentedField';
import SwitchField from '../../../components/fields/SwitchField';
import TextField from '../../../components/fields/TextField';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/layout/Screen';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ListGroup from '../../../components/ListGroup';
import ScheduleFields from '../../../components/schedule/ScheduleFields';
import { useCommit } from '../../../hooks/useCommit';
import { useEditor } from '../../../hooks/useEditor';
import { saveSeries } from '../../../records';
import { selectOverriddenOccurrences } from '../../../store/seriesSelectors';
import AccountFields from './AccountFields';
import AdjustmentsField from './AdjustmentsField';
import DatedAmountsField from './DatedAmountsField';
import GoalField from './GoalField';
import OverrideList from './OverrideList';
import { createSeriesSchema, toSeriesFormValues, toSeriesInput } from './seriesForm';
import { useBaselineValues } from './useBaselineValues';
import { useSaveQuestions } from './useSaveQuestions';
import { useSeriesRemoval } from './useSeriesRemoval';

/** The form of an income source, bill, allocation or transfer. `draft` is selectSeriesDraft's. */
function SeriesEditor({ draft, isEverydaySpending = false, newPayment }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const commit = useCommit();
    const askSaveQuestions = useSaveQuestions();
    const removeSeries = useSeriesRemoval();
    const { accounts, currency } = draft;
    const { id: seriesId, isExisting } = draft.values;
    const editor = useEditor({
        schema: (formValues) => createSeriesSchema(formValues, draft),
        defaultValues: toSeriesFormValues(draft),
    });
    const { control } = editor;
    const baseline = useBaselineValues(editor.form, draft);
    const overriddenOccurrences = useSelector((state) =>
        selectOverriddenOccurrences(state, seriesId),
    );
    const [type, pattern] = useWatch({ control, name: ['type', 'schedule.pattern'] });
    const isIncome = type === 'income';
    const isIrregular = pattern === 'irregular';
    const typeKey = `series.types.${type}`;

    async function saveValues(values) {
        const input = await askSaveQuestions(toSeriesInput(values, baseline), values.name);
        if (!input) {
            return;
        }
        const { routes, index } = navigation.getState();
        const originName = routes[index - 1].name;
        // A list shows the saved series. A tab often does not, so a notice confirms the save.
        const undoMessage = originName === 'Home' && t('series.savedNotice', { name: values.name });
        await commit(saveSeries, input, { undoMessage });
        // The form can change the type, so the list returns to the segment that holds the series.
        editor.closeEditor(
            originName === 'SeriesList' ? () => navigation.popTo(originName, { type }) : undefined,
        );
    }

    async function removeAndClose() {
        if (await removeSeries(draft.values)) {
            editor.closeEditor();
        }
    }

    return (
        <Screen
            title={t(`${typeKey}.${isExisting ? 'editTitle' : 'newTitle'}`)}
            headerAction={
                isExisting && (
                    <IconButton
                        icon="trash-outline"
                        label={t(`${typeKey}.remove`)}
                        color="text"
                        size={22}
                        onPress={() => editor.runAction(removeAndClose)}
                    />
                )
            }
            footer={<SaveFooter editor={editor} label={t(`${typeKey}.save`)} onSave={saveValues} />}
        >
            <ScreenScrollView>
                {draft.isStopped && pattern !== 'once' && (
                    <Banner message={t('series.editor.ended')} />
                )}
                {!isIncome && !isEverydaySpending && (
                    <SegmentedField
                        control={control}
                        name="type"
                        label={t('series.type')}
                        options={draft.expenseTypes.map((value) => ({
                            value,
                            label: t(`series.types.${value}.name`),
                        }))}
                    />
                )}
                {!isIrregular && (
                    <HeroAmountField
                        control={control}
                        name="amount"
                        label={t('series.amount')}
                        hint={isEverydaySpending && t('series.everyday.hint')}
                        currency={currency}
                        autoFocus={!isExisting && !editor.form.formState.isDirty}
                        returnKeyType="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => editor.form.setFocus('name')}
                    />
                )}
                <TextField
                    control={control}
                    name="name"
                    label={t('common.name')}
                    placeholder={t(`${typeKey}.namePlaceholder`)}
                />
                <AccountFields control={control} accounts={accounts} type={type} />
                <ScheduleFields
                    control={control}
                    isIncome={isIncome}
                    allowsIrregular={isIncome}
                    overriddenOccurrences={overriddenOccurrences}
                >
                    {isIrregular && (
                        <DatedAmountsField
                            control={control}
                            name="irregularPays"
                            dateField="date"
                            initialEditedItem={newPayment}
                            currency={currency}
                        />
                    )}
                </ScheduleFields>
                {isIncome && (
                    <ListGroup>
                        <SwitchField
                            control={control}
                            name="startsPayCycle"
                            label={t('series.editor.startsPayCycle')}
                            hint={t('series.editor.startsPayCycleHint')}
                        />
                    </ListGroup>
                )}
                {(type === 'bill' || type === 'allocation') && (
                    <GoalField form={editor.form} type={type} />
                )}
                {!isIrregular && !isEverydaySpending && (
                    <AdjustmentsField
                        control={control}
                        currency={currency}
                        firstSegment={draft.firstSegment}
                        nextDate={baseline.nextDate}
                    />
                )}
                <OverrideList seriesId={seriesId} occurrences={overriddenOccurrences} />
            </ScreenScrollView>
        </Screen>
    );
}

export default SeriesEditor;
