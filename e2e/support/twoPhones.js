const { expect, test: baseTest } = require('@playwright/test');

const { fillField, getControl, openApp, pressButton } = require('./app');
const { closeSeriesList, openSeries } = require('./series');
const {
    leaveScreen,
    openJoinScreen,
    pressSyncNow,
    revealSyncCode,
    submitSyncCode,
    syncFromTab,
    turnSyncOn,
} = require('./sync');

/** `secondPage` is another phone: a browser context with its own storage. */
const test = baseTest.extend({
    async secondPage({ browser }, provideFixture) {
        const context = await browser.newContext();
        await provideFixture(await context.newPage());
        await context.close();
    },
});

function expectClosingBalance(page, text) {
    return expect(page.getByTestId('week-closing-balance')).toContainText(text);
}

/** Opens the bill `name`, runs `fillForm()` and saves. Starts and ends on a tab. */
async function editBill(page, name, fillForm) {
    await openSeries(page, 'bill', name);
    await fillForm();
    await pressButton(page, 'Save bill');
    await closeSeriesList(page);
}

function changeBillAmount(page, name, amount) {
    return editBill(page, name, () => fillField(page, 'Amount', amount));
}

/**
 * Turns sync on at `page`, joins from the first-run screen of `secondPage`, which opens with
 * `parameters`, and returns the sync code. Both end on a tab.
 */
async function connectSecondPhone(page, secondPage, parameters) {
    await turnSyncOn(page);
    await pressSyncNow(page);
    const syncCode = await revealSyncCode(page);
    await leaveScreen(page, 'Sync code');
    await leaveScreen(page, 'Settings');

    await openApp(secondPage, { device: 'Second phone', ...parameters });
    await openJoinScreen(secondPage);
    await submitSyncCode(secondPage, syncCode.toLowerCase());
    await expect(getControl(secondPage, 'tab', 'Dashboard')).toBeVisible();
    return syncCode;
}

async function deleteBill(page, name) {
    await openSeries(page, 'bill', name);
    await pressButton(page, 'Remove bill');
    await closeSeriesList(page);
}

/** Syncs `sourcePage` and then `targetPage`, and expects the week of both to close at `text`. */
async function expectSyncedBalance(sourcePage, targetPage, text) {
    await syncFromTab(sourcePage);
    await syncFromTab(targetPage);
    await expectClosingBalance(sourcePage, text);
    await expectClosingBalance(targetPage, text);
}

module.exports = {
    changeBillAmount,
    connectSecondPhone,
    deleteBill,
    editBill,
    expectClosingBalance,
    expectSyncedBalance,
    test,
};
