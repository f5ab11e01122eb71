const { expect } = require('@playwright/test');

const { switchAccount } = require('../support/accounts');
const { chooseOption, fillField, getDialog, getText, pressButton } = require('../support/app');
const {
    enterBalance,
    getItemCheckbox,
    markOtherItem,
    updateBalance,
} = require('../support/balance');

const TYPICAL = { example: 'typical' };

/** The household's second account lists a bill and an invoice, which this marks as late. */
async function enterLateInvoice(page) {
    await switchAccount(page, 'Studio');
    await enterBalance(page, '3180');
    await getItemCheckbox(page, 'Client invoices').click();
}

async function openSearch(page) {
    await pressButton(page, 'Update balance');
    await pressButton(page, 'Something else is late or early');
    await chooseOption(page, 'Early');
}

module.exports = [
    {
        name: 'update-balance',
        async open(page) {
            await enterBalance(page, '521.75');
            await getItemCheckbox(page, 'Phone').click();
            await markOtherItem(page, 'Late', 'Paycheck');
            await markOtherItem(page, 'Early', 'Rent');
        },
    },
    ...['empty', 'series200'].map((example) => ({
        name: 'update-balance',
        parameters: { example },
        open: (page) => pressButton(page, 'Update balance'),
    })),
    {
        name: 'update-balance-stored',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'Studio');
            await updateBalance(page, '3180', ['Client invoices', 'Design software']);
            await pressButton(page, 'Update balance');
        },
    },
    {
        name: 'update-balance-correction',
        parameters: TYPICAL,
        async open(page) {
            await enterLateInvoice(page);
            await pressButton(page, /^Change the amount of Design software/);
            await fillField(page, /^Actual amount/, '64');
            await expect(getText(page, /was \$59\.00/)).toBeVisible();
        },
    },
    {
        name: 'update-balance-date',
        parameters: TYPICAL,
        async open(page) {
            await enterLateInvoice(page);
            await pressButton(page, /^Set a date/);
            await expect(getDialog(page)).toBeVisible();
        },
    },
    { name: 'update-balance-search', open: openSearch },
    { name: 'update-balance-search', parameters: { example: 'empty' }, open: openSearch },
];
