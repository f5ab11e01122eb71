const { expect } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const {
    chooseOption,
    fillField,
    getDialog,
    getText,
    openApp,
    pressButton,
    toggleSwitch,
} = require('./support/app');
const { addExpense, closeSeriesList, openSeries } = require('./support/series');
const { exportBackup, openSettings, restoreBackup } = require('./support/settings');
const { leaveScreen, submitSyncCode, syncFromTab } = require('./support/sync');
const {
    changeBillAmount,
    connectSecondPhone,
    deleteBill,
    expectClosingBalance,
    expectSyncedBalance,
    test,
} = require('./support/twoPhones');

/** Leaves `page` with 500.00 and a bill of 30.00 on Friday, so that its week closes at 470.00. */
async function createPlan(page) {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addExpense(page, { name: 'Gym', amount: '30', date: '2027-01-15' });
}

async function toggleSync(page) {
    await openSettings(page);
    await toggleSwitch(page, /^Sync between my phones/);
    await leaveScreen(page, 'Settings');
}

test('a series whose type changes on one phone and whose name changes on another runs once', async ({
    page,
    secondPage,
}) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500', startDate: '2027-01-01' });
    await addExpense(page, { name: 'Gym', amount: '30', date: '2027-01-08', schedule: 'Weekly' });
    await connectSecondPhone(page, secondPage, { now: '2027-01-14' });
    await toggleSync(secondPage);

    await openSeries(page, 'bill', 'Gym');
    await chooseOption(page, 'Allocation');
    await pressButton(page, 'Save allocation');
    await pressButton(getDialog(page), /^From the next one on/);
    await closeSeriesList(page);
    await syncFromTab(page);
    await openSeries(secondPage, 'bill', 'Gym');
    await fillField(secondPage, 'Name', 'Pool');
    await pressButton(secondPage, 'Save bill');
    await closeSeriesList(secondPage);
    await toggleSync(secondPage);

    await expectSyncedBalance(secondPage, page, '$440.00');
});

test('Undo of a deletion that has synced restores the bill on both phones', async ({
    page,
    secondPage,
}) => {
    await createPlan(page);
    await connectSecondPhone(page, secondPage);
    await openSeries(page, 'bill', 'Gym');

    await Promise.all([
        page.waitForResponse((response) => response.request().postData()?.includes('deletedAt')),
        pressButton(page, 'Remove bill'),
    ]);
    await pressButton(page, 'Undo');
    await closeSeriesList(page);

    await expectSyncedBalance(page, secondPage, '$470.00');
});

test('an edit whose response is lost reaches the other phone, whose slow clock can edit it again', async ({
    page,
    secondPage,
}) => {
    await createPlan(page);
    await connectSecondPhone(page, secondPage, { now: '2027-01-12' });
    await page.route('**/v1/sync', async (route) => {
        await route.fetch();
        await route.abort();
    });

    await changeBillAmount(page, 'Gym', '45');
    await expect(getText(page, /^Can't sync/)).toBeVisible();
    await page.unroute('**/v1/sync');
    await expectSyncedBalance(page, secondPage, '$455.00');
    await changeBillAmount(secondPage, 'Gym', '20');

    await expectSyncedBalance(secondPage, page, '$480.00');
});

test('a restore stays on its phone, and a later deletion wins when that phone joins again', async ({
    page,
    secondPage,
}) => {
    await createPlan(page);
    const syncCode = await connectSecondPhone(page, secondPage);
    await openSettings(page);
    const backup = await exportBackup(page);
    await leaveScreen(page, 'Settings');
    await deleteBill(page, 'Gym');
    await expectSyncedBalance(page, secondPage, '$500.00');

    await openSettings(page);
    await restoreBackup(page, backup);
    await syncFromTab(secondPage);
    await expectClosingBalance(page, '$470.00');
    await expectClosingBalance(secondPage, '$500.00');
    await openSettings(page);
    await pressButton(page, /^Join with a code/);
    await submitSyncCode(page, '0'.repeat(24));
    await expect(getText(page, /^No cloud copy has this code/)).toBeVisible();
    await submitSyncCode(page, syncCode);

    await expectClosingBalance(page, '$500.00');
});
