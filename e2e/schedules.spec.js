const { expect, test } = require('@playwright/test');

const { addAccount, createFirstAccount, switchAccount } = require('./support/accounts');
const { getText, openApp, openTab } = require('./support/app');
const { addGoal, getGoalCard } = require('./support/planning');
const { addExpense, addIncome, openSeriesList, skipOccurrence } = require('./support/series');
const { readCycle, readWeek } = require('./support/timeline');

async function readRowDates(page, date, name) {
    const { rows } = await readWeek(page, date);
    return rows.filter((row) => row.name === name).map((row) => row.date);
}

test('pay schedules: every 4 weeks and the last weekday, with 28-day cycles', async ({ page }) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addIncome(page, {
        name: 'Wages',
        amount: '1600',
        schedule: 'Every few weeks',
        interval: 4,
        date: '2027-03-26',
    });
    await addIncome(page, {
        name: 'Salary',
        amount: '2000',
        schedule: 'Last day of the month',
        weekend: 'Friday before',
        date: '2027-01-31',
        startsPayCycle: false,
    });

    expect(await readRowDates(page, '2027-01-29', 'Salary')).toEqual(['Jan 29']);
    expect(await readRowDates(page, '2027-02-26', 'Salary')).toEqual(['Feb 26']);
    expect(await readRowDates(page, '2027-04-23', 'Wages')).toEqual(['Apr 23']);
    expect(await readRowDates(page, '2027-05-21', 'Wages')).toEqual(['May 21']);
    for (const [fromDate, toDate] of [
        ['2027-03-26', '2027-04-22'],
        ['2027-04-23', '2027-05-20'],
        ['2027-05-21', '2027-06-17'],
        ['2027-06-18', '2027-07-15'],
    ]) {
        expect(await readCycle(page, fromDate)).toMatchObject({ fromDate, toDate });
    }
    await openSeriesList(page, 'income');
    await expect(getText(page, 'Every 4 weeks')).toBeVisible();
    await expect(getText(page, 'Last weekday of every month')).toBeVisible();
});

test('transfers: a draw adds nothing to the combined totals, and a skip affects both sides', async ({
    page,
}) => {
    const readClosingBalance = async (accountName) => {
        await switchAccount(page, accountName);
        return (await readWeek(page, '2027-01-15')).closingBalance;
    };
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addAccount(page, { name: 'Business', balance: '10000' });
    await addExpense(page, {
        type: 'transfer',
        name: 'Draw',
        amount: '3000',
        toAccount: 'Personal',
        date: '2027-01-15',
    });

    await switchAccount(page, 'All accounts');
    await openTab(page, 'Dashboard');
    await expect(page.getByTestId('week-incoming')).toHaveText('$0.00');
    await expect(page.getByTestId('week-outgoing')).toHaveText('$0.00');
    await expect(page.getByTestId('week-closing-balance')).toHaveText('$10,500.00');
    expect(await readClosingBalance('Business')).toBe('$7,000.00');
    expect(await readClosingBalance('Personal')).toBe('$3,500.00');

    await skipOccurrence(page, '2027-01-15', 'Draw');

    expect(await readClosingBalance('Personal')).toBe('$500.00');
    expect(await readClosingBalance('Business')).toBe('$10,000.00');
    expect((await readWeek(page, '2027-02-15')).closingBalance).toBe('$7,000.00');
});

test('transfers: a tax bill paid from a goal leaves the balance unchanged and the goal at 0', async ({
    page,
}) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Business', balance: '2000', startDate: '2027-01-11' });
    await addGoal(page, { name: 'Tax', target: '3600', startAmount: '3600' });
    await expect(getGoalCard(page, 'Tax')).toContainText('$3,600.00 of $3,600.00');

    await addExpense(page, {
        name: 'Tax bill',
        amount: '3600',
        schedule: 'Once',
        date: '2027-01-13',
        goal: 'Tax',
    });

    await expect(getGoalCard(page, 'Tax')).toContainText('$0.00 of $3,600.00');
    expect(await readWeek(page, '2027-01-13')).toMatchObject({
        openingBalance: '$2,000.00',
        rows: [{ name: 'Tax bill', balance: '$2,000.00' }],
        closingBalance: '$2,000.00',
    });
});
