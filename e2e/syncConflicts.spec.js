const { expect } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const {
    fillField,
    getControl,
    getText,
    openApp,
    pickDate,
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
    editBill,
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

/** Runs `editFirst` and then `editSecond`, each on a phone that lacks the other's edit, and syncs. */
async function editOnBothPhones(page, secondPage, editFirst, editSecond) {
    await connectSecondPhone(page, secondPage, { now: '2027-01-13T10:00' });
    await toggleSync(secondPage);
    await editFirst(page);
    await syncFromTab(page);
    await editSecond(secondPage);
    await toggleSync(secondPage);
    await syncFromTab(secondPage);
}

async function toggleSync(page) {
    await openSettings(page);
    await toggleSwitch(page, /^Sync between my phones/);
    await leaveScreen(page, 'Settings');
}

async function answerReviewItem(page, answer) {
    await pressButton(page, answer);
    await pressButton(page, 'Done');
    await expect(getText(page, /changed on two phones$/)).toHaveCount(0);
}

test('sync merge: a new date on one phone and a new name on the other both apply', async ({
    page,
    secondPage,
}) => {
    await createPlan(page);

    await editOnBothPhones(
        page,
        secondPage,
        () => editBill(page, 'Gym', () => pickDate(page, 'Next date', '2027-01-22')),
        () => editBill(secondPage, 'Gym', () => fillField(secondPage, 'Name', 'Pool')),
    );

    await expectSyncedBalance(secondPage, page, '$500.00');
    await expect(getText(page, 'Pool').first()).toBeVisible();
    await expect(getText(secondPage, /changed on two phones$/)).toHaveCount(0);
});

test('sync merge: an open phone receives an edit by itself', async ({ page, secondPage }) => {
    await createPlan(page);
    await connectSecondPhone(page, secondPage);

    await changeBillAmount(page, 'Gym', '45');

    await expect(getText(secondPage, /45\.00/).first()).toBeVisible({ timeout: 45_000 });
    await expectClosingBalance(secondPage, '$455.00');
});

test('sync review: of two amounts the later is in use, and "Use the other" reaches both phones', async ({
    page,
    secondPage,
}) => {
    await createPlan(page);
    await editOnBothPhones(
        page,
        secondPage,
        () => changeBillAmount(page, 'Gym', '45'),
        () => changeBillAmount(secondPage, 'Gym', '60'),
    );
    await expectClosingBalance(secondPage, '$440.00');

    await secondPage.reload();
    await pressButton(secondPage, 'Review');
    await expect(getControl(secondPage, 'group', 'Gym')).toContainText(
        'This phone · in use$60.00Other phone$45.00',
    );
    await answerReviewItem(secondPage, 'Use the other');

    await expectSyncedBalance(secondPage, page, '$455.00');
});

test('sync review: a bill that was deleted while it was changed is restored on both phones', async ({
    page,
    secondPage,
}) => {
    await createPlan(page);
    await editOnBothPhones(
        page,
        secondPage,
        () => deleteBill(page, 'Gym'),
        () => changeBillAmount(secondPage, 'Gym', '60'),
    );
    await expectClosingBalance(secondPage, '$500.00');

    await pressButton(secondPage, 'Review');
    await expect(getText(secondPage, /^Deleted on another phone while you/)).toBeVisible();
    await answerReviewItem(secondPage, 'Restore');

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
    await expect(getText(page, /^Data on this phone is kept/)).toBeVisible();
    await submitSyncCode(page, '0'.repeat(24));
    await expect(getText(page, /^No cloud copy has this code/)).toBeVisible();
    await submitSyncCode(page, syncCode);

    await expectClosingBalance(page, '$500.00');
});
