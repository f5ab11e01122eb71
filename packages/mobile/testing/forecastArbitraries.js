import fc from 'fast-check';

import { listSeriesOccurrences } from '../src/forecast';
import { addDays, getDayOfMonth } from '../src/utils/calendar';
import {
    buildAccount,
    buildExpense,
    buildIncomeSource,
    buildIrregularPay,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildSchedule,
    buildSegment,
} from './recordFactories';

/** fast-check generators of records that use every forecast rule. Dates span a leap February. */

const FULL_RANGE = { fromDate: '2027-12-01', toDate: '2028-12-31' };
const ACCOUNT_IDS = ['personal', 'business'];

const date = fc.noBias(fc.nat(150)).map((dayCount) => addDays(FULL_RANGE.fromDate, dayCount));
const amount = fc.noBias(fc.integer({ min: 1, max: 100000 }));
const balance = fc.integer({ min: -100000, max: 100000 });
const createOption = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const schedule = fc
    .record({
        frequency: fc.constantFrom(
            'weekly',
            'biweekly',
            'semimonthly',
            'monthly',
            'yearly',
            'once',
            'irregular',
        ),
        anchorDate: date,
        endDate: createOption(date.map((value) => addDays(value, 60))),
        intervalCount: fc.integer({ min: 1, max: 3 }),
        weekendShift: fc.constantFrom('none', 'before', 'after'),
        dayA: fc.constantFrom(1, 15, 29, 30),
    })
    .map(({ intervalCount, dayA, ...fields }) =>
        buildSchedule({
            ...fields,
            ...(['weekly', 'monthly'].includes(fields.frequency) && { intervalCount }),
            ...(fields.frequency === 'monthly' && {
                dayA: dayA === 30 ? 31 : getDayOfMonth(fields.anchorDate),
            }),
            ...(fields.frequency === 'semimonthly' && { dayA, dayB: 31 }),
        }),
    );

const datedAmounts = fc.uniqueArray(fc.record({ date, amount }), {
    selector: (item) => item.date,
    minLength: 1,
    maxLength: 3,
});

const seriesFields = fc.record({
    type: fc.constantFrom('income', 'bill', 'allocation', 'transfer'),
    accountId: fc.constantFrom(...ACCOUNT_IDS, ...ACCOUNT_IDS, 'deleted'),
    goalId: fc.constantFrom(null, 'goal', 'goal', 'deleted'),
    schedule,
    previousSchedules: fc.array(schedule, { maxLength: 1 }),
    segments: datedAmounts,
    pays: datedAmounts,
    overrides: fc.array(
        fc.record({
            newDate: createOption(date),
            newAmount: createOption(amount),
            skipped: fc.constantFrom(false, false, true),
        }),
        { maxLength: 3 },
    ),
});

function buildSeriesTables({ type, accountId, goalId, segments, pays, ...fields }, index) {
    const id = `series-${index}`;
    const isIncome = type === 'income';
    const common = {
        id,
        accountId,
        ...fields.schedule,
        previousSchedules: fields.previousSchedules,
    };
    const link =
        type === 'transfer'
            ? { toAccountId: ACCOUNT_IDS.find((other) => other !== accountId) }
            : { goalId };
    const tables = buildRecords({
        incomeSources: isIncome ? [buildIncomeSource(common)] : [],
        expenses: isIncome ? [] : [buildExpense({ ...common, type, ...link })],
        amountSegments: segments.map((segment) =>
            buildSegment({ seriesId: id, effectiveFrom: segment.date, amount: segment.amount }),
        ),
        irregularPays: isIncome
            ? pays.map((pay) => buildIrregularPay({ incomeSourceId: id, ...pay }))
            : [],
    });
    const dates = Array.from(
        new Set(listSeriesOccurrences(tables, id, FULL_RANGE).map((item) => item.scheduledDate)),
    );
    const overrides = fields.overrides
        .slice(0, dates.length)
        .map((override, dateIndex) =>
            buildOverride({ seriesId: id, originalDate: dates[dateIndex], ...override }),
        );
    return { ...tables, overrides };
}

/** A stated balance that usually falls on an occurrence, and includes some of that day's keys. */
const checkpoint = fc.record({ date, balance, occurrenceIndex: fc.nat(30), keyMask: fc.nat(7) });

function resolveCheckpoint(fields, occurrences) {
    const checkpointDate = occurrences[fields.occurrenceIndex]?.date ?? fields.date;
    const includedOccurrenceKeys = occurrences
        .filter((occurrence) => occurrence.date === checkpointDate)
        .filter((_, index) => fields.keyMask & (1 << index))
        .map(({ key }) => key);
    return { date: checkpointDate, includedOccurrenceKeys };
}

function buildAccountTables(id, [start, ...updates], occurrences) {
    const { date: startDate, includedOccurrenceKeys } = resolveCheckpoint(start, occurrences);
    const reconciliations = updates.map((update) =>
        buildReconciliation({
            accountId: id,
            reportedBalance: update.balance,
            ...resolveCheckpoint(update, occurrences),
        }),
    );
    return {
        accounts: [
            buildAccount({ id, startDate, includedOccurrenceKeys, startBalance: start.balance }),
        ],
        reconciliations: Array.from(
            new Map(reconciliations.map((record) => [record.id, record])).values(),
        ),
    };
}

const checkpoints = fc.array(checkpoint, { minLength: 1, maxLength: 3 });

const records = fc
    .tuple(
        fc.array(seriesFields, { minLength: 1, maxLength: 10 }),
        fc.tuple(checkpoints, checkpoints),
        amount,
    )
    .map(([seriesList, accountCheckpoints, startAmount]) => {
        const seriesRecords = buildRecords(...seriesList.map(buildSeriesTables));
        const occurrences = seriesRecords.incomeSources
            .concat(seriesRecords.expenses)
            .flatMap(({ id }) => listSeriesOccurrences(seriesRecords, id, FULL_RANGE).slice(0, 3));
        return buildRecords(
            seriesRecords,
            { savingsGoals: [buildSavingsGoal({ startAmount })] },
            ...ACCOUNT_IDS.map((id, index) =>
                buildAccountTables(id, accountCheckpoints[index], occurrences),
            ),
        );
    });

/** Records with a query of at least one day. */
export const forecastInput = fc
    .tuple(records, fc.subarray(ACCOUNT_IDS, { minLength: 1 }), date, fc.noBias(fc.nat(200)))
    .map(([generatedRecords, accountIds, fromDate, dayCount]) => ({
        records: generatedRecords,
        query: { accountIds, fromDate, toDate: addDays(fromDate, dayCount) },
    }));
