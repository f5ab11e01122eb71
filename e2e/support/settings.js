const { readFileSync } = require('node:fs');

const { expect } = require('@playwright/test');

const { getControl, getDialog, pressButton } = require('./app');

const BACKUP_FIXTURE = {
    name: 'backup-v2.json',
    text: readFileSync(
        require.resolve('../../packages/mobile/testing/fixtures/backup-v2.json'),
        'utf8',
    ),
};

function openSettings(page) {
    return pressButton(page, 'Settings');
}

/** Presses the export row that matches `name`, and returns the `{name, text}` of its download. */
async function downloadFile(page, name) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
    return {
        name: download.suggestedFilename(),
        text: readFileSync(await download.path(), 'utf8'),
    };
}

/** Starts and ends on Settings. */
function exportBackup(page) {
    return downloadFile(page, /^Export all data/);
}

/** Starts and ends on Settings. */
function exportForecastCsv(page) {
    return downloadFile(page, /^Export forecast as CSV/);
}

/** Starts on Settings and ends on the first-run screen. */
async function eraseAllData(page) {
    await pressButton(page, 'Erase all data');
    await pressButton(getDialog(page), 'Erase everything');
    await getControl(page, 'button', 'Create your first account').waitFor();
}

/** Picks a file on the restore screen. */
async function chooseBackupFile(page, { name = 'backup.json', text }) {
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(page, /^Choose (a|another) file$/),
    ]);
    await fileChooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Starts on Settings and ends on the Dashboard. */
async function restoreBackup(page, file) {
    await pressButton(page, 'Restore from a backup');
    await chooseBackupFile(page, file);
    await pressButton(page, 'Restore this backup');
    await pressButton(getDialog(page), 'Replace with backup');
    await getControl(page, 'tab', 'Dashboard').waitFor();
}

/** Starts on the first-run screen and ends on the Dashboard. */
async function restoreFromFirstRun(page, file) {
    await pressButton(page, 'I already use Paytide');
    await pressButton(page, /^Restore/);
    await chooseBackupFile(page, file);
    await pressButton(page, 'Restore this backup');
    await expect(getControl(page, 'tab', 'Dashboard')).toHaveAttribute('aria-selected', 'true');
}

module.exports = {
    BACKUP_FIXTURE,
    chooseBackupFile,
    eraseAllData,
    exportBackup,
    exportForecastCsv,
    openSettings,
    restoreBackup,
    restoreFromFirstRun,
};
