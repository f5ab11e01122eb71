/**
 * A checkpoint is a day on which an account's balance is stated: its starting balance or a
 * reconciliation.
 *
 * @typedef {object} Checkpoint
 * @property {'accounts'|'reconciliations'} table
 * @property {object} record
 * @property {string} accountId
 * @property {string} date
 */
import { projectDailyBalances } from '../forecast';
import { MAX_DATE } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { applyChangeSet, createUpserts, mergeChangeSets } from './changeSet';
import { deriveRecordId } from './recordIds';
import {
    findRecord,
    getSeriesType,
    listAccountSeries,
    listSeriesAccountIds,
} from './recordQueries';
import { listAllOccurrences, listOccurrencesInRange, readSeriesStates } from './seriesState';

/** @returns {Checkpoint|null} The account's latest checkpoint on or before `toDate`. */
export function findLatestCheckpoint(records, accountId, toDate = MAX_DATE) {
    const account = findRecord(records, 'accounts', accountId);
    if (!account || account.startDate > toDate) {
        return null;
    }
    const reconciliations = records.reconciliations.filter(
        (record) =>
            record.accountId === accountId &&
            record.date >= account.startDate &&
            record.date <= toDate,
    );
    const latest = sortByField(reconciliations, 'date').pop();
    return latest
        ? { table: 'reconciliations', record: latest, accountId, date: latest.date }
        : { table: 'accounts', record: account, accountId, date: account.startDate };
}

/** Checks whether the balance stated at `checkpoint`, which can be null, includes an occurrence. */
export function isCoveredByCheckpoint(checkpoint, { key, date }) {
    return (
        checkpoint !== null &&
        (date < checkpoint.date ||
            (date === checkpoint.date && checkpoint.record.includedOccurrenceKeys.includes(key)))
    );
}

/**
 * Lists the occurrences of an account in `range` by date, without skipped ones. Each is a
 * SeriesOccurrence with `seriesId`, `name`, `type`, `signedAmount` (negative when outgoing) and
 * `otherAccountId` (null unless it is a transfer).
 */
export function listAccountOccurrences(records, accountId, range) {
    const states = readSeriesStates(records, listAccountSeries(records, accountId));
    const occurrences = states.flatMap((state) => {
        const { id: seriesId, name, toAccountId } = state.record;
        const type = getSeriesType(state.record);
        const isIncoming = type === 'income' || (type === 'transfer' && toAccountId === accountId);
        const otherAccountId =
            listSeriesAccountIds(state.record).find((id) => id !== accountId) ?? null;
        return listOccurrencesInRange(state, range)
            .filter(({ isSkipped }) => !isSkipped)
            .map((occurrence) => {
                const signedAmount = isIncoming ? occurrence.amount : -occurrence.amount;
                return { ...occurrence, seriesId, name, type, signedAmount, otherAccountId };
            });
    });
    return sortByField(sortByField(occurrences, 'name'), 'date');
}

/** Returns the change set that marks `keys` as included in `checkpoint`, or as pending. */
export function setIncludedKeys({ table, record }, keys, isIncluded) {
    const otherKeys = record.includedOccurrenceKeys.filter((key) => !keys.includes(key));
    const includedOccurrenceKeys = isIncluded ? [...otherKeys, ...keys] : otherKeys;
    return createUpserts(table, [{ ...record, includedOccurrenceKeys }]);
}

/** Returns the change set that writes the one reconciliation of an account on a date. */
export function writeReconciliation(records, fields) {
    const { accountId, date } = fields;
    const stored = records.reconciliations.find(
        (record) => record.accountId === accountId && record.date === date,
    );
    const id = stored?.id ?? deriveRecordId('reconciliations', accountId, date);
    return createUpserts('reconciliations', [{ ...stored, ...fields, id }]);
}

/** Extends `changeSet` with a reconciliation if it would change the account's balance `today`. */
export function preserveTodayBalance(records, changeSet, accountId, today) {
    const range = { fromDate: today, toDate: today };
    const projectBalance = (tables) =>
        projectDailyBalances(tables, { accountIds: [accountId], ...range })[0];
    const balance = projectBalance(records);
    const nextRecords = applyChangeSet(records, changeSet);
    if (projectBalance(nextRecords) === balance) {
        return changeSet;
    }
    const checkpoint = findLatestCheckpoint(nextRecords, accountId, today);
    const includedOccurrenceKeys =
        checkpoint.date === today
            ? checkpoint.record.includedOccurrenceKeys
            : listAccountOccurrences(nextRecords, accountId, range).map(({ key }) => key);
    const buildReconciliationChangeSet = (reportedBalance) =>
        writeReconciliation(records, {
            accountId,
            date: today,
            reportedBalance,
            includedOccurrenceKeys,
        });
    const pendingTotal = projectBalance(
        applyChangeSet(nextRecords, buildReconciliationChangeSet(0)),
    );
    return mergeChangeSets(changeSet, buildReconciliationChangeSet(balance - pendingTotal));
}

/** For each account of `state`, finds the occurrences that it adds up to the latest checkpoint. */
function findOverlaps(records, storedState, state) {
    const checkpoints = listSeriesAccountIds(state.record)
        .map((accountId) => findLatestCheckpoint(records, accountId))
        .filter(Boolean);
    return checkpoints.map((checkpoint) => {
        const listCounted = (seriesState) =>
            seriesState && listSeriesAccountIds(seriesState.record).includes(checkpoint.accountId)
                ? listAllOccurrences(seriesState, checkpoint.date).filter(
                      ({ date, isSkipped }) => date <= checkpoint.date && !isSkipped,
                  )
                : [];
        const stored = new Map(listCounted(storedState).map((entry) => [entry.key, entry]));
        const added = listCounted(state).filter(({ key, date }) => stored.get(key)?.date !== date);
        return {
            checkpoint,
            sameDayKeys: added.filter(({ date }) => date === checkpoint.date).map(({ key }) => key),
            hasEarlierDate: added.some(({ date }) => date < checkpoint.date),
        };
    });
}

/**
 * Describes how replacing `storedState` (null for a new series) with `state` meets stated balances.
 *
 * @returns {{sameDayBalances: object[], laterBalances: object[]}} Each entry is
 *     `{accountId, date}`. For `sameDayBalances`, ask whether that balance already includes the
 *     item. `laterBalances` follow a date, which cannot change today's balance.
 */
export function previewCheckpointOverlaps(records, storedState, state) {
    const overlaps = findOverlaps(records, storedState, state);
    const describeBalance = ({ checkpoint: { accountId, date } }) => ({ accountId, date });
    return {
        sameDayBalances: overlaps
            .filter(({ sameDayKeys }) => sameDayKeys.length > 0)
            .map(describeBalance),
        laterBalances: overlaps.filter(({ hasEarlierDate }) => hasEarlierDate).map(describeBalance),
    };
}

/** Stores the answer to "already included?": yes for `includedAccountIds`, no for the others. */
export function writeIncludedAnswers(records, storedState, state, includedAccountIds = []) {
    const changeSets = findOverlaps(records, storedState, state)
        .filter(({ sameDayKeys }) => sameDayKeys.length > 0)
        .map(({ checkpoint, sameDayKeys }) =>
            setIncludedKeys(
                checkpoint,
                sameDayKeys,
                includedAccountIds.includes(checkpoint.accountId),
            ),
        );
    return mergeChangeSets(...changeSets);
}
