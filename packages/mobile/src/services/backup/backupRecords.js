import { removeOrphans } from '../../records/orphans';
import { RECORD_SCHEMAS, SCHEMA_VERSION, SERIES_TABLES, TABLE_NAMES } from '../../records/schemas';
import { endMissedSplits, upgradeRecord } from '../../records/upgrade';
import { isKnownCurrency } from '../../utils/currencies';
import { BackupError } from './BackupError';

/** `position` counts from 1, because the user reads it. */
function createRecordError(code, table, index) {
    return new BackupError(code, { table, position: index + 1 });
}

function parseTable(table, values, schemaVersion) {
    if (!Array.isArray(values)) {
        throw new BackupError('missingTable', { table });
    }
    return values.map((value, index) => {
        // In a current backup, a missing field is damage that a default would hide.
        const record = schemaVersion < SCHEMA_VERSION ? upgradeRecord(table, value) : value;
        const { success, data } = RECORD_SCHEMAS[table].safeParse(record);
        if (!success) {
            throw createRecordError('invalidRecord', table, index);
        }
        return data;
    });
}

/** The schema accepts any three letters, so that no stored account becomes unreadable. */
function checkCurrencies({ accounts }) {
    const account = accounts.find(({ currency }) => !isKnownCurrency(currency));
    if (account) {
        throw new BackupError('unknownCurrency', {
            name: account.name,
            currency: account.currency,
        });
    }
}

/** The series tables share one set of ids, because a `seriesId` can refer to either. */
function checkUniqueIds(records) {
    const seriesIds = new Set();
    for (const table of TABLE_NAMES) {
        const ids = SERIES_TABLES.includes(table) ? seriesIds : new Set();
        records[table].forEach(({ id }, index) => {
            if (ids.has(id)) {
                throw createRecordError('duplicateId', table, index);
            }
            ids.add(id);
        });
    }
}

/** An export holds no orphans, so a record that removeOrphans removes has lost a related one. */
function checkReferences(records) {
    const linkedRecords = removeOrphans(records);
    for (const table of TABLE_NAMES) {
        const tableRecords = new Set(linkedRecords[table]);
        const index = records[table].findIndex((record) => !tableRecords.has(record));
        if (index !== -1) {
            throw createRecordError('missingReference', table, index);
        }
    }
}

function parseTables(tables, schemaVersion) {
    const records = Object.fromEntries(
        TABLE_NAMES.map((table) => [table, parseTable(table, tables[table], schemaVersion)]),
    );
    checkCurrencies(records);
    checkUniqueIds(records);
    checkReferences(records);
    return records;
}

function parseVersion1Tables(tables) {
    const records = parseTables({ ...tables, goalUpdates: [] }, 1);
    for (const [table, endedSeries] of Object.entries(endMissedSplits(records))) {
        const endedSeriesById = new Map(endedSeries.map((series) => [series.id, series]));
        records[table] = records[table].map((series) => endedSeriesById.get(series.id) ?? series);
    }
    return records;
}

/** Returns the upgraded and validated records of a backup, or throws a BackupError. */
export function parseBackupRecords({ schemaVersion, records }) {
    return schemaVersion === 1 ? parseVersion1Tables(records) : parseTables(records, schemaVersion);
}
