const {
    chooseOption,
    fillField,
    getControl,
    getDialog,
    openPicker,
    pickDate,
    pressButton,
    selectOption,
    toggleSwitch,
} = require('./app');
const { fillSchedule, getSheet } = require('./schedule');
const { typeInFocusedField } = require('./tapCounter');
const { pressWeekRow } = require('./timeline');

const SEGMENT_LABELS = {
    income: 'Income',
    bill: 'Bills',
    allocation: 'Allocations',
    transfer: 'Transfers',
};

/** Opens the list of `type` from a tab. */
async function openSeriesList(page, type) {
    await pressButton(page, 'Income and bills');
    await chooseOption(page, SEGMENT_LABELS[type]);
}

/** Opens the editor of the series whose name starts with `name`, from a tab. */
async function openSeries(page, type, name) {
    await openSeriesList(page, type);
    await getControl(page, 'button', new RegExp(`^${name}`))
        .first()
        .click();
}

/** Waits until the editor has closed, then goes back from the list to the tab. */
async function closeSeriesList(page) {
    await page
        .getByRole('heading', { name: /^(New|Edit) /, includeHidden: true })
        .waitFor({ state: 'detached' });
    await pressButton(page, 'Back');
    await page
        .getByRole('heading', { name: 'Income and bills', includeHidden: true })
        .waitFor({ state: 'detached' });
}

/** Saves an editor that was opened from its list, presses each of `answers`, and returns to the tab. */
async function saveSeries(page, type, answers = []) {
    await pressButton(page, `Save ${type}`);
    for (const answer of answers) {
        await pressButton(getDialog(page), answer);
    }
    await closeSeriesList(page);
}

/**
 * Adds a series from a tab, through its list and editor, and returns to that tab.
 *
 * @param {object} options Also those of fillSchedule.
 * @param {string} options.amount As typed.
 * @param {string} [options.goal] The name of the linked goal.
 * @param {string} [options.account] The account's name.
 * @param {string} [options.toAccount] The name of a transfer's destination.
 * @param {boolean} [options.startsPayCycle]
 * @param {string[]} [options.answers] The buttons to press in the questions that follow Save.
 */
async function addSeries(page, options) {
    const { type, amount, name, goal, account, toAccount, startsPayCycle, answers } = options;
    await openSeriesList(page, type);
    await pressButton(page, `Add ${type}`);
    await fillField(page, 'Amount', amount);
    await fillField(page, 'Name', name);
    if (account) {
        await selectOption(page, type === 'transfer' ? 'From' : 'Account', account);
    }
    if (toAccount) {
        await selectOption(page, 'To', toAccount);
    }
    await fillSchedule(page, options);
    if (goal) {
        await selectOption(page, type === 'bill' ? 'Paid from a goal' : 'Savings goal', goal);
    }
    if (startsPayCycle !== undefined) {
        await getControl(page, 'switch', /^Starts a pay cycle/).setChecked(startsPayCycle);
    }
    await saveSeries(page, type, answers);
}

/** Takes the options of addSeries. `schedule` defaults to "Monthly". */
function addIncome(page, options) {
    return addSeries(page, { name: 'Pay', schedule: 'Monthly', ...options, type: 'income' });
}

/** Takes the options of addSeries. `type` defaults to 'bill', and the schedule is monthly. */
function addExpense(page, options) {
    return addSeries(page, { type: 'bill', ...options });
}

/** Adds the first amount change of the series in the open editor, without saving the series. */
async function addAdjustment(page, { amount, date }) {
    const sheet = getSheet(page, 'Amount change');
    await openPicker(page, 'Amount changes');
    await fillField(sheet, 'Changes to', amount);
    await pickDate(page, 'Starting', date);
    await pressButton(sheet, 'Done');
    await sheet.waitFor({ state: 'detached' });
}

/** Starts the first amount change of the open editor as a yearly rise, and leaves its sheet open. */
async function fillYearlyRise(page, { percent, date }) {
    await openPicker(page, 'Amount changes');
    await chooseOption(page, 'Yearly rise');
    await typeInFocusedField(page, 'Rise each year', percent);
    await pickDate(page, 'First rise', date);
}

/** Adds irregular income with one payment, from a tab and back to it. */
async function addIrregularIncome(page, { name, amount, date }) {
    const sheet = getSheet(page, 'Payment');
    await openSeriesList(page, 'income');
    await pressButton(page, 'Add income');
    await fillField(page, 'Name', name);
    await fillSchedule(page, { schedule: 'Irregular' });
    await openPicker(page, 'Payments');
    await fillField(sheet, 'Amount', amount);
    await pickDate(page, 'Date', date);
    await pressButton(sheet, 'Done');
    await saveSeries(page, 'income');
}

/** Stops a series that has a past, from a tab and back to it. */
async function stopSeries(page, type, name) {
    await openSeries(page, type, name);
    await pressButton(page, `Remove ${type}`);
    await pressButton(page, 'Stop from now on');
    await closeSeriesList(page);
}

/** Opens the override sheet of the first row called `name` in the week that contains `date`. */
async function openOccurrence(page, date, name) {
    await pressWeekRow(page, date, name);
    await pressButton(page, /^Change only this one/);
    await getControl(page, 'switch', 'Skip this one').waitFor();
}

async function saveOccurrence(page) {
    await pressButton(page, 'Save');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function skipOccurrence(page, date, name) {
    await openOccurrence(page, date, name);
    await toggleSwitch(page, 'Skip this one');
    await saveOccurrence(page);
}

module.exports = {
    addAdjustment,
    addExpense,
    addIncome,
    addIrregularIncome,
    closeSeriesList,
    fillYearlyRise,
    openOccurrence,
    openSeries,
    openSeriesList,
    saveOccurrence,
    saveSeries,
    skipOccurrence,
    stopSeries,
};
