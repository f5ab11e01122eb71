const { expect, test } = require('@playwright/test');

const {
    addAccount,
    chooseAccountOption,
    createFirstAccount,
    deleteAccount,
} = require('./support/accounts');
const {
    chooseOption,
    getControl,
    getDialog,
    getText,
    openApp,
    openTab,
    pressButton,
    toggleSwitch,
} = require('./support/app');
const { addGoal, saveScenario, startScenario } = require('./support/planning');
const { addExpense, addIncome } = require('./support/series');
const { eraseAllData, exportBackup, openSettings } = require('./support/settings');
const { getWidget, openHomeScreen, pinWidget } = require('./support/widgets');

/** Ends on the Dashboard of Business. */
async function createAccounts(page) {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addAccount(page, { name: 'Business', balance: '2000' });
}

/** Returns the record count of each table that has records, from a tab. */
async function countExportedRecords(page) {
    await openSettings(page);
    const { records } = JSON.parse((await exportBackup(page)).text);
    await pressButton(page, 'Back');
    const counts = Object.entries(records).map(([table, { length }]) => [table, length]);
    return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

/** Opens the app on the typical example, with Studio pinned to the second widget. */
async function openPinnedExample(page) {
    await openApp(page, { example: 'typical' });
    const homeScreen = await openHomeScreen(page);
    await pinWidget(homeScreen, 2, 'Studio');
    await expect(getWidget(homeScreen, 2)).toContainText('STUDIO');
    return homeScreen;
}

test('check 9: two widgets show their own accounts and follow an edit', async ({ page }) => {
    await createAccounts(page);
    const homeScreen = await openHomeScreen(page);

    await pinWidget(homeScreen, 1, 'Personal');
    await pinWidget(homeScreen, 2, 'Business');
    await expect(getWidget(homeScreen, 1)).toContainText('PERSONAL$500.00');
    await expect(getWidget(homeScreen, 2)).toContainText('BUSINESS$2,000.00');

    await addExpense(page, {
        name: 'Hosting',
        amount: '124.50',
        date: '2027-01-13',
        answers: ['No, not yet'],
    });
    await expect(getWidget(homeScreen, 2)).toHaveAccessibleName(
        'Business: $1,875.50 today. This week −$124.50. No upcoming payday.',
    );
    await expect(getWidget(homeScreen, 2)).toContainText('BUSINESS$1,875.50');
    await expect(getWidget(homeScreen, 1)).toContainText('PERSONAL$500.00');
});

test('check 11: deleting an account removes its records and unpins its widget', async ({
    page,
}) => {
    await createAccounts(page);
    await addIncome(page, { name: 'Invoices', amount: '900', date: '2027-01-15' });
    await addExpense(page, { name: 'Hosting', amount: '40', date: '2027-01-20' });
    await addGoal(page, { name: 'Laptop', target: '1500' });
    await startScenario(page);
    await toggleSwitch(page, /Hosting/);
    await saveScenario(page, 'No hosting');
    const homeScreen = await openHomeScreen(page);
    await pinWidget(homeScreen, 2, 'Business');
    await expect(getWidget(homeScreen, 2)).toContainText('BUSINESS$2,000.00');
    expect(await countExportedRecords(page)).toEqual({
        accounts: 2,
        incomeSources: 1,
        expenses: 1,
        amountSegments: 2,
        savingsGoals: 1,
        scenarios: 1,
        scenarioChanges: 1,
    });

    await deleteAccount(page, 'Business');

    await expect(getWidget(homeScreen, 2)).toHaveText('Choose an account');
    await expect(getWidget(homeScreen, 1)).toContainText('PERSONAL$500.00');
    await page.reload();
    expect(await countExportedRecords(page)).toEqual({ accounts: 1 });
});

test("each tap on a widget opens the Dashboard in that widget's scope", async ({ page }) => {
    const homeScreen = await openPinnedExample(page);

    for (const [widgetId, name] of [
        [2, 'Studio'],
        [1, 'Personal'],
    ]) {
        await openTab(page, 'Weekly');
        await openSettings(page);
        await getWidget(homeScreen, widgetId).click();

        await expect(getControl(page, 'button', `${name}, switch account`)).toBeVisible();
        await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Dashboard');
    }
});

test('a launch link with an unknown id opens the usual scope with a notice', async ({ page }) => {
    await openApp(page, { example: 'typical', widgetScope: 'deleted' });

    await expect(getText(page, /^That widget's account isn't available/)).toBeVisible();
    await expect(getControl(page, 'button', 'Personal, switch account')).toBeVisible();
});

test('a widget pinned to an archived account asks for another', async ({ page }) => {
    const homeScreen = await openPinnedExample(page);

    await chooseAccountOption(page, 'Studio', /^Archive/);

    await expect(getWidget(homeScreen, 2)).toHaveText('Choose an account');
});

test('"Widget account" changes only a widget that has no pin', async ({ page }) => {
    const homeScreen = await openPinnedExample(page);

    await openSettings(page);
    await pressButton(page, /^Widget account/);
    await chooseOption(getDialog(page), 'All accounts');

    await expect(getWidget(homeScreen, 1)).toContainText('ALL ACCOUNTS');
    await expect(getWidget(homeScreen, 2)).toContainText('STUDIO');
});

test('"Hide amounts" removes the amounts from the widgets', async ({ page }) => {
    const homeScreen = await openPinnedExample(page);

    await openSettings(page);
    await toggleSwitch(page, /^Hide amounts/);

    await expect(getWidget(homeScreen, 1)).toHaveAccessibleName(
        'Personal: •••• today. This week ••••. Payday Fri, Jan 15. Free to spend ••••.',
    );
    await expect(getWidget(homeScreen, 2)).not.toContainText('$');
});

test('appearance: a widget follows the system', async ({ page }) => {
    const homeScreen = await openPinnedExample(page);
    await expect(getWidget(homeScreen, 1)).toHaveCSS('background-color', 'rgb(255, 255, 255)');

    await homeScreen.emulateMedia({ colorScheme: 'dark' });

    await expect(getWidget(homeScreen, 1)).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test('appearance: Dark overrides a light system in a widget', async ({ page }) => {
    const homeScreen = await openPinnedExample(page);

    await openSettings(page);
    await chooseOption(page, 'Dark');

    await expect(getWidget(homeScreen, 1)).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test('"Erase all data" clears every widget', async ({ page }) => {
    const homeScreen = await openPinnedExample(page);

    await openSettings(page);
    await eraseAllData(page);

    await expect(getWidget(homeScreen, 1)).toHaveText('Choose an account');
    await expect(getWidget(homeScreen, 2)).toHaveText('Choose an account');
});
