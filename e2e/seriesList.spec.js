const { expect, test } = require('@playwright/test');

const { switchAccount } = require('./support/accounts');
const { chooseOption, fillField, getControl, openApp, pressButton } = require('./support/app');
const { waitForStableLayout } = require('./support/layout');

const getRows = (page) => page.getByRole('button', { name: /\$\d/ });

test('totals: an average month adds up, and a year is twelve of them', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await pressButton(page, 'Income and bills');

    await expect(page.getByTestId('average-income')).toHaveText('+$3,986.67');
    await expect(page.getByTestId('average-bills')).toHaveText('−$3,186.73');
    await expect(page.getByTestId('average-setAside')).toHaveText('−$445.00');
    await expect(page.getByTestId('average-transfers')).toHaveText('+$200.00');
    await expect(page.getByTestId('average-left')).toHaveText('$554.94');
    await pressButton(page, 'Per year');
    await expect(page.getByTestId('average-left')).toHaveText('$6,659.20');
});

test('totals: All accounts leaves out a transfer between them', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await switchAccount(page, 'All accounts');

    await pressButton(page, 'Income and bills');

    await expect(page.getByTestId('average-left')).toHaveText('$295.94');
    await expect(page.getByTestId('average-transfers')).toHaveCount(0);
});

test('list: bills sort by what they come to in a month', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await pressButton(page, 'Income and bills');
    await chooseOption(page, 'Bills');

    await pressButton(page, 'Sort, Soonest first');
    await chooseOption(page, /^Largest first/);

    await expect(getRows(page)).toHaveText([
        /Rent/,
        /Groceries.*\$975\.00 a month/,
        /Car loan/,
        /Electric/,
        /Phone/,
        /Car insurance.*\$53\.33 a month/,
        /Streaming/,
    ]);
});

test('list: sorting 2,000 items renders only the rows near the window', async ({ page }) => {
    await openApp(page, { example: 'series2000' });
    await getControl(page, 'button', 'Income and bills').click({ timeout: 120_000 });
    await chooseOption(page, 'Bills');

    await pressButton(page, /^Sort, /);
    await chooseOption(page, /^A to Z/);

    await expect(getRows(page).first()).toContainText('Bill 1');
    await waitForStableLayout(page);
    expect(await getRows(page).count()).toBeLessThan(60);
});

test('list: one search finds every type among 2,000 items', async ({ page }) => {
    await openApp(page, { example: 'series2000' });
    await getControl(page, 'button', 'Income and bills').click({ timeout: 120_000 });
    await pressButton(page, 'Search');

    await fillField(page, 'Search', ' 198');

    for (const name of ['Income 1980', 'Allocation 1985', 'Bill 1988']) {
        await expect(getControl(page, 'button', new RegExp(`^${name}`))).toBeVisible();
    }
});
