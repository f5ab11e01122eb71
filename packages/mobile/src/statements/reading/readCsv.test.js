import { listAmounts, listDates, readLines } from '../testing/statementFiles';

const HEADER = 'Date,Description,Amount';
const GERMAN = { locale: 'de-DE', currency: 'EUR' };

describe('amounts', () => {
    test.each([
        ['a signed column', [HEADER, '2026-11-02,Rent,"-1,200.00"', '2026-11-03,Pay,+$2500']],
        ['parentheses', [HEADER, '2026-11-02,Rent,(1200.00)', '2026-11-03,Pay,2500.00']],
        ['a trailing minus', [HEADER, '2026-11-02,Rent,1200.00-', '2026-11-03,Pay,2500.00']],
        ['marked credits', [HEADER, '2026-11-02,Rent,1200.00', '2026-11-03,Pay,2500.00 CR']],
        ['marked debits', [HEADER, '2026-11-02,Rent,1200.00 DR', '2026-11-03,Pay,2500.00']],
        ['decimal commas', ['2026-11-02;Rent;-1.200,00', '2026-11-03;Pay;2 500,00']],
        ['thousands without decimals', ['2026-11-02;Rent;-1.200', '2026-11-03;Pay;2.500']],
        ['full-width digits', [HEADER, '2026-11-02,Rent,－１２００', '2026-11-03,Pay,2500']],
        [
            'credit and debit columns',
            ['Date,Text,Paid in,Paid out', '2026-11-02,Rent,,1200', '2026-11-03,Pay,2500,'],
        ],
        [
            'negative debits',
            ['Date,Text,Debit,Credit', '2026-11-02,Rent,-1200,0.00', '2026-11-03,Pay,0.00,2500'],
        ],
        [
            'a direction column',
            ['Date,Text,Amount,Type', '2026-11-02,Rent,1200,Debit', '2026-11-03,Pay,2500,Credit'],
        ],
        [
            'unlabelled columns by their balance',
            ['2026-11-02,Rent,,1200.00,800.00', '2026-11-03,Pay,2500.00,,3300.00'],
        ],
        [
            'a balance before the amount',
            ['2026-11-02,Rent,-800.00,-1200.00', '2026-11-03,Pay,1700.00,2500.00'],
        ],
        [
            'a reference before the amount',
            ['2026-11-02,4411,Rent,-1200.00', '2026-11-03,4412,Pay,2500.00'],
        ],
    ])('reads %s', async (_, lines) => {
        expect(listAmounts(await readLines(lines))).toEqual([-120000, 250000]);
    });

    test('reads three decimals for a currency that has them', async () => {
        const statement = await readLines([HEADER, '2026-11-02,Rent,-1.250'], { currency: 'KWD' });
        expect(listAmounts(statement)).toEqual([-1250]);
    });

    test('reads a negative debit among positive ones as a refund', async () => {
        const statement = await readLines([
            'Date,Text,Debit,Credit',
            '2026-11-02,Shop,30.00,',
            '2026-11-03,Gym,20.00,',
            '2026-11-04,Shop,-30.00,',
        ]);
        expect(listAmounts(statement)).toEqual([-3000, -2000, 3000]);
    });
});

describe('signs', () => {
    const purchases = Array(7).fill('2026-11-02,Shop,5.00');

    test.each([
        [true, 'one sign', [HEADER, ...purchases]],
        [
            true,
            'positive purchases and a repayment',
            [HEADER, ...purchases, '2026-11-09,Thank you,-35.00'],
        ],
        [false, 'both signs', [HEADER, '2026-11-02,Shop,-5.00', '2026-11-03,Pay,50.00']],
        [false, 'a debit column', ['Date,Text,Debit,Credit', '2026-11-02,Shop,5.00,']],
    ])('isSignAmbiguous is %s for %s', async (expected, _, lines) => {
        expect((await readLines(lines)).isSignAmbiguous).toBe(expected);
    });
});

describe('dates', () => {
    test.each([
        '2026-11-23',
        '11/23/26',
        '23.11.2026',
        '20261123',
        '23-Nov-26',
        '"Mon, Nov 23, 2026"',
        '2026-11-23T23:30:00-05:00',
        '11/23/2026 3:04 PM',
    ])('reads %s', async (date) => {
        expect(listDates(await readLines([HEADER, `${date},Shop,-1.00`]))).toEqual(['2026-11-23']);
    });

    test("reads a month's name in the language of the locale", async () => {
        expect(listDates(await readLines(['3. März 2026;Miete;-1,00'], GERMAN))).toEqual([
            '2026-03-03',
        ]);
    });

    test('takes the order of a whole column from one date', async () => {
        const statement = await readLines([HEADER, '01/02/2026,A,-1.00', '13/02/2026,B,-1.00']);
        expect(listDates(statement)).toEqual(['2026-02-01', '2026-02-13']);
        expect(statement.isDateOrderAmbiguous).toBe(false);
    });

    test.each([
        ['en-US', '2026-01-02'],
        ['en-GB', '2026-02-01'],
    ])('lets %s break a tie, and reports it', async (locale, fromDate) => {
        const statement = await readLines([HEADER, '01/02/2026,A,-1.00'], { locale });
        expect(statement).toMatchObject({ fromDate, isDateOrderAmbiguous: true });
    });

    test('puts a two-digit year first when the other order would span years', async () => {
        const statement = await readLines([HEADER, '26-02-01,A,-1.00', '26-02-20,B,-1.00']);
        expect(listDates(statement)).toEqual(['2026-02-01', '2026-02-20']);
    });

    test('prefers the booking date to the value date', async () => {
        const statement = await readLines([
            'Value date,Booking date,Text,Amount',
            '2026-11-04,2026-11-02,A,-1.00',
        ]);
        expect(statement.fromDate).toBe('2026-11-02');
    });
});

