/**
 * The form of a balance update. Each value holds only what the user changed, so every other item
 * follows the records while the sheet is open.
 *
 * @typedef {object} BalanceFormValues
 * @property {string} reportedBalance As typed.
 * @property {Object<string, Answer>} answers By item key.
 * @property {{key: string, text: string}[]} corrections Typed amounts. An empty text changes nothing.
 *
 * @typedef {{isCleared?: boolean, newDate?: string, isSkipped?: boolean}} Answer
 */
import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import { amountSchema, balanceSchema } from '../../records/fieldSchemas';
import { formatAmountInput } from '../../utils/moneyFormat';

/** Converts a balance to the figure that the user types, or back. A card or loan shows what it owes. */
export function convertFigure(amount, isDebt) {
    return isDebt ? 0 - amount : amount;
}

/** `moneyOptions` is `{locale, currency}`, here and below. */
export function getDefaultValues(stored, isDebt, moneyOptions) {
    return {
        reportedBalance: stored
            ? formatAmountInput(convertFigure(stored.reportedBalance, isDebt), moneyOptions)
            : '',
        answers: {},
        corrections: [],
    };
}

/** Converts the text of a correction to minor units, or to null when it is empty. */
export function createCorrectionSchema(moneyOptions) {
    return createAmountTextSchema(amountSchema.nullable(), { ...moneyOptions, emptyAmount: null });
}

/** It checks only the corrections of `listedKeys`, as no other one has a field on screen. */
export function createBalanceSchema({ corrections }, listedKeys, moneyOptions) {
    const correctionSchema = z.object({ text: createCorrectionSchema(moneyOptions) });
    return z.object({
        reportedBalance: createAmountTextSchema(balanceSchema, moneyOptions),
        corrections: z.tuple(
            corrections.map(({ key }) => (listedKeys.has(key) ? correctionSchema : z.unknown())),
        ),
    });
}

/** Returns the answers and valid corrections of `listedKeys` as input for saveReconciliation. */
export function toItemChanges({ answers, corrections }, listedKeys, moneyOptions) {
    const pickAnswers = (field) =>
        Object.fromEntries(
            Object.entries(answers)
                .filter(([key, answer]) => listedKeys.has(key) && field in answer)
                .map(([key, answer]) => [key, answer[field]]),
        );
    const correctionSchema = createCorrectionSchema(moneyOptions);
    const amountEntries = corrections
        .map(({ key, text }) => [key, correctionSchema.safeParse(text).data])
        .filter(([key, amount]) => listedKeys.has(key) && amount);
    return {
        isClearedByKey: pickAnswers('isCleared'),
        dateByKey: pickAnswers('newDate'),
        skippedKeys: Object.keys(pickAnswers('isSkipped')),
        amountByKey: Object.fromEntries(amountEntries),
    };
}
