import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildScenarioChange,
    buildSchedule,
    buildSegment,
} from '../../testing/recordFactories';
import { addDays } from '../utils/calendar';
import { compareScenario, projectScenarioBaseline } from '.';

const account = { accounts: [buildAccount()] };
const rent = buildExpenseTables({ amount: 1000 });
const disableRent = buildScenarioChange();
const buildAmountChange = (fields) => buildScenarioChange({ action: 'modifyAmount', ...fields });

function compareParts(parts, changes, query) {
    const baseline = projectScenarioBaseline(buildRecords(account, ...parts), {
        accountId: 'personal',
        today: '2027-01-13',
        horizon: '1y',
        ...query,
    });
    return compareScenario(baseline, changes);
}

describe('disabling 15 a month for a year', () => {
    const calculateDifference = (today, dayA) =>
        compareParts([buildExpenseTables({ dayA, amount: 1500 })], [disableRent], { today })
            .difference;
    const dates = Array.from({ length: 731 }, (_, index) => addDays('2027-01-01', index));

    test.each([1, 15, 28, 29, 30, 31])(
        'gains 180 on every day of 2027 and 2028 when due on day %i',
        (dayA) => {
            expect(dates.filter((today) => calculateDifference(today, dayA) !== 18000)).toEqual([]);
        },
    );

    test('ends before the 13th payment when the year starts on February 29', () => {
        const subscription = buildExpenseTables({
            dayA: 31,
            anchorDate: '2028-02-29',
            amount: 1500,
        });
        expect(compareParts([subscription], [disableRent], { today: '2028-02-28' })).toMatchObject({
            toDate: '2029-02-27',
            real: { endingBalance: -18000 },
            scenario: { endingBalance: 0 },
        });
    });
});

test.each([
    ['12w', '2027-04-07'],
    ['1y', '2028-01-13'],
    ['5y', '2032-01-13'],
])('the horizon %s ends on %s', (horizon, toDate) => {
    expect(compareParts([], [], { horizon }).toDate).toBe(toDate);
});

test('both sides start from the closing balance of today', () => {
    const changes = [buildScenarioChange({ effectiveFrom: '2026-01-01' })];
    expect(compareParts([rent], changes, { today: '2027-02-01' })).toMatchObject({
        real: { endingBalance: -14000, lowest: { balance: -14000, date: '2028-02-01' } },
        scenario: { endingBalance: -2000, lowest: { balance: -2000, date: '2027-02-01' } },
    });
});

test('a changed amount replaces segments and amount overrides, and keeps skips', () => {
    const children = {
        amountSegments: [buildSegment({ effectiveFrom: '2027-06-01', amount: 5000 })],
        overrides: [
            buildOverride({ originalDate: '2027-03-01', newAmount: 7000 }),
            buildOverride({ originalDate: '2027-04-01', skipped: true }),
        ],
    };
    expect(
        compareParts([rent, children], [buildAmountChange({ amount: 100 })]).scenario.endingBalance,
    ).toBe(-2100);
});

test('a series can change its amount from one date and stop from another', () => {
    const changes = [
        buildAmountChange({ amount: 1100, effectiveFrom: '2027-06-01' }),
        buildScenarioChange({ effectiveFrom: '2027-08-01' }),
    ];
    expect(compareParts([rent], changes).scenario.endingBalance).toBe(-7200);
});

test.each([
    ['income', 6000],
    ['bill', -6000],
    ['allocation', -6000],
])('an added %s counts from tomorrow', (type, expectedDifference) => {
    const change = buildScenarioChange({
        action: 'add',
        type,
        frequency: 'monthly',
        anchorDate: '2027-01-13',
        dayA: 13,
        amount: 500,
    });
    expect(compareParts([], [change]).difference).toBe(expectedDifference);
});

describe('a change to an allocation', () => {
    const goal = { savingsGoals: [buildSavingsGoal()] };
    const allocation = buildExpenseTables({
        id: 'reserve',
        type: 'allocation',
        goalId: 'goal',
        anchorDate: '2027-02-01',
        amount: 10000,
    });
    const disableAllocation = buildScenarioChange({ seriesId: 'reserve' });

    test('moves the reach date, also beyond the horizon', () => {
        const changes = [buildAmountChange({ seriesId: 'reserve', amount: 5000 })];
        expect(compareParts([goal, allocation], changes, { horizon: '12w' }).goals).toEqual([
            {
                goalId: 'goal',
                realReachDate: '2028-01-01',
                scenarioReachDate: '2029-01-01',
                dayDifference: 366,
            },
        ]);
    });

    test('can remove the reach date', () => {
        expect(compareParts([goal, allocation], [disableAllocation]).goals).toMatchObject([
            { scenarioReachDate: null, dayDifference: null },
        ]);
    });

    test('changes the shortfall of a bill that the goal pays', () => {
        const tax = buildExpenseTables({
            frequency: 'once',
            anchorDate: '2027-12-15',
            goalId: 'goal',
            amount: 110000,
        });
        expect(compareParts([goal, allocation, tax], [disableAllocation]).difference).toBe(10000);
    });
});

