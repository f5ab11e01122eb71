const {
    chooseOption,
    fillField,
    getControl,
    getDialog,
    pickDate,
    pressButton,
    selectOption,
    toggleSwitch,
} = require('./app');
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

async function fillSchedule(page, { schedule, interval, days, weekend, date, endDate }) {
    if (schedule || weekend) {
        await pressButton(page, 'More…');
    }
    if (schedule) {
        await chooseOption(page, schedule);
    }
    if (interval) {
        await fillField(page, /^Number of/, String(interval));
    }
    if (days) {
        await fillField(page, 'First day', String(days[0]));
        await fillField(page, 'Second day', String(days[1]));
    }
    if (weekend) {
        await chooseOption(page, weekend);
    }
    await pickDate(page, 'Next date', date);
    if (endDate) {
        await pickDate(page, 'Ends', endDate);
    }
}

/**
 * Adds a series from a tab, through its list and editor, and returns to that tab.
 *
 * @param {object} options
 * @param {string} options.amount As typed.
 * @param {string} options.date The next date, as 'YYYY-MM-DD'.
 * @param {string} [options.schedule] A choice under "Repeats".
 * @param {number} [options.interval] For "Every few weeks" and "Every few months".
 * @param {number[]} [options.days] For "Twice a month".
 * @param {string} [options.weekend] "Friday before" or "Monday after".
 * @param {string} [options.goal] The name of the linked goal.
 * @param {string} [options.account] The account's name, in the combined scope.
 * @param {string} [options.toAccount] The name of a transfer's destination.
 * @param {string[]} [options.answers] The buttons to press in the questions that follow Save.
 */
async function addSeries(page, options) {
    const { type, amount, name, goal, account, toAccount, startsPayCycle, answers = [] } = options;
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
    if (startsPayCycle === false) {
        await toggleSwitch(page, /^Starts a pay cycle/);
    }
    await pressButton(page, `Save ${type}`);
    for (const answer of answers) {
        await pressButton(getDialog(page), answer);
    }
    await closeSeriesList(page);
}

/** Takes the options of addSeries. `schedule` defaults to "Monthly". */
function addIncome(page, options) {
    return addSeries(page, { name: 'Pay', schedule: 'Monthly', ...options, type: 'income' });
}

/** Takes the options of addSeries. `type` defaults to 'bill', and the schedule is monthly. */
function addExpense(page, options) {
    return addSeries(page, { type: 'bill', ...options });
}

/** Adds a recurring adjustment in the open editor, without saving the series. */
async function addAdjustment(page, { amount, date }) {
    await pressButton(page, 'Add an amount change');
    await fillField(page, 'New amount', amount);
    await pickDate(page, 'Starting', date);
    await pressButton(getDialog(page), 'Done');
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

async function skipOccurrence(page, date, name) {
    await openOccurrence(page, date, name);
    await toggleSwitch(page, 'Skip this one');
    await pressButton(page, 'Save');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
}

module.exports = {
    addAdjustment,
    addExpense,
    addIncome,
    closeSeriesList,
    openOccurrence,
    openSeries,
    openSeriesList,
    skipOccurrence,
    stopSeries,
};
