import * as fc from 'fast-check';

import { buildAccount, buildRecords, buildSavingsGoal } from '../../testing/recordFactories';
import { listSeriesOccurrences, projectDailyBalances } from '../forecast';
import { addDays } from '../utils/calendar';
import {
    endSeries,
    getSeriesValues,
    listReconciliationItems,
    previewSeriesSave,
    resetOccurrence,
    saveOccurrence,
    saveReconciliation,
    saveSeries,
} from './index';
import { listSeries } from './recordQueries';
import { applyEdit, createContext, getErrorCode } from './testing/editHelpers';

const START_DATE = '2027-01-01';
const ACCOUNT_IDS = ['personal', 'business', 'joint'];
const INITIAL_RECORDS = buildRecords({
    accounts: ACCOUNT_IDS.map((id) => buildAccount({ id })),
    savingsGoals: [buildSavingsGoal({ startAmount: 2500 })],
});

const VALID_REFUSAL_CODES = [
    'adjustmentBeforeStart',
    'adjustmentDateDuplicate',
    'endBeforeNextDate',
    'noUpcomingOccurrence',
    'payAfterEndDate',
];

const amountArbitrary = fc.integer({ min: 1, max: 1000 });
const offsetArbitrary = fc.oneof(
    fc.integer({ min: -3, max: 3 }),
    fc.integer({ min: -45, max: 45 }),
);
const shiftArbitrary = fc.constantFrom('none', 'before', 'after');
const scheduleArbitrary = fc.record({
    frequency: fc.constantFrom('weekly', 'biweekly', 'semimonthly', 'monthly', 'yearly', 'once'),
    dayA: fc.constantFrom(1, 15, 29, 30),
    dayB: fc.constant(31),
    intervalCount: fc.constantFrom(1, 1, 2, 3),
    weekendShift: shiftArbitrary,
});
const linkArbitrary = fc.record({
    type: fc.constantFrom('bill', 'allocation', 'transfer'),
    goalId: fc.constantFrom(null, 'goal'),
    toAccountId: fc.constantFrom('business', 'joint'),
});
const stepArbitrary = fc.record({
    action: fc.constantFrom(
        ...['save', 'save', 'save', 'save', 'saveAll', 'stop'],
        ...['move', 'move', 'move', 'skip', 'reset', 'reconcile'],
    ),
    elapsedDayCount: fc.oneof(fc.integer({ min: 0, max: 2 }), fc.integer({ min: 0, max: 30 })),
    changedParts: fc.subarray(
        ['amount', 'schedule', 'nextDate', 'shift', 'end', 'resume', 'adjust', 'link', 'irregular'],
        { minLength: 1, maxLength: 3 },
    ),
    index: fc.nat(20),
    offset: offsetArbitrary,
    amount: amountArbitrary,
    schedule: scheduleArbitrary,
    link: linkArbitrary,
});
const historyArbitrary = fc.record({
    isIncome: fc.boolean(),
    firstStep: stepArbitrary,
    steps: fc.array(stepArbitrary, { minLength: 4, maxLength: 14, size: 'max' }),
});

function createInput(values, { changedParts, offset, amount, schedule, link, index }, today) {
    const date = addDays(today, offset);
    const isIncome = values.type === 'income';
    const futurePay = { date: addDays(today, 1 + index), amount };
    const fieldsByPart = {
        amount: { amount },
        schedule: {
            ...schedule,
            nextDate: values.nextDate ?? date,
            amount: values.amount ?? amount,
        },
        nextDate: { nextDate: date },
        shift: { weekendShift: schedule.weekendShift },
        end: { endDate: date },
        resume: { endDate: null },
        adjust: { adjustments: [...values.adjustments.slice(1), { effectiveFrom: date, amount }] },
        link: isIncome ? {} : link,
        irregular: isIncome
            ? { frequency: 'irregular', irregularPays: [...values.irregularPays, futurePay] }
            : {},
    };
    return Object.assign({}, values, ...changedParts.map((part) => fieldsByPart[part]));
}

function listNearbyOccurrences(records, seriesId, today) {
    const range = { fromDate: addDays(today, -35), toDate: addDays(today, 35) };
    return listSeriesOccurrences(records, seriesId, range);
}

function projectPast(records, today) {
    return ACCOUNT_IDS.map((id) =>
        projectDailyBalances(records, { accountIds: [id], fromDate: START_DATE, toDate: today }),
    );
}

