import { z } from 'zod';

import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import { i18n } from '../../../locales/i18n';
import { amountSchema, dateSchema, nameSchema } from '../../../records/fieldSchemas';
import { formatAmountInput } from '../../../utils/moneyFormat';

/** Money out and money in. */
export const ONE_OFF_TYPES = ['bill', 'income'];

export function getOneOffDefaults({ accountId, date, amount }, moneyOptions) {
    return {
        type: 'bill',
        amount: amount ? formatAmountInput(amount, moneyOptions) : '',
        name: '',
        icon: null,
        date,
        accountId,
        isIncluded: false,
    };
}

/** An empty name becomes the default one of `type`. */
export function createOneOffSchema({ type, locale, currency }) {
    return z.object({
        type: z.enum(ONE_OFF_TYPES),
        amount: createAmountTextSchema(amountSchema, { locale, currency }),
        name: z
            .string()
            .transform((name) => name.trim() || i18n.t(`oneOff.defaultNames.${type}`))
            .pipe(nameSchema),
        icon: z.string().nullable(),
        date: dateSchema,
        accountId: z.string(),
        isIncluded: z.boolean(),
    });
}

/** Returns the input of createSeries. `isIncluded` counts only on the day of the latest balance. */
export function toOneOffInput({ date, isIncluded, ...fields }) {
    return {
        ...fields,
        schedule: { frequency: 'once', anchorDate: date },
        includedAccountIds: isIncluded ? [fields.accountId] : [],
    };
}
