const { getControl, getDialog, pressButton, toggleSwitch } = require('../support/app');
const {
    BACKUP_FIXTURE,
    chooseBackupFile,
    exportBackup,
    openSettings,
} = require('../support/settings');

const TYPICAL = { example: 'typical' };

async function switchRemindersOn(page) {
    await openSettings(page);
    await toggleSwitch(page, /^Bill reminders/);
}

async function openRestore(page) {
    await openSettings(page);
    await pressButton(page, 'Restore from a backup');
    await getControl(page, 'button', 'Choose a file').waitFor();
}

async function openRestoreConfirmation(page) {
    await openRestore(page);
    await chooseBackupFile(page, BACKUP_FIXTURE);
    await pressButton(page, 'Restore this backup');
    await getDialog(page).waitFor();
}

module.exports = [
    {
        name: 'settings',
        async open(page) {
            await openSettings(page);
            await getControl(page, 'radio', 'Monday').waitFor();
        },
    },
    {
        name: 'reminders-on',
        parameters: TYPICAL,
        async open(page) {
            await switchRemindersOn(page);
            await toggleSwitch(page, /^Low balance/);
            await toggleSwitch(page, /^Balance updates/);
        },
    },
    {
        name: 'reminder-timing',
        parameters: TYPICAL,
        async open(page) {
            await switchRemindersOn(page);
            await pressButton(page, /^Remind me/);
            await getDialog(page).waitFor();
        },
    },
    {
        name: 'reminders-refused',
        parameters: { ...TYPICAL, notifications: 'denied' },
        async open(page) {
            await switchRemindersOn(page);
            await getControl(page, 'button', 'Open phone settings').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'erase-confirmation',
        parameters: TYPICAL,
        async open(page) {
            await openSettings(page);
            await pressButton(page, 'Erase all data');
            await getDialog(page).waitFor();
        },
    },
    {
        name: 'erase-failed',
        parameters: { ...TYPICAL, fault: 'write' },
        async open(page) {
            await openSettings(page);
            await pressButton(page, 'Erase all data');
            await pressButton(getDialog(page), 'Erase everything');
            await page.getByRole('alert').scrollIntoViewIfNeeded();
        },
    },
    { name: 'restore-empty', parameters: TYPICAL, open: openRestore },
    {
        name: 'restore-summary',
        async open(page) {
            await openSettings(page);
            const file = await exportBackup(page);
            await pressButton(page, 'Restore from a backup');
            await chooseBackupFile(page, file);
            await getControl(page, 'button', 'Restore this backup').waitFor();
        },
    },
    {
        name: 'restore-rejected',
        parameters: TYPICAL,
        async open(page) {
            await openRestore(page);
            await chooseBackupFile(page, { text: BACKUP_FIXTURE.text.slice(0, 100) });
            await page.getByRole('alert').waitFor();
        },
    },
    { name: 'restore-confirmation', parameters: TYPICAL, open: openRestoreConfirmation },
    {
        name: 'restore-failed',
        parameters: { ...TYPICAL, fault: 'write' },
        async open(page) {
            await openRestoreConfirmation(page);
            await pressButton(getDialog(page), 'Replace with backup');
            await page.getByRole('alert').waitFor();
        },
    },
];
