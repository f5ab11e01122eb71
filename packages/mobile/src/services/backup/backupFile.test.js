import { readBackupFixture, readFixture } from '../../../testing/fixtures/readFixture';
import {
    buildAccount,
    buildExpense,
    buildExpenseTables,
    buildReconciliation,
    buildRecords,
    buildSchedule,
} from '../../../testing/recordFactories';
import { i18n } from '../../locales/i18n';
import { pickLinks, TABLE_NAMES } from '../../records/schemas';
import { DEFAULT_SETTINGS } from '../settings';
import { createBackupFile, readBackupFile } from './backupFile';

const BACKUP_BYTES = readFixture('backup-v2.json');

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

afterEach(() => jest.restoreAllMocks());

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

    test('refuses 102 MB in 34 million characters, which a restore would reject', () => {
        const includedOccurrenceKeys = ['旅'.repeat(34 * 1024 * 1024)];
        const records = buildRecords({ accounts: [buildAccount({ includedOccurrenceKeys })] });

        expect(() => createBackupFile({ records, settings: DEFAULT_SETTINGS, now: 0 })).toThrow(
            expect.objectContaining({ code: 'tooLarge' }),
        );
    });
});

describe('an export restores to the same records', () => {
    const account = { accounts: [buildAccount()] };
    const buildBill = (fields) => buildExpenseTables({ amount: 900, ...fields });
    const buildUpdate = (fields) =>
        buildReconciliation({ ...fields, includedOccurrenceKeys: ['k'.repeat(100)] });
    const denseSchedule = buildSchedule({
        frequency: 'daily',
        months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
    });
    const previousLinks = [{ ...pickLinks(buildExpense()), endDate: '2027-02-01' }];

    test.each([
        ['no accounts', []],
        ['51 accounts', [{ accounts: buildCopies(51, buildAccount) }]],
        ['2,001 series', [account, ...buildCopies(2001, buildBill)]],
        [
            '100,000 records in 25 MB',
            [account, { reconciliations: buildCopies(100_000, buildUpdate) }],
        ],
        [
            'the most values per byte',
            [
                account,
                ...buildCopies(100, ({ id }) =>
                    buildBill({ id, previousSchedules: Array(500).fill(denseSchedule) }),
                ),
            ],
        ],
        [
            'a name of brackets and escapes',
            [{ accounts: [buildAccount({ name: `\\"${'['.repeat(38)}` })] }],
        ],
        ['a withdrawn currency', [{ accounts: [buildAccount({ currency: 'BGN' })] }]],
        ['a link to a missing goal', [account, buildBill({ goalId: 'deleted' })]],
        [
            'a transfer from a deleted account',
            [
                account,
                buildBill({ type: 'transfer', accountId: 'deleted', toAccountId: 'personal' }),
            ],
        ],
        [
            'a series that moved to a deleted account',
            [account, buildBill({ accountId: 'deleted', previousLinks })],
        ],
    ])('with %s', async (_name, parts) => {
        const records = buildRecords(...parts);
        const { text } = createBackupFile({ records, settings: DEFAULT_SETTINGS, now: 0 });

        expect((await readContent(text)).records).toEqual(records);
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

    test('ends a series that missed a split in a version 1 backup', async () => {
        const backup = JSON.parse(readFixture('history-v1.json'));
        const findGym = ({ expenses }) => expenses.find(({ id }) => id === 'gym');
        Object.assign(findGym(backup.records), { endDate: null, lineage: undefined });

        const { records } = await readContent(JSON.stringify(backup));

        expect(findGym(records).endDate).toBe('2027-03-12');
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

        await expect(readBackupFile({ size: 104_857_601, readBytes })).rejects.toMatchObject({
            code: 'tooLarge',
            params: { limit: 100 },
        });
        expect(readBytes).not.toHaveBeenCalled();
    });

    test.each([
        ['an empty file', '', 'emptyFile'],
        ['a CSV file', 'Date,Name\r\n', 'foreign'],
        ['unrelated JSON', '{"name":"paytide"}', 'foreign'],
        ['JSON null', 'null', 'foreign'],
        ['a JPEG image', [0xff, 0xd8, 0xff, 0xe0], 'foreign'],
        ['a Windows-1252 backup', Buffer.from(BACKUP_BYTES.toString(), 'latin1'), 'notUtf8'],
        ['a UTF-16 backup', Buffer.from(`\ufeff${BACKUP_BYTES}`, 'utf16le'), 'notUtf8'],
        ['a truncated backup', BACKUP_BYTES.subarray(0, -1), 'malformed'],
        [
            'a backup truncated inside a character',
            BACKUP_BYTES.subarray(0, BACKUP_BYTES.indexOf('旅') + 1),
            'malformed',
        ],
        ['a newer version', '{"schemaVersion":3,"records":{}}', 'newerVersion'],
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
            'invalidRecord',
            { table: 'amountSegments', position: 2 },
        ],
        [
            'the id __proto__',
            ({ overrides }) => Object.assign(overrides[0], { id: '__proto__' }),
            'invalidRecord',
            { table: 'overrides', position: 1 },
        ],
        [
            'the currency ZZZ',
            ({ accounts }) => Object.assign(accounts[0], { currency: 'ZZZ' }),
            'unknownCurrency',
            { name: 'Personal', currency: 'ZZZ' },
        ],
        [
            'no goal updates in version 2',
            (records) => delete records.goalUpdates,
            'missingTable',
            { table: 'goalUpdates' },
        ],
        [
            'a missing field of version 2',
            ({ accounts }) => delete accounts[4].type,
            'invalidRecord',
            { table: 'accounts', position: 5 },
        ],
        [
            'a duplicate id',
            ({ accounts }) => accounts.push(accounts[0]),
            'duplicateId',
            { table: 'accounts', position: 6 },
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
            'an update of a missing goal',
            ({ savingsGoals }) => savingsGoals.pop(),
            'missingReference',
            { table: 'goalUpdates', position: 1 },
        ],
    ])('rejects a backup with %s', async (_name, editRecords, code, params) => {
        const text = editBackup(({ records }) => editRecords(records));

        await expect(readContent(text)).rejects.toMatchObject({ code, params });
        expect(i18n.exists(`backupErrors.${code}`)).toBe(true);
    });

    test.each([
        ['deep nesting', `${'['.repeat(40)}${']'.repeat(40)}`],
        ['more values than its size allows', `{"accounts":[${'[],'.repeat(100_000)}[]]}`],
        [
            'a record with too many values',
            `{"accounts":[{"keys":[${'12345678,'.repeat(100_000)}1]}]}`,
        ],
    ])('rejects %s without parsing it', async (_name, recordsText) => {
        const parse = jest.spyOn(JSON, 'parse');

        const error = await readContent(`{"schemaVersion":2,"records":${recordsText}}`).catch(
            (reason) => reason,
        );

        expect(error.code).toBe('malformed');
        expect(parse).not.toHaveBeenCalled();
    });
});

test('a message names a table in the words of the app', () => {
    expect(i18n.t('backupErrors.invalidRecord', { table: 'amountSegments', position: 2 })).toBe(
        "This backup is damaged: number 2 in its list of amounts can't be read.",
    );
});

test('every table has a name for messages', () => {
    expect(TABLE_NAMES.filter((table) => !i18n.exists(`backupLists.${table}`))).toEqual([]);
});
