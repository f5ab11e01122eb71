/**
 * Pairs of changes that both survive a merge, but whose combined figures neither phone has shown.
 *
 * @typedef {object} Change One side's change of a group, or its deletion of a record.
 * @property {string} table
 * @property {string} id
 * @property {string} group A field group, or DELETION.
 * @property {object} record The record after the change, or before its deletion.
 * @property {?object} baseRecord
 */
import { parseOccurrenceKey } from '../../../forecast';
import { SERIES_TABLES } from '../../../records/schemas';
import { KEY_FIELDS } from '../../../records/statedBalances';
import { groupByField } from '../../../utils/collections';
import { serializeGroup } from './fieldGroups';
import { findParent, listLinkedKeys, listParentKeys } from './references';
import {
    getBaseVersion,
    getRowKey,
    isLocalDeletion,
    isRemoteDeletion,
    listLocalGroups,
    listRemoteGroups,
} from './rows';

const DELETION = 'deletion';

/** The groups that hold occurrence keys. */
const BALANCE_GROUPS = ['start', 'reconciliation'];

/** The part of a series' figures that each of its groups or child tables decides. */
const ASPECTS_BY_GROUP = { schedule: 'schedule', links: 'links' };
const ASPECTS_BY_TABLE = {
    amountSegments: 'amount',
    irregularPays: 'payment',
    overrides: 'payment',
};

function listChanges(row, record, groups, isDeletion) {
    const { table, id } = row;
    const baseRecord = getBaseVersion(row).record;
    if (isDeletion && baseRecord) {
        return [{ table, id, group: DELETION, record: baseRecord, baseRecord }];
    }
    return groups.map((group) => ({ table, id, group, record, baseRecord }));
}

function getTargetKey(change) {
    return `${getRowKey(change)}/${change.group}`;
}

function serializeChange(change) {
    const { table, record, group } = change;
    const value = group === DELETION ? '' : serializeGroup(table, record, group);
    return `${getTargetKey(change)}/${value}`;
}

function subtractChanges(changes, otherChanges) {
    const otherValues = new Set(otherChanges.map(serializeChange));
    return changes.filter((change) => !otherValues.has(serializeChange(change)));
}

/** Adds the `seriesKey` and `aspect` to those of `changes` that affect a visible series' figures. */
function listSeriesChanges(changes, visibleAfter) {
    return changes.flatMap((change) => {
        const isSeries = SERIES_TABLES.includes(change.table);
        const aspect = isSeries ? ASPECTS_BY_GROUP[change.group] : ASPECTS_BY_TABLE[change.table];
        const series = isSeries
            ? visibleAfter.get(getRowKey(change))
            : findParent(change, visibleAfter);
        return aspect && series ? [{ ...change, aspect, seriesKey: getRowKey(series) }] : [];
    });
}

function createCheckItem({ table, id }, reason, fields) {
    const itemId = `check/${reason}/${getRowKey({ table, id })}`;
    return { id: itemId, kind: 'check', reason, table, recordId: id, ...fields };
}

function listAspects(changes) {
    return [...new Set(changes.map(({ aspect }) => aspect))];
}

/**
 * Two sides that changed only single payments are independent. Two that changed exactly the same
 * groups have value conflicts instead.
 */
function needsCheck(localChanges, remoteChanges) {
    const changes = [...localChanges, ...remoteChanges];
    const targetCount = new Set(changes.map(getTargetKey)).size;
    return (
        changes.some(({ aspect }) => aspect !== 'payment') &&
        targetCount > Math.min(localChanges.length, remoteChanges.length)
    );
}

function listSeriesChecks(localChanges, remoteChanges, visibleAfter) {
    const [localBySeries, remoteBySeries] = [localChanges, remoteChanges].map((changes) =>
        groupByField(listSeriesChanges(changes, visibleAfter), 'seriesKey'),
    );
    return [...localBySeries]
        .filter(([key]) => remoteBySeries.has(key))
        .filter(([key, changes]) => needsCheck(changes, remoteBySeries.get(key)))
        .map(([key, changes]) =>
            createCheckItem(visibleAfter.get(key), 'figures', {
                localAspects: listAspects(changes),
                remoteAspects: listAspects(remoteBySeries.get(key)),
            }),
        );
}

