const { chooseAccountOption, openAccountSwitcher } = require('../support/accounts');
const { chooseOption, fillField, openTab, pressButton, toggleSwitch } = require('../support/app');
const { openDebtForm } = require('../support/debts');

const DEBTS = { example: 'debts' };
const LARGEST = { example: 'largestDebts' };

/** Returns the `open` of a state that switches to an account and then runs `steps` in order. */
function inAccount(name, ...steps) {
    return async (page) => {
        await openAccountSwitcher(page);
        await pressButton(page.getByRole('dialog'), new RegExp(`^${name}`));
        for (const step of steps) {
            await step(page);
        }
    };
}

const onTab = (name) => (page) => openTab(page, name);
const onButton = (name) => (page) => pressButton(page, name);

async function tryPayingMore(page) {
    await pressButton(page, 'Try paying more');
    await fillField(page, 'New amount', '350');
    await pressButton(page, 'Try it');
}

async function openFixedCardForm(page) {
    await openDebtForm(page, 'Credit card');
    await chooseOption(page, 'Fixed payment');
    await toggleSwitch(page, /^The rate changes/);
    await pressButton(page, 'Save account');
}

const STATES = [
    ['debt-paying-account', inAccount('Personal'), [DEBTS]],
    ['debt-dashboard', inAccount('Visa'), [DEBTS, LARGEST]],
    ['debt-dashboard-in-full', inAccount('Amex'), [DEBTS, LARGEST]],
    ['debt-switcher', openAccountSwitcher, [DEBTS, LARGEST]],
    ['debt-sandbox', inAccount('Visa', tryPayingMore), [DEBTS, LARGEST]],
    ['debt-savings', inAccount('Car loan', onTab('Savings')), [DEBTS]],
    ['debt-weekly', inAccount('Visa', onTab('Weekly')), [DEBTS]],
    ['debt-pay-cycle', inAccount('Visa', onTab('Pay cycle')), [DEBTS]],
    ['debt-update-balance', inAccount('Visa', onButton('Update balance')), [DEBTS]],
    ['debt-statement', inAccount('Amex', onButton('Enter statement')), [DEBTS]],
    ['debt-new-card', (page) => openDebtForm(page, 'Credit card'), [DEBTS]],
    ['debt-new-card-errors', openFixedCardForm, [DEBTS]],
    ['debt-edit', (page) => chooseAccountOption(page, 'Visa', 'Edit account'), [DEBTS]],
];

module.exports = STATES.flatMap(([name, open, variants]) =>
    variants.map((parameters) => ({ name, parameters, open })),
);
