import {
    buildAccount,
    buildExpense,
    buildExpenseTables,
    buildGoalUpdate,
    buildIncomeTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildScenario,
    buildScenarioChange,
} from '../../testing/recordFactories';
import {
    archiveAccount,
    deleteAccount,
    getCombinedScope,
    listSortedAccounts,
    listStartingItems,
    reorderAccounts,
    restoreAccount,
    saveAccount,
} from './index';
import { pickLinks } from './schemas';
import { applyEdit, getBalance, getErrorCode } from './testing/editHelpers';

const TODAY = '2027-03-20';
const PERSONAL = buildAccount({ includedOccurrenceKeys: ['rent:2027-01-01'] });
const BUSINESS = buildAccount({ id: 'business', sortOrder: 1 });
const ACCOUNTS = { accounts: [PERSONAL, BUSINESS] };
const TRANSFER = buildExpenseTables({ type: 'transfer', toAccountId: 'business', amount: 100 });
const INPUT = {
    name: 'Joint',
    kind: 'personal',
    currency: 'USD',
    startBalance: -500,
    startDate: '2027-01-01',
    colour: '#C9A227',
};

describe('saveAccount', () => {
    test('adds a new account last', () => {
        const { accounts } = applyEdit(buildRecords(ACCOUNTS), saveAccount, INPUT, TODAY);
        expect(accounts[2]).toMatchObject({ name: 'Joint', sortOrder: 2, createdAt: 1000 });
    });

    test('keeps the fields that it does not name', () => {
        const input = { id: 'personal', name: 'Main' };
        const { accounts } = applyEdit(buildRecords(ACCOUNTS), saveAccount, input, TODAY);
        expect(accounts[0]).toEqual({ ...PERSONAL, name: 'Main' });
    });

    test('lets the starting balance hold a bill that was paid early', () => {
        const bill = buildExpenseTables({ anchorDate: '2027-01-04', amount: 100 });
        const input = { id: 'personal', isClearedByKey: { 'rent:2027-01-04': true } };
        const records = applyEdit(buildRecords(ACCOUNTS, bill), saveAccount, input, TODAY);
        expect(getBalance(records, '2027-01-31')).toBe(0);
    });

    test('lists an early item of the starting balance, however far ahead it is due', () => {
        const accounts = [buildAccount({ earlyOccurrenceKeys: ['rent:2027-02-20'] })];
        const bill = buildExpenseTables({ anchorDate: '2027-01-20', amount: 100 });
        const query = { accountId: 'personal', startDate: '2027-01-01' };
        expect(listStartingItems(buildRecords({ accounts }, bill), query)).toMatchObject([
            { key: 'rent:2027-02-20', isCleared: true },
        ]);
    });

    test('refuses the 51st account', () => {
        const accounts = Array.from({ length: 50 }, (_, id) => buildAccount({ id: `${id}` }));
        const records = buildRecords({ accounts });
        expect(getErrorCode(records, saveAccount, INPUT, TODAY)).toBe('tooManyAccounts');
    });

    test('refuses an account that was deleted while its editor was open', () => {
        const input = { ...INPUT, id: 'deleted', isExisting: true };
        expect(getErrorCode(buildRecords(), saveAccount, input, TODAY)).toBe('accountNotFound');
    });

    test.each([
        ['2027-01-01', ['rent:2027-01-01']],
        ['2027-02-01', []],
    ])('with the start date %s keeps the included keys %j', (startDate, expected) => {
        const input = { ...INPUT, id: 'personal', startDate };
        const { accounts } = applyEdit(buildRecords(ACCOUNTS), saveAccount, input, TODAY);
        expect(accounts[0].includedOccurrenceKeys).toEqual(expected);
    });

    test.each([
        ['no amounts', 'JPY', {}, null],
        ['a bill', 'EUR', buildExpenseTables({ amount: 100 }), null],
        ['a bill', 'JPY', buildExpenseTables({ amount: 100 }), 'currencyDecimalsDiffer'],
        ['a goal', 'KWD', { savingsGoals: [buildSavingsGoal()] }, 'currencyDecimalsDiffer'],
        ['a transfer', 'EUR', TRANSFER, 'currencyLockedByTransfer'],
    ])('with %s, a change to %s', (_, currency, tables, expected) => {
        const input = { ...PERSONAL, currency };
        expect(getErrorCode(buildRecords(ACCOUNTS, tables), saveAccount, input, TODAY)).toBe(
            expected,
        );
    });
});

