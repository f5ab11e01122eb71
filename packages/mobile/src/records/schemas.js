import { z } from 'zod';

import {
    amountSchema,
    balanceSchema,
    checkScheduleDays,
    currencySchema,
    dateSchema,
    dayOfMonthSchema,
    growthRateSchema,
    intervalCountSchema,
    nameSchema,
    nonNegativeAmountSchema,
} from './fieldSchemas';

export * from './fieldSchemas';

export const SCHEMA_VERSION = 1;

const MAX_ID_LENGTH = 64;
const SCHEDULED_FREQUENCIES = ['weekly', 'biweekly', 'semimonthly', 'monthly', 'yearly', 'once'];

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const timestampSchema = z.int().nonnegative();
const occurrenceKeysSchema = z.array(z.string().min(1));

const scheduleShape = {
    frequency: z.enum(SCHEDULED_FREQUENCIES),
    anchorDate: dateSchema,
    dayA: dayOfMonthSchema.nullable(),
    dayB: dayOfMonthSchema.nullable(),
    intervalCount: intervalCountSchema,
    weekendShift: z.enum(['none', 'before', 'after']),
    endDate: dateSchema.nullable(),
};

const incomeScheduleShape = {
    ...scheduleShape,
    frequency: z.enum([...SCHEDULED_FREQUENCIES, 'irregular']),
};

const lineageSchema = z.object({
    originId: idSchema,
    afterDate: dateSchema.nullable(),
    throughDate: dateSchema.nullable(),
});

const REQUIRED_FIELDS_BY_ACTION = {
    modifyAmount: ['seriesId', 'amount'],
    disable: ['seriesId'],
    add: ['name', 'type', 'amount', 'frequency', 'anchorDate'],
};

function createRecordSchema(shape) {
    return z.object({ id: idSchema, ...shape, updatedAt: timestampSchema });
}

function createSeriesSchema(seriesScheduleShape, shape) {
    return createRecordSchema({
        accountId: idSchema,
        name: nameSchema,
        ...seriesScheduleShape,
        previousSchedules: z.array(z.object(seriesScheduleShape).superRefine(checkScheduleDays)),
        lineage: lineageSchema.optional(),
        ...shape,
    }).superRefine(checkScheduleDays);
}

function checkTransferDestination({ type, accountId, toAccountId }, refinement) {
    if (type === 'transfer' && (toAccountId === null || toAccountId === accountId)) {
        refinement.addIssue({
            code: 'custom',
            path: ['toAccountId'],
            message: 'destinationRequired',
        });
    }
}

function checkActionFields(change, refinement) {
    REQUIRED_FIELDS_BY_ACTION[change.action]
        .filter((field) => change[field] === null)
        .forEach((field) =>
            refinement.addIssue({ code: 'custom', path: [field], message: 'fieldRequired' }),
        );
}

/** The schema of one record of each table, parents before children. */
export const RECORD_SCHEMAS = {
    accounts: createRecordSchema({
        name: nameSchema,
        kind: z.enum(['personal', 'business']),
        currency: currencySchema,
        startBalance: balanceSchema,
        startDate: dateSchema,
        includedOccurrenceKeys: occurrenceKeysSchema,
        colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'colourInvalid'),
        sortOrder: z.int(),
        archived: z.boolean(),
        includeInCombined: z.boolean(),
        createdAt: timestampSchema,
    }),
    incomeSources: createSeriesSchema(incomeScheduleShape, { startsPayCycle: z.boolean() }),
    expenses: createSeriesSchema(scheduleShape, {
        type: z.enum(['bill', 'allocation', 'transfer']),
        goalId: idSchema.nullable(),
        toAccountId: idSchema.nullable(),
    }).superRefine(checkTransferDestination),
    amountSegments: createRecordSchema({
        seriesId: idSchema,
        seriesKind: z.enum(['income', 'expense']),
        effectiveFrom: dateSchema,
        amount: amountSchema,
    }),
    irregularPays: createRecordSchema({
        incomeSourceId: idSchema,
        date: dateSchema,
        amount: amountSchema,
    }),
    overrides: createRecordSchema({
        seriesId: idSchema,
        originalDate: dateSchema,
        newDate: dateSchema.nullable(),
        newAmount: amountSchema.nullable(),
        skipped: z.boolean(),
    }),
    savingsGoals: createRecordSchema({
        accountId: idSchema,
        name: nameSchema,
        target: amountSchema,
        startAmount: nonNegativeAmountSchema,
        targetDate: dateSchema.nullable(),
        growthRatePct: growthRateSchema,
    }),
    reconciliations: createRecordSchema({
        accountId: idSchema,
        date: dateSchema,
        reportedBalance: balanceSchema,
        includedOccurrenceKeys: occurrenceKeysSchema,
    }),
    scenarios: createRecordSchema({
        accountId: idSchema,
        name: nameSchema,
        horizon: z.enum(['12w', '1y', '5y']),
        createdAt: timestampSchema,
    }),
    scenarioChanges: createRecordSchema({
        scenarioId: idSchema,
        seriesId: idSchema.nullable(),
        action: z.enum(Object.keys(REQUIRED_FIELDS_BY_ACTION)),
        amount: amountSchema.nullable(),
        name: nameSchema.nullable(),
        type: z.enum(['income', 'bill', 'allocation']).nullable(),
        ...scheduleShape,
        frequency: scheduleShape.frequency.nullable(),
        anchorDate: dateSchema.nullable(),
        intervalCount: intervalCountSchema.nullable(),
        weekendShift: scheduleShape.weekendShift.nullable(),
        effectiveFrom: dateSchema.nullable(),
    })
        .superRefine(checkScheduleDays)
        .superRefine(checkActionFields),
};

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS);

/** The tables whose records a `seriesId` can refer to. */
export const SERIES_TABLES = ['incomeSources', 'expenses'];

/** The results of getSeriesType, in display order. */
export const SERIES_TYPES = ['income', 'bill', 'allocation', 'transfer'];

/** Returns a `records` object with an empty array for each table. */
export function createEmptyRecords() {
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, []]));
}
