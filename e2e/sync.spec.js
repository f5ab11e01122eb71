const { expect } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const { getControl, getDialog, getText, openApp, pressButton } = require('./support/app');
const { addExpense, addIncome } = require('./support/series');
const { eraseAllData, openSettings } = require('./support/settings');
const { leaveScreen, pressSyncNow, syncFromTab, turnSyncOn } = require('./support/sync');
const {
    changeBillAmount,
    connectSecondPhone,
    deleteBill,
    expectClosingBalance,
    expectSyncedBalance,
    test,
} = require('./support/twoPhones');

const FAILURE_MESSAGE = "Can't sync. Your edits are saved here.";

test('check 10: an offline edit is saved with a banner, and "Sync now" succeeds after reconnecting', async ({
    context,
    page,
}) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addExpense(page, { name: 'Phone', amount: '50', date: '2027-01-15' });
    await turnSyncOn(page);
    await expect(getText(page, /^Last synced today, 9:0\d/)).toBeVisible();
    await leaveScreen(page, 'Settings');

    await context.setOffline(true);
    await changeBillAmount(page, 'Phone', '80');
    await expectClosingBalance(page, '$420.00');
    await expect(getText(page, FAILURE_MESSAGE)).toBeVisible();

    await page.clock.setFixedTime(Date.now() + 2 * 60 * 60 * 1000);
    await openSettings(page);
    await expect(getText(page, /^Last synced today, 9:0\d/)).toBeVisible();
    await context.setOffline(false);
    await pressSyncNow(page);

    await expect(getText(page, /^Last synced today, 11:0\d/)).toBeVisible();
    await expect(getText(page, FAILURE_MESSAGE)).toHaveCount(0);
});

test('multi-device sync: a fresh phone joins by code, and edits and deletes travel both ways', async ({
    page,
    secondPage,
}) => {
    test.slow();
    await openApp(page, { device: 'First phone' });
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addIncome(page, { amount: '800', date: '2027-01-15' });
    await addExpense(page, { name: 'Phone', amount: '50', date: '2027-01-14' });
    await addExpense(page, { name: 'Gym', amount: '30', date: '2027-01-14' });

    await connectSecondPhone(page, secondPage);
    await expectClosingBalance(page, '$1,220.00');
    await expectClosingBalance(secondPage, '$1,220.00');

    await changeBillAmount(page, 'Phone', '60');
    await expectSyncedBalance(page, secondPage, '$1,210.00');

    await changeBillAmount(secondPage, 'Gym', '45');
    await deleteBill(secondPage, 'Phone');
    await expectSyncedBalance(secondPage, page, '$1,255.00');

    await deleteBill(page, 'Gym');
    await expectSyncedBalance(page, secondPage, '$1,300.00');

    await secondPage.reload();
    await openSettings(secondPage);
    await pressButton(secondPage, 'Sync code 2 phones connected');
    await expect(getText(secondPage, 'First phone')).toBeVisible();
});

test("erasing one phone leaves the other phone's data and connection", async ({
    page,
    secondPage,
}) => {
    await openApp(page, { example: 'empty' });
    await connectSecondPhone(page, secondPage);

    await openSettings(secondPage);
    await eraseAllData(secondPage);
    await syncFromTab(page);

    await expectClosingBalance(page, '$500.00');
    await openSettings(page);
    await expect(getText(page, '1 phone connected')).toBeVisible();
});

test('after the cloud copy is deleted, the other phone keeps its data and can start a new one', async ({
    page,
    secondPage,
}) => {
    await openApp(page, { example: 'empty' });
    await connectSecondPhone(page, secondPage);

    await openSettings(page);
    await pressButton(page, /^Delete cloud copy/);
    await pressButton(getDialog(page), 'Delete cloud copy');
    await expect(getControl(page, 'switch', /^Sync between/)).not.toBeChecked();
    await secondPage.reload();
    await expect(getText(secondPage, 'Sync key not recognised')).toBeVisible();
    await pressButton(secondPage, 'Reconnect');
    await pressButton(secondPage, /^Start a new cloud copy/);
    await expect(getText(secondPage, /^Last synced/)).toBeVisible();
    await leaveScreen(secondPage, 'Sync code');

    await expect(getText(secondPage, 'Sync key not recognised')).toHaveCount(0);
    await expectClosingBalance(secondPage, '$500.00');
});
