const { switchAccount } = require('../support/accounts');
const {
    chooseOption,
    fillField,
    getDialog,
    getText,
    openTab,
    pressButton,
    toggleSwitch,
} = require('../support/app');
const { addGoal, getGoalCard, saveScenario, startScenario } = require('../support/planning');
const { closeSeriesList, openSeries } = require('../support/series');

const EMPTY = { example: 'empty' };
const TYPICAL = { example: 'typical' };
const LONG_NAME = 'A smaller apartment closer to the office';

async function openSavings(page) {
    await openTab(page, 'Savings');
    await page.getByTestId('projected-savings').waitFor();
}

async function openGoalEditor(page) {
    await openSavings(page);
    await getGoalCard(page, 'Japan').click();
    await getText(page, 'Edit goal').waitFor();
}

async function openChangedScenario(page) {
    await startScenario(page);
    await toggleSwitch(page, /^Include Paycheck/);
}

async function openChangeSheet(page) {
    await openChangedScenario(page);
    await pressButton(page, /^Paycheck/);
    await fillField(page, 'New amount', '999999999.99');
}

async function openItemEditor(page) {
    await startScenario(page);
    await pressButton(page, 'Add item');
    await fillField(page, 'Name', LONG_NAME);
}

async function openSavedScenarios(page) {
    await openChangedScenario(page);
    await saveScenario(page, LONG_NAME);
    await pressButton(page, 'Close');
    await getText(page, 'Saved scenarios').waitFor();
}

module.exports = [
    { name: 'savings', open: openSavings },
    { name: 'savings', parameters: EMPTY, open: openSavings },
    {
        name: 'savings-by-year',
        async open(page) {
            await openSavings(page);
            await page.getByRole('slider').click();
            await getText(page, 'Year 2').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'savings-unlinked-goal',
        parameters: EMPTY,
        open: (page) => addGoal(page, { name: 'Bike', target: '1200', targetDate: '2027-03-13' }),
    },
    { name: 'goal-editor', open: openGoalEditor },
    {
        name: 'goal-editor-errors',
        parameters: EMPTY,
        async open(page) {
            await openSavings(page);
            await pressButton(page, 'New goal');
            await fillField(page, 'Yearly growth', '21');
            await pressButton(page, 'Save goal');
            await getText(page, 'Enter a rate from 0 to 20.').waitFor();
        },
    },
    {
        name: 'goal-editor-save-failure',
        parameters: { ...TYPICAL, fault: 'write' },
        async open(page) {
            await openGoalEditor(page);
            await fillField(page, 'Name', 'Korea trip');
            await pressButton(page, 'Save goal');
            await getText(page, /^Couldn't save/).waitFor();
        },
    },
    {
        name: 'goal-delete-dialog',
        parameters: { example: 'longNames' },
        async open(page) {
            await openGoalEditor(page);
            await pressButton(page, 'Delete goal');
            await getDialog(page).waitFor();
        },
    },
    { name: 'sandbox', parameters: TYPICAL, open: (page) => openTab(page, 'Sandbox') },
    {
        name: 'sandbox-account-picker',
        parameters: { example: 'longNames' },
        async open(page) {
            await switchAccount(page, 'All accounts');
            await openTab(page, 'Sandbox');
            await getText(page, 'Choose an account').waitFor();
        },
    },
    { name: 'scenario', parameters: EMPTY, open: startScenario },
    {
        name: 'scenario',
        async open(page) {
            await startScenario(page);
            await toggleSwitch(page, /^Include Car loan/);
            await chooseOption(page, '12 weeks');
            await getText(page, 'Unsaved scenario').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'scenario-changes',
        async open(page) {
            await openChangeSheet(page);
            await pressButton(page, 'Try it');
            await toggleSwitch(page, /^Include Electric/);
        },
    },
    { name: 'scenario-change-sheet', open: openChangeSheet },
    {
        name: 'scenario-item-errors',
        parameters: TYPICAL,
        async open(page) {
            await openItemEditor(page);
            await pressButton(page, 'Try it');
            await getText(page, 'Enter an amount.').waitFor();
        },
    },
    {
        name: 'scenario-added-item',
        parameters: EMPTY,
        async open(page) {
            await openItemEditor(page);
            await fillField(page, 'Amount', '999999999.99');
            await pressButton(page, 'Try it');
            await getText(page, 'Added').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'scenario-save-failure',
        parameters: { ...TYPICAL, fault: 'write' },
        async open(page) {
            await startScenario(page);
            await pressButton(page, 'Save scenario');
            await fillField(page, 'Name', LONG_NAME);
            await pressButton(page, 'Save');
            await getText(page, /^Couldn't save/).waitFor();
        },
    },
    {
        name: 'scenario-discard-dialog',
        parameters: TYPICAL,
        async open(page) {
            await openChangedScenario(page);
            await pressButton(page, 'Discard');
            await getDialog(page).waitFor();
        },
    },
    {
        name: 'scenario-dropped-change',
        parameters: TYPICAL,
        async open(page) {
            await startScenario(page);
            await toggleSwitch(page, 'Include Car insurance');
            await openSeries(page, 'bill', 'Car insurance');
            await pressButton(page, 'Remove bill');
            await closeSeriesList(page);
            await getText(page, /^1 change was dropped/).waitFor();
        },
    },
    { name: 'saved-scenarios', parameters: TYPICAL, open: openSavedScenarios },
    {
        name: 'saved-scenario-menu',
        parameters: TYPICAL,
        async open(page) {
            await openSavedScenarios(page);
            await pressButton(page, /^Options for/);
            await getDialog(page).waitFor();
        },
    },
];
