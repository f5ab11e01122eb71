import { z } from 'zod';

import { pickFields } from '../utils/collections';
import {
    addFieldIssue,
    amountSchema,
    balanceSchema,
    currencySchema,
    dateSchema,
    dayOfMonthSchema,
    growthRateSchema,
    interestRateSchema,
    minimumBalanceSchema,
    nameSchema,
    nonNegativeAmountSchema,
    yearlyIncreaseSchema,
} from './fieldSchemas';
import { checkSchedule, scheduleShape } from './scheduleSchema';

export const SCHEMA_VERSION = 2;

const MAX_KEY_LENGTH = 64;

const keySchema = z.string().min(1).max(MAX_KEY_LENGTH);
// Ids are keys of plain objects, where `__proto__` or `constructor` would name an inherited member.
const idSchema = keySchema.refine((id) => !(id in Object.prototype));
const timestampSchema = z.int().nonnegative();
const occurrenceKeysSchema = z.array(z.string().min(1));
// Any key is valid, so that a later release can add icons without a new schema version.
const iconSchema = keySchema.nullable();

const incomeScheduleShape = {
    ...scheduleShape,
    frequency: z.enum([...scheduleShape.frequency.options, 'irregular']),
};

const incomeLinksShape = { accountId: idSchema };

const expenseLinksShape = {
    accountId: idSchema,
    type: z.enum(['bill', 'allocation', 'transfer']),
    goalId: idSchema.nullable(),
    toAccountId: idSchema.nullable(),
    paymentRule: z.enum(['fixed', 'statement']),
};

const debtTermsSchema = z.object({
    effectiveFrom: dateSchema,
    interestRatePct: interestRateSchema,
    statementDay: dayOfMonthSchema,
});

/** Written by version 1, and read only by the upgrade. */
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

/** Returns the schema of an array of `entrySchema` whose `dateField` is strictly ascending. */
function createAscendingSchema(entrySchema, dateField) {
    const isAscending = (entries) =>
        entries.slice(1).every((entry, index) => entries[index][dateField] < entry[dateField]);
    return z.array(entrySchema).refine(isAscending, 'datesOutOfOrder');
}

function createSeriesSchema(seriesScheduleShape, linksShape, shape) {
    const previousLinksSchema = z
        .object({ ...linksShape, endDate: dateSchema })
        .superRefine(checkTransferDestination);
    return createRecordSchema({
        name: nameSchema,
        icon: iconSchema,
        ...linksShape,
        previousLinks: createAscendingSchema(previousLinksSchema, 'endDate'),
        ...seriesScheduleShape,
        previousSchedules: z.array(z.object(seriesScheduleShape).superRefine(checkSchedule)),
        lineage: lineageSchema.optional(),
        ...shape,
    })
        .superRefine(checkSchedule)
        .superRefine(checkTransferDestination);
}

function checkTransferDestination({ type, accountId, toAccountId }, refinement) {
    if (type === 'transfer' && (toAccountId === null || toAccountId === accountId)) {
        addFieldIssue(refinement, 'toAccountId', 'destinationRequired');
    }
}

function checkDebtTerms({ type, debtTerms }, refinement) {
    if (type !== 'cash' && debtTerms.length === 0) {
        addFieldIssue(refinement, 'debtTerms', 'fieldRequired');
    }
}

function checkActionFields(change, refinement) {
    REQUIRED_FIELDS_BY_ACTION[change.action]
        .filter((field) => change[field] === null)
        .forEach((field) => addFieldIssue(refinement, field, 'fieldRequired'));
}

/** The schema of one record of each table, parents before children. */
export const RECORD_SCHEMAS = {
    accounts: createRecordSchema({
        name: nameSchema,
        kind: z.enum(['personal', 'business']),
        type: z.enum(['cash', 'card', 'loan']),
        debtTerms: createAscendingSchema(debtTermsSchema, 'effectiveFrom'),
        currency: currencySchema,
        startBalance: balanceSchema,
        startDate: dateSchema,
        includedOccurrenceKeys: occurrenceKeysSchema,
        earlyOccurrenceKeys: occurrenceKeysSchema,
        minimumBalance: minimumBalanceSchema,
        colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'colourInvalid'),
        sortOrder: z.int(),
        archived: z.boolean(),
        includeInCombined: z.boolean(),
        createdAt: timestampSchema,
    }).superRefine(checkDebtTerms),
    incomeSources: createSeriesSchema(incomeScheduleShape, incomeLinksShape, {
        startsPayCycle: z.boolean(),
    }),
    expenses: createSeriesSchema(scheduleShape, expenseLinksShape, {
        isEverydaySpending: z.boolean(),
    }),
    amountSegments: createRecordSchema({
        seriesId: idSchema,
        seriesKind: z.enum(['income', 'expense']),
        effectiveFrom: dateSchema,
        amount: amountSchema,
        yearlyIncreasePct: yearlyIncreaseSchema,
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
        icon: iconSchema,
        target: amountSchema,
        startAmount: nonNegativeAmountSchema,
        targetDate: dateSchema.nullable(),
        growthRatePct: growthRateSchema,
        closedDate: dateSchema.nullable(),
    }),
    goalUpdates: createRecordSchema({
        goalId: idSchema,
        date: dateSchema,
        savedAmount: nonNegativeAmountSchema,
    }),
    reconciliations: createRecordSchema({
        accountId: idSchema,
        date: dateSchema,
        reportedBalance: balanceSchema,
        includedOccurrenceKeys: occurrenceKeysSchema,
        earlyOccurrenceKeys: occurrenceKeysSchema,
        lateOccurrenceKeys: occurrenceKeysSchema,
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
        goalId: idSchema.nullable(),
        yearlyIncreasePct: yearlyIncreaseSchema.nullable(),
        ...scheduleShape,
        frequency: scheduleShape.frequency.nullable(),
        anchorDate: dateSchema.nullable(),
        intervalCount: scheduleShape.intervalCount.nullable(),
        weekendShift: scheduleShape.weekendShift.nullable(),
        effectiveFrom: dateSchema.nullable(),
    })
        .superRefine(checkSchedule)
        .superRefine(checkActionFields),
};

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS);

/** The tables whose records a `seriesId` can refer to. */
export const SERIES_TABLES = ['incomeSources', 'expenses'];

/** The results of getSeriesType, in display order. */
export const SERIES_TYPES = ['income', 'bill', 'allocation', 'transfer'];

export const SCHEDULE_FIELDS = Object.keys(scheduleShape);

/** The fields that decide which accounts and goal an occurrence affects. */
export const LINK_FIELDS = Object.keys(expenseLinksShape);

/** Returns the schedule fields of a series, a previous schedule or a scenario change. */
export function pickSchedule(record) {
    return pickFields(record, SCHEDULE_FIELDS);
}

/** Returns the link fields of a series or of its previous links. Income has only `accountId`. */
export function pickLinks(record) {
    return pickFields(record, LINK_FIELDS);
}

/** Returns a `records` object with an empty array for each table. */
export function createEmptyRecords() {
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, []]));
}
