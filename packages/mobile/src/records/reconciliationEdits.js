/** "Update balance": states what the bank shows today, and which items have gone through. */
import { addDays } from '../utils/calendar';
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
import { findSeries, listSeriesAccountIds, requireRecord } from './recordQueries';
import { getLatestDate, readSeriesState, writeSeriesState } from './seriesState';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 3;

/**
 * Lists the items to confirm in today's update: those of the last 7 days that no update of an
 * earlier day covers, and those of the next 3. A second update on one day replaces the first, so
 * it lists the same items and starts from the first one's answers.
 *
 * @returns {object[]} The results of `listAccountOccurrences`, with the preset `hasGoneThrough`.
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
            hasGoneThrough: isSecondUpdate
                ? isCoveredByCheckpoint(checkpoint, item)
                : item.date <= today,
        }));
}

/** Returns the checkpoint of a transfer's other account, if its balance already includes `item`. */
function findCounterpartCheckpoint(records, accountId, item, today) {
    return listSeriesAccountIds(findSeries(records, item.seriesId))
        .filter((id) => id !== accountId)
        .map((id) => findLatestCheckpoint(records, id, today))
        .find((checkpoint) => isCoveredByCheckpoint(checkpoint, item));
}

/** Returns the change set that moves `item` to the date that the answer `hasGoneThrough` implies. */
function moveItem(records, accountId, item, hasGoneThrough, today) {
    const counterpart = findCounterpartCheckpoint(records, accountId, item, today);
    const contradictsDate = hasGoneThrough ? item.date > today : item.date < today;
    // Unticking an item that an update of today brought forward returns it to its usual date.
    const isWithdrawn =
        item.hasGoneThrough && !hasGoneThrough && item.date === today && item.usualDate > today;
    if (!contradictsDate && (!isWithdrawn || counterpart)) {
        return mergeChangeSets();
    }
    const state = readSeriesState(records, item.seriesId);
    const date = contradictsDate ? today : item.usualDate;
    const changeSet = writeSeriesState(state, changeOccurrence(state, { key: item.key, date }));
    if (!counterpart) {
        return changeSet;
    }
    // The other account has counted the transfer, and must not count it again on its new date.
    return counterpart.date === today
        ? mergeChangeSets(changeSet, setIncludedKeys(counterpart, [item.key], true))
        : preserveTodayBalance(records, changeSet, counterpart.accountId, today);
}

/**
 * Records `reportedBalance` for today. A past item that has not gone through moves to today as
 * pending, and a future item that has gone through moves to today as included.
 *
 * @param {object} records
 * @param {{accountId: string, reportedBalance: number, goneThroughByKey?: Object<string, boolean>}}
 *     input An item of `listReconciliationItems` that `goneThroughByKey` omits takes its preset.
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError} accountNotFound, accountNotStarted
 */
export function saveReconciliation(records, input, { today }) {
    const { accountId, reportedBalance, goneThroughByKey = {} } = input;
    const { startDate } = requireRecord(records, 'accounts', accountId);
    if (startDate > today) {
        throw new EditError('accountNotStarted', { date: startDate });
    }
    const includedOccurrenceKeys = [];
    const changeSets = [];
    let nextRecords = records;
    for (const item of listReconciliationItems(records, accountId, { today })) {
        const hasGoneThrough = goneThroughByKey[item.key] ?? item.hasGoneThrough;
        const changeSet = moveItem(nextRecords, accountId, item, hasGoneThrough, today);
        changeSets.push(changeSet);
        nextRecords = applyChangeSet(nextRecords, changeSet);
        if (hasGoneThrough && item.date >= today) {
            includedOccurrenceKeys.push(item.key);
        }
    }
    const fields = { accountId, date: today, reportedBalance, includedOccurrenceKeys };
    return mergeChangeSets(...changeSets, writeReconciliation(records, fields));
}

/** Lists the items on the day of the stored update `id`, with its answers as `hasGoneThrough`. */
export function listStoredReconciliationItems(records, id) {
    const { accountId, date, includedOccurrenceKeys } = requireRecord(
        records,
        'reconciliations',
        id,
    );
    return listAccountOccurrences(records, accountId, { fromDate: date, toDate: date }).map(
        (item) => ({ ...item, hasGoneThrough: includedOccurrenceKeys.includes(item.key) }),
    );
}

/**
 * Corrects the balance and the answers of the stored update `id`. No item moves.
 *
 * @param {object} records
 * @param {{id: string, reportedBalance: number, goneThroughByKey?: Object<string, boolean>}} input
 */
export function updateReconciliation(records, { id, reportedBalance, goneThroughByKey = {} }) {
    const stored = requireRecord(records, 'reconciliations', id);
    const includedOccurrenceKeys = listStoredReconciliationItems(records, id)
        .filter(({ key, hasGoneThrough }) => goneThroughByKey[key] ?? hasGoneThrough)
        .map(({ key }) => key);
    return createUpserts('reconciliations', [
        { ...stored, reportedBalance, includedOccurrenceKeys },
    ]);
}

/** Removes the update `id`. The items that it moved keep their dates. */
export function deleteReconciliation(records, { id }) {
    return createDeletions('reconciliations', [requireRecord(records, 'reconciliations', id)]);
}
