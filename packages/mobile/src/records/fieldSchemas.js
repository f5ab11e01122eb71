/** Rules for single fields, shared by records and forms. Each message is a translation code. */
import { z } from 'zod';

import {
    MAX_AMOUNT_THOUSANDTHS,
    MAX_GROWTH_RATE_PCT,
    MAX_INTERVAL_COUNT,
    MAX_NAME_LENGTH,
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

/** A goal's starting amount, in minor units. */
export const nonNegativeAmountSchema = boundedAmountSchema.nonnegative('amountNegative');

export const currencySchema = z.string('currencyInvalid').regex(/^[A-Z]{3}$/, 'currencyInvalid');

export const dayOfMonthSchema = z
    .int('dayOutOfRange')
    .min(1, 'dayOutOfRange')
    .max(31, 'dayOutOfRange');

export const intervalCountSchema = z
    .int('intervalOutOfRange')
    .min(1, 'intervalOutOfRange')
    .max(MAX_INTERVAL_COUNT, 'intervalOutOfRange');

export const growthRateSchema = z
    .number('growthRateOutOfRange')
    .min(0, 'growthRateOutOfRange')
    .max(MAX_GROWTH_RATE_PCT, 'growthRateOutOfRange');

/** A `superRefine` callback that checks `dayA` and `dayB` against `frequency`. */
export function checkScheduleDays({ frequency, dayA, dayB }, refinement) {
    const addIssue = (field, message) =>
        refinement.addIssue({ code: 'custom', path: [field], message });
    if ((frequency === 'monthly' || frequency === 'semimonthly') && dayA === null) {
        addIssue('dayA', 'dayRequired');
    } else if (frequency === 'semimonthly' && dayB === null) {
        addIssue('dayB', 'dayRequired');
    } else if (frequency === 'semimonthly' && dayA >= dayB) {
        addIssue('dayB', 'daysOutOfOrder');
    }
}
