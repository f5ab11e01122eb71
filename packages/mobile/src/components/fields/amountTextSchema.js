import { z } from 'zod';

import { readAmount } from '../../utils/money';

const MESSAGES_BY_READ_ERROR = {
    empty: 'amountRequired',
    invalid: 'amountInvalid',
    ambiguous: 'amountAmbiguous',
    tooManyDecimals: 'amountTooManyDecimals',
    tooLarge: 'amountTooLarge',
};

/**
 * Returns a schema that converts typed text to minor units and checks them against `amountSchema`,
 * one of the records' field schemas. An empty text reads as `emptyAmount` when that is given.
 */
export function createAmountTextSchema(amountSchema, { locale, currency, emptyAmount }) {
    return z
        .string()
        .transform((text, context) => {
            const { amount, error } = readAmount(text, { locale, currency });
            if (error === 'empty' && emptyAmount !== undefined) {
                return emptyAmount;
            }
            if (error) {
                context.addIssue({ code: 'custom', message: MESSAGES_BY_READ_ERROR[error] });
                return z.NEVER;
            }
            return amount;
        })
        .pipe(amountSchema);
}
