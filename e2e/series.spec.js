const { expect, test } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const { fillField, openApp, pickDate, pressButton } = require('./support/app');
const {
    addAdjustment,
    addExpense,
    addIncome,
    addIrregularIncome,
    openOccurrence,
    openSeries,
    saveOccurrence,
    saveSeries,
    skipOccurrence,
    stopSeries,
} = require('./support/series');
const { pressWeekRow, readCycle, readWeek } = require('./support/timeline');

async function openFirstAccount(page, { now = '2027-01-13', balance = '500', startDate } = {}) {
    await openApp(page, { now });
    await createFirstAccount(page, { name: 'Personal', balance, startDate });
}

/** Reads the weeks that contain `dates`, each as `[opening balance, ...rows, closing balance]`. */
async function readWeeks(page, dates) {
    const weeks = [];
    for (const date of dates) {
        const { openingBalance, rows, closingBalance } = await readWeek(page, date);
        const rowTexts = rows.map((row) => `${row.date} ${row.name} ${row.amount}`);
        weeks.push([openingBalance, ...rowTexts, closingBalance]);
    }
    return weeks;
}

test('check 2: each week closes at its opening balance plus pay minus rent', async ({ page }) => {
    await openFirstAccount(page);
    await addIncome(page, { amount: '800', schedule: 'Weekly', date: '2027-01-15' });
    await addExpense(page, { name: 'Rent', amount: '1,200', date: '2027-02-01' });

    const fridays = ['01-15', '01-22', '01-29', '02-05', '02-12', '02-19', '02-26', '03-05'];
    expect(
        await readWeeks(
            page,
            fridays.map((monthDay) => `2027-${monthDay}`),
        ),
    ).toEqual([
        ['$500.00', 'Jan 15 Pay +$800.00', '$1,300.00'],
        ['$1,300.00', 'Jan 22 Pay +$800.00', '$2,100.00'],
        ['$2,100.00', 'Jan 29 Pay +$800.00', '$2,900.00'],
        ['$2,900.00', 'Feb 1 Rent −$1,200.00', 'Feb 5 Pay +$800.00', '$2,500.00'],
        ['$2,500.00', 'Feb 12 Pay +$800.00', '$3,300.00'],
        ['$3,300.00', 'Feb 19 Pay +$800.00', '$4,100.00'],
        ['$4,100.00', 'Feb 26 Pay +$800.00', '$4,900.00'],
        ['$4,900.00', 'Mar 1 Rent −$1,200.00', 'Mar 5 Pay +$800.00', '$4,500.00'],
    ]);
});

for (const { year, lastDay } of [
    { year: 2027, lastDay: 28 },
    { year: 2028, lastDay: 29 },
]) {
    test(`check 3: pay on the 15th and 31st falls on Feb 15 and ${lastDay} in ${year}`, async ({
        page,
    }) => {
        await openFirstAccount(page, { now: `${year}-01-13` });
        await addIncome(page, {
            amount: '1000',
            schedule: 'Twice a month',
            days: [15, 31],
            date: `${year}-01-15`,
        });

        const days = ['01', '08', '15', '22', lastDay];
        const weeks = await readWeeks(
            page,
            days.map((day) => `${year}-02-${day}`),
        );
        expect([...new Set(weeks.flat())].filter((text) => text.startsWith('Feb'))).toEqual([
            'Feb 15 Pay +$1,000.00',
            `Feb ${lastDay} Pay +$1,000.00`,
        ]);
    });
}

test('check 4: a skipped bill disappears and later balances rise by its amount', async ({
    page,
}) => {
    const dates = ['2027-01-14', '2027-01-21', '2027-01-28'];
    await openFirstAccount(page);
    await addExpense(page, { name: 'Gym', amount: '60', schedule: 'Weekly', date: dates[0] });
    expect(await readWeeks(page, dates)).toEqual([
        ['$500.00', 'Jan 14 Gym −$60.00', '$440.00'],
        ['$440.00', 'Jan 21 Gym −$60.00', '$380.00'],
        ['$380.00', 'Jan 28 Gym −$60.00', '$320.00'],
    ]);

    await skipOccurrence(page, dates[1], 'Gym');

    expect(await readWeeks(page, dates)).toEqual([
        ['$500.00', 'Jan 14 Gym −$60.00', '$440.00'],
        ['$440.00', '$440.00'],
        ['$440.00', 'Jan 28 Gym −$60.00', '$380.00'],
    ]);
});

