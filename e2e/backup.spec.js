const { expect, test } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const { getControl, getDialog, getText, openApp, pickDate, pressButton } = require('./support/app');
const { addExpense, addIncome, openOccurrence, skipOccurrence } = require('./support/series');
const {
    BACKUP_FIXTURE,
    chooseBackupFile,
    eraseAllData,
    exportBackup,
    exportForecastCsv,
    openSettings,
    restoreBackup,
    restoreFromFirstRun,
} = require('./support/settings');
const { readWeek } = require('./support/timeline');

/** Exports from a tab and returns to it. */
async function exportRecords(page) {
    await openSettings(page);
    const file = await exportBackup(page);
    await pressButton(page, 'Back');
    return readSortedRecords(file);
}

/** Sorts each table by id, because a backup lists its records in no particular order. */
function readSortedRecords({ text }) {
    const { records } = JSON.parse(text);
    Object.values(records).forEach((table) =>
        table.sort((left, right) => left.id.localeCompare(right.id)),
    );
    return records;
}

function reverseKeys(_key, value) {
    return value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).reverse())
        : value;
}

test('backup: export, erase and restore gives the same records, skips and moves included', async ({
    page,
}) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addIncome(page, { amount: '800', date: '2027-01-15' });
    await addExpense(page, { name: 'Gym', amount: '60', schedule: 'Weekly', date: '2027-01-14' });
    await skipOccurrence(page, '2027-01-21', 'Gym');
    await openOccurrence(page, '2027-01-28', 'Gym');
    await pickDate(page, 'Date', '2027-01-19');
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await openSettings(page);
    const file = await exportBackup(page);
    expect(file.name).toBe('paytide-backup-2027-01-13.json');

    await eraseAllData(page);
    await page.reload();
    await restoreFromFirstRun(page, file);
    await page.reload();

    expect(await exportRecords(page)).toEqual(readSortedRecords(file));
    expect(await readWeek(page, '2027-01-21')).toMatchObject({
        rows: [{ name: 'Gym', date: 'Jan 19' }],
        closingBalance: '$1,180.00',
    });
    expect(await readWeek(page, '2027-01-28')).toMatchObject({ rows: [] });
});

test('backup: restoring twice replaces the data and duplicates nothing', async ({ page }) => {
    await openApp(page, { example: 'typical' });

    await openSettings(page);
    await restoreBackup(page, BACKUP_FIXTURE);
    await openSettings(page);
    await restoreBackup(page, BACKUP_FIXTURE);

    await expect(page.getByTestId('today-balance')).toHaveText('$4,960.00');
    expect(await exportRecords(page)).toEqual(readSortedRecords(BACKUP_FIXTURE));
});

test('backup: 51 accounts restore and export again', async ({ page }) => {
    const backup = JSON.parse(BACKUP_FIXTURE.text);
    const { accounts } = backup.records;
    while (accounts.length < 51) {
        accounts.push({ ...accounts[0], id: `account-${accounts.length}` });
    }
    const file = { text: JSON.stringify(backup) };
    await openApp(page);

    await restoreFromFirstRun(page, file);

    expect(await exportRecords(page)).toEqual(readSortedRecords(file));
});

test('backup: a file that an editor re-saved restores the same', async ({ page }) => {
    const indentedText = JSON.stringify(JSON.parse(BACKUP_FIXTURE.text), reverseKeys, '\t');
    await openApp(page);

    await restoreFromFirstRun(page, { text: `\ufeff${indentedText.replaceAll('\n', '\r\n')}\r\n` });

    expect(await exportRecords(page)).toEqual(readSortedRecords(BACKUP_FIXTURE));
});

test('backup: a bad file or a cancelled restore changes nothing', async ({ page }) => {
    const { text } = BACKUP_FIXTURE;
    const invalidFiles = [
        [text.slice(0, 2000), 'This backup is incomplete'],
        ['{"name": "Notes"}', "This file isn't a Paytide backup"],
        [text.replace('"schemaVersion":2', '"schemaVersion":3'), 'from a newer version'],
        [`{"records":${'['.repeat(20 * 1024 * 1024)}`, 'an edit has damaged it'],
        [text.replace('"USD"', '"ZZZ"'), "a currency that Paytide doesn't know: ZZZ"],
        [text.replace('"amount":120000', '"amount":-1'), "in its list of amounts can't be read"],
    ];
    await openApp(page, { example: 'typical' });
    const expectedRecords = await exportRecords(page);
    await openSettings(page);
    await pressButton(page, 'Restore from a backup');

    await chooseBackupFile(page, BACKUP_FIXTURE);
    await expect(getText(page, '旅行')).toBeVisible();
    await pressButton(page, 'Restore this backup');
    await pressButton(getDialog(page), 'Cancel');
    for (const [invalidText, expectedMessage] of invalidFiles) {
        await chooseBackupFile(page, { text: invalidText });
        await expect(page.getByRole('alert')).toContainText(expectedMessage);
        await expect(getControl(page, 'button', 'Restore this backup')).toHaveCount(0);
    }
    await page.reload();

    expect(await exportRecords(page)).toEqual(expectedRecords);
});

test('csv: the forecast downloads with a formula-like name as text', async ({ page }) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Café', balance: '500' });
    await addExpense(page, { name: '=1+1', amount: '650.25', date: '2027-02-01' });
    await openSettings(page);

    const { name, text } = await exportForecastCsv(page);

    const rows = text.split('\r\n');
    expect(name).toBe('paytide-forecast-2027-01-13.csv');
    expect(rows.slice(0, 3)).toEqual([
        '\ufeffDate,Name,Type,Account,Amount,Balance,Currency,Full amount,Other account,Status,Due date',
        '2027-01-13,Opening balance,,,,500,USD,,,,',
        `2027-02-01,"'=1+1",Bill,Café,-650.25,-150.25,USD,650.25,,,2027-02-01`,
    ]);
    expect(rows.at(-1)).toBe(`2029-01-01,"'=1+1",Bill,Café,-650.25,-15106,USD,650.25,,,2029-01-01`);
});
