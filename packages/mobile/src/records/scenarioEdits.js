/** These edits write only to `scenarios` and `scenarioChanges`. */
import { createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { findRecord, requireRecord } from './recordQueries';
import { SCHEDULE_FIELDS } from './schemas';

const OPTIONAL_CHANGE_FIELDS = [
    'seriesId',
    'name',
    'type',
    'goalId',
    'amount',
    'yearlyIncreasePct',
    'effectiveFrom',
    ...SCHEDULE_FIELDS,
];

export function listScenarioChanges(records, scenarioId) {
    return records.scenarioChanges.filter((change) => change.scenarioId === scenarioId);
}

/** Returns a change without its `scenarioId`, with null in each field that `fields` omits. */
export function createChange({ id, action, ...fields }) {
    const entries = OPTIONAL_CHANGE_FIELDS.map((field) => [field, fields[field] ?? null]);
    return { id, action, ...Object.fromEntries(entries) };
}

/**
 * Creates or updates a scenario. A stored change that `input` does not name stays as it is.
 *
 * @param {object} records
 * @param {{
 *     id: string, accountId: string, name?: string, horizon?: '12w'|'1y'|'5y',
 *     changes: object[], removedChangeIds: string[],
 * }} input `changes` are results of createChange. A new scenario needs `name` and `horizon`.
 * @param {import('./changeSet').EditContext} context
 */
export function saveScenario(records, input, { now }) {
    const { id, changes, removedChangeIds } = input;
    const stored =
        input.name === undefined
            ? requireRecord(records, 'scenarios', id)
            : findRecord(records, 'scenarios', id);
    const scenario = {
        createdAt: now,
        ...stored,
        id,
        accountId: requireRecord(records, 'accounts', input.accountId).id,
        name: input.name?.trim() ?? stored.name,
        horizon: input.horizon ?? stored.horizon,
    };
    const removedChanges = listScenarioChanges(records, id).filter((change) =>
        removedChangeIds.includes(change.id),
    );
    const changeRecords = changes.map((change) => ({ ...change, scenarioId: id }));
    return mergeChangeSets(
        createUpserts('scenarios', [scenario]),
        createDeletions('scenarioChanges', removedChanges),
        createUpserts('scenarioChanges', changeRecords),
    );
}

export function renameScenario(records, { id, name }) {
    const scenario = requireRecord(records, 'scenarios', id);
    return createUpserts('scenarios', [{ ...scenario, name: name.trim() }]);
}

export function deleteScenario(records, { id }) {
    return mergeChangeSets(
        createDeletions('scenarios', [requireRecord(records, 'scenarios', id)]),
        createDeletions('scenarioChanges', listScenarioChanges(records, id)),
    );
}

/** Gives each change of `series` its current name, which outlives the deletion of `series`. */
export function nameScenarioChanges(records, { id, name }) {
    const changes = records.scenarioChanges
        .filter((change) => change.seriesId === id && change.name !== name)
        .map((change) => ({ ...change, name }));
    return createUpserts('scenarioChanges', changes);
}
