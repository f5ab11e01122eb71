/** Maps the SeriesValues of records/ to and from the values of the editor's form. */
import { z } from 'zod';

import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import {
    scheduleSchema,
    storedScheduleSchema,
    toScheduleFormValues,
} from '../../../components/schedule/scheduleForm';
import { amountSchema, nameSchema } from '../../../records/fieldSchemas';
import { formatAmountInput } from '../../../utils/moneyFormat';

export function toAmountText(amount, { locale, currency }) {
    return amount === null ? '' : formatAmountInput(amount, { locale, currency });
}

export function toSeriesFormValues({ values, accounts, locale, currency }) {
    const otherAccounts = accounts.filter(({ id }) => id !== values.accountId);
    return {
        type: values.type,
        accountId: values.accountId,
        toAccountId:
            values.toAccountId ?? (otherAccounts.length === 1 ? otherAccounts[0].id : null),
        name: values.name,
        amount: toAmountText(values.amount, { locale, currency }),
        schedule: toScheduleFormValues(values),
        startsPayCycle: values.startsPayCycle,
        goalId: values.goalId,
        adjustments: values.adjustments,
        irregularPays: values.irregularPays,
    };
}

/** Returns the schema for the current `formValues`. Its output is SeriesValues without an id. */
export function createSeriesSchema(formValues, { values: { isExisting }, locale, currency }) {
    const isIrregular = formValues.schedule.pattern === 'irregular';
    return z
        .looseObject({
            amount: isIrregular
                ? z.transform(() => null)
                : createAmountTextSchema(amountSchema, { locale, currency }),
            name: nameSchema,
            schedule: isExisting ? storedScheduleSchema : scheduleSchema,
            toAccountId:
                formValues.type === 'transfer'
                    ? z
                          .string('destinationRequired')
                          .refine((id) => id !== formValues.accountId, 'destinationSameAccount')
                    : z.transform(() => null),
            irregularPays: z
                .array(z.any())
                .min(isIrregular && !isExisting ? 1 : 0, 'paymentRequired'),
        })
        .transform(({ schedule, ...fields }) => ({ ...fields, ...schedule }));
}

/** Returns `values` with its main amount as an adjustment from the next date of `baseline`. */
function moveAmountToAdjustments(values, { amount, nextDate }) {
    const otherAdjustments = values.adjustments.filter(
        ({ effectiveFrom }) => effectiveFrom !== nextDate,
    );
    const adjustments = [...otherAdjustments, { effectiveFrom: nextDate, amount: values.amount }];
    return { ...values, amount, adjustments };
}

/**
 * Returns the input of `saveSeries`. For a stored series it holds only the fields that differ from
 * `baseline`, the result of useBaselineValues, so a save does not revert what changed while the
 * editor was open, such as the next date after midnight.
 */
export function toSeriesInput(formValues, baseline) {
    if (!baseline.isExisting) {
        return formValues;
    }
    // `saveSeries` gives an edited adjustment priority, which would drop an amount typed over it.
    const isAdjustmentReplaced =
        baseline.isAmountAdjusted && ![null, baseline.amount].includes(formValues.amount);
    const values = isAdjustmentReplaced
        ? moveAmountToAdjustments(formValues, baseline)
        : formValues;
    const editedEntries = Object.entries(values).filter(
        ([field, value]) => JSON.stringify(value) !== JSON.stringify(baseline[field]),
    );
    return { id: baseline.id, isExisting: true, ...Object.fromEntries(editedEntries) };
}
