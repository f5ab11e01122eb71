/** Random histories of edits, for the property tests. */
import { expect } from '@jest/globals';
import * as fc from 'fast-check';

import { buildAccount, buildRecords, buildSavingsGoal } from '../../../testing/recordFactories';
import { listSeries, listSeriesOccurrences } from '../../forecast';
import { addDays, getDayOfMonth } from '../../utils/calendar';
import * as edits from '../index';
import { applyEdit, createContext, getErrorCode } from './editHelpers';
import { buildInputSchedule } from './seriesFixtures';

export const START_DATE = '2027-01-01';

const ACCOUNT_IDS = ['personal', 'business', 'joint'];
const INITIAL_RECORDS = buildRecords({
    accounts: ACCOUNT_IDS.map((id) => buildAccount({ id })),
    savingsGoals: ['goal', 'trip'].map((id) => buildSavingsGoal({ id, startAmount: 700 })),
});

const DEBT_INPUTS = [
    { id: 'card', paymentRule: 'statement', statementDay: 12 },
    { id: 'loan', paymentRule: 'fixed', paymentAmount: 900, interestRatePct: 12 },
].map((input) => ({
    ...input,
    account: { name: input.id, type: input.id, colour: '#7c5cff', startBalance: -3000 },
    newPayment: { name: 'Payment', accountId: 'personal', dueDay: 25 },
}));

const VALID_REFUSAL_CODES = [
    'accountNotFound',
    'adjustmentBeforeStart',
    'adjustmentDateDuplicate',
    'debtHasNoOutgoing',
    'destinationRequired',
    'endBeforeNextDate',
    'goalInOtherAccount',
    'goalNotFound',
    'noUpcomingOccurrence',
    'payAfterEndDate',
    'seriesNotFound',
    'statementNeedsCard',
];

const recurrence = fc.oneof(
    fc.record({ frequency: fc.constantFrom('biweekly', 'monthly', 'yearly', 'once') }),
    fc.record({
        frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
        intervalCount: fc.constantFrom(1, 2, 3),
    }),
    fc.record({
        frequency: fc.constant('semimonthly'),
        dayA: fc.constantFrom(1, 15, 29),
        dayB: fc.constant(31),
    }),
    fc.constant({ frequency: 'monthly', dayA: null, weekdayOrdinal: -1, weekday: 5 }),
);

const stepFields = {
    elapsedDayCount: fc.oneof(fc.nat(2), fc.nat(30)),
    parts: fc.subarray(
        [
            'amount',
            'schedule',
            'shift',
            'end',
            'resume',
            'change',
            'rise',
            'unchange',
            'links',
            'irregular',
        ],
        { minLength: 1, maxLength: 3 },
    ),
    index: fc.noBias(fc.nat(59)),
    offset: fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -45, max: 45 })),
    amount: fc.integer({ min: 1, max: 1000 }),
    recurrence,
    weekendShift: fc.constantFrom('none', 'before', 'after'),
    holidayCalendar: fc.constantFrom(null, 'GB-ENG'),
    links: fc.record({
        type: fc.constantFrom('bill', 'allocation', 'transfer'),
        accountId: fc.constantFrom('personal', 'personal', 'personal', 'business', 'card'),
        goalId: fc.constantFrom(null, 'goal', 'trip'),
        toAccountId: fc.constantFrom('business', 'joint', 'card', 'loan'),
    }),
};

const pickItem = (items, { index }) => items[index % items.length];

function createSchedule({ recurrence: fields, weekendShift, holidayCalendar }, anchorDate) {
    return buildInputSchedule(anchorDate, { ...fields, weekendShift, holidayCalendar });
}

function createUpdate(records, step, today) {
    const { id } = pickItem(listSeries(records), step);
    const values = edits.getSeriesValues(records, id, { today });
    const { amount, links, weekendShift } = step;
    const date = addDays(today, step.offset);
    const isIncome = values.type === 'income';
    const irregular = {
        schedule: buildInputSchedule(null, { frequency: 'irregular' }),
        addedPayments: [{ date: addDays(today, 1 + step.index), amount }],
    };
    const inputsByPart = {
        amount: { amount },
        schedule: {
            schedule: createSchedule(step, date),
            ...(values.amount === null && { amount }),
        },
        shift: { schedule: { ...values.schedule, weekendShift } },
        end: { end: { date } },
        resume: { end: null },
        change: { addedAmountChanges: [{ date, amount }] },
        rise: { addedAmountChanges: [{ date, amount: null, yearlyIncreasePct: 3 }] },
        unchange: { removedAmountChanges: [values.amountChanges[0]?.effectiveFrom] },
        links: { links: isIncome ? { accountId: links.accountId } : links },
        irregular: isIncome ? irregular : {},
    };
    return Object.assign({ id }, ...step.parts.map((part) => inputsByPart[part]));
}

function pickOccurrence(records, step, today) {
    const { id: seriesId } = pickItem(listSeries(records), step);
    const range = { fromDate: addDays(today, -35), toDate: addDays(today, 35) };
    const occurrence = pickItem(listSeriesOccurrences(records, seriesId, range), step);
    return occurrence && { seriesId, key: occurrence.key, date: addDays(today, step.offset) };
}

function createSkip(records, step, today) {
    const input = pickOccurrence(records, step, today);
    return input && { seriesId: input.seriesId, key: input.key, isSkipped: true };
}

