const { expect, test } = require('@playwright/test');

const { getControl, getText, openApp, openPicker, pressButton } = require('./support/app');
const { chooseRepeat, fillRepeatSheet, fillSchedule, getSheet } = require('./support/schedule');
const {
    addExpense,
    addIncome,
    closeSeriesList,
    openSeries,
    openSeriesList,
} = require('./support/series');
const { readCycle, readWeek } = require('./support/timeline');

const EMPTY = { example: 'empty' };

/** Reads the dates of the rows called `name` in the week of each of `dates`. */
async function readRowDates(page, name, dates) {
    const rowDates = [];
    for (const date of dates) {
        const { rows } = await readWeek(page, date);
        rowDates.push(...rows.filter((row) => row.name === name).map((row) => row.date));
    }
    return rowDates;
}

async function openNewBill(page, parameters = EMPTY) {
    await openApp(page, parameters);
    await openSeriesList(page, 'bill');
    await pressButton(page, 'Add bill');
}

test('repeat sheet: salary on the last working day comes before a bank holiday', async ({
    page,
}) => {
    await openApp(page, EMPTY);

    await addIncome(page, {
        name: 'Salary',
        amount: '1900',
        schedule: 'Last day of the month',
        custom: { shift: 'Before', calendar: 'England and Wales' },
    });

    expect(await readRowDates(page, 'Salary', ['2027-05-28', '2027-05-31', '2027-06-30'])).toEqual([
        'May 28',
        'Jun 30',
    ]);
});

test('repeat sheet: council tax runs in ten months of twelve', async ({ page }) => {
    await openApp(page, EMPTY);

    await addExpense(page, {
        name: 'Council tax',
        amount: '148',
        date: '2027-01-20',
        custom: { exceptMonths: ['February', 'March'] },
    });

    expect(
        await readRowDates(page, 'Council tax', [
            '2027-01-20',
            '2027-02-20',
            '2027-03-20',
            '2027-04-20',
        ]),
    ).toEqual(['Jan 20', 'Apr 20']);
});

test('repeat sheet: a benefit falls on the second Wednesday', async ({ page }) => {
    await openApp(page, EMPTY);

    await addIncome(page, {
        name: 'Benefit',
        amount: '1500',
        date: '2027-02-10',
        custom: { on: '2nd Wednesday' },
    });

    expect(await readRowDates(page, 'Benefit', ['2027-03-10', '2027-04-14'])).toEqual([
        'Mar 10',
        'Apr 14',
    ]);
});

test('repeat sheet: a plan renews every 30 days', async ({ page }) => {
    await openApp(page, EMPTY);

    await addExpense(page, {
        name: 'Plan',
        amount: '20',
        date: '2027-02-04',
        custom: { every: 30, unit: 'Day' },
    });

    expect(await readRowDates(page, 'Plan', ['2027-03-06', '2027-04-05'])).toEqual([
        'Mar 6',
        'Apr 5',
    ]);
});

test('repeat sheet: 17 remaining car payments end with the 17th', async ({ page }) => {
    await openApp(page, EMPTY);

    await addExpense(page, { name: 'Car', amount: '342', date: '2027-01-20', paymentCount: 17 });

    expect(await readRowDates(page, 'Car', ['2028-05-20', '2028-06-20'])).toEqual(['May 20, 2028']);
});

test('repeat sheet: twice a month pays on the 15th and the last day', async ({ page }) => {
    await openApp(page, EMPTY);

    await addIncome(page, { amount: '1000', schedule: 'Twice a month', days: [15, 31] });

    expect(await readRowDates(page, 'Pay', ['2027-02-15', '2027-02-28'])).toEqual([
        'Feb 15',
        'Feb 28',
    ]);
});

test('repeat sheet: pay every 4 weeks makes 28-day cycles', async ({ page }) => {
    await openApp(page, EMPTY);

    await addIncome(page, {
        amount: '1600',
        date: '2027-03-26',
        custom: { every: 4, unit: 'Week' },
    });

    expect(await readCycle(page, '2027-04-23')).toMatchObject({
        fromDate: '2027-04-23',
        toDate: '2027-05-20',
    });
});

test("repeat sheet: a new shift takes the holidays of the phone's region", async ({ page }) => {
    await openNewBill(page, { ...EMPTY, locale: 'en-GB' });
    await chooseRepeat(page, 'Custom');

    await fillRepeatSheet(page, { shift: 'After' });

    await expect(getControl(page, 'button', 'Holidays, England and Wales')).toBeVisible();
});

test('repeat sheet: a saved custom schedule reopens as it was entered', async ({ page }) => {
    await openApp(page, EMPTY);
    await addExpense(page, {
        name: 'Property tax',
        amount: '148',
        date: '2027-04-01',
        custom: { exceptMonths: ['February', 'March'], shift: 'After' },
    });

    await openSeries(page, 'bill', 'Property tax');

    await expect(getControl(page, 'button', 'Next date, Thu, Apr 1')).toBeVisible();
    await expect(getControl(page, 'button', 'Repeats, Monthly, except Feb and Mar')).toBeVisible();
    await expect(getText(page, 'Then Mon, May 3 · Tue, Jun 1 · Thu, Jul 1')).toBeVisible();
});

test('repeat sheet: looking at a stored schedule leaves nothing to discard', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await openSeries(page, 'bill', 'Rent');
    await chooseRepeat(page, 'Custom');
    await pressButton(page, 'Done');
    await openPicker(page, 'Ends');
    await getControl(getSheet(page, 'Ends'), 'radio', 'Never').click();

    await pressButton(page, 'Back');
    await closeSeriesList(page);

    await expect(getControl(page, 'tab', 'Dashboard')).toBeVisible();
});

test('repeat sheet: a schedule with no date in ten years gets a message', async ({ page }) => {
    await openNewBill(page);
    await fillSchedule(page, { date: '2027-02-01' });
    await chooseRepeat(page, 'Custom');

    await fillRepeatSheet(page, { every: 6, exceptMonths: ['February', 'August'] });

    await expect(getText(page, 'This has no date in the next ten years.')).toBeVisible();
});

test('repeat sheet: an end before the first date gets a message', async ({ page }) => {
    await openNewBill(page);
    await fillSchedule(page, { date: '2027-02-01', endDate: '2027-01-31' });

    await pressButton(page, 'Save bill');

    await expect(getText(page, 'This is before the next date.')).toBeVisible();
});

test('date picker: a calendar that opens below the fold scrolls into view', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, { example: 'typical' });
    await openSeries(page, 'bill', 'Rent');

    await openPicker(page, 'Next date');

    await expect(getControl(page, 'radio', 'Sunday, February 28, 2027')).toBeInViewport({
        ratio: 1,
    });
});
