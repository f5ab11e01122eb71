import {
    buildAccount,
    buildExpenseTables,
    buildOverride,
    buildRecords,
    buildSavingsGoal,
    buildScenarioChange,
    buildSegment,
} from '../../testing/recordFactories';
import { addDays } from '../utils/calendar';
import { compareScenario, findOrphanedChanges, projectScenarioBaseline } from '.';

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

describe('a change whose series is deleted', () => {
    const orphanedChange = buildScenarioChange({ seriesId: 'deleted' });

    test('has no effect', () => {
        expect(compareParts([rent], [orphanedChange]).difference).toBe(0);
    });

    test('is found among the other changes', () => {
        const changes = [disableRent, orphanedChange, buildScenarioChange({ action: 'add' })];
        expect(findOrphanedChanges(buildRecords(rent), changes, 'personal')).toEqual([
            orphanedChange,
        ]);
    });
});
