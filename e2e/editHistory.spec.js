const { expect, test } = require('@playwright/test');

const { addAccount, createFirstAccount, switchAccount } = require('./support/accounts');
const {
    chooseOption,
    fillField,
    getControl,
    getDialog,
    getText,
    openApp,
    openTab,
    pickDate,
    pressButton,
} = require('./support/app');
const { updateBalance } = require('./support/balance');
const { fillSchedule } = require('./support/schedule');
const {
    addAdjustment,
    addExpense,
    addIncome,
    addIrregularIncome,
    closeSeriesList,
    openOccurrence,
    openSeries,
    saveOccurrence,
    saveSeries,
    stopSeries,
} = require('./support/series');
const { readWeek } = require('./support/timeline');

const FROM_NEXT = 'From the next one on';

/** Starts an account with 10,000.00 on the last day of 2026, and opens it on `now`. */
async function openAccount(page, now) {
    await openApp(page, { now });
    await createFirstAccount(page, { name: 'Personal', balance: '10000', startDate: '2026-12-31' });
}

async function expectTodayBalance(page, expectedText) {
    await openTab(page, 'Dashboard');
    await expect(page.getByTestId('today-balance')).toHaveText(expectedText);
}

/** Lists the rows of the weeks that contain `dates`, each as "date name amount". */
async function readRows(page, dates) {
    const rowTexts = [];
    for (const date of dates) {
        const { rows } = await readWeek(page, date);
        rowTexts.push(...rows.map((row) => `${row.date} ${row.name} ${row.amount}`));
    }
    return rowTexts;
}

test('edit history: a new type and then a new date pay March once', async ({ page }) => {
    await openAccount(page, '2027-03-10');
    await addExpense(page, { name: 'Rent', amount: '1200', date: '2027-03-01' });

    await openSeries(page, 'bill', 'Rent');
    await chooseOption(page, 'Allocation');
    await saveSeries(page, 'allocation', [FROM_NEXT]);
    await openSeries(page, 'allocation', 'Rent');
    await pickDate(page, 'Next date', '2027-04-05');
    await saveSeries(page, 'allocation', [FROM_NEXT]);

    await expectTodayBalance(page, '$8,800.00');
    expect(await readRows(page, ['2027-04-01', '2027-04-05'])).toEqual(['Apr 5 Rent −$1,200.00']);
});

test('edit history: pay that ends on the shown Friday, July 30 is paid in July', async ({
    page,
}) => {
    await openAccount(page, '2027-06-10');
    await addIncome(page, {
        amount: '2000',
        schedule: 'Last day of the month',
        custom: { shift: 'Before' },
    });

    await openSeries(page, 'income', 'Pay Last');
    await fillSchedule(page, { endDate: '2027-07-30' });
    await saveSeries(page, 'income');

    expect(await readRows(page, ['2027-07-30', '2027-08-31'])).toEqual(['Jul 30 Pay +$2,000.00']);
    await openSeries(page, 'income', 'Pay Last');
    await expect(getControl(page, 'button', 'Ends, Jul 30, 2027')).toBeVisible();
});

test('edit history: irregular income that becomes monthly keeps its payment', async ({ page }) => {
    await openAccount(page, '2027-01-13');
    await addIrregularIncome(page, { name: 'Invoices', amount: '1400', date: '2027-02-10' });

    await openSeries(page, 'income', 'Invoices');
    await fillSchedule(page, { schedule: 'Monthly', date: '2027-02-01' });
    await fillField(page, 'Amount', '2000');
    await saveSeries(page, 'income');

    expect(await readRows(page, ['2027-02-01', '2027-02-10'])).toEqual([
        'Feb 1 Invoices +$2,000.00',
        'Feb 10 Invoices +$1,400.00',
    ]);
});

