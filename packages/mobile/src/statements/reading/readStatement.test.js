import { checkStatementSize, negateStatement } from '..';
import { listAmounts, readBytes, readLines } from '../testing/statementFiles';

const HEADER = 'Date,Description,Amount';
const repeatRow = (rowCount) => [HEADER, ...Array(rowCount).fill('2026-11-02,Shop,-1.00')];

describe('encodings', () => {
    const text = `${HEADER}\n2026-11-02,Café Müller,-4.50`;

    test.each([
        ['UTF-8', Buffer.from(text)],
        ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${text}`)],
        ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
        ['Windows-1252', Buffer.from(text, 'latin1')],
    ])('reads %s', async (_, buffer) => {
        const { transactions } = await readBytes(buffer);
        expect(transactions).toEqual([
            { date: '2026-11-02', description: 'Café Müller', amount: -450 },
        ]);
    });

    test('reads UTF-8 whose first accent is far into the file', async () => {
        const { transactions } = await readLines([...repeatRow(500), '2026-11-03,Café,-4.50']);
        expect(transactions[500].description).toBe('Café');
    });
});

describe('refusals', () => {
    test.each([
        ['pdf', '%PDF-1.7\n'],
        ['workbook', 'PK\x03\x04\x14\x00'],
        ['workbook', '\xd0\xcf\x11\xe0\xa1\xb1'],
        ['workbook', '<html><table><tr><td>2026-11-02</td></tr></table></html>'],
        ['unreadable', '\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x00\x01\x00'],
        ['unreadable', `${HEADER}\n2026-11-02,"Shop,-1.00\n2026-11-03,Gym,-2.00`],
        ['empty', ''],
        ['empty', HEADER],
        ['noDates', 'Name,Amount\nRent,1200.00'],
        ['noAmounts', 'Date,Description\n2026-11-02,Rent'],
    ])('rejects with %s for %j', async (code, content) => {
        await expect(readBytes(Buffer.from(content, 'latin1'))).rejects.toMatchObject({ code });
    });

    test('offers the columns of a file without dates', async () => {
        const { params } = await readLines(['Name,Amount', 'Rent,1200.00']).catch((error) => error);
        expect(params.table.columns.map(({ header }) => header)).toEqual(['Name', 'Amount']);
    });

    test.each([
        ['header', ['Date,Description,Amount (EUR)', '2026-11-02,Shop,-1.00'], 'EUR'],
        ['column', [`${HEADER},Currency`, '2026-11-02,Shop,-1.00,GBP'], 'GBP'],
        ['symbol', [HEADER, '2026-11-02,Shop,-€1.00'], '€'],
    ])('names another currency from a %s', async (_, lines, fileCurrency) => {
        await expect(readLines(lines)).rejects.toMatchObject({
            code: 'otherCurrency',
            params: { fileCurrency, currency: 'USD' },
        });
    });

    test('accepts a size of exactly 10 MB', () => {
        expect(() => checkStatementSize(10_485_760)).not.toThrow();
    });

    test('refuses one byte more', async () => {
        await expect(readBytes(Buffer.alloc(10_485_761))).rejects.toMatchObject({
            code: 'tooLarge',
            params: { maxMegabytes: 10 },
        });
    });

    test('reads 50,000 rows', async () => {
        expect((await readLines(repeatRow(50_000))).transactions).toHaveLength(50_000);
    });

    test('refuses one row more', async () => {
        await expect(readLines(repeatRow(50_001))).rejects.toMatchObject({
            code: 'tooManyRows',
            params: { maxRowCount: 50_000 },
        });
    });

    test('refuses a much longer file before it starts to parse', async () => {
        const onProgress = jest.fn();
        await expect(readLines(repeatRow(60_000), { onProgress })).rejects.toMatchObject({
            code: 'tooManyRows',
        });
        expect(onProgress).not.toHaveBeenCalled();
    });
});

describe('long work', () => {
    test('reports rising progress that ends at 1', async () => {
        const fractions = [];
        await readLines(repeatRow(2500), { onProgress: (fraction) => fractions.push(fraction) });
        expect(fractions.length).toBeGreaterThan(3);
        expect(fractions).toEqual([...fractions].sort());
        expect(fractions.pop()).toBe(1);
    });

    test('stops at the first step after a cancel', async () => {
        const controller = new AbortController();
        const onProgress = jest.fn(() => controller.abort());
        await expect(
            readLines(repeatRow(2500), { onProgress, signal: controller.signal }),
        ).rejects.toMatchObject({ code: 'cancelled' });
        expect(onProgress).toHaveBeenCalledTimes(1);
    });
});

test('negateStatement reverses the amounts and the closing balance', async () => {
    const statement = negateStatement(
        await readLines([
            `${HEADER},Balance`,
            '2026-11-02,Shop,5.00,5.00',
            '2026-11-03,Gym,20.00,25.00',
        ]),
    );
    expect(listAmounts(statement)).toEqual([-500, -2000]);
    expect(statement.closingBalance).toEqual({ date: '2026-11-03', amount: -2500 });
});
