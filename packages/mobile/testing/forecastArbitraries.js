import fc from 'fast-check';

import { listSeriesOccurrences } from '../src/forecast';
import { addDays, addMonths } from '../src/utils/calendar';
import {
    buildAccount,
    buildExpense,
    buildGoalUpdate,
    buildIncomeSource,
    buildIrregularPay,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildSegment,
} from './recordFactories';
import { FIRST_DATE, createOption, date, schedule } from './scheduleArbitraries';

/** fast-check generators of records that use every forecast rule. */

const FULL_RANGE = { fromDate: FIRST_DATE, toDate: '2028-12-31' };
const CASH_IDS = ['personal', 'business'];
/** The id of each debt is also its type. */
const DEBT_IDS = ['card', 'loan'];
const ACCOUNT_IDS = [...CASH_IDS, ...DEBT_IDS];

const amount = fc.noBias(fc.integer({ min: 1, max: 100000 }));
const balance = fc.integer({ min: -100000, max: 100000 });

/** Returns a generator of records with `fields` and a `date`, which is strictly ascending. */
function createDatedList(fields, constraints) {
    return fc
        .uniqueArray(fc.record({ date, ...fields }), {
            selector: (item) => item.date,
            ...constraints,
        })
        .map((items) => [...items].sort((left, right) => (left.date < right.date ? -1 : 1)));
}

/** An earlier start puts an anniversary among the generated dates. */
const segmentStartDate = fc
    .tuple(date, fc.constantFrom(0, 0, 1, 4))
    .map(([value, yearCount]) => addMonths(value, -12 * yearCount));

const linkFields = {
    type: fc.constantFrom('bill', 'allocation', 'transfer'),
    accountId: fc.constantFrom(...CASH_IDS, ...CASH_IDS, 'deleted'),
    debtId: fc.constantFrom(null, null, 'card', ...DEBT_IDS),
    paymentRule: fc.constantFrom('fixed', 'statement'),
    goalId: fc.constantFrom(null, 'goal', 'goal', 'goal', 'second-goal', 'deleted'),
};

const seriesFields = fc.record({
    isIncome: fc.constantFrom(false, false, false, true),
    links: fc.record(linkFields),
    previousLinks: createDatedList(linkFields, { maxLength: 2 }),
    schedule,
    previousSchedules: fc.array(schedule, { maxLength: 1 }),
    segments: createDatedList(
        { date: segmentStartDate, amount, yearlyIncreasePct: fc.constantFrom(0, 0, 2.5, 20) },
        { minLength: 1, maxLength: 3 },
    ),
    pays: createDatedList({ amount }, { minLength: 1, maxLength: 3 }),
    overrides: fc.array(
        fc.record({
            newDate: createOption(date),
            newAmount: createOption(amount),
            skipped: fc.constantFrom(false, false, true),
        }),
        { maxLength: 3 },
    ),
});

/** With a `debtId`, a bill is charged to that debt, and a transfer pays it. */
function buildLinks(isIncome, { type, accountId, goalId, debtId, paymentRule }) {
    if (isIncome) {
        return { accountId };
    }
    const isTransfer = type === 'transfer';
    return {
        accountId: (type === 'bill' && debtId) || accountId,
        type,
        goalId: isTransfer ? null : goalId,
        toAccountId: isTransfer ? (debtId ?? CASH_IDS.find((other) => other !== accountId)) : null,
        paymentRule: isTransfer && debtId === 'card' ? paymentRule : 'fixed',
    };
}

