/**
 * How records refer to each other. An entry is `{table, id, record}`, and a key is its getRowKey.
 */
import { SERIES_TABLES } from '../../../records/schemas';
import { getRowKey } from './rows';

/** The field that names the parent, and the tables that can hold it. */
const PARENT_REFERENCES = {
    amountSegments: ['seriesId', SERIES_TABLES],
    irregularPays: ['incomeSourceId', ['incomeSources']],
    overrides: ['seriesId', SERIES_TABLES],
    savingsGoals: ['accountId', ['accounts']],
    goalUpdates: ['goalId', ['savingsGoals']],
    reconciliations: ['accountId', ['accounts']],
    scenarios: ['accountId', ['accounts']],
    scenarioChanges: ['scenarioId', ['scenarios']],
};

function toKeys(table, ids) {
    return ids.filter(Boolean).map((id) => getRowKey({ table, id }));
}

/** Lists the keys of the accounts and the goal that a series, or a previous link of one, names. */
export function listLinkedKeys({ accountId, toAccountId, goalId }) {
    return [...toKeys('accounts', [accountId, toAccountId]), ...toKeys('savingsGoals', [goalId])];
}

/** Lists the keys of the possible parents of an entry. It is an orphan when none of them exists. */
export function listParentKeys({ table, record }) {
    if (SERIES_TABLES.includes(table)) {
        return [record, ...record.previousLinks].flatMap(({ accountId, toAccountId }) =>
            toKeys('accounts', [accountId, toAccountId]),
        );
    }
    const [field, parentTables = []] = PARENT_REFERENCES[table] ?? [];
    return parentTables.flatMap((parentTable) => toKeys(parentTable, [record[field]]));
}

export function findParent(entry, entriesByKey) {
    return listParentKeys(entry)
        .map((key) => entriesByKey.get(key))
        .find(Boolean);
}

export function indexByKey(entries) {
    return new Map(entries.map((entry) => [getRowKey(entry), entry]));
}

/** Maps the key of each of `records`, one array per table, to its entry. */
export function indexRecords(records) {
    return indexByKey(
        Object.entries(records).flatMap(([table, tableRecords]) =>
            tableRecords.map((record) => ({ table, id: record.id, record })),
        ),
    );
}
