const { expect, test } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const {
    chooseOption,
    getControl,
    getText,
    openApp,
    openTab,
    pressButton,
    toggleSwitch,
} = require('./support/app');
const { addExpense, addIncome } = require('./support/series');
const { getCalendarDay, readWeek } = require('./support/timeline');

const FEBRUARY_DATES = Array.from(
    { length: 28 },
    (_, index) => `2027-02-${String(index + 1).padStart(2, '0')}`,
);

/** Returns the running balance of `week` after the last row on or before `date`. */
function getDayClosingBalance(week, date) {
    const rows = week.rows.filter((row) => Date.parse(`${row.date} 2027 UTC`) <= Date.parse(date));
    return rows.at(-1)?.balance ?? week.openingBalance;
}

/** "−$1,250.00" becomes "−1,250", as a cell of the calendar shows a whole amount. */
function toCellText(balance) {
    return balance.replace(/\$|\.00$/g, '');
}

for (const { weekStart, firstWeekDate, firstColumnDate } of [
    { weekStart: 'Monday', firstWeekDate: '2027-02-01', firstColumnDate: '2027-02-08' },
    { weekStart: 'Sunday', firstWeekDate: '2027-01-31', firstColumnDate: '2027-02-07' },
]) {
    test(`calendar: each day's figure equals the weekly view's, with weeks from ${weekStart}`, async ({
        page,
    }) => {
        await openApp(page, { now: '2027-01-27' });
        await createFirstAccount(page, { name: 'Personal', balance: '500' });
        await addIncome(page, { amount: '800', schedule: 'Weekly', date: '2027-01-29' });
        await addExpense(page, { name: 'Rent', amount: '1450', date: '2027-02-01' });
        await addExpense(page, { name: 'Phone', amount: '55', date: '2027-02-14' });
        await pressButton(page, 'Settings');
        await chooseOption(page, weekStart);
        await pressButton(page, 'Back');

        const weeks = [];
        const balances = [];
        for (const date of FEBRUARY_DATES) {
            if (weeks.length === 0 || date > weeks.at(-1).toDate) {
                weeks.push(await readWeek(page, date));
            }
            const week = weeks.at(-1);
            balances.push(
                date === week.toDate ? week.closingBalance : getDayClosingBalance(week, date),
            );
        }
        expect(weeks[0].fromDate).toBe(firstWeekDate);
        expect([balances[0], balances[27]]).toEqual(['−$150.00', '$2,995.00']);

        await chooseOption(page, 'Calendar');
        await pressButton(page, 'Next month');
        for (const [index, date] of FEBRUARY_DATES.entries()) {
            const day = getCalendarDay(page, date);
            await expect(day).toHaveText(`${index + 1}${toCellText(balances[index])}`);
            expect(await day.getAttribute('aria-label')).toContain(`balance ${balances[index]}`);
        }
        const grid = await getControl(page, 'radiogroup', 'Days').boundingBox();
        expect((await getCalendarDay(page, firstColumnDate).boundingBox()).x).toBe(grid.x);
    });
}

for (const balance of ['1,23,456', '88,888', '88,88,88,888']) {
    test(`calendar: a balance of ₹${balance} stays within its cell at 320 points`, async ({
        page,
    }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await openApp(page, { locale: 'en-IN' });
        await createFirstAccount(page, { name: 'Personal', balance });
        await openTab(page, 'Weekly');
        await chooseOption(page, 'Calendar');

        const cell = getCalendarDay(page, '2027-01-20');
        const textWidth = await cell
            .locator('[dir]')
            .last()
            .evaluate((text) => text.scrollWidth);

        expect((await cell.boundingBox()).width - textWidth).toBeGreaterThanOrEqual(3);
    });
}

test('calendar: a new bill starts on the selected day', async ({ page }) => {
    await openApp(page, { example: 'empty' });
    await openTab(page, 'Weekly');
    await chooseOption(page, 'Calendar');
    await getCalendarDay(page, '2027-01-21').click();

    await pressButton(page, 'Add on Thu, Jan 21');
    await pressButton(page, 'Other types');
    await pressButton(page, /^Bill/);

    await expect(getControl(page, 'button', 'Next date, Thu, Jan 21')).toBeVisible();
});

test('weekly: the list scrolls to 104 weeks ahead and ends there', async ({ page }) => {
    await openApp(page, { example: 'empty' });
    await addIncome(page, { amount: '100', schedule: 'Weekly', date: '2027-01-15' });

    expect(await readWeek(page, '2029-01-10')).toMatchObject({
        fromDate: '2029-01-07',
        openingBalance: '$10,900.00',
        closingBalance: '$11,000.00',
    });
    await expect(getText(page, 'The weekly forecast ends on Sat, Jan 13, 2029.')).toBeVisible();
});

test("weekly: history goes back to the week of the account's start date", async ({ page }) => {
    await openApp(page, { example: 'typical' });
    const thisWeek = await readWeek(page, '2027-01-13');

    await toggleSwitch(page, 'Past weeks');

    await expect(getText(page, 'Last week')).toBeInViewport();
    expect((await readWeek(page, '2027-01-06')).closingBalance).toBe(thisWeek.openingBalance);
    expect((await readWeek(page, '2026-12-14')).openingBalance).toBe('$1,187.30');
    await expect(getText(page, 'History starts on Mon, Dec 14, 2026.')).toBeVisible();
});

test('weekly: the scroll position is kept until the selected tab is pressed', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await readWeek(page, '2027-04-01');

    await openTab(page, 'Dashboard');
    await openTab(page, 'Weekly');
    await expect(getText(page, 'Mar 28 – Apr 3')).toBeInViewport();

    await openTab(page, 'Weekly');
    await expect(getText(page, 'This week')).toBeInViewport();
});
