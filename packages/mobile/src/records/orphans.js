import { listLinkedAccountIds } from '../forecast';

function collectField(tableRecords, field) {
    return new Set(tableRecords.map((record) => record[field]));
}

/** Filters `tableRecords`, and returns the same array when every record passes. */
function filterTable(tableRecords, predicate) {
    return tableRecords.every(predicate) ? tableRecords : tableRecords.filter(predicate);
}

function filterByParent(tableRecords, parentField, parents) {
    const parentIds = collectField(parents, 'id');
    return filterTable(tableRecords, (record) => parentIds.has(record[parentField]));
}

/**
 * Returns `records` without those whose parent is missing and without scheduled series that have no
 * amount, which a sync can leave. It changes no record. A series remains while any account of its
 * current or previous links exists. So does a scenario change whose series is missing, because the
 * sandbox reports it.
 *
 * It runs in linear time. An unaffected table keeps its array, and unaffected `records` their object.
 */
export function removeOrphans(records) {
    const { accounts } = records;
    const accountIds = collectField(accounts, 'id');
    const seriesIdsWithAmount = collectField(records.amountSegments, 'seriesId');
    const isSeriesComplete = (series) =>
        listLinkedAccountIds(series).some((id) => accountIds.has(id)) &&
        (series.frequency === 'irregular' || seriesIdsWithAmount.has(series.id));

    const savingsGoals = filterByParent(records.savingsGoals, 'accountId', accounts);
    const scenarios = filterByParent(records.scenarios, 'accountId', accounts);
    const incomeSources = filterTable(records.incomeSources, isSeriesComplete);
    const expenses = filterTable(records.expenses, isSeriesComplete);
    const series = incomeSources.concat(expenses);
    const tables = {
        accounts,
        incomeSources,
        expenses,
        amountSegments: filterByParent(records.amountSegments, 'seriesId', series),
        irregularPays: filterByParent(records.irregularPays, 'incomeSourceId', incomeSources),
        overrides: filterByParent(records.overrides, 'seriesId', series),
        savingsGoals,
        goalUpdates: filterByParent(records.goalUpdates, 'goalId', savingsGoals),
        reconciliations: filterByParent(records.reconciliations, 'accountId', accounts),
        scenarios,
        scenarioChanges: filterByParent(records.scenarioChanges, 'scenarioId', scenarios),
    };
    return Object.keys(tables).every((table) => tables[table] === records[table])
        ? records
        : tables;
}
