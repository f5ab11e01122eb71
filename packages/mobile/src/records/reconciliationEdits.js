/** "Update balance": states what the bank shows today, and which items have gone through. */
import { addDays, getLatestDate } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { applyChangeSet, createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import {
    findLatestCheckpoint,
    isCoveredByCheckpoint,
    listAccountOccurrences,
    preserveTodayBalance,
    setIncludedKeys,
    writeReconciliation,
} from './checkpoints';
import { EditError } from './EditError';
import { changeOccurrence } from './occurrenceEdits';
import { listSeries, requireRecord } from './recordQueries';
import { readSeriesStates, writeSeriesState } from './seriesState';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 3;

/**
 * Lists the items to confirm in today's update: those of the last 7 days that no update of an
 * earlier day covers, and those of the next 3. A second update on one day replaces the first, so
 * it lists the same items and starts from the first one's answers.
 *
 * @returns {object[]} The results of `listAccountOccurrences`, with the preset `isCleared`.
 */
export function listReconciliationItems(records, accountId, { today }) {
    const { startDate } = requireRecord(records, 'accounts', accountId);
    const previousCheckpoint = findLatestCheckpoint(records, accountId, addDays(today, -1));
    const checkpoint = findLatestCheckpoint(records, accountId, today);
    const isSecondUpdate = checkpoint?.table === 'reconciliations' && checkpoint.date === today;
    const range = {
        fromDate: getLatestDate([addDays(today, -PAST_DAY_COUNT), startDate]),
        toDate: addDays(today, FUTURE_DAY_COUNT),
    };
    return listAccountOccurrences(records, accountId, range)
        .filter((item) => !isCoveredByCheckpoint(previousCheckpoint, item))
        .map((item) => ({
            ...item,
            isCleared: isSecondUpdate
                ? isCoveredByCheckpoint(checkpoint, item)
                : item.date <= today,
        }));
}

/** Returns the date that the answer `isCleared` gives to `item`, or null if it stays. */
function findNewDate(item, isCleared, isCountedByOtherAccount, today) {
    if (isCleared ? item.date > today : item.date < today) {
        return today;
    }
    // Unticking an item that an update of today brought forward returns it to its usual date.
    const isWithdrawn =
        item.isCleared && !isCleared && item.date === today && item.baseDate > today;
    return isWithdrawn && !isCountedByOtherAccount ? item.baseDate : null;
}

/**
 * Lists the items whose date contradicts their answer, as `{seriesId, key, date, counterpart}`.
 * `counterpart` is the checkpoint of a transfer's other account if it includes the item, or null.
 */
function listMoves(records, accountId, items, isCleared, today) {
    const otherCheckpoints = new Map(
        records.accounts
            .filter(({ id }) => id !== accountId)
            .map(({ id }) => [id, findLatestCheckpoint(records, id, today)]),
    );
    return items.flatMap((item) => {
        const checkpoint = otherCheckpoints.get(item.otherAccountId) ?? null;
        const counterpart = isCoveredByCheckpoint(checkpoint, item) ? checkpoint : null;
        const date = findNewDate(item, isCleared(item), counterpart !== null, today);
        return date ? [{ seriesId: item.seriesId, key: item.key, date, counterpart }] : [];
    });
}

function writeNewDates(records, moves) {
    const movesBySeriesId = groupByField(moves, 'seriesId');
    const series = listSeries(records).filter(({ id }) => movesBySeriesId.has(id));
    const changeSets = readSeriesStates(records, series).map((state) =>
        writeSeriesState(
            state,
            movesBySeriesId.get(state.record.id).reduce(changeOccurrence, state),
        ),
    );
    return mergeChangeSets(...changeSets);
}

/** Moves transfers that `counterpart` includes, so that its account does not count them again. */
function writeCountedMoves(records, counterpart, moves, today) {
    const changeSet = writeNewDates(records, moves);
    const keys = moves.map(({ key }) => key);
    return counterpart.date === today
        ? mergeChangeSets(changeSet, setIncludedKeys(counterpart, keys, true))
        : preserveTodayBalance(records, changeSet, counterpart.accountId, today);
}

/** The uncounted moves come first, because they do change the other account's balance today. */
function writeMoves(records, moves, today) {
    const movesByCounterpart = groupByField(moves, 'counterpart');
    let changeSet = writeNewDates(records, movesByCounterpart.get(null) ?? []);
    movesByCounterpart.delete(null);
    movesByCounterpart.forEach((countedMoves, counterpart) => {
        const nextRecords = applyChangeSet(records, changeSet);
        changeSet = mergeChangeSets(
            changeSet,
            writeCountedMoves(nextRecords, counterpart, countedMoves, today),
        );
    });
    return changeSet;
}

/**
 * Records `reportedBalance` for today. A past item that has not gone through moves to today as
 * pending, and a future item that has gone through moves to today as included.
 *
 * @param {object} records
 * @param {{accountId: string, reportedBalance: number, isClearedByKey?: Object<string, boolean>}}
 *     input An item of `listReconciliationItems` that `isClearedByKey` omits takes its preset.
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError} accountNotFound, accountNotStarted
 */
export function saveReconciliation(records, input, { today }) {
    const { accountId, reportedBalance, isClearedByKey = {} } = input;
    const { startDate } = requireRecord(records, 'accounts', accountId);
    if (startDate > today) {
        throw new EditError('accountNotStarted', { date: startDate });
    }
    const items = listReconciliationItems(records, accountId, { today });
    const isCleared = (item) => isClearedByKey[item.key] ?? item.isCleared;
    const moves = listMoves(records, accountId, items, isCleared, today);
    const includedOccurrenceKeys = items
        .filter((item) => isCleared(item) && item.date >= today)
        .map(({ key }) => key);
    const fields = { accountId, date: today, reportedBalance, includedOccurrenceKeys };
    return mergeChangeSets(writeMoves(records, moves, today), writeReconciliation(records, fields));
}

/** Lists the items on the day of the stored update `id`, with its answers as `isCleared`. */
export function listStoredReconciliationItems(records, id) {
    const { accountId, date, includedOccurrenceKeys } = requireRecord(
        records,
        'reconciliations',
        id,
    );
    return listAccountOccurrences(records, accountId, { fromDate: date, toDate: date }).map(
        (item) => ({ ...item, isCleared: includedOccurrenceKeys.includes(item.key) }),
    );
}

/**
 * Corrects the balance and the answers of the stored update `id`. No item moves.
 *
 * @param {object} records
 * @param {{id: string, reportedBalance: number, isClearedByKey?: Object<string, boolean>}} input
 */
export function updateReconciliation(records, { id, reportedBalance, isClearedByKey = {} }) {
    const stored = requireRecord(records, 'reconciliations', id);
    const includedOccurrenceKeys = listStoredReconciliationItems(records, id)
        .filter(({ key, isCleared }) => isClearedByKey[key] ?? isCleared)
        .map(({ key }) => key);
    return createUpserts('reconciliations', [
        { ...stored, reportedBalance, includedOccurrenceKeys },
    ]);
}

/** Removes the update `id`. The items that it moved keep their dates. */
export function deleteReconciliation(records, { id }) {
    return createDeletions('reconciliations', [requireRecord(records, 'reconciliations', id)]);
}
