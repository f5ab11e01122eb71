import { parsePastedList, setScheduleDate } from '..';

function parse(text, options) {
    return parsePastedList(text, {
        locale: 'en-US',
        currency: 'USD',
        today: '2027-01-11',
        ...options,
    });
}

function listAmounts(text) {
    return parse(text).items.map(({ amount }) => amount);
}

test.each([
    'Rent\t1,200\t1st',
    'Rent 1200 on the 1st of each month',
    'Rent,1200,1',
    '1\tRent\t$1,200.00',
    'Rent; 1200; 2027-02-01',
    '- Rent - 1,200 - due Feb 1, 2027',
    '3. Rent: $1200 (1st)',
    'Rent 1200 1',
    '$1,200 for Rent on 2/1',
    'Rent\t-1200\t1 February',
])('reads %j as a monthly bill', (text) => {
    expect(parse(text).items).toMatchObject([
        {
            name: 'Rent',
            amount: -120000,
            needsDate: false,
            schedule: { frequency: 'monthly', dayA: 1, anchorDate: '2027-02-01' },
        },
    ]);
});

test.each([
    ['on the 11th', { dayA: 11, anchorDate: '2027-01-11' }],
    ['every Saturday', { frequency: 'weekly', anchorDate: '2027-01-16' }],
    ['every 2 weeks from 2026-12-25', { frequency: 'biweekly', anchorDate: '2027-01-22' }],
    [
        'every 4 weeks from Jan 15',
        { frequency: 'weekly', intervalCount: 4, anchorDate: '2027-01-15' },
    ],
    ['1st and 15th', { frequency: 'semimonthly', dayA: 1, dayB: 15, anchorDate: '2027-01-15' }],
    ['last day of the month', { dayA: 31, anchorDate: '2027-01-31' }],
    ['2nd Wednesday', { weekdayOrdinal: 2, weekday: 3, anchorDate: '2027-01-13' }],
    ['quarterly 3/15', { frequency: 'monthly', intervalCount: 3, anchorDate: '2027-03-15' }],
    ['a year, January 5', { frequency: 'yearly', anchorDate: '2028-01-05' }],
])('reads the schedule %j', (words, schedule) => {
    expect(parse(`Club 30 ${words}`).items).toMatchObject([
        { name: 'Club', amount: -3000, schedule },
    ]);
});

test.each(['Gym 30', 'Gym $30/mo', 'Gym 30 every other Friday', 'Gym 30 yearly on the 5th'])(
    'asks for the date of %j',
    (text) => {
        expect(parse(text).items).toMatchObject([
            { name: 'Gym', needsDate: true, schedule: { anchorDate: null } },
        ]);
    },
);

test.each([
    ['Gym 30', { anchorDate: '2027-01-20', dayA: 20, dayB: null }],
    ['Gym 30 twice a month', { anchorDate: '2027-01-20', dayA: 5, dayB: 20 }],
    ['Gym 30 weekly', { anchorDate: '2027-01-20', dayA: null }],
])('setScheduleDate completes %j', (text, expected) => {
    expect(setScheduleDate(parse(text).items[0].schedule, '2027-01-20')).toMatchObject(expected);
});

test.each(['Office 365', '2nd mortgage', 'Daily Mail', 'The Sun', 'Total Gym', '=1+1', '<b>'])(
    'keeps the name %j',
    (name) => {
        expect(parse(`${name} 9.99 on the 4th`).items).toMatchObject([
            { name, amount: -999, schedule: { frequency: 'monthly', dayA: 4 } },
        ]);
    },
);

test.each([
    ['Total\t3,000', 'total'],
    ['Name\tAmount', 'header'],
    ['Rent\t\t1st', 'noAmount'],
    ['1200', 'noName'],
    ['Tax 1.234', 'invalidAmount'],
    ['Loan 200 until 2028', 'invalidAmount'],
    ['Route 66 150', 'invalidAmount'],
    ['Music €9.99', 'otherCurrency'],
    ['Rent 1200 on the 32nd', 'invalidDate'],
    ['Gym 30 bimonthly', 'unknownFrequency'],
])('leaves out %j as %s', (text, reason) => {
    expect(parse(`\n${text}`)).toEqual({
        items: [],
        skippedRows: [{ lineNumber: 2, text, reason }],
    });
});

test.each([
    ['a word or a plus sign', 'Salary 2500\nAcme +100\nIncome tax 300', [250000, 10000, -30000]],
    ['a heading', 'Income\nAcme 2500\nBills\nRent 1200', [250000, -120000]],
    ['the minus signs of the bills', 'Acme\t2500\nRent\t-1200', [250000, -120000]],
])('tells income by %s', (_, text, amounts) => {
    expect(listAmounts(text)).toEqual(amounts);
});

test('follows a header to the name, the amount and the day', () => {
    const { items } = parse('Day\tCategory\tBill\tAmount\tLeft\n5\tHome\tWater\t20\t3000');
    expect(items).toMatchObject([{ name: 'Water', amount: -2000, schedule: { dayA: 5 } }]);
});

test('reads a quoted cell with a line break as one row', () => {
    expect(parse('"Car\ninsurance"\t50\t5').items).toMatchObject([{ name: 'Car insurance' }]);
});

test('takes the date order of the whole list from one row', () => {
    const { items } = parse('Rent 1200 01/02/2027\nGym 30 25/01/2027');
    expect(items[0].schedule.anchorDate).toBe('2027-02-01');
});

test('reads the numbers and dates of the locale', () => {
    const { items } = parse('Miete 1.200,50 € 01.02.2027', { locale: 'de-DE', currency: 'EUR' });
    expect(items).toMatchObject([{ amount: -120050, schedule: { anchorDate: '2027-02-01' } }]);
});

test('refuses more rows than a plan can hold', () => {
    expect(() => parse('Gym 30\n'.repeat(2001))).toThrow(
        expect.objectContaining({ code: 'tooManyRows', params: { maxRowCount: 2000 } }),
    );
});
