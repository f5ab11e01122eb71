import { projectBalanceChanges } from '../../testing/balanceChanges';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildScenarioChange,
} from '../../testing/recordFactories';
import { compareScenario, projectScenarioBaseline } from '.';

function buildLateIncomeRecords() {
    return buildRecords(
        {
            accounts: [buildAccount({ startBalance: 100000 })],
            reconciliations: [
                buildReconciliation({
                    date: '2027-01-25',
                    reportedBalance: 100000,
                    lateOccurrenceKeys: ['invoice:2027-01-20'],
                }),
            ],
        },
        buildIncomeTables({
            id: 'invoice',
            frequency: 'once',
            anchorDate: '2027-01-20',
            amount: 420000,
        }),
    );
}

function buildLateTransferRecords() {
    return buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 200000 }),
                buildAccount({ id: 'holiday', startBalance: 50000 }),
            ],
            reconciliations: [
                buildReconciliation({
                    accountId: 'holiday',
                    date: '2027-01-14',
                    reportedBalance: 50000,
                    lateOccurrenceKeys: ['save:2027-01-12'],
                }),
            ],
        },
        buildExpenseTables({
            id: 'save',
            type: 'transfer',
            toAccountId: 'holiday',
            frequency: 'once',
            anchorDate: '2027-01-12',
            amount: 20000,
        }),
    );
}

test('a bill 8 days late and a bill 4 days early each count once', () => {
    const records = buildRecords(
        {
            accounts: [buildAccount({ startDate: '2027-01-13', startBalance: 300000 })],
            reconciliations: [
                buildReconciliation({
                    date: '2027-01-28',
                    reportedBalance: 180000,
                    earlyOccurrenceKeys: ['rent:2027-02-01'],
                    lateOccurrenceKeys: ['loan:2027-01-20'],
                }),
            ],
        },
        buildExpenseTables({ id: 'loan', anchorDate: '2027-01-20', amount: 34200 }),
        buildExpenseTables({ id: 'rent', anchorDate: '2027-02-01', amount: 120000 }),
    );
    expect(projectBalanceChanges(records, '2027-01-13', '2027-03-02')).toEqual({
        '2027-01-13': 300000,
        '2027-01-28': 145800,
        '2027-02-20': 111600,
        '2027-03-01': -8400,
    });
});

test('late income is left out', () => {
    const records = buildLateIncomeRecords();
    expect(projectBalanceChanges(records, '2027-01-01', '2027-02-28')).toEqual({
        '2027-01-01': 100000,
    });
});

test('late income counts on its new date', () => {
    const records = buildRecords(buildLateIncomeRecords(), {
        overrides: [
            buildOverride({
                seriesId: 'invoice',
                originalDate: '2027-01-20',
                newDate: '2027-02-10',
            }),
        ],
    });
    expect(projectBalanceChanges(records, '2027-01-01', '2027-02-28')).toEqual({
        '2027-01-01': 100000,
        '2027-02-10': 520000,
    });
});

test('a bill that is late at two updates posts after the second', () => {
    const records = buildRecords(
        {
            accounts: [buildAccount({ startBalance: 100000 })],
            reconciliations: [
                buildReconciliation({
                    date: '2027-01-22',
                    reportedBalance: 100000,
                    lateOccurrenceKeys: ['loan:2027-01-20'],
                }),
                buildReconciliation({
                    date: '2027-02-05',
                    reportedBalance: 90000,
                    lateOccurrenceKeys: ['loan:2027-01-20'],
                }),
            ],
        },
        buildExpenseTables({
            id: 'loan',
            frequency: 'once',
            anchorDate: '2027-01-20',
            amount: 34200,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-02-28')).toEqual({
        '2027-01-01': 100000,
        '2027-02-05': 55800,
    });
});

test("a late transfer posts in the updated account on the update's day", () => {
    const records = buildLateTransferRecords();
    expect(projectBalanceChanges(records, '2027-01-01', '2027-01-31', ['holiday'])).toEqual({
        '2027-01-01': 50000,
        '2027-01-14': 70000,
    });
});

test('a late transfer leaves the other account unchanged', () => {
    const records = buildLateTransferRecords();
    expect(projectBalanceChanges(records, '2027-01-01', '2027-01-31')).toEqual({
        '2027-01-01': 200000,
        '2027-01-12': 180000,
    });
});

test('a goal still pays a late bill in a scenario that disables its series', () => {
    const records = buildRecords(
        {
            accounts: [buildAccount()],
            savingsGoals: [buildSavingsGoal({ startAmount: 50000 })],
            reconciliations: [
                buildReconciliation({
                    date: '2027-01-13',
                    lateOccurrenceKeys: ['rent:2027-01-10'],
                }),
            ],
        },
        buildExpenseTables({ anchorDate: '2027-01-10', goalId: 'goal', amount: 10000 }),
    );
    const query = { accountId: 'personal', today: '2027-01-13', horizon: '12w' };

    const { scenario } = compareScenario(projectScenarioBaseline(records, query), [
        buildScenarioChange(),
    ]);

    expect(scenario.balances[0]).toBe(0);
});