describe('rows', () => {
    test('finds the table under titles that have dates and amounts', async () => {
        const statement = await readLines(
            [
                'Umsätze, Girokonto',
                'Stand;30.11.2026;1.000,00',
                '',
                'Buchungstag;Empfänger;Betrag',
                '02.11.2026;Stadtwerke;-80,00',
            ],
            GERMAN,
        );
        expect(statement.transactions).toEqual([
            { date: '2026-11-02', description: 'Stadtwerke', amount: -8000 },
        ]);
    });

    test('counts the rows that it leaves out, by reason', async () => {
        const statement = await readLines([
            `${HEADER},Status,Currency`,
            '2026-11-01,Opening balance,900.00,,USD',
            '2026-11-02,Shop,-1.00,Posted,USD',
            '2026-11-03,Gym,-2.00,Pending,USD',
            '2026-11-04,Hotel,-3.00,Posted,EUR',
            '2026-11-05,Bakery,n/a,Posted,USD',
            ',Total,-6.00,,',
        ]);
        expect(listAmounts(statement)).toEqual([-100]);
        expect(statement.skippedRowCounts).toEqual({
            pending: 1,
            noDate: 1,
            noAmount: 2,
            otherCurrency: 1,
            otherAccount: 0,
        });
    });

    test('leaves out a row whose unquoted comma has moved its cells', async () => {
        const statement = await readLines([
            HEADER,
            '2026-11-02,Shop,-1.00',
            '2026-11-03,Rent,-1,200.00',
        ]);
        expect(listAmounts(statement)).toEqual([-100]);
        expect(statement.skippedRowCounts.noAmount).toBe(1);
    });

    test('joins text columns with the payee first, and without the category', async () => {
        const { transactions } = await readLines([
            'Date\tMemo\tCategory\tPayee\tAmount',
            '2026-11-02\tFlat 2\tHome\tElm Homes\t-1.00',
        ]);
        expect(transactions[0].description).toBe('Elm Homes · Flat 2');
    });

    test('keeps a formula and markup as text', async () => {
        const { transactions } = await readLines([
            HEADER,
            '2026-11-02,=1+1,-1.00',
            '2026-11-03,<b>,-1.00',
        ]);
        expect(transactions.map(({ description }) => description)).toEqual(['=1+1', '<b>']);
    });
});

describe('closing balance', () => {
    const rows = [
        '2026-11-02,A,-10.00,90.00',
        '2026-11-03,B,-20.00,70.00',
        '2026-11-03,C,5.00,75.00',
    ];

    test.each([
        ['oldest first', rows],
        ['newest first', [rows[2], rows[1], rows[0]]],
        ['in no order', [rows[0], rows[2], rows[1]]],
    ])('follows the running balance of rows %s', async (_, lines) => {
        expect((await readLines(lines)).closingBalance).toEqual({
            date: '2026-11-03',
            amount: 7500,
        });
    });

    test('is negative when debits raise the balance', async () => {
        const { closingBalance } = await readLines([
            'Date,Text,Debit,Credit,Balance',
            '2026-11-02,A,10.00,,110.00',
            '2026-11-03,B,20.00,,130.00',
            '2026-11-04,C,5.00,,135.00',
        ]);
        expect(closingBalance.amount).toBe(-13500);
    });

    test('is null without a balance column', async () => {
        expect((await readLines([HEADER, '2026-11-02,A,-10.00'])).closingBalance).toBeNull();
    });
});

describe('column choices', () => {
    const lines = ['Date,Text,Amount,Fee,Balance', '01/02/2026,Shop,-1.500,0.50,9.00'];

    test('lists the columns and the detected choices', async () => {
        const { table } = await readLines(lines);
        expect(table.columns[1]).toEqual({ index: 1, header: 'Text', samples: ['Shop'] });
        expect(table.choices).toEqual({
            dateIndex: 0,
            descriptionIndexes: [1],
            amountIndex: 2,
            debitIndex: null,
            creditIndex: null,
            directionIndex: null,
            balanceIndex: 4,
            dateOrder: 'mdy',
            decimalSeparator: '.',
        });
    });

    test.each([
        [{ dateOrder: 'dmy' }, { fromDate: '2026-02-01', isDateOrderAmbiguous: false }],
        [{ decimalSeparator: ',' }, { transactions: [{ amount: -150000 }] }],
        [{ amountIndex: 3 }, { transactions: [{ amount: 50 }] }],
        [{ debitIndex: 3 }, { transactions: [{ amount: -50 }] }],
        [{ descriptionIndexes: [3, 1] }, { transactions: [{ description: '0.50 · Shop' }] }],
        [{ balanceIndex: null }, { closingBalance: null }],
    ])('follows the choice %j', async (columns, expected) => {
        expect(await readLines(lines, { columns })).toMatchObject(expected);
    });
});
