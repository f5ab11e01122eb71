const { expect } = require('@playwright/test');

const { fillField, getControl, pressButton, toggleSwitch } = require('./app');
const { openSettings } = require('./settings');

const SYNC_SWITCH_NAME = /^Sync between my phones/;

/** Presses Back, and waits until the screen titled `title` has gone. */
async function leaveScreen(page, title) {
    await pressButton(page, 'Back');
    await page
        .getByRole('heading', { name: title, exact: true, includeHidden: true })
        .waitFor({ state: 'detached' });
}

/** Starts on a tab and ends on Settings. */
async function turnSyncOn(page) {
    await openSettings(page);
    await toggleSwitch(page, SYNC_SWITCH_NAME);
    await expect(getControl(page, 'switch', SYNC_SWITCH_NAME)).toBeChecked();
}

/** Starts on Settings and ends on the sync code screen. Returns the code as it is shown. */
async function revealSyncCode(page) {
    await pressButton(page, /^Sync code/);
    await pressButton(page, 'Show code');
    return getControl(page, 'img', /^\w \w \w \w, /).innerText();
}

/** Starts on the first-run screen. */
async function openJoinScreen(page) {
    await pressButton(page, 'I already use Paytide');
    await pressButton(page, /^Enter a sync code/);
}

async function submitSyncCode(page, syncCode) {
    await fillField(page, 'Sync code', syncCode);
    await pressButton(page, 'Join');
}

/** Presses "Sync now" on Settings, and waits for a successful sync. */
async function pressSyncNow(page) {
    await Promise.all([
        page.waitForResponse((response) => response.url().endsWith('/v1/sync') && response.ok()),
        pressButton(page, /^Sync now/),
    ]);
    await getControl(page, 'button', /^Sync now Last synced/).waitFor();
}

/** Starts and ends on a tab. */
async function syncFromTab(page) {
    await openSettings(page);
    await pressSyncNow(page);
    await leaveScreen(page, 'Settings');
}

module.exports = {
    leaveScreen,
    openJoinScreen,
    pressSyncNow,
    revealSyncCode,
    submitSyncCode,
    syncFromTab,
    turnSyncOn,
};
