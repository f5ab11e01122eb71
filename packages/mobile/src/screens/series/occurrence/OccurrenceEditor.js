import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../../components/Button';
import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import DateField from '../../../components/fields/DateField';
import HeroAmountField from '../../../components/fields/HeroAmountField';
import SaveFooter from '../../../components/fields/SaveFooter';
import SwitchField from '../../../components/fields/SwitchField';
import ItemTile from '../../../components/ItemTile';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Sheet from '../../../components/layout/Sheet';
import ListGroup from '../../../components/ListGroup';
import { getSeriesType } from '../../../forecast';
import { useEditor } from '../../../hooks/useEditor';
import { useFormatters } from '../../../hooks/useFormatters';
import { saveOccurrence } from '../../../records';
import { amountSchema, dateSchema } from '../../../records/fieldSchemas';
import { formatAmountInput } from '../../../utils/moneyFormat';
import { pickChangedValues } from '../pickChangedValues';
import { useConfirmedCommit } from '../useConfirmedCommit';
import { useOccurrenceReset } from '../useOccurrenceReset';
import TimingNotice from './TimingNotice';

/** A skip hides the amount and the date, so they are neither validated nor saved then. */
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
function OccurrenceEditor({ series, occurrence, timing, locale, currency }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const commitConfirmed = useConfirmedCommit();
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
    const { key, isIrregular, isOverridden, baseAmount, baseDate } = occurrence;
    const { id: seriesId, name } = series;
    const skipNotice = isIrregular ? 'removedNotice' : 'skippedNotice';

    async function saveValues(values) {
        const changes = pickChangedValues(occurrence, values, ['amount', 'date', 'isSkipped']);
        const undoMessage = t(
            `series.occurrence.${values.isSkipped ? skipNotice : 'savedNotice'}`,
            {
                name,
                date: formatDate(values.date ?? occurrence.date),
            },
        );
        const input = { seriesId, key, ...changes };
        if (await commitConfirmed(saveOccurrence, input, { name, undoMessage })) {
            editor.closeEditor();
        }
    }

    async function resetAndClose() {
        if (await resetOverride(series, occurrence)) {
            editor.closeEditor();
        }
    }

    return (
        <Sheet
            title={name}
            subtitle={
                isIrregular
                    ? t('series.occurrence.paymentSubtitle')
                    : t('series.occurrence.subtitle', {
                          amount: formatMoney(baseAmount),
                          date: formatDate(baseDate, 'monthDay'),
                      })
            }
            leading={
                <ItemTile icon={series.icon} name={name} type={getSeriesType(occurrence.links)} />
            }
            footer={
                <SaveFooter editor={editor} label={t('common.save')} onSave={saveValues}>
                    {isOverridden && (
                        <Button
                            variant="secondary"
                            label={t('series.reset')}
                            onPress={() => editor.runAction(resetAndClose)}
                        />
                    )}
                    {isIrregular && (
                        <Button
                            variant="secondary"
                            label={t('series.remove')}
                            onPress={() => editor.runAction(() => saveValues({ isSkipped: true }))}
                        />
                    )}
                </SaveFooter>
            }
        >
            <ScreenScrollView>
                <TimingNotice timing={timing} dueDate={occurrence.date} />
                {!isSkipSelected && (
                    <HeroAmountField
                        control={control}
                        name="amount"
                        label={t('series.amount')}
                        currency={currency}
                    />
                )}
                <ListGroup>
                    {!isSkipSelected && (
                        <DateField
                            control={control}
                            name="date"
                            label={t('series.date')}
                            dateStyle="weekdayMonthDay"
                        />
                    )}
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

export default OccurrenceEditor;
