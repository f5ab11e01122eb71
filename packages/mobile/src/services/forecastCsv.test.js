import { LOAN_RECORDS } from '../../testing/debtRecords';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
} from '../../testing/recordFactories';
import { createForecastCsvFile } from './forecastCsv';

const QUERY = {
    accountIds: ['personal'],
    currency: 'USD',
    fromDate: '2027-01-13',
    toDate: '2027-01-31',
    locale: 'en-US',
};

function exportBill({ name = 'Rent', amount = 120050, startBalance = 0, ...query } = {}) {
    const records = buildRecords(
        { accounts: [buildAccount({ startBalance })] },
        buildExpenseTables({ name, amount, anchorDate: '2027-01-20' }),
    );
    return createForecastCsvFile(records, { ...QUERY, ...query }).text;
}

function listEntryRows(records, query) {
    return createForecastCsvFile(records, { ...QUERY, ...query })
        .text.split('\r\n')
        .slice(2);
}

const getLastRow = (text) => text.split('\r\n').pop();

test('lists the opening balance and each entry, after a byte-order mark', () => {
    const records = buildRecords(
        {
            accounts: [buildAccount({ startBalance: 50000 }), buildAccount({ id: 'business' })],
            reconciliations: [buildReconciliation({ date: '2027-01-25', reportedBalance: 100 })],
        },
        buildIncomeTables({ amount: 80000, anchorDate: '2027-01-15' }),
        buildExpenseTables({ name: 'Café 家賃', amount: 140005, anchorDate: '2027-01-20' }),
        buildExpenseTables({
            id: 'tax',
            accountId: 'business',
            amount: 1,
            anchorDate: '2027-01-20',
        }),
    );

    const file = createForecastCsvFile(records, QUERY);

    expect(file.name).toBe('paytide-forecast-2027-01-13.csv');
    expect(file.text.split('\r\n')).toEqual([
        '\ufeffDate,Name,Type,Account,Amount,Balance,Currency,Full amount,Other account,Status,Due date',
        '2027-01-13,Opening balance,,,,500,USD,,,,',
        '2027-01-15,Pay,Income,Personal,800,1300,USD,800,,,2027-01-15',
        '2027-01-20,Café 家賃,Bill,Personal,-1400.05,-100.05,USD,1400.05,,,2027-01-20',
        '2027-01-25,Balance update,Balance update,Personal,101.05,1,USD,101.05,,,',
    ]);
});

test.each([
    ['=1+1', `"'=1+1"`],
    ['+44 line', `"'+44 line"`],
    ['-2+3', `"'-2+3"`],
    ['@home', `"'@home"`],
    ['＝1+1', `"'＝1+1"`],
    ['=1\n+1', `"'=1\n+1"`],
    ['Rent, "flat"', '"Rent, ""flat"""'],
])('writes the name %j as text', (name, expectedCell) => {
    expect(getLastRow(exportBill({ name }))).toBe(
        `2027-01-20,${expectedCell},Bill,Personal,-1200.50,-1200.50,USD,1200.50,,,2027-01-20`,
    );
});

test.each([
    ['de-DE', 'EUR', '2027-01-20;Rent;Bill;Personal;-1200,50;-1200,50;EUR;1200,50;;;2027-01-20'],
    ['ja-JP', 'JPY', '2027-01-20,Rent,Bill,Personal,-120050,-120050,JPY,120050,,,2027-01-20'],
    ['ar-KW', 'KWD', '2027-01-20,Rent,Bill,Personal,-120.050,-120.050,KWD,120.050,,,2027-01-20'],
])('writes exact numbers for %s and %s', (locale, currency, expectedRow) => {
    expect(getLastRow(exportBill({ locale, currency }))).toBe(expectedRow);
});

test('writes no figure for a balance beyond the safe integer range', () => {
    expect(getLastRow(exportBill({ startBalance: -Number.MAX_SAFE_INTEGER }))).toBe(
        '2027-01-20,Rent,Bill,Personal,-1200.50,Too large to show,USD,1200.50,,,2027-01-20',
    );
});

test.each([
    [['personal'], `Transfer out,Personal,-1,-1,USD,1,"'=Pot"`],
    [['pot'], `Transfer in,"'=Pot",1,1,USD,1,Personal`],
    [['personal', 'pot'], `Transfer,Personal,0,0,USD,1,"'=Pot"`],
])('a transfer in the scope %j names its other account, as text', (accountIds, expectedCells) => {
    const records = buildRecords(
        { accounts: [buildAccount(), buildAccount({ id: 'pot', name: '=Pot' })] },
        buildExpenseTables({
            name: 'Top-up',
            type: 'transfer',
            toAccountId: 'pot',
            amount: 100,
            anchorDate: '2027-01-20',
        }),
    );

    expect(listEntryRows(records, { accountIds })).toEqual([
        `2027-01-20,Top-up,${expectedCells},,2027-01-20`,
    ]);
});

test.each([
    [
        'earlyOccurrenceKeys',
        '2027-01-15',
        '2027-01-13,Rent,Bill,Personal,-1,-1,USD,1,,Early,2027-01-15',
    ],
    [
        'lateOccurrenceKeys',
        '2027-01-11',
        '2027-01-13,Rent,Bill,Personal,-1,-1,USD,1,,Late,2027-01-11',
    ],
])('a bill in %s has its status and due date', (field, anchorDate, expectedRow) => {
    const update = { date: '2027-01-13', reportedBalance: 0, [field]: [`rent:${anchorDate}`] };
    const records = buildRecords(
        { accounts: [buildAccount()], reconciliations: [buildReconciliation(update)] },
        buildExpenseTables({ amount: 100, anchorDate }),
    );

    expect(listEntryRows(records)).toContain(expectedRow);
});

test('interest has a name', () => {
    expect(listEntryRows(LOAN_RECORDS, { accountIds: ['loan'], toDate: '2027-02-01' })[0]).toBe(
        '2027-02-01,Interest,Interest,Car loan,-10,-1010,USD,10,,,',
    );
});

test('an account that starts later adds its starting balance on that date', () => {
    const pot = buildAccount({
        id: 'pot',
        name: 'Pot',
        startDate: '2027-01-20',
        startBalance: 900,
    });
    const records = buildRecords({ accounts: [buildAccount(), pot] });

    expect(listEntryRows(records, { accountIds: ['personal', 'pot'] })).toEqual([
        '2027-01-20,Starting balance,Starting balance,Pot,9,9,USD,9,,,',
    ]);
});
