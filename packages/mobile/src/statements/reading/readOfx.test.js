import { listAmounts, readLines } from '../testing/statementFiles';

const writeEntry = (amount, name = 'Shop') =>
    `<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20261102230000[-5:EST]<TRNAMT>${amount}<NAME>${name}</STMTTRN>`;
const writeAccount = (currency, entries, balances = '') =>
    `<STMTRS><CURDEF>${currency}<BANKTRANLIST>${entries.join('\n')}</BANKTRANLIST>${balances}</STMTRS>`;
const readAccounts = (...accounts) =>
    readLines(['OFXHEADER:100', '', '<OFX>', ...accounts, '</OFX>']);

test('reads version 1, whose values have no closing tags', async () => {
    const { format, transactions, table } = await readAccounts(
        writeAccount('USD', [writeEntry('-4.50')]),
    );
    expect({ format, transactions, table }).toEqual({
        format: 'ofx',
        transactions: [{ date: '2026-11-02', description: 'Shop', amount: -450 }],
        table: null,
    });
});

test('reads version 2 with CDATA and entities', async () => {
    const { transactions } = await readLines([
        '<?xml version="1.0"?><OFX><CCSTMTRS><CURDEF>USD</CURDEF><STMTTRN>',
        '<DTPOSTED>20261102</DTPOSTED><TRNAMT>-4,50</TRNAMT>',
        '<NAME><![CDATA[A<B ]]></NAME><MEMO>Tea &amp; cake</MEMO></STMTTRN></CCSTMTRS></OFX>',
    ]);
    expect(transactions).toEqual([
        { date: '2026-11-02', description: 'A<B · Tea & cake', amount: -450 },
    ]);
});

test('keeps markup in a name as text', async () => {
    const { transactions } = await readAccounts(
        writeAccount('USD', [writeEntry('-1', '<b>Gym</b> club')]),
    );
    expect(transactions[0].description).toBe('<b>Gym</b> club');
});

test('takes the ledger balance, not the available one', async () => {
    const balances =
        '<LEDGERBAL><BALAMT>10.00<DTASOF>20261105</LEDGERBAL><AVAILBAL><BALAMT>99.00</AVAILBAL>';
    const { closingBalance } = await readAccounts(
        writeAccount('USD', [writeEntry('-1')], balances),
    );
    expect(closingBalance).toEqual({ date: '2026-11-05', amount: 1000 });
});

test('reads the busiest account in the currency, and counts the other rows', async () => {
    const statement = await readAccounts(
        writeAccount('EUR', [writeEntry('-1'), writeEntry('-1'), writeEntry('-1')]),
        writeAccount('USD', [writeEntry('-2')]),
        writeAccount('USD', [writeEntry('-3'), writeEntry('-4')]),
    );
    expect(listAmounts(statement)).toEqual([-300, -400]);
    expect(statement.skippedRowCounts).toMatchObject({ otherCurrency: 3, otherAccount: 1 });
});

test('refuses a file in another currency', async () => {
    await expect(readAccounts(writeAccount('CAD', [writeEntry('-1')]))).rejects.toMatchObject({
        code: 'otherCurrency',
        params: { fileCurrency: 'CAD' },
    });
});

test('refuses a file that is cut off', async () => {
    await expect(readLines(['<OFX><STMTRS>', writeEntry('-1')])).rejects.toMatchObject({
        code: 'unreadable',
    });
});
