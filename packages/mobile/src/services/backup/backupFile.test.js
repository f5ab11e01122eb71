import { readBackupFixture, readFixture } from '../../../testing/fixtures/readFixture';
import {
    buildAccount,
    buildExpense,
    buildReconciliation,
    buildRecords,
} from '../../../testing/recordFactories';
import { i18n } from '../../locales/i18n';
import { DEFAULT_SETTINGS } from '../settings';
import { createBackupFile, readBackupFile } from './backupFile';

const BACKUP_BYTES = readFixture('backup-v1.json');

function readContent(content) {
    const bytes = new Uint8Array(Buffer.from(content));
    return readBackupFile({ size: bytes.length, readBytes: async () => bytes });
}

function editBackup(applyEdit) {
    const backup = readBackupFixture();
    applyEdit(backup);
    return JSON.stringify(backup);
}

function reverseKeys(_key, value) {
    return value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).reverse())
        : value;
}

function buildCopies(count, buildRecord) {
    return Array.from({ length: count }, (_, index) => buildRecord({ id: `copy-${index}` }));
}

describe('createBackupFile', () => {
    const file = createBackupFile({
        records: readBackupFixture().records,
        settings: { ...DEFAULT_SETTINGS, syncEnabled: true, lastSyncAt: 5, remindersEnabled: true },
        now: Date.parse('2027-01-13T23:30'),
    });

    test('names the file by the local date', () => {
        expect(file.name).toBe('paytide-backup-2027-01-13.json');
    });

    test('leaves out the settings that belong to one phone', () => {
        expect(JSON.parse(file.text).settings).toEqual({
            weekStart: null,
            activeScopeId: null,
            hideAmounts: false,
            widgetScopeId: null,
            reminderLeadDays: 1,
        });
    });

    test.each([
        ['no accounts', { accounts: [] }, 'noAccounts'],
        ['51 accounts', { accounts: buildCopies(51, buildAccount) }, 'tooManyAccounts'],
        ['2,001 series', { expenses: buildCopies(2001, buildExpense) }, 'tooManySeries'],
        [
            '21 MB in 7 million characters',
            {
                reconciliations: [
                    buildReconciliation({ includedOccurrenceKeys: ['旅'.repeat(7 * 1024 * 1024)] }),
                ],
            },
            'tooLarge',
        ],
    ])('refuses %s, which a restore would reject', (_name, tables, code) => {
        const records = { ...buildRecords({ accounts: [buildAccount()] }), ...tables };

        expect(() => createBackupFile({ records, settings: DEFAULT_SETTINGS, now: 0 })).toThrow(
            expect.objectContaining({ code }),
        );
        expect(i18n.exists(`exportErrors.${code}`)).toBe(true);
    });
});

