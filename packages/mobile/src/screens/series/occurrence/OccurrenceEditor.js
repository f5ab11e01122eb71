import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { z } from 'zod';

import Button from '../../../components/Button';
import AmountField from '../../../components/fields/AmountField';
import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import DateField from '../../../components/fields/DateField';
import SaveFooter from '../../../components/fields/SaveFooter';
import SwitchField from '../../../components/fields/SwitchField';
import IconTile from '../../../components/IconTile';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Sheet from '../../../components/layout/Sheet';
import ListGroup from '../../../components/ListGroup';
import { ENTRY_KINDS } from '../../../constants/entryKinds';
import { useCommit } from '../../../hooks/useCommit';
import { useEditor } from '../../../hooks/useEditor';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../hooks/useTheme';
import {
    getSeriesType,
    previewOccurrenceSave,
    saveOccurrence,
    skipOccurrence,
} from '../../../records';
import { amountSchema, dateSchema } from '../../../records/fieldSchemas';
import { selectRecords } from '../../../store/selectors';
import { formatAmountInput } from '../../../utils/moneyFormat';
import { useBalanceQuestions } from '../useBalanceQuestions';
import { useOccurrenceReset } from '../useOccurrenceReset';

/** A skip ignores the amount and the date, so they are not validated then. */
function createOccurrenceSchema({ isSkipped }, moneyOptions) {
    return z.object({
        isSkipped: z.boolean(),
        ...(!isSkipped && {
            amount: createAmountTextSchema(amountSchema, moneyOptions),
            date: dateSchema,
        }),
    });
}

/** Changes, skips or resets one scheduled `occurrence`, or changes or removes one irregular pay. */
function OccurrenceEditor({ series, occurrence, locale, currency }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const store = useStore();
    const commit = useCommit();
    const { formatDate, formatMoney } = useFormatters();
    const askBalanceQuestions = useBalanceQuestions();
    const resetOverride = useOccurrenceReset();
    const editor = useEditor({
        schema: (formValues) => createOccurrenceSchema(formValues, { locale, currency }),
        defaultValues: {
            amount: formatAmountInput(occurrence.amount, { locale, currency }),
            date: occurrence.date,
            isSkipped: occurrence.isSkipped,
        },
    });
    const { control } = editor;
    const isSkipSelected = useWatch({ control, name: 'isSkipped' });
    const { isIrregular, isOverridden, baseAmount, baseDate } = occurrence;
    const { icon, color } = ENTRY_KINDS[getSeriesType(series)];
    const target = { seriesId: series.id, key: occurrence.key };

    async function commitAndClose(edit, input, undoMessage) {
        await commit(edit, input, { undoMessage });
        editor.closeEditor();
    }

    function commitSkip() {
        const noticeKey = `series.occurrence.${isIrregular ? 'removedNotice' : 'skippedNotice'}`;
        const notice = t(noticeKey, { name: series.name, date: formatDate(occurrence.date) });
        return commitAndClose(skipOccurrence, target, notice);
    }

    async function commitReset() {
        if (await resetOverride(series.id, occurrence)) {
            editor.closeEditor();
        }
    }

    async function commitChange({ amount, date }) {
        const input = { ...target, amount, date };
        const preview = previewOccurrenceSave(selectRecords(store.getState()), input);
        const includedAccountIds = await askBalanceQuestions(preview, series.name);
        if (includedAccountIds) {
            await commitAndClose(saveOccurrence, { ...input, includedAccountIds });
        }
    }

    return (
        <Sheet
            title={series.name}
            subtitle={
                isIrregular
                    ? t('series.occurrence.paymentSubtitle')
                    : t('series.occurrence.subtitle', {
                          amount: formatMoney(baseAmount),
                          date: formatDate(baseDate, 'monthDay'),
                      })
            }
            leading={<IconTile icon={icon} color={color} />}
            footer={
                <SaveFooter
                    editor={editor}
                    label={t('common.save')}
                    onSave={isSkipSelected ? commitSkip : commitChange}
                >
                    {isOverridden && (
                        <Button
                            variant="secondary"
                            label={t('series.reset')}
                            onPress={() => editor.runAction(commitReset)}
                        />
                    )}
                    {isIrregular && (
                        <Button
                            variant="secondary"
                            label={t('series.remove')}
                            onPress={() => editor.runAction(commitSkip)}
                        />
                    )}
                </SaveFooter>
            }
        >
            <ScreenScrollView>
                <AmountField
                    control={control}
                    name="amount"
                    label={t('series.amount')}
                    currency={currency}
                    readOnly={isSkipSelected}
                    style={isSkipSelected && styles.unusedAmount}
                />
                <ListGroup>
                    <DateField
                        control={control}
                        name="date"
                        label={t('series.date')}
                        disabled={isSkipSelected}
                    />
                    {!isIrregular && (
                        <SwitchField
                            control={control}
                            name="isSkipped"
                            label={t('series.occurrence.skip')}
                        />
                    )}
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    unusedAmount: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));

export default OccurrenceEditor;
