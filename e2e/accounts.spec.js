const { expect, test } = require('@playwright/test');

const {
    addAccount,
    createFirstAccount,
    deleteAccount,
    switchAccount,
} = require('./support/accounts');
const {
    chooseOption,
    getControl,
    getText,
    openApp,
    openTab,
    pressButton,
} = require('./support/app');
const { addExpense } = require('./support/series');
const { readWeek } = require('./support/timeline');

test('check 1: a first account with 500.00 shows 500.00 left on the Dashboard', async ({
    page,
}) => {
    await openApp(page);
    await expect(getControl(page, 'button', 'Create your first account')).toBeVisible();

    await createFirstAccount(page, { name: 'Personal', balance: '500.00' });

    await expect(page.getByTestId('week-closing-balance')).toHaveText('$500.00');
    await expect(getText(page, 'Add income to see your week')).toBeVisible();
});

test('check 8: a Business expense changes the combined view and not Personal', async ({ page }) => {
    const closingBalance = page.getByTestId('week-closing-balance');
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addAccount(page, { name: 'Business', kind: 'Business', balance: '2,000' });

    await addExpense(page, { name: 'Hosting', amount: '120', date: '2027-01-15' });

    await expect(closingBalance).toHaveText('$1,880.00');
    await switchAccount(page, 'Personal');
    await expect(closingBalance).toHaveText('$500.00');
    await expect(page.getByTestId('next-bills')).not.toContainText('Hosting');
    await switchAccount(page, 'All accounts');
    await expect(closingBalance).toHaveText('$2,380.00');
    await expect(page.getByTestId('next-bills')).toContainText('Hosting');
});

test('deleting the other account of a monthly transfer stops it', async ({ page }) => {
    const listDraws = async (date) =>
        (await readWeek(page, date)).rows.filter(({ name }) => name === 'Owner draw');
    await openApp(page, { example: 'typical' });
    await expect(page.getByTestId('today-balance')).toBeVisible();
    // The transfer from Studio was paid on January 25, and is next due on February 25.
    await openApp(page, { now: '2027-02-03' });
    const todayBalance = await page.getByTestId('today-balance').innerText();
    expect(await listDraws('2027-02-25')).toMatchObject([{ amount: '+$200.00' }]);

    await deleteAccount(page, 'Studio');

    expect(await listDraws('2027-02-25')).toEqual([]);
    await openTab(page, 'Dashboard');
    await expect(page.getByTestId('today-balance')).toHaveText(todayBalance);
    await pressButton(page, 'Income and bills');
    await chooseOption(page, 'Transfers');
    await expect(getControl(page, 'button', /^Owner draw/)).toContainText('Last Jan 25');
});

test('data survives a restart', async ({ page }) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addExpense(page, { name: 'Phone', amount: '55', date: '2027-01-15' });

    await page.reload();

    await expect(page.getByTestId('week-closing-balance')).toHaveText('$445.00');
});

test('dragging a sheet down closes it', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await getControl(page, 'button', 'Personal, switch account').click();
    const title = getControl(page, 'heading', 'Accounts');
    await title.hover();
    const { x, y } = await title.boundingBox();

    await page.mouse.down();
    await page.mouse.move(x + 20, y + 200, { steps: 10 });
    await page.mouse.up();

    await expect(title).toBeHidden();
});
