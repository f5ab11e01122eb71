/** These edits write only to `scenarios` and `scenarioChanges`. */
import { createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { findRecord, requireRecord } from './recordQueries';

const OPTIONAL_CHANGE_FIELDS = [
    'seriesId',
    'amount',
    'name',
    'type',
    'frequency',
    'anchorDate',
    'dayA',
    'dayB',
    'intervalCount',
    'weekendShift',
    'endDate',
    'effectiveFrom',
];

function listScenarioChanges(records, scenarioId) {
    return records.scenarioChanges.filter((change) => change.scenarioId === scenarioId);
}

function createChangeRecord(records, scenarioId, change, createId) {
    const stored = findRecord(records, 'scenarioChanges', change.id);
    const isCopy = stored !== undefined && stored.scenarioId !== scenarioId;
    return {
        ...stored,
        id: change.id && !isCopy ? change.id : createId(),
        scenarioId,
        action: change.action,
        ...Object.fromEntries(
            OPTIONAL_CHANGE_FIELDS.map((field) => [field, change[field] ?? null]),
        ),
    };
}

/**
 * Creates or updates a scenario, and replaces its changes with `input.changes`.
 *
 * @param {object} records
 * @param {{id?: string, accountId: string, name: string, horizon: '12w'|'1y'|'5y', changes: object[]}}
 *     input A change needs no `id` or `scenarioId`, and its omitted fields become null.
 * @param {import('./changeSet').EditContext} context
 */
export function saveScenario(records, input, { now, createId }) {
    const id = input.id ?? createId();
    const scenario = {
        createdAt: now,
        ...findRecord(records, 'scenarios', id),
        id,
        accountId: requireRecord(records, 'accounts', input.accountId).id,
        name: input.name.trim(),
        horizon: input.horizon,
    };
    const changes = input.changes.map((change) =>
        createChangeRecord(records, id, change, createId),
    );
    return mergeChangeSets(
        createUpserts('scenarios', [scenario]),
        createDeletions('scenarioChanges', listScenarioChanges(records, id)),
        createUpserts('scenarioChanges', changes),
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
