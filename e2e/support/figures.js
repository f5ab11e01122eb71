const { chooseOption, fillField, getControl, pressButton } = require('./app');

/** Opens the Free to spend sheet from the Dashboard, and types `amount` if there is one. */
async function openFreeToSpend(page, amount) {
    await pressButton(page, /^Free to spend/);
    await getControl(page, 'textbox', 'When could I spend').waitFor();
    if (amount) {
        await fillField(page, 'When could I spend', amount);
    }
}

/** Fills in and closes the open Minimum balance sheet. It takes `buffer` or `overdraft`. */
async function submitMinimum(page, { buffer, overdraft }) {
    await chooseOption(page, overdraft ? 'Overdraft limit' : 'Buffer');
    await fillField(page, overdraft ? 'Overdraft of up to' : 'Keep at least', overdraft ?? buffer);
    await pressButton(page, 'Done');
    await getControl(page, 'radio', 'Buffer').waitFor({ state: 'detached' });
}

module.exports = { openFreeToSpend, submitMinimum };