test('check 5: pay cycles show 1,000 until an adjustment and 1,100 after it', async ({ page }) => {
    await openFirstAccount(page);
    await addIncome(page, { amount: '1000', date: '2027-01-25' });

    await openSeries(page, 'income', 'Pay Monthly');
    await addAdjustment(page, { amount: '1100', date: '2027-02-01' });
    await saveSeries(page, 'income');

    expect((await readCycle(page, '2027-01-25')).pay).toBe('+$1,000.00');
    expect((await readCycle(page, '2027-02-25')).pay).toBe('+$1,100.00');
    expect((await readCycle(page, '2027-03-25')).pay).toBe('+$1,100.00');
});

test("safe edits: raising rent from 900 to 950 keeps today's balance", async ({ page }) => {
    await openFirstAccount(page, { now: '2027-04-02', balance: '5000', startDate: '2027-01-01' });
    await addExpense(page, { name: 'Rent', amount: '900', date: '2027-01-05' });
    await expect(page.getByTestId('today-balance')).toHaveText('$2,300.00');

    await openSeries(page, 'bill', 'Rent Monthly');
    await fillField(page, 'Amount', '950');
    await saveSeries(page, 'bill', ['From the next one on']);

    await expect(page.getByTestId('today-balance')).toHaveText('$2,300.00');
    expect(await readWeeks(page, ['2027-04-05'])).toEqual([
        ['$2,300.00', 'Apr 5 Rent −$950.00', '$1,350.00'],
    ]);
});

test("safe edits: removing a paid-off loan keeps today's balance", async ({ page }) => {
    await openFirstAccount(page, { now: '2027-04-02', balance: '5000', startDate: '2027-01-01' });
    await addExpense(page, { name: 'Loan', amount: '300', date: '2027-01-05' });
    await expect(page.getByTestId('today-balance')).toHaveText('$4,100.00');

    await stopSeries(page, 'bill', 'Loan Monthly');

    await expect(page.getByTestId('today-balance')).toHaveText('$4,100.00');
    expect(await readWeeks(page, ['2027-04-05'])).toEqual([['$4,100.00', '$4,100.00']]);
});

test('overrides: one occurrence takes a new amount and date until it is reset', async ({
    page,
}) => {
    const dates = ['2027-01-14', '2027-01-19'];
    await openFirstAccount(page);
    await addExpense(page, { name: 'Electric', amount: '82', date: dates[0] });

    await openOccurrence(page, dates[0], 'Electric');
    await fillField(page, 'Amount', '96.40');
    await pickDate(page, 'Date', dates[1]);
    await saveOccurrence(page);
    expect(await readWeeks(page, dates)).toEqual([
        ['$500.00', '$500.00'],
        ['$500.00', 'Jan 19 Electric −$96.40', '$403.60'],
    ]);

    await openOccurrence(page, dates[1], 'Electric');
    await pressButton(page, 'Reset');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await readWeeks(page, dates)).toEqual([
        ['$500.00', 'Jan 14 Electric −$82.00', '$418.00'],
        ['$418.00', '$418.00'],
    ]);
});

test('irregular pay: a dated amount is entered, then changed from the timeline', async ({
    page,
}) => {
    await openFirstAccount(page);
    await addIrregularIncome(page, { name: 'Invoices', amount: '1400', date: '2027-01-20' });

    await pressWeekRow(page, '2027-01-20', 'Invoices');
    await pressButton(page, /^Change this payment/);
    await fillField(page, 'Amount', '1450');
    await saveOccurrence(page);

    expect(await readWeeks(page, ['2027-01-20'])).toEqual([
        ['$500.00', 'Jan 20 Invoices +$1,450.00', '$1,950.00'],
    ]);
});
