const { switchAccount } = require('../support/accounts');
const {
    chooseOption,
    fillField,
    getDialog,
    getText,
    openTab,
    pickDate,
    pressButton,
    selectOption,
    toggleSwitch,
} = require('../support/app');
const {
    addGoal,
    getGoalCard,
    openGoal,
    saveScenario,
    startScenario,
} = require('../support/planning');
const { addExpense, addIncome, closeSeriesList, openSeries } = require('../support/series');

const EMPTY = { example: 'empty' };
const TYPICAL = { example: 'typical' };
const LONG_NAME = 'A smaller apartment closer to the office';

async function openSavings(page) {
    await openTab(page, 'Savings');
    await page.getByTestId(/^projected-/).waitFor();
}

async function openGoalEditor(page) {
    await openGoal(page, 'Japan');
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

async function fillAllocation(page) {
    await startScenario(page);
    await pressButton(page, 'Add item');
    await chooseOption(page, 'Allocation');
    await fillField(page, 'Amount', '200');
    await fillField(page, 'Name', 'Holiday');
    await pickDate(page, 'Next date', '2027-01-25');
    await selectOption(page, 'Savings goal', 'Japan trip');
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
            await page.getByRole('rowheader', { name: 'Jan 2032' }).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'savings-ten-years',
        parameters: TYPICAL,
        async open(page) {
            await addIncome(page, { amount: '6000', date: '2027-01-25' });
            await openSavings(page);
            await chooseOption(page, '10 years');
            await page.getByRole('rowheader', { name: 'Jan 2037' }).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'savings-trial-rate',
        parameters: TYPICAL,
        async open(page) {
            await openSavings(page);
            await pressButton(page, 'Try a rate');
            await page.getByRole('slider').click();
        },
    },
    {
        name: 'savings-shortfall',
        parameters: TYPICAL,
        async open(page) {
            const bill = { name: LONG_NAME, amount: '2400', date: '2027-04-15', schedule: 'Once' };
            await addExpense(page, { ...bill, goal: 'Japan trip' });
            await openSavings(page);
            await getGoalCard(page, 'Japan').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'goal-update',
        async open(page) {
            await openSavings(page);
            await pressButton(page, /^Update Japan/);
            await fillField(page, 'What it holds today', '1250');
        },
    },
    {
        name: 'goal-link-question',
        parameters: TYPICAL,
        async open(page) {
            await openGoalEditor(page);
            await toggleSwitch(page, /^Emergency fund/);
            await pressButton(page, 'Save goal');
            await getDialog(page).waitFor();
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
    { name: 'sandbox', open: (page) => openTab(page, 'Sandbox') },
    { name: 'sandbox', parameters: EMPTY, open: (page) => openTab(page, 'Sandbox') },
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
            await getText(page, 'What-if only').scrollIntoViewIfNeeded();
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
        name: 'scenario-rise-sheet',
        parameters: TYPICAL,
        async open(page) {
            await startScenario(page);
            await pressButton(page, /^Rent/);
            await chooseOption(page, 'Yearly rise');
            await fillField(page, 'Rise each year', '3');
            await pickDate(page, 'First rise', '2027-02-01');
        },
    },
    { name: 'scenario-item-editor', parameters: TYPICAL, open: fillAllocation },
    {
        name: 'scenario-added-allocation',
        parameters: TYPICAL,
        async open(page) {
            await fillAllocation(page);
            await pressButton(page, 'Try it');
            await getText(page, 'What-if only').scrollIntoViewIfNeeded();
        },
    },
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
            await pickDate(page, 'Next date', '2027-01-25');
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
        name: 'scenario-stale-change',
        parameters: TYPICAL,
        async open(page) {
            await startScenario(page);
            await toggleSwitch(page, 'Include Car insurance');
            await openSeries(page, 'bill', 'Car insurance');
            await pressButton(page, 'Remove bill');
            await closeSeriesList(page);
            await getText(page, '1 change no longer applies').scrollIntoViewIfNeeded();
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
