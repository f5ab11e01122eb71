const { expect } = require('@playwright/test');

const { switchAccount } = require('../support/accounts');
const { chooseOption, getControl, getDialog, pressButton } = require('../support/app');
const {
    enterBalance,
    getItemCheckbox,
    markOtherItem,
    saveBalance,
    updateBalance,
} = require('../support/balance');

const TYPICAL = { example: 'typical' };

function waitForButton(page, name) {
    return expect(getControl(page, 'button', name)).toBeVisible();
}

async function enterLateAndEarlyItems(page) {
    await enterBalance(page, '521.75');
    await getItemCheckbox(page, 'Phone').click();
    await getItemCheckbox(page, 'Electric').click();
    await markOtherItem(page, 'Late', 'Paycheck');
    await saveBalance(page);
}

module.exports = [
    { name: 'dashboard', open: (page) => waitForButton(page, 'Update balance') },
    {
        name: 'dashboard',
        parameters: { example: 'empty' },
        open: (page) => waitForButton(page, 'Add income'),
    },
    { name: 'dashboard-year', open: (page) => chooseOption(page, '1 year') },
    {
        name: 'dashboard-hidden-amounts',
        parameters: TYPICAL,
        async open(page) {
            await pressButton(page, 'Hide amounts');
            await waitForButton(page, 'Show amounts');
        },
    },
    { name: 'dashboard-waiting', open: enterLateAndEarlyItems },
    {
        name: 'dashboard-today-items',
        async open(page) {
            await enterLateAndEarlyItems(page);
            await page.getByTestId('next-bills').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'dashboard-combined',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'Studio');
            await updateBalance(page, '3180', ['Client invoices']);
            await switchAccount(page, 'All accounts');
        },
    },
    {
        name: 'dashboard-account-choice',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'All accounts');
            await pressButton(page, 'Update balance');
            await expect(getDialog(page)).toBeVisible();
        },
    },
];
