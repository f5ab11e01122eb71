const { expect, test } = require('@playwright/test');

const { createFirstAccount, switchAccount } = require('./support/accounts');
const {
    chooseOption,
    fillField,
    getControl,
    getText,
    openApp,
    openTab,
    pickDate,
    pressButton,
    toggleSwitch,
} = require('./support/app');
const { addGoal, getGoalCard, saveScenario, startScenario } = require('./support/planning');
const { fillSchedule } = require('./support/schedule');
const { addExpense, addIncome, stopSeries } = require('./support/series');

const SUBSCRIPTION_CASES = [
    {
        timing: 'is due this week',
        date: '2027-01-15',
        realBalance: '$320.00',
        scenarioBalance: '$500.00',
    },
    {
        timing: 'is due today',
        date: '2027-01-13',
        answers: ['No, not yet'],
        realBalance: '$305.00',
        scenarioBalance: '$485.00',
    },
];

for (const { timing, date, answers, realBalance, scenarioBalance } of SUBSCRIPTION_CASES) {
    test(`check 6: switching off a 15 a month subscription that ${timing} adds 180 in a year`, async ({
        page,
    }) => {
        await openApp(page);
        await createFirstAccount(page, { name: 'Personal', balance: '500' });
        await addExpense(page, { name: 'Streaming', amount: '15', date, answers });
        await expect(page.getByTestId('week-closing-balance')).toHaveText('$485.00');

        await startScenario(page);
        await chooseOption(page, '1 year');
        await toggleSwitch(page, 'Include Streaming');
        await expect(page.getByTestId('scenario-difference')).toHaveText('+$180.00');
        await expect(page.getByTestId('real-ending-balance')).toHaveText(realBalance);
        await expect(page.getByTestId('scenario-ending-balance')).toHaveText(scenarioBalance);

        await openTab(page, 'Dashboard');
        await expect(page.getByTestId('week-closing-balance')).toHaveText('$485.00');
        await expect(page.getByTestId('next-bills')).toContainText('Streaming');
    });
}

test('check 7: 100 a month reaches a goal of 1,200 in 12 months without growth', async ({
    page,
}) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addGoal(page, { name: 'Bike', target: '1200' });
    await expect(getGoalCard(page, 'Bike')).toContainText('Not within 10 years');

    await addExpense(page, {
        type: 'allocation',
        name: 'Saving',
        amount: '100',
        date: '2027-02-13',
        goal: 'Bike',
    });
    await expect(getGoalCard(page, 'Bike')).toContainText('$0.00 of $1,200.00');
    await expect(getGoalCard(page, 'Bike')).toContainText('Projected to reach on Jan 13, 2028');
    await expect(getText(page, 'Growth: none')).toBeVisible();
});

test('sandbox: a bill goes up from one date and stops from another', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await startScenario(page);
    await pressButton(page, /^Rent/);
    await fillField(page, 'New amount', '1750');
    await pickDate(page, 'From', '2027-06-01');
    await pressButton(page, 'Try it');
    await expect(page.getByTestId('scenario-difference')).toHaveText('−$800.00');

    await pressButton(page, /^Rent.*from Jun 1/);
    await toggleSwitch(page, 'Include in this scenario');
    await pickDate(page, 'Off from', '2027-12-15');
    await pressButton(page, 'Try it');
    await expect(page.getByTestId('scenario-difference')).toHaveText('+$950.00');
});

test('sandbox: the result stays in view while the list scrolls on a small phone', async ({
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, { example: 'typical' });
    await startScenario(page);
    await toggleSwitch(page, 'Include Electric');
    const difference = getText(page.getByTestId('pinned-comparison'), '+$1,156.80');
    await expect(difference).toBeInViewport();

    await openTab(page, 'Dashboard');
    await openTab(page, 'Sandbox');
    await expect(difference).toBeInViewport();
    await expect(getControl(page, 'switch', 'Include Electric')).toBeInViewport();
});