test('edit history: a correction since May names its effect, and can be undone', async ({
    page,
}) => {
    await openAccount(page, '2027-06-10');
    await addExpense(page, { name: 'Rent', amount: '1200', date: '2027-01-01' });
    await openSeries(page, 'bill', 'Rent');
    await addAdjustment(page, { amount: '1300', date: '2027-05-01' });
    await saveSeries(page, 'bill', ['All, including past']);
    await expectTodayBalance(page, '$2,600.00');

    await openSeries(page, 'bill', 'Rent');
    await fillField(page, 'Amount', '1310');
    await pressButton(page, 'Save bill');
    await expect(getDialog(page)).toContainText(
        "Changes the amount of 2 past payments, from May 1. Today's balance falls by $20.00.",
    );
    await expect(getDialog(page)).toContainText(
        "Changes the amount of 6 past payments, from Jan 1. Today's balance falls by $460.00.",
    );
    await pressButton(page, 'Since May');
    await closeSeriesList(page);
    await expect(page.getByTestId('today-balance')).toHaveText('$2,580.00');

    await pressButton(page, 'Undo');

    await expect(page.getByTestId('today-balance')).toHaveText('$2,600.00');
});

async function postponeJanuaryRent(page) {
    await openAccount(page, '2027-01-13');
    await addExpense(page, { name: 'Rent', amount: '1200', date: '2027-01-11' });
    await openOccurrence(page, '2027-01-11', 'Rent');
    await pickDate(page, 'Date', '2027-01-18');
    await saveOccurrence(page);
}

test("edit history: a new amount leaves January's postponed rent", async ({ page }) => {
    await postponeJanuaryRent(page);

    await openSeries(page, 'bill', 'Rent.*Feb 11$');
    await expect(getText(page, /payment of Jan 11 was moved to Mon, Jan 18/)).toBeVisible();
    await expect(getControl(page, 'button', 'Next date, Thu, Feb 11')).toBeVisible();
    await fillField(page, 'Amount', '1300');
    await saveSeries(page, 'bill', [FROM_NEXT]);

    expect(await readRows(page, ['2027-01-18', '2027-02-11'])).toEqual([
        'Jan 18 Rent −$1,200.00',
        'Feb 11 Rent −$1,300.00',
    ]);
});

test("edit history: stopping leaves January's postponed rent", async ({ page }) => {
    await postponeJanuaryRent(page);

    await stopSeries(page, 'bill', 'Rent');

    expect(await readRows(page, ['2027-01-18', '2027-02-11'])).toEqual(['Jan 18 Rent −$1,200.00']);
});

test('edit history: a bill paid early is paid once after a new day for all', async ({ page }) => {
    await openAccount(page, '2027-01-28');
    await addExpense(page, { name: 'Rent', amount: '1200', date: '2027-02-01' });
    await updateBalance(page, '8800', ['Rent']);

    await openSeries(page, 'bill', 'Rent');
    await pickDate(page, 'Next date', '2027-03-05');
    await saveSeries(page, 'bill', ['All, including past']);

    await expectTodayBalance(page, '$8,800.00');
    expect(await readWeek(page, '2027-03-05')).toMatchObject({
        openingBalance: '$8,800.00',
        closingBalance: '$7,600.00',
    });
});

test("edit history: a moved transfer that the sender's update included is deducted once", async ({
    page,
}) => {
    await openAccount(page, '2027-01-13');
    await addAccount(page, { name: 'Joint', balance: '0', startDate: '2026-12-31' });
    await switchAccount(page, 'Personal');
    await addExpense(page, { type: 'transfer', name: 'Share', amount: '300', date: '2027-01-12' });
    await updateBalance(page, '9700');
    await switchAccount(page, 'Joint');

    await openOccurrence(page, '2027-01-12', 'Share');
    await pickDate(page, 'Date', '2027-01-15');
    await pressButton(page, 'Save');
    await expect(getDialog(page)).toContainText('You entered the balance of Personal');
    await pressButton(page, "Yes, it's included");
    await expect(page.getByRole('dialog')).toHaveCount(0);

    expect(await readRows(page, ['2027-01-15'])).toEqual(['Jan 15 Share +$300.00']);
    await switchAccount(page, 'Personal');
    expect((await readWeek(page, '2027-01-15')).closingBalance).toBe('$9,700.00');
});