function listAncestorKeys(entry, visibleAfter) {
    return listParentKeys(entry)
        .filter((key) => visibleAfter.has(key))
        .flatMap((key) => [key, ...listAncestorKeys(visibleAfter.get(key), visibleAfter)]);
}

/** Lists the accounts whose currency `changes` set while `otherChanges` wrote amounts in them. */
function listCurrencyChecks(changes, otherChanges, visibleAfter) {
    const isCurrencyChange = ({ table, group, record, baseRecord }) =>
        table === 'accounts' &&
        group === 'start' &&
        baseRecord &&
        record.currency !== baseRecord.currency;
    const affectsAmounts = ({ group }) => ![DELETION, 'name', 'icon'].includes(group);
    return changes
        .filter(isCurrencyChange)
        .filter((account) =>
            otherChanges
                .filter(affectsAmounts)
                .some((other) =>
                    listAncestorKeys(other, visibleAfter).includes(getRowKey(account)),
                ),
        )
        .map((account) => createCheckItem(account, 'currency'));
}

/** Lists the series that `changes` linked to an account or a goal that `otherChanges` deleted. */
function listLinkChecks(changes, otherChanges, visibleAfter) {
    // The deletion of a goal that has paid a bill sets its `closedDate`.
    const isDeletion = ({ group, record }) =>
        group === DELETION || (group === 'closedDate' && record.closedDate !== null);
    const deletedKeys = new Set(otherChanges.filter(isDeletion).map(getRowKey));
    return changes
        .filter(({ group }) => group === 'links')
        .map((change) => visibleAfter.get(getRowKey(change)))
        .filter(
            (series) => series && listLinkedKeys(series.record).some((key) => deletedKeys.has(key)),
        )
        .map((series) => createCheckItem(series, 'deletedLink'));
}

/** Lists the occurrence keys that a Change added to a starting balance or a reconciliation. */
function listAddedOccurrenceKeys({ group, record, baseRecord }) {
    const listAddedKeys = (field) =>
        (record[field] ?? []).filter((key) => !baseRecord?.[field].includes(key));
    return BALANCE_GROUPS.includes(group) ? KEY_FIELDS.flatMap(listAddedKeys) : [];
}

/**
 * Lists the series whose schedule or links `changes` set while `otherChanges` named one of their
 * occurrences in a balance. Its key can then match nothing, so a payment counts twice or never.
 */
function listBalanceChecks(changes, otherChanges, visibleAfter) {
    const seriesIds = new Set(
        otherChanges
            .flatMap(listAddedOccurrenceKeys)
            .map((key) => parseOccurrenceKey(key)?.seriesId),
    );
    return changes
        .filter(({ id, group }) => group in ASPECTS_BY_GROUP && seriesIds.has(id))
        .filter((series) => visibleAfter.has(getRowKey(series)))
        .map((series) => createCheckItem(series, 'balance'));
}

/** @param {import('./mergeDownload').Download} download */
export function listFigureConflicts({ merges, editedRows, visibleAfter }) {
    if (editedRows.length === 0) {
        return [];
    }
    const allLocalChanges = editedRows.flatMap((row) =>
        listChanges(row, row.record, listLocalGroups(row), isLocalDeletion(row)),
    );
    const allRemoteChanges = merges
        .filter(({ version }) => version !== null)
        .flatMap(({ row, version }) =>
            listChanges(
                row,
                version.record,
                listRemoteGroups(row, version),
                isRemoteDeletion(row, version),
            ),
        );
    const localChanges = subtractChanges(allLocalChanges, allRemoteChanges);
    const remoteChanges = subtractChanges(allRemoteChanges, allLocalChanges);
    return [
        ...listSeriesChecks(localChanges, remoteChanges, visibleAfter),
        ...[listCurrencyChecks, listLinkChecks, listBalanceChecks].flatMap((listChecks) => [
            ...listChecks(localChanges, remoteChanges, visibleAfter),
            ...listChecks(remoteChanges, localChanges, visibleAfter),
        ]),
    ];
}
