import { listSeriesAccountIds } from './recordQueries';
import { applyMissedSplits } from './seriesLineage';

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

function unlinkMissingGoals(expenses, goals) {
    const goalIds = collectField(goals, 'id');
    const hasValidLink = ({ goalId }) => goalId === null || goalIds.has(goalId);
    return expenses.every(hasValidLink)
        ? expenses
        : expenses.map((expense) =>
              hasValidLink(expense) ? expense : { ...expense, goalId: null },
          );
}

/**
 * Returns `records` without those whose parent is missing, without scheduled series that have no
 * amount, without links to missing goals, and with no series running past a split. A sync can leave
 * any of these. Scenario changes whose series is missing remain, because the sandbox reports them.
 *
 * It runs in linear time. An unaffected table keeps its array, and unaffected `records` their object.
 */
export function removeOrphans(records) {
    const { accounts } = records;
    const accountIds = collectField(accounts, 'id');
    const seriesIdsWithAmount = collectField(records.amountSegments, 'seriesId');
    const isSeriesComplete = (series) =>
        listSeriesAccountIds(series).some((accountId) => accountIds.has(accountId)) &&
        (series.frequency === 'irregular' || seriesIdsWithAmount.has(series.id));

    const savingsGoals = filterByParent(records.savingsGoals, 'accountId', accounts);
    const scenarios = filterByParent(records.scenarios, 'accountId', accounts);
    const incomeSources = applyMissedSplits(filterTable(records.incomeSources, isSeriesComplete));
    const expenses = applyMissedSplits(filterTable(records.expenses, isSeriesComplete));
    const series = incomeSources.concat(expenses);
    const tables = {
        accounts,
        incomeSources,
        expenses: unlinkMissingGoals(expenses, savingsGoals),
        amountSegments: filterByParent(records.amountSegments, 'seriesId', series),
        irregularPays: filterByParent(records.irregularPays, 'incomeSourceId', incomeSources),
        overrides: filterByParent(records.overrides, 'seriesId', series),
        savingsGoals,
        reconciliations: filterByParent(records.reconciliations, 'accountId', accounts),
        scenarios,
        scenarioChanges: filterByParent(records.scenarioChanges, 'scenarioId', scenarios),
    };
    return Object.keys(tables).every((table) => tables[table] === records[table])
        ? records
        : tables;
}
