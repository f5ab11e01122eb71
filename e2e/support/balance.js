const { chooseOption, fillField, getControl, pressButton } = require('./app');

/** Finds the checkbox of the first item called `name` in the open sheet. */
function getItemCheckbox(page, name) {
    return getControl(page, 'checkbox', new RegExp(`^${name}`)).first();
}

/** Opens Update balance from the Dashboard, and types `balance`. */
async function enterBalance(page, balance) {
    await pressButton(page, 'Update balance');
    await fillField(page, 'What your bank shows now', balance);
}

/** Marks the nearest item called `name` through the search. `timing` is 'Late' or 'Early'. */
async function markOtherItem(page, timing, name) {
    const title = 'Something else is late or early';
    const sheet = getControl(page, 'dialog', title);
    await pressButton(page, title);
    await chooseOption(sheet, timing);
    await fillField(sheet, 'Search', name);
    await sheet.getByRole('button', { name }).first().click();
    await sheet.waitFor({ state: 'detached' });
}

async function saveBalance(page) {
    await pressButton(page, 'Save balance');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Saves `balance` from the Dashboard, after toggling the items in `toggledNames`. */
async function updateBalance(page, balance, toggledNames = []) {
    await enterBalance(page, balance);
    for (const name of toggledNames) {
        await getItemCheckbox(page, name).click();
    }
    await saveBalance(page);
}

module.exports = { enterBalance, getItemCheckbox, markOtherItem, saveBalance, updateBalance };
