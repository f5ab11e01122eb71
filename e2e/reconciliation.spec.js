const { expect, test } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const { getText, openApp, openTab } = require('./support/app');
const { updateBalance } = require('./support/balance');
const { addExpense, addIncome } = require('./support/series');
const { readWeek } = require('./support/timeline');

/** 500.00 on Monday, March 1, a bill of 650 on Tuesday and pay of 900 on Friday. */
async function enterWeekWithNegativeDay(page) {
    await openApp(page, { now: '2027-03-01' });
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addExpense(page, { name: 'Repair', amount: '650', date: '2027-03-02' });
    await addIncome(page, { amount: '900', date: '2027-03-05' });
}

/** 2,000.00 on March 25, and rent of 1,250 on April 1. */
async function enterRent(page) {
    await openApp(page, { now: '2027-03-25' });
    await createFirstAccount(page, { name: 'Personal', balance: '2000' });
    await addExpense(page, { name: 'Rent', amount: '1250', date: '2027-04-01' });
}

test('reconciliation: rent that the starting balance includes is not subtracted', async ({
    page,
}) => {
    await openApp(page, { now: '2027-03-01' });
    await createFirstAccount(page, { name: 'Personal', balance: '300.00' });

    await addExpense(page, {
        name: 'Rent',
        amount: '1,250',
        date: '2027-03-01',
        answers: [/^Yes/],
    });

    await expect(page.getByTestId('next-bills')).toContainText('Rent');
    await expect(page.getByTestId('today-balance')).toHaveText('$300.00');
});

test('reconciliation: a week that closes above zero states its negative day', async ({ page }) => {
    await enterWeekWithNegativeDay(page);

    await expect(page.getByTestId('week-closing-balance')).toHaveText('$750.00');
    await expect(getText(page, 'Lowest −$150.00 on Mar 2')).toBeVisible();
    await expect(getText(page, 'Below zero from Tue, Mar 2')).toBeVisible();
    const week = await readWeek(page, '2027-03-02');
    expect(week.closingBalance).toBe('$750.00');
    expect(week.lowBalance).toMatch(/Below zero from Tue, Mar 2.*−\$150\.00/s);
});

test('reconciliation: an update sets today and leaves earlier days', async ({ page }) => {
    await enterWeekWithNegativeDay(page);
    await openApp(page, { now: '2027-03-06' });

    await updateBalance(page, '785.00');

    await expect(page.getByTestId('today-balance')).toHaveText('$785.00');
    expect((await readWeek(page, '2027-03-06')).rows).toMatchObject([
        { name: 'Repair', date: 'Mar 2', balance: '−$150.00' },
        { name: 'Pay', date: 'Mar 5', balance: '$750.00' },
        { name: 'Balance update', date: 'Mar 6', amount: '+$35.00', balance: '$785.00' },
    ]);
});

test('reconciliation: rent paid two days early is subtracted once', async ({ page }) => {
    await enterRent(page);
    await openApp(page, { now: '2027-03-30' });

    await updateBalance(page, '750', ['Rent']);

    await expect(page.getByTestId('today-balance')).toHaveText('$750.00');
    await expect(page.getByTestId('week-closing-balance')).toHaveText('$750.00');
});

test('reconciliation: rent paid a day late is subtracted once', async ({ page }) => {
    await enterRent(page);
    await openApp(page, { now: '2027-04-02' });

    await updateBalance(page, '2000', ['Rent']);

    const week = await readWeek(page, '2027-04-02');
    expect(week.rows.filter(({ name }) => name === 'Rent')).toMatchObject([{ date: 'Apr 2' }]);
    await openTab(page, 'Dashboard');
    await expect(page.getByTestId('week-closing-balance')).toHaveText('$750.00');
});
