const { expect } = require('@playwright/test');

const { chooseAccountOption, openAccountSwitcher } = require('../support/accounts');
const {
    fillField,
    getControl,
    getText,
    openPicker,
    pickDate,
    pressButton,
    selectOption,
} = require('../support/app');

const TYPICAL = { example: 'typical' };

function waitForButton(page, name) {
    return expect(getControl(page, 'button', name)).toBeVisible();
}

async function openNewAccount(page) {
    await pressButton(page, 'Create your first account');
    await waitForButton(page, 'Save account');
}

async function openMoreOptions(page) {
    await openNewAccount(page);
    await openPicker(page, 'More options');
    await waitForButton(page, /^Currency/);
}

module.exports = [
    {
        name: 'welcome',
        parameters: {},
        open: (page) => waitForButton(page, 'Create your first account'),
    },
    {
        name: 'returning-user',
        parameters: {},
        async open(page) {
            await pressButton(page, 'I already use Paytide');
            await waitForButton(page, /^Enter a sync code/);
        },
    },
    {
        name: 'startup-failure',
        parameters: { fault: 'open' },
        open: (page) => waitForButton(page, 'Try again'),
    },
    { name: 'new-account', parameters: {}, open: openNewAccount },
    {
        name: 'new-account-invalid',
        parameters: {},
        async open(page) {
            await openNewAccount(page);
            await fillField(page, 'Starting balance', '12.3456');
            await fillField(page, 'Name', '');
            await pressButton(page, 'Save account');
            await expect(getText(page, 'Enter a name.')).toBeVisible();
        },
    },
    {
        name: 'new-account-write-failure',
        parameters: { fault: 'write' },
        async open(page) {
            await openNewAccount(page);
            await fillField(page, 'Name', 'Personal');
            await pressButton(page, 'Save account');
            await expect(page.getByRole('alert')).toContainText("Couldn't save");
        },
    },
    {
        name: 'discard-dialog',
        parameters: {},
        async open(page) {
            await openNewAccount(page);
            await fillField(page, 'Name', 'Joint');
            await pressButton(page, 'Back');
            await waitForButton(page, 'Keep editing');
        },
    },
    { name: 'new-account-options', parameters: {}, open: openMoreOptions },
    ...[
        ['date-picker', 'Balance date', 'Wednesday, January 20, 2027'],
        ['currency-picker', 'Currency', /^AUD/],
    ].map(([name, label, option]) => ({
        name,
        parameters: {},
        async open(page) {
            await openMoreOptions(page);
            await openPicker(page, label);
            await expect(getControl(page, 'radio', option)).toBeVisible();
        },
    })),
    {
        name: 'account-starting-items',
        async open(page) {
            await chooseAccountOption(page, 'Personal', 'Edit account');
            await openPicker(page, 'Already in this balance');
            await getControl(page, 'checkbox', /^Paycheck/).click();
        },
    },
    {
        name: 'account-editor',
        async open(page) {
            await chooseAccountOption(page, 'Personal', 'Edit account');
            await waitForButton(page, 'Save account');
        },
    },
    {
        name: 'account-editor-balance-change',
        async open(page) {
            await chooseAccountOption(page, 'Personal', 'Edit account');
            await pickDate(page, 'Balance date', '2027-01-14');
            await expect(page.getByText(/^Saving changes today's balance/)).toBeVisible();
        },
    },
    {
        name: 'delete-account-dialog',
        parameters: { example: 'longNames' },
        async open(page) {
            await chooseAccountOption(page, 'Personal', 'Edit account');
            await pressButton(page, 'Delete account');
            await waitForButton(page, 'Delete account and its data');
        },
    },
    {
        name: 'account-switcher',
        async open(page) {
            await openAccountSwitcher(page);
            await waitForButton(page, 'Add account');
        },
    },
    {
        name: 'account-options',
        parameters: TYPICAL,
        async open(page) {
            await openAccountSwitcher(page);
            await pressButton(page, 'Options for Studio');
            await waitForButton(page, 'Archive account');
        },
    },
    {
        name: 'account-switcher-reordering',
        parameters: { example: 'longNames' },
        async open(page) {
            await openAccountSwitcher(page);
            await pressButton(page, 'Reorder');
            await waitForButton(page, 'Done');
        },
    },
    {
        name: 'account-switcher-archived',
        parameters: TYPICAL,
        async open(page) {
            await chooseAccountOption(page, 'Studio', 'Archive account');
            await expect(getText(page, 'Archived')).toBeVisible();
        },
    },
    {
        name: 'account-switcher-mixed-currencies',
        parameters: { example: 'series20' },
        async open(page) {
            await chooseAccountOption(page, 'Business', 'Edit account');
            await selectOption(page, 'Currency', /^EUR/, 'euro');
            await pressButton(page, 'Save account');
            await openAccountSwitcher(page);
            await expect(getText(page, 'Accounts use different currencies')).toBeVisible();
        },
    },
];