function runSave(records, id, step, today) {
    const values = getSeriesValues(records, id, { today });
    const applyTo = step.action === 'saveAll' ? 'all' : 'future';
    const input = { ...createInput(values, step, today), applyTo };
    const errorCode = getErrorCode(records, saveSeries, input, today);
    if (errorCode) {
        expect(VALID_REFUSAL_CODES).toContain(errorCode);
        return records;
    }
    const nextRecords = applyEdit(records, saveSeries, input, today);
    const hasPast = listSeriesOccurrences(records, id, {
        fromDate: '2026-01-01',
        toDate: today,
    }).some(({ isSkipped }) => !isSkipped);
    const { applyToOptions, sameDayBalances } = previewSeriesSave(
        records,
        input,
        createContext(today),
    );
    if (hasPast && applyToOptions.includes('today')) {
        const yesterday = addDays(today, -1);
        const startedRecords = applyEdit(
            records,
            saveSeries,
            { ...input, applyTo: 'today' },
            today,
        );
        expect(projectPast(startedRecords, yesterday)).toEqual(projectPast(records, yesterday));
    }
    if (applyTo === 'future' && (hasPast || input.nextDate === values.nextDate)) {
        expect(projectPast(nextRecords, today)).toEqual(projectPast(records, today));
        expect(sameDayBalances).toEqual([]);
    }
    const savedValues = getSeriesValues(nextRecords, listSeries(nextRecords).pop().id, { today });
    const isRunning = savedValues.nextDate > today && savedValues.endDate === null;
    if (isRunning && input.amount !== values.amount && !step.changedParts.includes('adjust')) {
        expect(savedValues.amount).toBe(input.amount);
    }
    return nextRecords;
}

function runStop(records, id, today) {
    const nextRecords = applyEdit(records, endSeries, { id }, today);
    const futureRange = { fromDate: addDays(today, 1), toDate: '2035-01-01' };
    const future = listSeriesOccurrences(nextRecords, id, futureRange);
    expect(projectPast(nextRecords, today)).toEqual(projectPast(records, today));
    expect(future.filter(({ isSkipped }) => !isSkipped)).toEqual([]);
    return nextRecords;
}

function runReconcile(records, { amount, index }, today) {
    const items = listReconciliationItems(records, 'personal', { today });
    const isClearedByKey = Object.fromEntries(
        items.map(({ key }, itemIndex) => [key, (index + itemIndex) % 2 === 0]),
    );
    const input = { accountId: 'personal', reportedBalance: amount, isClearedByKey };
    return applyEdit(records, saveReconciliation, input, today);
}

function runStep(records, step, today) {
    const { id } = listSeries(records).pop();
    if (step.action.startsWith('save')) {
        return runSave(records, id, step, today);
    }
    if (step.action === 'stop') {
        return runStop(records, id, today);
    }
    if (step.action === 'reconcile') {
        return runReconcile(records, step, today);
    }
    const occurrences = listNearbyOccurrences(records, id, today);
    if (occurrences.length === 0) {
        return records;
    }
    const input = {
        seriesId: id,
        key: occurrences[step.index % occurrences.length].key,
        date: addDays(today, step.offset),
        isSkipped: step.action === 'skip',
    };
    const edit = step.action === 'reset' ? resetOccurrence : saveOccurrence;
    return applyEdit(records, edit, input, today);
}

test('no default edit or stop changes a balance up to today or duplicates an occurrence', () => {
    fc.assert(
        fc.property(historyArbitrary, ({ isIncome, firstStep, steps }) => {
            let today = addDays(START_DATE, 20 + firstStep.elapsedDayCount);
            const input = {
                accountId: 'personal',
                name: 'Series',
                amount: firstStep.amount,
                nextDate: addDays(START_DATE, firstStep.index),
                ...firstStep.schedule,
                ...(isIncome ? { type: 'income' } : firstStep.link),
            };
            let records = applyEdit(INITIAL_RECORDS, saveSeries, input, today);
            for (const step of steps) {
                today = addDays(today, step.elapsedDayCount);
                records = runStep(records, step, today);
                for (const { id } of listSeries(records)) {
                    const keys = listNearbyOccurrences(records, id, today).map(({ key }) => key);
                    expect(keys).toEqual([...new Set(keys)]);
                }
            }
        }),
        { seed: 2027, numRuns: 400 },
    );
});