function createBalanceUpdate(records, step, today) {
    const { id: accountId, type } = pickItem(
        records.accounts.filter(({ id }) => id !== 'joint'),
        step,
    );
    const query = { accountId, date: today };
    const items = [
        ...edits.listReconciliationItems(records, query),
        ...edits.listOtherReconciliationItems(records, query).slice(0, step.index % 4),
    ];
    const isClearedByKey = Object.fromEntries(
        items.map(({ key }, index) => [key, (step.amount + index) % 3 !== 0]),
    );
    const reportedBalance = type === 'cash' ? step.amount : -step.amount;
    return { accountId, reportedBalance, isClearedByKey };
}

/** Terms apply from today, so on a statement date they change that day's interest. */
function createDebtUpdate(records, step, today) {
    const { amount, index, offset } = step;
    const statementDays = records.accounts.flatMap(({ debtTerms }) =>
        debtTerms.map(({ statementDay }) => statementDay),
    );
    const inputs = [
        { id: 'card', paymentRule: 'statement' },
        { id: 'card', paymentRule: 'fixed', paymentAmount: amount, interestRatePct: 20 },
        { id: 'loan', paymentAmount: amount },
        {
            id: 'loan',
            rateChange: { date: addDays(today, Math.abs(offset)), interestRatePct: index },
        },
    ];
    return !statementDays.includes(getDayOfMonth(today)) && pickItem(inputs, step);
}

const pickSeriesId = (records, step) => ({ id: pickItem(listSeries(records), step).id });
const pickGoalId = (step) => pickItem(['goal', 'trip'], step);

/** `[edit, isDefaultEdit, createInput]` by name. A default edit must leave the past alone. */
const ACTIONS = {
    updateSeries: [edits.updateSeries, true, createUpdate],
    endSeries: [edits.endSeries, true, pickSeriesId],
    linkGoal: [
        edits.saveGoal,
        true,
        (records, step) => ({
            id: pickGoalId(step),
            isExisting: true,
            [step.offset > 0 ? 'unlinkedIds' : 'linkedIds']: records.expenses.map(({ id }) => id),
        }),
    ],
    updateGoal: [
        edits.updateGoalAmount,
        true,
        (_records, step) => ({ goalId: pickGoalId(step), savedAmount: step.amount }),
    ],
    deleteGoal: [edits.deleteGoal, true, (_records, step) => ({ id: pickGoalId(step) })],
    updateDebt: [edits.updateDebt, true, createDebtUpdate],
    renameAccount: [edits.saveAccount, true, () => ({ id: 'personal', name: 'Main' })],
    deleteAccount: [
        edits.deleteAccount,
        true,
        (_records, step) => ({ id: step.links.toAccountId }),
    ],
    correctSeries: [
        edits.updateSeries,
        false,
        (...parameters) => ({ ...createUpdate(...parameters), applyTo: 'all' }),
    ],
    moveOccurrence: [edits.saveOccurrence, false, pickOccurrence],
    skipOccurrence: [edits.saveOccurrence, false, createSkip],
    resetOccurrence: [edits.resetOccurrence, false, pickOccurrence],
    updateBalance: [edits.saveReconciliation, false, createBalanceUpdate],
};

const FREQUENT_ACTIONS = ['updateSeries', 'updateSeries', 'moveOccurrence', 'updateBalance'];

const history = fc.record({
    seriesSteps: fc.array(fc.record({ ...stepFields, isIncome: fc.boolean() }), {
        minLength: 1,
        maxLength: 3,
    }),
    steps: fc.array(
        fc.record({
            ...stepFields,
            action: fc.constantFrom(
                ...Object.keys(ACTIONS),
                ...FREQUENT_ACTIONS,
                ...FREQUENT_ACTIONS,
            ),
        }),
        { minLength: 4, maxLength: 16, size: 'max' },
    ),
});

function addDebt(records, input) {
    return applyEdit(records, edits.createDebt, input, START_DATE);
}

function addSeries(records, step) {
    const input = {
        ...(step.isIncome ? { type: 'income' } : step.links),
        accountId: 'personal',
        name: 'Series',
        amount: step.amount,
        schedule: createSchedule(step, addDays(START_DATE, step.index)),
    };
    return applyEdit(records, edits.createSeries, input, START_DATE);
}

function runStep(records, step, today, checkStep) {
    const { action } = step;
    const [edit, isDefaultEdit, createInput] = ACTIONS[action];
    const input = listSeries(records).length > 0 && createInput(records, step, today);
    const errorCode = input && getErrorCode(records, edit, input, today);
    if (!input || errorCode) {
        expect([...VALID_REFUSAL_CODES, input]).toContain(errorCode);
        return records;
    }
    const changeSet = edit(records, input, createContext(today));
    const nextRecords = applyEdit(records, edit, input, today);
    checkStep({ action, isDefaultEdit, input, changeSet, records, nextRecords, today });
    return nextRecords;
}

/** Calls `checkStep` after each accepted edit of many seeded histories. */
export function checkHistories(checkStep) {
    const property = fc.property(history, ({ seriesSteps, steps }) => {
        let records = seriesSteps.reduce(addSeries, DEBT_INPUTS.reduce(addDebt, INITIAL_RECORDS));
        let today = addDays(START_DATE, 20);
        for (const step of steps) {
            today = addDays(today, step.elapsedDayCount);
            records = runStep(records, step, today, checkStep);
        }
    });
    fc.assert(property, { seed: 2027, numRuns: 200 });
}
