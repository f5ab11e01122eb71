import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIncomeTables,
    buildIrregularPay,
    buildRecords,
} from '../../testing/recordFactories';
import {
    deleteReconciliation,
    listOtherReconciliationItems,
    listReconciliationItems,
    previewReconciliation,
    saveOccurrence,
    saveReconciliation,
} from './index';
import {
    applyEdit,
    createContext,
    getBalance,
    getErrorCode,
    updateBalance,
} from './testing/editHelpers';

const LOAN_KEY = 'loan:2027-01-20';
const RENT_KEY = 'rent:2027-02-01';
const ACCOUNTS = {
    accounts: [buildAccount({ startBalance: 3000 }), buildAccount({ id: 'business' })],
};
const BILLS = buildRecords(
    ACCOUNTS,
    buildExpenseTables({ id: 'loan', name: 'Loan', anchorDate: '2027-01-20', amount: 342 }),
    buildExpenseTables({ anchorDate: '2027-02-01', amount: 1200 }),
);
const LATE_AND_EARLY = { isClearedByKey: { [LOAN_KEY]: false, [RENT_KEY]: true } };

const tick = (key, isCleared) => ({ isClearedByKey: { [key]: isCleared } });

function listPresets(records, date) {
    return listReconciliationItems(records, { accountId: 'personal', date }).map(
        ({ key, isCleared }) => [key, isCleared],
    );
}

describe('the items of an update', () => {
    test('are everything since the previous balance and in the next five days', () => {
        expect(listPresets(BILLS, '2027-01-28')).toEqual([
            [LOAN_KEY, true],
            [RENT_KEY, false],
        ]);
    });

    test('omit what the previous update covered', () => {
        const records = updateBalance(BILLS, '2027-01-20', 2658);
        expect(listPresets(records, '2027-01-22')).toEqual([]);
    });

    test('include what was unticked on the day of the previous update', () => {
        const records = updateBalance(BILLS, '2027-01-20', 3000, tick(LOAN_KEY, false));
        expect(listPresets(records, '2027-01-22')).toEqual([[LOAN_KEY, true]]);
    });

    test('include a bill that is still late, unticked', () => {
        const records = updateBalance(BILLS, '2027-02-12', 1800, tick(LOAN_KEY, false));
        expect(listPresets(records, '2027-02-20')).toEqual([
            [LOAN_KEY, false],
            ['loan:2027-02-20', true],
        ]);
    });

    test("start from the answers of that day's stored update", () => {
        const records = updateBalance(BILLS, '2027-01-28', 1800, LATE_AND_EARLY);
        expect(listPresets(records, '2027-01-28')).toEqual([
            [LOAN_KEY, false],
            [RENT_KEY, true],
        ]);
    });

    test('include something else that the stored update names', () => {
        const records = updateBalance(BILLS, '2027-01-10', 1800, tick(RENT_KEY, true));
        expect(listPresets(records, '2027-01-10')).toEqual([[RENT_KEY, true]]);
    });

    test('leave three more of each series on each side to search', () => {
        const records = updateBalance(BILLS, '2027-01-25', 2658);
        const query = { accountId: 'personal', date: '2027-01-28' };
        const items = listOtherReconciliationItems(records, query);
        expect(items.filter(({ seriesId }) => seriesId === 'loan').map(({ date }) => date)).toEqual(
            ['2027-01-20', '2027-02-20', '2027-03-20', '2027-04-20'],
        );
    });
});

describe('1,800 on January 28 with the loan late and the rent early', () => {
    const records = updateBalance(BILLS, '2027-01-28', 1800, LATE_AND_EARLY);

    test.each(['2027-01-28', '2027-02-02'])('gives 1,458 on %s', (date) => {
        expect(getBalance(records, date)).toBe(1458);
    });

    const input = { accountId: 'personal', ...LATE_AND_EARLY };
    const preview = previewReconciliation(BILLS, input, createContext('2027-01-28'));

    test('is previewed with the expected balance and the late item', () => {
        expect(preview).toMatchObject({ expectedBalance: 1800, lateKeys: [LOAN_KEY] });
    });

    test('is previewed with what today becomes for another figure', () => {
        expect(preview.projectTodayBalance(1750)).toBe(1408);
    });

    test('is undone by removing the update', () => {
        const [{ id }] = records.reconciliations;
        expect(applyEdit(records, deleteReconciliation, { id }, '2027-01-28')).toEqual(BILLS);
    });

    test.each([
        ['the same day', '2027-01-28'],
        ['a later update', '2027-01-30'],
    ])('puts the rent back on its date when unticked in %s', (_, date) => {
        const unticked = updateBalance(records, date, 3000, tick(RENT_KEY, false));
        expect([getBalance(unticked, '2027-01-31'), getBalance(unticked, '2027-02-01')]).toEqual([
            2658, 1458,
        ]);
    });

    test('counts the loan no more once a later update ticks it', () => {
        const ticked = updateBalance(records, '2027-01-30', 1458, tick(LOAN_KEY, true));
        expect(getBalance(ticked, '2027-02-02')).toBe(1458);
    });

    test('keeps the rent paid when a later update is left and this one removed', () => {
        const [{ id }] = records.reconciliations;
        const later = updateBalance(records, '2027-01-30', 1800);
        const removed = applyEdit(later, deleteReconciliation, { id }, '2027-01-30');
        expect(getBalance(removed, '2027-02-02')).toBe(1458);
    });

    test('keeps its answers when only its balance is corrected later', () => {
        const corrected = updateBalance(records, '2027-02-10', 1900, { date: '2027-01-28' });
        expect(getBalance(corrected, '2027-02-02')).toBe(1558);
    });
});

