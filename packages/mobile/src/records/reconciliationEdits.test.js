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
    listReconciliationItems,
    saveReconciliation,
    updateReconciliation,
} from './index';
import { applyEdit, getBalance, getErrorCode } from './testing/editHelpers';

const RENT_KEY = 'rent:2027-03-01';
const ACCOUNTS = {
    accounts: [buildAccount({ startBalance: 2000 }), buildAccount({ id: 'business' })],
};

function buildRent(fields) {
    const rent = buildExpenseTables({ amount: 1250, anchorDate: '2027-03-01', ...fields });
    return buildRecords(ACCOUNTS, rent);
}

function updateBalance(records, today, reportedBalance, isClearedByKey, accountId = 'personal') {
    const input = { accountId, reportedBalance, isClearedByKey };
    return applyEdit(records, saveReconciliation, input, today);
}

function listPresets(records, today) {
    return listReconciliationItems(records, 'personal', { today }).map(({ date, isCleared }) => [
        date,
        isCleared,
    ]);
}

describe('the items of an update', () => {
    test.each([
        ['2027-02-25', []],
        ['2027-02-26', [['2027-03-01', false]]],
        ['2027-03-01', [['2027-03-01', true]]],
        ['2027-03-08', [['2027-03-01', true]]],
        ['2027-03-09', []],
    ])('on %s are %j', (today, expected) => {
        expect(listPresets(buildRent(), today)).toEqual(expected);
    });

    test.each(['2027-03-01', '2027-03-02'])('omit what an update on %s covered', (date) => {
        expect(listPresets(updateBalance(buildRent(), date, 300), '2027-03-03')).toEqual([]);
    });

    test("start from the answers of today's first update", () => {
        const records = updateBalance(buildRent(), '2027-03-01', 1550, { [RENT_KEY]: false });
        expect(listPresets(records, '2027-03-01')).toEqual([['2027-03-01', false]]);
    });
});

describe('an update', () => {
    test("of 300 with that day's rent already paid shows 300", () => {
        expect(getBalance(updateBalance(buildRent(), '2027-03-01', 300), '2027-03-01')).toBe(300);
    });

    test('to 785 changes today and leaves earlier days as they were', () => {
        const week = buildRecords(
            { accounts: [buildAccount({ startBalance: 500, startDate: '2027-03-01' })] },
            buildExpenseTables({ amount: 650, anchorDate: '2027-03-02' }),
            buildIncomeTables({ amount: 900, anchorDate: '2027-03-05' }),
        );
        const records = updateBalance(week, '2027-03-06', 785);
        const balances = ['01', '02', '05', '06'].map((day) =>
            getBalance(records, `2027-03-${day}`),
        );
        expect(balances).toEqual([500, -150, 750, 785]);
    });

    test('subtracts rent paid two days early once', () => {
        const records = updateBalance(buildRent(), '2027-02-27', 750, { [RENT_KEY]: true });
        expect(getBalance(records, '2027-03-31')).toBe(750);
    });

    test('subtracts rent paid a day late once', () => {
        const records = updateBalance(buildRent(), '2027-03-02', 2000, { [RENT_KEY]: false });
        expect([getBalance(records, '2027-03-01'), getBalance(records, '2027-03-31')]).toEqual([
            2000, 750,
        ]);
    });

    test('carries an item that is still pending to the next update', () => {
        const first = updateBalance(buildRent(), '2027-03-01', 2000, { [RENT_KEY]: false });
        const second = updateBalance(first, '2027-03-03', 1990, { [RENT_KEY]: false });
        expect(getBalance(second, '2027-03-31')).toBe(740);
    });

    test('replaces one of the same day', () => {
        const first = updateBalance(buildRent(), '2027-03-01', 2000, { [RENT_KEY]: false });
        const second = updateBalance(first, '2027-03-01', 750, { [RENT_KEY]: true });
        expect(second.reconciliations).toMatchObject([
            { reportedBalance: 750, includedOccurrenceKeys: [RENT_KEY] },
        ]);
    });

    test('that withdraws an early payment of the same day restores its date', () => {
        const first = updateBalance(buildRent(), '2027-02-27', 750, { [RENT_KEY]: true });
        const second = updateBalance(first, '2027-02-27', 2000, { [RENT_KEY]: false });
        expect(second.overrides).toEqual([]);
    });

    test('moves irregular pay that has not arrived to today', () => {
        const freelance = buildRecords(ACCOUNTS, {
            incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
            irregularPays: [buildIrregularPay({ id: 'invoice', date: '2027-03-01', amount: 70 })],
        });
        const records = updateBalance(freelance, '2027-03-03', 2000, { invoice: false });
        expect(records.irregularPays).toMatchObject([{ date: '2027-03-03' }]);
        expect(getBalance(records, '2027-03-03')).toBe(2070);
    });

    test('is refused before the account starts', () => {
        const input = { accountId: 'personal', reportedBalance: 1 };
        expect(getErrorCode(buildRent(), saveReconciliation, input, '2026-12-31')).toBe(
            'accountNotStarted',
        );
    });
});

describe('a transfer that one side unticks', () => {
    const transfer = buildRent({ type: 'transfer', toAccountId: 'business' });

    test('is listed as incoming on its destination', () => {
        const items = listReconciliationItems(transfer, 'business', { today: '2027-03-01' });
        expect(items).toMatchObject([{ type: 'transfer', signedAmount: 1250 }]);
    });

    test.each(['2027-03-01', '2027-03-02', '2027-03-03'])(
        'is not credited again to the side that confirmed it on %s',
        (date) => {
            const confirmed = updateBalance(transfer, date, 1250, {}, 'business');
            const records = updateBalance(confirmed, '2027-03-03', 2000, { [RENT_KEY]: false });
            expect(getBalance(records, '2027-03-31', 'business')).toBe(1250);
            expect(getBalance(records, '2027-03-31')).toBe(750);
        },
    );
});

describe('an earlier update', () => {
    const records = updateBalance(buildRent(), '2027-03-01', 300);
    const { id } = records.reconciliations[0];

    test('can get another balance and other answers', () => {
        const input = { id, reportedBalance: 1500, isClearedByKey: { [RENT_KEY]: false } };
        const result = applyEdit(records, updateReconciliation, input, '2027-03-10');
        expect(getBalance(result, '2027-03-10')).toBe(250);
    });

    test('can be removed', () => {
        expect(applyEdit(records, deleteReconciliation, { id }, '2027-03-10')).toEqual(buildRent());
    });
});

test('an update moves several transfers, of which the other account has counted one', () => {
    const buildTransfer = (id, anchorDate, amount) =>
        buildExpenseTables({ id, type: 'transfer', toAccountId: 'business', anchorDate, amount });
    const transfers = buildRecords(
        ACCOUNTS,
        buildTransfer('late', '2027-03-01', 100),
        buildTransfer('early', '2027-03-05', 30),
    );
    const records = updateBalance(
        updateBalance(transfers, '2027-03-01', 100, {}, 'business'),
        '2027-03-03',
        1970,
        { 'late:2027-03-01': false, 'early:2027-03-05': true },
    );
    expect(getBalance(records, '2027-03-31')).toBe(1870);
    expect(getBalance(records, '2027-03-31', 'business')).toBe(130);
});
