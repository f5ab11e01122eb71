const { expect, test } = require('@playwright/test');

const { addAccount, createFirstAccount, switchAccount } = require('./support/accounts');
const { openApp, openTab } = require('./support/app');
const { addGoal, getGoalCard } = require('./support/planning');
const { addExpense, skipOccurrence } = require('./support/series');
const { readWeek } = require('./support/timeline');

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
