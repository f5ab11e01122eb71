const { expect } = require('@playwright/test');

const {
    chooseOption,
    fillField,
    getControl,
    pickDate,
    pressButton,
    selectOption,
} = require('./app');

/** Fills in the open account editor, saves, and skips Income Setup. */
async function submitNewAccount(page, { name, balance, kind, currency, startDate }) {
    await fillField(page, 'Name', name);
    if (currency) {
        await selectOption(page, 'Currency', new RegExp(`^${currency}`), currency);
    }
    await fillField(page, 'Starting balance', balance);
    if (kind) {
        await chooseOption(page, kind);
    }
    if (startDate) {
        await pickDate(page, 'Balance date', startDate);
    }
    await pressButton(page, 'Save account');
    await pressButton(page, 'Skip for now');
    await expect(getControl(page, 'button', `${name}, switch account`)).toBeVisible();
}

/** Goes from the first-run screen to the Dashboard. */
async function createFirstAccount(page, account) {
    await pressButton(page, 'Create your first account');
    if (account.kind || account.currency || account.startDate) {
        await pressButton(page, /^More options/);
    }
    await submitNewAccount(page, account);
}

function openAccountSwitcher(page) {
    return pressButton(page, /, switch account$/);
}

/** Adds an account from any tab, which makes it the active scope. */
async function addAccount(page, account) {
    await openAccountSwitcher(page);
    await pressButton(page, 'Add account');
    await submitNewAccount(page, account);
}

/** `name` is an account's name or "All accounts". */
async function switchAccount(page, name) {
    await openAccountSwitcher(page);
    await pressButton(page.getByRole('dialog'), new RegExp(`^${name}`));
    await expect(getControl(page, 'button', `${name}, switch account`)).toBeVisible();
}

/** `name` is the start of an account's name, and `option` is a button of its dialog. */
async function chooseAccountOption(page, name, option) {
    await openAccountSwitcher(page);
    await pressButton(page, new RegExp(`^Options for ${name}`));
    await pressButton(page, option);
}

async function deleteAccount(page, name) {
    await chooseAccountOption(page, name, 'Edit account');
    await pressButton(page, 'Delete account');
    await pressButton(page, 'Delete account and its data');
}

module.exports = {
    addAccount,
    chooseAccountOption,
    createFirstAccount,
    deleteAccount,
    openAccountSwitcher,
    switchAccount,
};