describe('readBackupFile', () => {
    const { schemaVersion, ...expectedBackup } = readBackupFixture();

    test.each([
        ['a byte-order mark', `\ufeff${BACKUP_BYTES}`],
        ['tabs and CRLF', JSON.stringify(readBackupFixture(), null, '\t').replaceAll('\n', '\r\n')],
        ['another key order', JSON.stringify(readBackupFixture(), reverseKeys)],
        ['escaped non-ASCII text', BACKUP_BYTES.toString().replace('é', '\\u00e9')],
    ])('reads the same backup from a file with %s', async (_name, text) => {
        expect(await readContent(text)).toEqual(expectedBackup);
    });

    test('ignores sync and reminder switches in the file', async () => {
        const text = editBackup(({ settings }) =>
            Object.assign(settings, { syncEnabled: true, lastSyncAt: 5, remindersEnabled: true }),
        );

        expect((await readContent(text)).settings).toEqual(expectedBackup.settings);
    });

    test('defaults invalid settings and an invalid export time', async () => {
        const text = editBackup((backup) =>
            Object.assign(backup, { settings: 1, exportedAt: 9e15 }),
        );

        expect(await readContent(text)).toMatchObject({
            exportedAt: null,
            settings: { weekStart: null, reminderLeadDays: 1 },
        });
    });

    test('rejects an oversized file without reading it', async () => {
        const readBytes = jest.fn();

        await expect(readBackupFile({ size: 20_971_521, readBytes })).rejects.toMatchObject({
            code: 'tooLarge',
            params: { limit: 20 },
        });
        expect(readBytes).not.toHaveBeenCalled();
    });

    test.each([
        ['an empty file', '', 'emptyFile'],
        ['a CSV file', 'Date,Name\r\n', 'foreign'],
        ['unrelated JSON', '{"name":"paytide"}', 'foreign'],
        ['JSON null', 'null', 'foreign'],
        ['a JPEG image', [0xff, 0xd8, 0xff, 0xe0], 'notUtf8'],
        ['a UTF-16 backup', Buffer.from(`\ufeff${BACKUP_BYTES}`, 'utf16le'), 'notUtf8'],
        ['a truncated backup', BACKUP_BYTES.subarray(0, -1), 'truncated'],
        [
            'a backup truncated inside a character',
            BACKUP_BYTES.subarray(0, BACKUP_BYTES.indexOf('旅') + 1),
            'truncated',
        ],
        ['a newer version', '{"schemaVersion":2,"records":{}}', 'newerVersion'],
        ['the versioned file of another app', '{"schemaVersion":2,"layers":[]}', 'foreign'],
    ])('rejects %s', async (_name, content, code) => {
        await expect(readContent(content)).rejects.toMatchObject({ code });
        expect(i18n.exists(`backupErrors.${code}`)).toBe(true);
    });

    test.each([
        [
            'a missing table',
            (records) => delete records.overrides,
            'missingTable',
            { table: 'overrides' },
        ],
        [
            'a record that is not an object',
            ({ overrides }) => overrides.push(null),
            'invalidRecord',
            { table: 'overrides', position: 3 },
        ],
        [
            'a fractional amount',
            ({ amountSegments }) => Object.assign(amountSegments[1], { amount: 12.5 }),
            'invalidField',
            { table: 'amountSegments', position: 2, field: 'amount' },
        ],
        [
            'a duplicate id',
            ({ accounts }) => accounts.push(accounts[0]),
            'duplicateId',
            { table: 'accounts', position: 4 },
        ],
        [
            'an expense with the id of an income source',
            ({ expenses }) => expenses.unshift(buildExpense({ id: 'pay' })),
            'duplicateId',
            { table: 'expenses', position: 1 },
        ],
        [
            'a series whose account is missing',
            ({ accounts }) => accounts.shift(),
            'missingReference',
            { table: 'incomeSources', position: 1 },
        ],
        [
            'a link to a missing goal',
            ({ savingsGoals }) => savingsGoals.pop(),
            'missingReference',
            { table: 'expenses', position: 2 },
        ],
        ['no accounts', ({ accounts }) => accounts.splice(0), 'noAccounts', {}],
        [
            '51 accounts',
            ({ accounts }) => accounts.push(...buildCopies(48, buildAccount)),
            'tooManyAccounts',
            { limit: 50 },
        ],
        [
            '2,001 series',
            ({ expenses }) => expenses.push(...buildCopies(1994, buildExpense)),
            'tooManySeries',
            { limit: 2000 },
        ],
    ])('rejects a backup with %s', async (_name, editRecords, code, params) => {
        const text = editBackup(({ records }) => editRecords(records));

        await expect(readContent(text)).rejects.toMatchObject({ code, params });
        expect(i18n.exists(`backupErrors.${code}`)).toBe(true);
    });

    test('accepts a transfer whose source account has been deleted', async () => {
        const text = editBackup(({ records }) => {
            records.expenses.find(({ id }) => id === 'draw').accountId = 'deleted';
        });

        expect((await readContent(text)).records.expenses).toHaveLength(5);
    });
});
