import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIncomeTables,
    buildIrregularPay,
    buildRecords,
    buildSavingsGoal,
} from '../../testing/recordFactories';
import { projectSavings } from '.';

const account = { accounts: [buildAccount()] };
const buildAllocation = (fields) =>
    buildExpenseTables({
        id: 'reserve',
        type: 'allocation',
        goalId: 'goal',
        anchorDate: '2027-02-13',
        amount: 10000,
        ...fields,
    });
const buildGoal = (fields) => ({ savingsGoals: [buildSavingsGoal(fields)] });

function projectParts(parts, query) {
    return projectSavings(buildRecords(account, ...parts), {
        accountIds: ['personal'],
        today: '2027-01-13',
        yearCount: 1,
        ...query,
    });
}

describe('growth', () => {
    test('10,000 at 6% over 120 months is 18,193.97 within monthly rounding', () => {
        const { years } = projectParts([buildGoal({ startAmount: 1000000, growthRatePct: 6 })], {
            yearCount: 10,
        });
        expect(Math.abs(years[9].closingSavings - 1819397)).toBeLessThanOrEqual(10);
    });

    test('is credited on the first of the month, on the amount of the previous day', () => {
        const parts = [
            buildGoal({ startAmount: 100000, growthRatePct: 12 }),
            buildAllocation({ anchorDate: '2027-02-01' }),
        ];
        expect(projectParts(parts, { today: '2027-01-31' }).savings.slice(0, 2)).toEqual([
            100000, 111000,
        ]);
    });

    test('is not credited today or earlier', () => {
        const parts = [buildGoal({ startAmount: 100000, growthRatePct: 12 })];
        expect(projectParts(parts, { today: '2027-06-01' }).savings[0]).toBe(100000);
    });

    test('at a trial rate replaces the rate of a goal', () => {
        const parts = [buildGoal({ startAmount: 100000, growthRatePct: 12 })];
        expect(projectParts(parts, { trialGrowthRatePct: 0 }).years[0].closingSavings).toBe(100000);
    });

    test('applies to unlinked allocations only at a trial rate', () => {
        const parts = [
            buildAllocation({ goalId: null, frequency: 'once', anchorDate: '2027-01-05' }),
        ];
        expect(projectParts(parts, { today: '2027-01-31' }).savings[1]).toBe(10000);
        expect(
            projectParts(parts, { today: '2027-01-31', trialGrowthRatePct: 12 }).savings[1],
        ).toBe(10100);
    });
});

describe('a goal', () => {
    const projectGoal = (parts, query) => projectParts(parts, query).goals[0];

    test('of 1,200 with 100 a month is reached in 12 months', () => {
        expect(projectGoal([buildGoal(), buildAllocation()]).reachDate).toBe('2028-01-13');
    });

    test('has a reach date beyond the horizon of the chart', () => {
        expect(projectGoal([buildGoal({ target: 1200000 }), buildAllocation()]).reachDate).toBe(
            '2037-01-13',
        );
    });

    test('has no reach date beyond 10 years', () => {
        expect(
            projectGoal([buildGoal({ target: 1200001 }), buildAllocation()]).reachDate,
        ).toBeNull();
    });

    test('counts allocations up to today, and rounds its percentage down', () => {
        const parts = [buildGoal({ startAmount: 109999 }), buildAllocation()];
        expect(projectGoal(parts, { today: '2027-02-13' })).toMatchObject({
            savedAmount: 119999,
            percentage: 99,
            isReached: false,
            allocationIds: ['reserve'],
        });
    });

    test('above its target is reached at 100%', () => {
        expect(
            projectGoal([buildGoal({ startAmount: 500000, targetDate: '2028-01-01' })]),
        ).toMatchObject({
            percentage: 100,
            isReached: true,
            reachDate: '2027-01-13',
            requiredPayment: null,
        });
    });

    test('is reduced by a bill that it pays', () => {
        const tax = buildExpenseTables({ frequency: 'once', goalId: 'goal', amount: 360000 });
        const { goals, balances } = projectParts([buildGoal({ startAmount: 360000 }), tax]);
        expect([goals[0].savedAmount, balances[0]]).toEqual([0, 0]);
    });
});

test('the table by year separates what is set aside from what goes out', () => {
    const parts = [
        buildIncomeTables({ anchorDate: '2027-01-15', amount: 100000 }),
        buildExpenseTables({ anchorDate: '2027-02-01', amount: 60000 }),
        buildAllocation({ goalId: null }),
    ];
    expect(projectParts(parts, { yearCount: 2 }).years[1]).toEqual({
        fromDate: '2028-01-14',
        toDate: '2029-01-13',
        incoming: 1200000,
        outgoing: 720000,
        setAside: 120000,
        closingBalance: 720000,
        closingSavings: 240000,
    });
});

describe('the date of the last income', () => {
    const buildPay = (fields) => buildIncomeTables({ amount: 100000, ...fields });

    test('is that of the last irregular payment', () => {
        const invoices = {
            incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
            irregularPays: [buildIrregularPay({ date: '2027-03-20' })],
        };
        expect(projectParts([invoices]).lastIncomeDate).toBe('2027-03-20');
    });

    test('is that of the last pay of a series that ends', () => {
        expect(projectParts([buildPay({ endDate: '2027-06-15' })]).lastIncomeDate).toBe(
            '2027-06-01',
        );
    });

    test('is null while pay repeats', () => {
        expect(projectParts([buildPay()]).lastIncomeDate).toBeNull();
    });
});
