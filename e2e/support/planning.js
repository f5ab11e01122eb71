const {
    fillField,
    getDialog,
    openTab,
    pickDate,
    pressButton,
    selectOption,
    toggleSwitch,
} = require('./app');

/** Waits until the editor or sheet with the heading `title` has closed. */
function waitForClose(page, title) {
    return page
        .getByRole('heading', { name: title, exact: true, includeHidden: true })
        .waitFor({ state: 'detached' });
}

/**
 * Adds a goal from any tab, and ends on the Savings tab.
 *
 * @param {object} options
 * @param {string} options.target As typed, like `startAmount` and `growthRate`.
 * @param {string} [options.targetDate] As 'YYYY-MM-DD'.
 * @param {string} [options.account] The account's name, in the combined scope.
 * @param {string[]} [options.allocations] The names of the allocations to link.
 * @param {string} [options.applyTo] The answer to the question about their past payments.
 */
async function addGoal(page, options) {
    const { name, target, startAmount = '', growthRate = '', allocations = [] } = options;
    await openTab(page, 'Savings');
    await pressButton(page, 'New goal');
    await fillField(page, 'Target amount', target);
    await fillField(page, 'Name', name);
    await fillField(page, 'Starting amount', startAmount);
    await fillField(page, 'Yearly growth', growthRate);
    if (options.account) {
        await selectOption(page, 'Account', options.account);
    }
    if (options.targetDate) {
        await pickDate(page, 'Target date', options.targetDate);
    }
    for (const allocation of allocations) {
        await toggleSwitch(page, new RegExp(`^${allocation}`));
    }
    await pressButton(page, 'Save goal');
    if (options.applyTo) {
        await pressButton(getDialog(page), options.applyTo);
    }
    await waitForClose(page, 'New goal');
}

/** Finds the card, on the Savings tab, of the goal whose name starts with `name`. */
function getGoalCard(page, name) {
    const heading = page.getByRole('button', { name: new RegExp(`^${name}.*\\d%`) });
    return page.getByTestId('goal-card').filter({ has: heading });
}

/** Opens the editor of the goal whose name starts with `name`, from any tab. */
async function openGoal(page, name) {
    await openTab(page, 'Savings');
    await getGoalCard(page, name).getByRole('button').first().click();
}

async function startScenario(page) {
    await openTab(page, 'Sandbox');
    await pressButton(page, 'Start scenario');
}

/** Saves the open scenario under its first name. */
async function saveScenario(page, name) {
    await pressButton(page, 'Save scenario');
    await fillField(page, 'Name', name);
    await pressButton(page, 'Save');
    await waitForClose(page, 'Name this scenario');
}

module.exports = { addGoal, getGoalCard, openGoal, saveScenario, startScenario };
