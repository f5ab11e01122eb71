import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import IconNameField from '../../../components/fields/IconNameField';
import SaveFooter from '../../../components/fields/SaveFooter';
import SegmentedField from '../../../components/fields/SegmentedField';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/layout/Screen';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ListGroup from '../../../components/ListGroup';
import ScheduleFields from '../../../components/schedule/ScheduleFields';
import { SPACING } from '../../../constants/theme';
import { isDebtAccount } from '../../../forecast';
import { useEditor } from '../../../hooks/useEditor';
import StatementPaymentSummary from '../../debts/StatementPaymentSummary';
import AccountField from './AccountField';
import OptionRows from './OptionRows';
import SeriesAmountField from './SeriesAmountField';
import { createSeriesSchema, listSourceAccounts, toSeriesFormValues } from './seriesForm';
import SeriesNotices from './SeriesNotices';
import { selectStoredSeries } from './storedSeries';
import { useSeriesRemoval } from './useSeriesRemoval';
import { useSeriesSave } from './useSeriesSave';

function listExpenseTypes({ accounts, values }) {
    const allowsTransfer = accounts.length > 1 || values.type === 'transfer';
    return ['bill', 'allocation', ...(allowsTransfer ? ['transfer'] : [])];
}

/**
 * The form of an income source, bill, allocation or transfer, from a SeriesDraft. `onAddAnother`
 * gets the values that "Save and add another" has saved.
 */
function SeriesEditor({ draft, newPayment, onAddAnother }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const editor = useEditor({
        schema: (formValues) =>
            createSeriesSchema(formValues, editor.form.formState.defaultValues, draft),
        defaultValues: toSeriesFormValues(draft),
    });
    const { form, control } = editor;
    const saveSeries = useSeriesSave(form, draft);
    const removeSeries = useSeriesRemoval();
    const stored = useSelector((state) => selectStoredSeries(state, draft.values.id));
    const [type, accountId, frequency, isEverydaySpending] = useWatch({
        control,
        name: ['type', 'accountId', 'schedule.frequency', 'isEverydaySpending'],
    });
    const isNew = draft.values.id === null;
    const isPaidInFull = draft.values.paymentRule === 'statement';
    const isOnDebt = draft.accounts.some(
        (account) => account.id === accountId && isDebtAccount(account),
    );
    const typeKey = `series.types.${type}`;

    async function saveAndClose(output) {
        if (await saveSeries(output)) {
            const { routes, index } = navigation.getState();
            const isFromList = routes[index - 1].name === 'SeriesList';
            // The form can change the type, so the list returns to the segment that holds the series.
            editor.closeEditor(
                isFromList ? () => navigation.popTo('SeriesList', { type }) : undefined,
            );
        }
    }

    async function saveAndAddAnother(output) {
        if (await saveSeries(output)) {
            onAddAnother(output);
        }
    }

    async function removeAndClose() {
        if (await removeSeries(draft.values)) {
            editor.closeEditor();
        }
    }

    return (
        <Screen
            title={t(`${typeKey}.${isNew ? 'newTitle' : 'editTitle'}`)}
            headerAction={
                !isNew && (
                    <IconButton
                        icon="trash-outline"
                        label={t(`${typeKey}.remove`)}
                        size={22}
                        onPress={() => editor.runAction(removeAndClose)}
                    />
                )
            }
            footer={
                <SaveFooter editor={editor} label={t(`${typeKey}.save`)} onSave={saveAndClose}>
                    {isNew && !isEverydaySpending && (
                        <Button
                            variant="secondary"
                            label={t('series.editor.saveAndAdd')}
                            style={styles.addAnother}
                            onPress={() => editor.submitForm(saveAndAddAnother)}
                        />
                    )}
                </SaveFooter>
            }
        >
            <ScreenScrollView>
                <SeriesNotices control={control} stored={stored} currency={draft.currency} />
                {type !== 'income' && !isEverydaySpending && !isPaidInFull && !isOnDebt && (
                    <SegmentedField
                        control={control}
                        name="type"
                        label={t('series.type')}
                        options={listExpenseTypes(draft).map((value) => ({
                            value,
                            label: t(`series.types.${value}.name`),
                        }))}
                    />
                )}
                {isPaidInFull && (
                    <StatementPaymentSummary next={stored.summary.next} currency={draft.currency} />
                )}
                {frequency !== 'irregular' && !isPaidInFull && (
                    <SeriesAmountField form={form} draft={draft} stored={stored} />
                )}
                <IconNameField
                    control={control}
                    type={type}
                    label={t('common.name')}
                    placeholder={t(`${typeKey}.namePlaceholder`)}
                    returnKeyType="done"
                />
                {type === 'transfer' && (
                    <ListGroup>
                        <AccountField
                            control={control}
                            name="accountId"
                            label={t('series.editor.fromAccount')}
                            accounts={listSourceAccounts(draft, type)}
                        />
                        <AccountField
                            control={control}
                            name="toAccountId"
                            label={t('series.editor.toAccount')}
                            accounts={draft.accounts.filter(
                                (account) => !isPaidInFull || account.type === 'card',
                            )}
                        />
                    </ListGroup>
                )}
                <ScheduleFields
                    control={control}
                    allowsIrregular={type === 'income'}
                    overriddenOccurrences={stored.overriddenOccurrences}
                />
                <OptionRows form={form} draft={draft} stored={stored} newPayment={newPayment} />
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    addAnother: { paddingHorizontal: SPACING.xs },
});

export default SeriesEditor;