describe.each([
    [
        'scheduled',
        buildIncomeTables({ frequency: 'once', anchorDate: '2027-01-20', amount: 4200 }),
        'pay:2027-01-20',
    ],
    [
        'irregular',
        {
            incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
            irregularPays: [buildIrregularPay({ id: 'invoice', date: '2027-01-20', amount: 4200 })],
        },
        'invoice',
    ],
])('late %s income', (_, tables, key) => {
    const income = buildRecords(ACCOUNTS, tables);
    const late = updateBalance(income, '2027-01-25', 3800, tick(key, false));

    test('is not counted', () => {
        expect(getBalance(late, '2027-12-31')).toBe(3800);
    });

    test('is pending when it is unticked on its own day', () => {
        const records = updateBalance(income, '2027-01-20', 3800, tick(key, false));
        expect(getBalance(records, '2027-01-20')).toBe(8000);
    });

    test('is listed unticked in the next update', () => {
        expect(listPresets(late, '2027-03-01')).toEqual([[key, false]]);
    });

    test('is dated on the day of the update that ticks it', () => {
        const records = updateBalance(late, '2027-02-03', 8000, tick(key, true));
        const query = { accountId: 'personal', date: '2027-02-03' };
        expect(listReconciliationItems(records, query)).toMatchObject([
            { date: '2027-02-03', isCleared: true },
        ]);
    });

    test('is not counted when that tick is withdrawn', () => {
        const ticked = updateBalance(late, '2027-02-03', 8000, tick(key, true));
        const records = updateBalance(ticked, '2027-02-03', 3800, tick(key, false));
        expect(getBalance(records, '2027-12-31')).toBe(3800);
    });

    test('counts from a date that the update gives it', () => {
        const records = updateBalance(late, '2027-02-03', 3800, {
            dateByKey: { [key]: '2027-02-10' },
        });
        expect([getBalance(records, '2027-02-09'), getBalance(records, '2027-02-10')]).toEqual([
            3800, 8000,
        ]);
    });

    test('is no longer listed once an update skips it', () => {
        const records = updateBalance(late, '2027-02-03', 3800, { skippedKeys: [key] });
        expect([listPresets(records, '2027-02-03'), listPresets(records, '2027-03-01')]).toEqual([
            [],
            [],
        ]);
    });

    test("counts when it is moved to the update's own day", () => {
        const input = { seriesId: 'pay', key, date: '2027-01-25', includedAccountIds: [] };
        const records = applyEdit(late, saveOccurrence, input, '2027-01-25');
        expect(getBalance(records, '2027-01-25')).toBe(8000);
    });
});

test('a corrected amount of a late bill is what is still counted', () => {
    const input = { ...tick(LOAN_KEY, false), amountByKey: { [LOAN_KEY]: 350 } };
    expect(getBalance(updateBalance(BILLS, '2027-01-22', 3000, input), '2027-01-22')).toBe(2650);
});

test('a skipped bill is neither expected nor still counted', () => {
    const input = { accountId: 'personal', skippedKeys: [LOAN_KEY] };
    const preview = previewReconciliation(BILLS, input, createContext('2027-01-22'));
    expect([preview.expectedBalance, preview.projectTodayBalance(3000)]).toEqual([3000, 3000]);
});

test('a transfer unticked by its receiver writes only that update', () => {
    const transfer = buildExpenseTables({ type: 'transfer', toAccountId: 'business', amount: 200 });
    const input = { accountId: 'business', reportedBalance: 0, ...tick('rent:2027-01-01', false) };
    const changeSet = saveReconciliation(
        buildRecords(ACCOUNTS, transfer),
        input,
        createContext('2027-01-03'),
    );
    expect(changeSet.upserts).toMatchObject([
        { table: 'reconciliations', record: { accountId: 'business' } },
    ]);
});

test('a second update on one day replaces the first', () => {
    const records = updateBalance(updateBalance(BILLS, '2027-01-10', 1), '2027-01-10', 2);
    expect(records.reconciliations).toMatchObject([{ reportedBalance: 2 }]);
});

test('an update before the account starts is refused', () => {
    const input = { accountId: 'personal', reportedBalance: 1 };
    expect(getErrorCode(BILLS, saveReconciliation, input, '2026-12-31')).toBe('accountNotStarted');
});
