import { projectBalanceChanges } from '../../testing/balanceChanges';
import {
    buildAccount,
    buildExpense,
    buildExpenseTables,
    buildGoalUpdate,
    buildRecords,
    buildSavingsGoal,
    buildSegment,
} from '../../testing/recordFactories';

function buildMovedBillRecords() {
    const previousLinks = [
        {
            accountId: 'personal',
            type: 'bill',
            goalId: null,
            toAccountId: null,
            paymentRule: 'fixed',
            endDate: '2027-02-15',
        },
    ];
    return buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 500000 }),
                buildAccount({ id: 'business', startBalance: 500000 }),
            ],
        },
        buildExpenseTables({
            id: 'phone',
            accountId: 'business',
            anchorDate: '2027-01-10',
            previousLinks,
            amount: 5000,
        }),
    );
}

test('a bill moved to another account keeps its past', () => {
    const records = buildMovedBillRecords();
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30')).toEqual({
        '2027-01-01': 500000,
        '2027-01-10': 495000,
        '2027-02-10': 490000,
    });
});

test('a bill moved to another account starts there after the move', () => {
    const records = buildMovedBillRecords();
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30', ['business'])).toEqual({
        '2027-01-01': 500000,
        '2027-03-10': 495000,
        '2027-04-10': 490000,
    });
});

test('a goal update sets what the goal can pay', () => {
    const records = buildRecords(
        {
            accounts: [buildAccount({ startBalance: 500000 })],
            savingsGoals: [buildSavingsGoal({ id: 'trip', target: 1000000, startAmount: 20000 })],
            goalUpdates: [
                buildGoalUpdate({ goalId: 'trip', date: '2027-02-01', savedAmount: 70000 }),
            ],
        },
        buildExpenseTables({
            id: 'flight',
            frequency: 'once',
            anchorDate: '2027-03-01',
            goalId: 'trip',
            amount: 90000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-03-31')).toEqual({
        '2027-01-01': 500000,
        '2027-03-01': 480000,
    });
});

test('a yearly increase compounds and rounds each year', () => {
    const records = buildRecords({
        accounts: [buildAccount()],
        expenses: [
            buildExpense({ id: 'insurance', frequency: 'yearly', anchorDate: '2027-03-01' }),
        ],
        amountSegments: [
            buildSegment({
                seriesId: 'insurance',
                effectiveFrom: '2027-03-01',
                amount: 100001,
                yearlyIncreasePct: 3,
            }),
        ],
    });
    expect(projectBalanceChanges(records, '2027-01-01', '2030-12-31')).toEqual({
        '2027-01-01': 0,
        '2027-03-01': -100001,
        '2028-03-01': -203002,
        '2029-03-01': -309093,
        '2030-03-01': -418367,
    });
});