test('a comparison leaves its baseline reusable', () => {
    const baseline = projectScenarioBaseline(buildRecords(account, rent), {
        accountId: 'personal',
        today: '2027-01-13',
        horizon: '1y',
    });
    compareScenario(baseline, [disableRent]);
    expect(compareScenario(baseline, [buildAmountChange({ amount: 900 })]).difference).toBe(1200);
});

test('a change whose series is deleted has no effect', () => {
    expect(compareParts([rent], [buildScenarioChange({ seriesId: 'deleted' })]).difference).toBe(0);
});

test('of two amount changes of a series, the later edit applies', () => {
    const changes = [
        buildAmountChange({ id: 'later', amount: 900, updatedAt: 3 }),
        buildAmountChange({ id: 'earlier', amount: 500, updatedAt: 2 }),
    ];
    expect(compareParts([rent], changes).difference).toBe(1200);
});

test('switching a bill off does not refund an occurrence that was paid early', () => {
    const reconciliations = [
        buildReconciliation({ date: '2027-01-28', earlyOccurrenceKeys: ['rent:2027-02-01'] }),
    ];
    const query = { today: '2027-01-28' };
    expect(compareParts([rent, { reconciliations }], [disableRent], query).difference).toBe(11000);
});

describe('a date is the one that the app shows', () => {
    // July 31, 2027 is a Saturday.
    const buildPay = (weekendShift) =>
        buildIncomeTables({ anchorDate: '2027-01-31', amount: 100000, weekendShift });

    test.each([
        ['before', '2027-07-30', -600000],
        ['before', '2027-07-31', -500000],
        ['after', '2027-08-02', -600000],
        ['after', '2027-08-03', -500000],
    ])('pay shifted %s and off from %s differs by %i', (shift, effectiveFrom, expected) => {
        const change = buildScenarioChange({ seriesId: 'pay', effectiveFrom });
        expect(compareParts([buildPay(shift)], [change]).difference).toBe(expected);
    });

    test.each([
        ['before', '2027-07-30'],
        ['after', '2027-08-02'],
    ])('pay shifted %s has its new amount on %s', (shift, effectiveFrom) => {
        const change = buildAmountChange({ seriesId: 'pay', amount: 101000, effectiveFrom });
        expect(compareParts([buildPay(shift)], [change]).difference).toBe(6000);
    });

    test('a rise on a shifted date holds for 12 payments', () => {
        const change = buildAmountChange({
            seriesId: 'pay',
            amount: 110000,
            yearlyIncreasePct: 10,
            effectiveFrom: '2027-08-02',
        });
        // The year holds 11 payments of 1,100 and, on July 31, 2028, one of 1,210.
        const query = { today: '2027-08-02' };
        expect(compareParts([buildPay('after')], [change], query).difference).toBe(131000);
    });
});

describe('an added item', () => {
    const buildAddition = (fields) =>
        buildScenarioChange({
            action: 'add',
            type: 'allocation',
            amount: 10000,
            ...buildSchedule({ anchorDate: '2027-02-01' }),
            ...fields,
        });

    test('that is an allocation moves money to savings', () => {
        expect(compareParts([], [buildAddition()])).toMatchObject({
            difference: -120000,
            savingsDifference: 120000,
        });
    });

    test('that is an allocation can fill a goal', () => {
        const goal = { savingsGoals: [buildSavingsGoal()] };
        expect(compareParts([goal], [buildAddition({ goalId: 'goal' })]).goals).toMatchObject([
            { realReachDate: null, scenarioReachDate: '2028-01-01' },
        ]);
    });

    test('first rises on its effectiveFrom', () => {
        const change = buildAddition({ yearlyIncreasePct: 3, effectiveFrom: '2027-06-01' });
        expect(compareParts([], [change]).difference).toBe(-122400);
    });

    test('rises again a year later', () => {
        const change = buildAddition({ yearlyIncreasePct: 3, effectiveFrom: '2027-06-01' });
        expect(compareParts([], [change], { today: '2028-05-15' }).difference).toBe(-127308);
    });
});
