import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import AmountField from '../../../components/fields/AmountField';
import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import DateField from '../../../components/fields/DateField';
import PercentField from '../../../components/fields/PercentField';
import { createPercentTextSchema, formatPercent } from '../../../components/fields/percentText';
import SegmentedField from '../../../components/fields/SegmentedField';
import ListGroup from '../../../components/ListGroup';
import { amountSchema, dateSchema, yearlyIncreaseSchema } from '../../../records/fieldSchemas';
import ItemSheet from './ItemSheet';
import { toAmountText } from './seriesForm';

const KINDS = ['amount', 'increase'];

function createChangeSchema({ draft, otherChanges, firstDate }) {
    const date = dateSchema
        .refine((value) => firstDate === null || value > firstDate, 'adjustmentNotAfterFirstDate')
        .refine(
            (value) => otherChanges.every((change) => change.date !== value),
            'adjustmentDateDuplicate',
        );
    return z
        .discriminatedUnion('kind', [
            z.object({
                kind: z.literal('amount'),
                amount: createAmountTextSchema(amountSchema, draft),
                laterPercent: createPercentTextSchema(yearlyIncreaseSchema),
                date,
            }),
            z.object({
                kind: z.literal('increase'),
                percent: createPercentTextSchema(yearlyIncreaseSchema.positive('increaseRequired')),
                date,
            }),
        ])
        .transform((values) => ({
            date: values.date,
            amount: values.amount ?? null,
            yearlyIncreasePct: values.percent ?? values.laterPercent,
        }));
}

function toFormValues({ date, amount, yearlyIncreasePct }, draft) {
    const percentText = yearlyIncreasePct > 0 ? formatPercent(yearlyIncreasePct, draft.locale) : '';
    const isIncrease = amount === null && yearlyIncreasePct > 0;
    return {
        kind: isIncrease ? 'increase' : 'amount',
        amount: toAmountText(amount, draft),
        percent: percentText,
        laterPercent: isIncrease ? '' : percentText,
        date,
    };
}

/**
 * Edits one item of listAmountChanges. Its date must differ from those of `otherChanges`, and follow
 * `firstDate` unless that is null. Other props go to ItemSheet.
 */
function AmountChangeSheet({ item, draft, otherChanges, firstDate, ...sheetProps }) {
    const { t } = useTranslation();
    const form = useForm({
        resolver: zodResolver(createChangeSchema({ draft, otherChanges, firstDate })),
        defaultValues: toFormValues(item, draft),
    });
    const { control } = form;
    const kind = useWatch({ control, name: 'kind' });
    const isNew = item.date === null;
    // A new amount ends the yearly increase before it, unless it has one of its own.
    const offersLaterIncrease = [...otherChanges, ...(item.amount === null ? [] : [item])].some(
        ({ yearlyIncreasePct }) => yearlyIncreasePct > 0,
    );

    return (
        <ItemSheet title={t('series.amountChanges.sheetTitle')} form={form} {...sheetProps}>
            <SegmentedField
                control={control}
                name="kind"
                label={t('series.amountChanges.kind')}
                options={KINDS.map((value) => ({
                    value,
                    label: t(`series.amountChanges.${value}.kind`),
                }))}
            />
            {kind === 'amount' ? (
                <AmountField
                    control={control}
                    name="amount"
                    label={t('series.amountChanges.amount.label')}
                    currency={draft.currency}
                    autoFocus={isNew}
                />
            ) : (
                <PercentField
                    control={control}
                    name="percent"
                    label={t('series.amountChanges.increase.label')}
                    autoFocus={isNew}
                />
            )}
            <ListGroup>
                <DateField
                    control={control}
                    name="date"
                    label={t(`series.amountChanges.${kind}.date`)}
                    opensWhenEmpty
                />
            </ListGroup>
            {kind === 'amount' && offersLaterIncrease && (
                <PercentField
                    control={control}
                    name="laterPercent"
                    label={t('series.amountChanges.amount.laterIncrease')}
                    hint={t('series.amountChanges.amount.laterIncreaseHint')}
                />
            )}
        </ItemSheet>
    );
}

export default AmountChangeSheet;
