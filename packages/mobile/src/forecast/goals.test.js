import {
    buildAccount,
    buildExpenseTables,
    buildGoalUpdate,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
} from '../../testing/recordFactories';
import { projectSavings } from '.';

const buildGoal = (fields) => ({ savingsGoals: [buildSavingsGoal(fields)] });
const buildAllocation = (fields) =>
    buildExpenseTables({
        id: 'reserve',
        type: 'allocation',
        goalId: 'goal',
        anchorDate: '2027-01-25',
        amount: 10000,
        ...fields,
    });
const buildBill = (fields) =>
    buildExpenseTables({ id: 'insurance', frequency: 'once', goalId: 'goal', ...fields });
const buildUpdate = (date, savedAmount) => ({
    goalUpdates: [buildGoalUpdate({ date, savedAmount })],
});

function projectParts(parts, today = '2027-01-13') {
    const records = buildRecords({ accounts: [buildAccount()] }, ...parts);
    return projectSavings(records, { accountIds: ['personal'], today, yearCount: 1 });
}

const projectGoal = (parts, today) => projectParts(parts, today).goals[0];

describe('a goal update', () => {
    test("replaces the saved amount after that day's allocation", () => {
        const parts = [buildGoal(), buildAllocation(), buildUpdate('2027-01-25', 70000)];
        expect(projectGoal(parts, '2027-01-25').savedAmount).toBe(70000);
    });

    test('is the base for later allocations', () => {
        const parts = [buildGoal(), buildAllocation(), buildUpdate('2027-01-25', 70000)];
        expect(projectGoal(parts, '2027-02-25').savedAmount).toBe(80000);
    });

    test('already holds an allocation that was paid early', () => {
        const earlyOccurrenceKeys = ['reserve:2027-01-25'];
        const parts = [
            buildGoal(),
            buildAllocation(),
            { reconciliations: [buildReconciliation({ date: '2027-01-22', earlyOccurrenceKeys })] },
            buildUpdate('2027-01-23', 10000),
        ];
        expect(projectGoal(parts, '2027-01-31').savedAmount).toBe(10000);
    });
});

describe('a goal that pays a bill', () => {
    const yearlyBill = buildBill({ frequency: 'yearly', anchorDate: '2028-01-01', amount: 120000 });
    const parts = [buildGoal(), buildAllocation({ anchorDate: '2027-02-01' }), yearlyBill];

    test('is reached on the day that the bill empties it', () => {
        expect(projectGoal(parts).reachDate).toBe('2028-01-01');
    });

    test('reads as reached on that day', () => {
        expect(projectGoal(parts, '2028-01-01')).toMatchObject({ savedAmount: 0, isReached: true });
    });

    test('has no shortfall when every bill is covered', () => {
        expect(projectGoal(parts).shortfall).toBeNull();
    });

    test('names the first bill that it cannot cover', () => {
        const bill = buildBill({ anchorDate: '2027-04-15', amount: 56900 });
        expect(projectGoal([buildGoal(), buildAllocation(), bill]).shortfall).toEqual({
            seriesId: 'insurance',
            date: '2027-04-15',
            amount: 26900,
        });
    });
});

describe('a closed goal', () => {
    const closedGoal = buildGoal({
        startAmount: 30000,
        closedDate: '2027-01-10',
        growthRatePct: 12,
    });

    test('is not listed', () => {
        expect(projectParts([closedGoal]).goals).toEqual([]);
    });

    test('counts as savings that do not grow', () => {
        expect(projectParts([closedGoal]).years[0].closingSavings).toBe(30000);
    });
});

describe('a target date', () => {
    test.each(['2027-01-13', '2027-06-26', '2027-11-26', '2027-12-24'])(
        'of December 31 with 100 a month from January 25 is on track on %s',
        (today) => {
            const parts = [buildGoal({ targetDate: '2027-12-31' }), buildAllocation()];
            expect(projectGoal(parts, today)).toMatchObject({
                isOnTrack: true,
                requiredPayment: null,
            });
        },
    );

    test.each([
        ['12 payments', { targetDate: '2027-12-13' }, 10000],
        ['11 payments, rounded up', { targetDate: '2027-12-12' }, 10910],
        ['one payment', { targetDate: '2027-02-01' }, 120000],
        ['growth', { targetDate: '2027-12-13', growthRatePct: 12 }, 9462],
    ])('without an allocation asks for a monthly amount from today: %s', (_, fields, amount) => {
        expect(projectGoal([buildGoal(fields)]).requiredPayment).toEqual({
            amount,
            allocationId: null,
        });
    });

    test("asks for an amount on the allocation's own dates", () => {
        const allocation = buildAllocation({ frequency: 'weekly', amount: 1000 });
        const parts = [buildGoal({ targetDate: '2027-02-15' }), allocation];
        expect(projectGoal(parts).requiredPayment).toEqual({
            amount: 30000,
            allocationId: 'reserve',
        });
    });

    test('allows for the bills that the goal pays', () => {
        const bill = buildBill({ anchorDate: '2027-06-01', amount: 24000 });
        const parts = [buildGoal({ targetDate: '2027-12-31' }), buildAllocation(), bill];
        expect(projectGoal(parts).requiredPayment.amount).toBe(12000);
    });

    test('that growth alone meets is on track', () => {
        const goal = buildGoal({
            targetDate: '2028-01-13',
            growthRatePct: 12,
            startAmount: 119000,
        });
        expect(projectGoal([goal]).isOnTrack).toBe(true);
    });

    test('more than 10 years ahead can be on track', () => {
        const goal = buildGoal({ target: 1500000, targetDate: '2040-01-01' });
        expect(projectGoal([goal, buildAllocation()]).isOnTrack).toBe(true);
    });

    test('that has passed asks for nothing', () => {
        expect(projectGoal([buildGoal({ targetDate: '2027-01-12' })])).toMatchObject({
            isOnTrack: false,
            requiredPayment: null,
        });
    });
});