test('reorderAccounts sets the order', () => {
    const input = { accountIds: ['business'] };
    const records = applyEdit(buildRecords(ACCOUNTS), reorderAccounts, input, TODAY);
    expect(listSortedAccounts(records).map(({ id }) => id)).toEqual(['business', 'personal']);
});

describe('archiving', () => {
    const archived = applyEdit(buildRecords(ACCOUNTS), archiveAccount, BUSINESS, TODAY);

    test('removes the account from the combined scope', () => {
        expect(getCombinedScope(archived)).toMatchObject({
            isOffered: false,
            accountIds: ['personal'],
        });
    });

    test('is undone by restoring', () => {
        expect(applyEdit(archived, restoreAccount, BUSINESS, TODAY).accounts[1]).toEqual(BUSINESS);
    });

    test('is refused for the last active account', () => {
        expect(getErrorCode(archived, archiveAccount, PERSONAL, TODAY)).toBe('lastActiveAccount');
    });
});

test.each([
    [true, { hasCurrencyMismatch: true, currency: null }],
    [false, { hasCurrencyMismatch: false, currency: 'USD' }],
])('the combined scope with a euro account whose switch is %p', (includeInCombined, expected) => {
    const accounts = [PERSONAL, { ...BUSINESS, currency: 'EUR', includeInCombined }];
    expect(getCombinedScope(buildRecords({ accounts }))).toMatchObject(expected);
});

describe('deleteAccount', () => {
    test('removes every child record', () => {
        const records = buildRecords(
            ACCOUNTS,
            buildIncomeTables({ amount: 100 }),
            buildExpenseTables({ amount: 100 }),
            {
                overrides: [buildOverride({ skipped: true })],
                savingsGoals: [buildSavingsGoal()],
                goalUpdates: [buildGoalUpdate()],
                reconciliations: [buildReconciliation()],
                scenarios: [buildScenario()],
                scenarioChanges: [buildScenarioChange()],
            },
        );
        expect(applyEdit(records, deleteAccount, PERSONAL, TODAY)).toEqual(
            buildRecords({ accounts: [BUSINESS] }),
        );
    });

    test("leaves the balance of a transfer's other account as it was", () => {
        const records = applyEdit(buildRecords(ACCOUNTS, TRANSFER), deleteAccount, PERSONAL, TODAY);
        expect(getBalance(records, TODAY, 'business')).toBe(300);
    });

    test('stops a transfer with the deleted account', () => {
        const records = applyEdit(buildRecords(ACCOUNTS, TRANSFER), deleteAccount, BUSINESS, TODAY);
        expect(getBalance(records, '2030-01-01')).toBe(-200);
    });

    describe.each([
        ['from', 'business', 'personal', -900],
        ['to', 'personal', 'business', -200],
    ])('with a bill that moved %s the deleted account', (_, earlierId, accountId, expected) => {
        const previousLinks = [
            { ...pickLinks(buildExpense()), accountId: earlierId, endDate: '2027-03-10' },
        ];
        const bill = buildExpenseTables({ accountId, previousLinks, amount: 100 });

        test("keeps the other account's payments", () => {
            const records = applyEdit(buildRecords(ACCOUNTS, bill), deleteAccount, BUSINESS, TODAY);
            expect(getBalance(records, '2027-12-31')).toBe(expected);
        });
    });

    test('removes a transfer with the last of its accounts', () => {
        const records = buildRecords({ accounts: [BUSINESS] }, TRANSFER);
        expect(applyEdit(records, deleteAccount, BUSINESS, TODAY)).toEqual(buildRecords());
    });
});
