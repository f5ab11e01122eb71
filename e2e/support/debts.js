const { openAccountSwitcher } = require('./accounts');
const { chooseOption, fillField, pressButton, selectOption } = require('./app');

/** Opens Add account on 'Credit card' or 'Loan'. */
async function openDebtForm(page, type) {
    await openAccountSwitcher(page);
    await pressButton(page, 'Add account');
    await chooseOption(page, type);
}

/** Adds a card or loan. `days` and `fields` hold the values of its other rows and inputs, by label. */
async function addDebt(page, { type, name, owed, days, fields = {} }) {
    await openDebtForm(page, type);
    await fillField(page, 'Owed today', owed);
    await fillField(page, 'Name', name);
    for (const [label, day] of Object.entries(days)) {
        await selectOption(page, label, day);
    }
    for (const [label, text] of Object.entries(fields)) {
        await fillField(page, label, text);
    }
    await pressButton(page, 'Save account');
    await page.getByTestId('owed-today').waitFor();
}

module.exports = { addDebt, openDebtForm };