test('sandbox: a scenario from the combined scope is saved with the picked account', async ({
    page,
}) => {
    await openApp(page, { example: 'typical' });
    await switchAccount(page, 'All accounts');
    await openTab(page, 'Sandbox');
    await pressButton(page, 'Studio');
    await pressButton(page, 'Start scenario');
    await toggleSwitch(page, 'Include Design software');
    await saveScenario(page, 'Free software');

    await page.reload();
    await switchAccount(page, 'Studio');
    await openTab(page, 'Sandbox');
    await pressButton(page, /^Free software/);
    await expect(page.getByTestId('scenario-difference')).toHaveText('+$708.00');
});

test("sandbox: From and Ends on the last weekday of July include July's pay", async ({ page }) => {
    const lastWeekday = { date: '2027-03-31', custom: { on: 'Last day', shift: 'Before' } };
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addIncome(page, { amount: '1000', ...lastWeekday });
    await startScenario(page);
    await pressButton(page, /^Pay \$/);
    await fillField(page, 'New amount', '1010');
    await pickDate(page, 'From', '2027-07-30');
    await pressButton(page, 'Try it');
    await expect(page.getByTestId('scenario-difference')).toHaveText('+$60.00');

    await pressButton(page, 'Add item');
    await chooseOption(page, 'Income');
    await fillField(page, 'Amount', '100');
    await fillField(page, 'Name', 'Tutoring');
    await fillSchedule(page, { ...lastWeekday, endDate: '2027-07-30' });
    await pressButton(page, 'Try it');
    await expect(page.getByTestId('scenario-difference')).toHaveText('+$560.00');
    await pressButton(page, /^Tutoring/);
    await expect(getControl(page, 'button', /^Ends, .*Jul 30/)).toBeVisible();
});

test('sandbox: a saved yearly rise keeps its date as the days pass', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await startScenario(page);
    await pressButton(page, /^Rent/);
    await chooseOption(page, 'Yearly rise');
    await fillField(page, 'Rise each year', '3');
    await pickDate(page, 'First rise', '2027-06-01');
    await pressButton(page, 'Try it');
    await expect(page.getByTestId('scenario-difference')).toHaveText('−$396.00');
    await saveScenario(page, 'Rising rent');

    // Six payments are 49.50 higher, and the six from June 2028 are 100.49 higher.
    await openApp(page, { now: '2027-11-15' });
    await openTab(page, 'Sandbox');
    await pressButton(page, /^Rising rent/);
    await expect(page.getByTestId('scenario-difference')).toHaveText('−$899.94');
});

test('sandbox: reopening names a stopped item and a purchase whose date has passed', async ({
    page,
}) => {
    await openApp(page, { example: 'typical' });
    await openTab(page, 'Sandbox');
    await pressButton(page, /^A big purchase/);
    await fillField(page, 'Amount', '900');
    await fillField(page, 'Name', 'Laptop');
    await pickDate(page, 'Next date', '2027-01-16');
    await pressButton(page, 'Try it');
    await toggleSwitch(page, 'Include Car loan');
    await saveScenario(page, 'Laptop, no car');
    await stopSeries(page, 'bill', 'Car loan');

    await openApp(page, { now: '2027-01-18' });
    await openTab(page, 'Sandbox');
    await pressButton(page, /^Laptop, no car/);
    await expect(getText(page, '2 changes no longer apply')).toBeVisible();
    await expect(getText(page, /Car loan has no payments left/)).toBeVisible();
    await expect(getText(page, /The date of Laptop has passed/)).toBeVisible();
});

test('sandbox: Undo of a removed item leaves the next scenario alone', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await openTab(page, 'Sandbox');
    await pressButton(page, /^A big purchase/);
    await fillField(page, 'Amount', '900');
    await pickDate(page, 'Next date', '2027-01-16');
    await pressButton(page, 'Try it');
    await pressButton(page, /^Purchase/);
    await pressButton(page, 'Remove item');
    await pressButton(page, 'Discard');
    await pressButton(page, 'Start scenario');
    await pressButton(page, 'Undo');
    await expect(getControl(page, 'button', 'Undo')).toBeHidden();
    await expect(page.getByTestId('scenario-difference')).toHaveText('$0.00');
});