function buildSeriesTables({ isIncome, segments, pays, ...fields }, index) {
    const id = `series-${index}`;
    const series = {
        id,
        ...fields.schedule,
        ...buildLinks(isIncome, fields.links),
        previousSchedules: fields.previousSchedules,
        previousLinks: fields.previousLinks.map((links) => ({
            ...buildLinks(isIncome, links),
            endDate: links.date,
        })),
    };
    const tables = buildRecords({
        incomeSources: isIncome ? [buildIncomeSource(series)] : [],
        expenses: isIncome ? [] : [buildExpense(series)],
        amountSegments: segments.map(({ date: effectiveFrom, ...segment }) =>
            buildSegment({ seriesId: id, effectiveFrom, ...segment }),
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

const occurrenceIndex = fc.noBias(fc.nat(30));
const occurrenceIndexes = fc.array(occurrenceIndex, { maxLength: 8 });

/**
 * A stated balance that often falls on an occurrence, and includes some of that day's keys. Its
 * early and late keys are any keys, so they can repeat, or lie on the wrong side of its date.
 */
const statedBalance = fc.record({
    date,
    balance,
    occurrenceIndex,
    keyMask: fc.nat(7),
    earlyIndexes: occurrenceIndexes,
    lateIndexes: occurrenceIndexes,
});

function resolveStatedBalance(fields, occurrences) {
    const statedDate = occurrences[fields.occurrenceIndex]?.date ?? fields.date;
    const listKeys = (indexes) =>
        occurrences.filter((_, index) => indexes.includes(index)).map(({ key }) => key);
    return {
        date: statedDate,
        reportedBalance: fields.balance,
        includedOccurrenceKeys: occurrences
            .filter((occurrence) => occurrence.date === statedDate)
            .filter((_, index) => fields.keyMask & (1 << index))
            .map(({ key }) => key),
        earlyOccurrenceKeys: listKeys(fields.earlyIndexes),
        lateOccurrenceKeys: listKeys(fields.lateIndexes),
    };
}

const termsList = createDatedList(
    { interestRatePct: fc.constantFrom(0, 6, 22.9), statementDay: fc.constantFrom(1, 12, 29, 31) },
    { minLength: 1, maxLength: 3 },
).map((list) => list.map(({ date: effectiveFrom, ...terms }) => ({ effectiveFrom, ...terms })));

function buildAccountTables(id, [statedBalanceFields, debtTerms], occurrences) {
    const [start, ...updates] = statedBalanceFields.map((fields) =>
        resolveStatedBalance(fields, occurrences),
    );
    const account = buildAccount({
        id,
        ...(DEBT_IDS.includes(id) && { type: id, debtTerms }),
        startDate: start.date,
        startBalance: start.reportedBalance,
        includedOccurrenceKeys: start.includedOccurrenceKeys,
        earlyOccurrenceKeys: start.earlyOccurrenceKeys,
    });
    const updatesByDate = new Map(updates.map((update) => [update.date, update]));
    return {
        accounts: [account],
        reconciliations: Array.from(updatesByDate.values(), (update) =>
            buildReconciliation({ accountId: id, ...update }),
        ),
    };
}

const goalFields = fc.record({
    accountId: linkFields.accountId,
    startAmount: amount,
    closedDate: createOption(date),
    updates: createDatedList({ savedAmount: amount }, { maxLength: 3 }),
});

function buildGoalTables(id, { updates, ...fields }) {
    return {
        savingsGoals: [buildSavingsGoal({ id, ...fields })],
        goalUpdates: updates.map((update) => buildGoalUpdate({ goalId: id, ...update })),
    };
}

const statedBalances = fc.array(statedBalance, { minLength: 1, maxLength: 4 });

const records = fc
    .tuple(
        fc.array(seriesFields, { minLength: 1, maxLength: 12 }),
        fc.tuple(...ACCOUNT_IDS.map(() => fc.tuple(statedBalances, termsList))),
        fc.tuple(goalFields, goalFields),
    )
    .map(([seriesList, accountFields, goals]) => {
        const seriesRecords = buildRecords(...seriesList.map(buildSeriesTables));
        const occurrences = seriesRecords.incomeSources
            .concat(seriesRecords.expenses)
            .flatMap(({ id }) => listSeriesOccurrences(seriesRecords, id, FULL_RANGE).slice(0, 3));
        return buildRecords(
            seriesRecords,
            ...['goal', 'second-goal'].map((id, index) => buildGoalTables(id, goals[index])),
            ...ACCOUNT_IDS.map((id, index) =>
                buildAccountTables(id, accountFields[index], occurrences),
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
