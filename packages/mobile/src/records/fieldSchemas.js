/** Rules for single fields, shared by records and forms. Each message is a translation code. */
import { z } from 'zod';

import {
    MAX_AMOUNT_THOUSANDTHS,
    MAX_GROWTH_RATE_PCT,
    MAX_INTEREST_RATE_PCT,
    MAX_NAME_LENGTH,
    MAX_YEARLY_INCREASE_PCT,
} from '../constants/limits';
import { isValidDateString, MAX_DATE, MIN_DATE } from '../utils/calendar';

export const nameSchema = z
    .string('nameRequired')
    .trim()
    .min(1, 'nameRequired')
    .refine((name) => Array.from(name).length <= MAX_NAME_LENGTH, 'nameTooLong');

export const dateSchema = z
    .string('dateRequired')
    .regex(/^\d{4}-\d{2}-\d{2}$/, { error: 'dateInvalid', abort: true })
    .refine((date) => date >= MIN_DATE && date <= MAX_DATE, {
        error: 'dateOutOfRange',
        abort: true,
    })
    .refine((date) => isValidDateString(date), 'dateInvalid');

/** A balance in minor units. It is a sum of amounts, so any safe integer is valid. */
export const balanceSchema = z.int('amountInvalid');

// This bound holds for every currency; `readAmount` applies the exact one for its currency.
const boundedAmountSchema = balanceSchema.max(MAX_AMOUNT_THOUSANDTHS, 'amountTooLarge');

/** A series amount or a goal's target, in minor units. */
export const amountSchema = boundedAmountSchema.positive('amountNotPositive');

/** A goal's starting or saved amount, in minor units. */
export const nonNegativeAmountSchema = boundedAmountSchema.nonnegative('amountNegative');

/** An account's minimum balance, in minor units. It is negative for an overdraft limit. */
export const minimumBalanceSchema = boundedAmountSchema.min(
    -MAX_AMOUNT_THOUSANDTHS,
    'amountTooLarge',
);

export const currencySchema = z.string('currencyInvalid').regex(/^[A-Z]{3}$/, 'currencyInvalid');

export const dayOfMonthSchema = z
    .int('dayOutOfRange')
    .min(1, 'dayOutOfRange')
    .max(31, 'dayOutOfRange');

/** The range depends on the frequency, so `checkSchedule` checks it. */
export const intervalCountSchema = z.number('intervalOutOfRange');

function createPercentageSchema(maxPct, message) {
    return z.number(message).min(0, message).max(maxPct, message);
}

export const growthRateSchema = createPercentageSchema(MAX_GROWTH_RATE_PCT, 'growthRateOutOfRange');

export const yearlyIncreaseSchema = createPercentageSchema(
    MAX_YEARLY_INCREASE_PCT,
    'yearlyIncreaseOutOfRange',
);

export const interestRateSchema = createPercentageSchema(
    MAX_INTEREST_RATE_PCT,
    'interestRateOutOfRange',
);

/** Reports `message` for `field` from a `superRefine` callback. */
export function addFieldIssue(refinement, field, message) {
    refinement.addIssue({ code: 'custom', path: [field], message });
}
