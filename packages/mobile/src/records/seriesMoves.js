/** Keeps each payment counted once when an edit moves it across a stated balance. */
import { listLinkedAccountIds, listSeriesAccountIds, parseOccurrenceKey } from '../forecast';
import { getLatestDate } from '../utils/calendar';
import { mergeChangeSets } from './changeSet';
import { listKnownOccurrences } from './seriesPast';
import { createSeriesChangeSet, readOccurrences } from './seriesState';
import {
    addKey,
    changeStatedBalances,
    holdOccurrence,
    KEY_FIELDS,
    listStatedBalances,
    removeKeys,
} from './statedBalances';

/**
 * A series before and after an edit.
 *
 * @typedef {object} Revision
 * @property {import('./seriesState').SeriesState|null} storedState Null for a new series.
 * @property {import('./seriesState').SeriesState} state
 * @property {(scheduledDate: string) => string|undefined} [findCounterpartKey] Given when every
 *     date was replaced. It returns the key that takes the place of a stored date.
 * @property {string} [datedKey] The occurrence that the user gave a date. Late income counts
 *     from then on, even if that date is the one that it had.
 */

/**
 * What the user should be asked before a change set is committed.
 *
 * @typedef {object} Questions
 * @property {{accountId: string, date: string}[]} askedBalances Does that balance include it?
 * @property {{accountId: string, date: string}[]} laterBalances They follow a new date, which
 *     therefore does not change today's balance.
 * @property {object[]} droppedOverrides The SeriesOccurrences whose override is removed.
 */

function isInAccount({ links, isSkipped }, accountId) {
    return !isSkipped && listSeriesAccountIds(links).includes(accountId);
}

function findInAccount(reader, key, accountId) {
    const occurrence = reader?.findByKey(key);
    return occurrence && isInAccount(occurrence, accountId) ? occurrence : undefined;
}

/** Lists the keys that replace the occurrences that `latest` holds, when every date was replaced. */
function listHeldCounterpartKeys({ storedState, findCounterpartKey }, reader, latest) {
    if (!findCounterpartKey) {
        return [];
    }
    const isHeld = (occurrence) =>
        isInAccount(occurrence, latest.accountId) &&
        storedState.statusReader.readStatus(latest.accountId, occurrence).isHeld;
    return listKnownOccurrences(storedState, latest.date)
        .filter((occurrence) => isHeld(occurrence) && !reader.findByKey(occurrence.key))
        .map(({ scheduledDate }) => findCounterpartKey(scheduledDate))
        .filter(Boolean);
}

/** Lists the occurrences that are new in the account of `latest` or were given a date in it. */
function listMoves(revision, latest, today) {
    const { storedState, state, datedKey } = revision;
    const { accountId } = latest;
    const states = [storedState, state].filter(Boolean);
    const keys = states
        .flatMap((each) => listKnownOccurrences(each, getLatestDate([today, latest.date])))
        .map(({ key }) => key);
    const [storedReader, reader] = [
        storedState && readOccurrences(storedState),
        readOccurrences(state),
    ];
    const heldKeys = new Set(listHeldCounterpartKeys(revision, reader, latest));
    return Array.from(new Set([...keys, ...heldKeys])).flatMap((key) => {
        const stored = findInAccount(storedReader, key, accountId);
        const occurrence = findInAccount(reader, key, accountId);
        if (!occurrence) {
            return [];
        }
        const { date } = occurrence;
        const { timing, isHeld: wasHeld } = stored
            ? state.statusReader.readStatus(accountId, stored)
            : { timing: null, isHeld: heldKeys.has(key) };
        const isMoved = date !== stored?.date || (timing === 'awaited' && key === datedKey);
        const staysEarly = timing === 'early' && date > latest.date;
        const staysLate = timing === 'late' && !wasHeld && date <= latest.date;
        return !isMoved || staysEarly || staysLate ? [] : { key, date, wasHeld };
    });
}

/** Returns `balance` with each listed key that the revision replaced changed to its counterpart. */
function carryKeys(balance, { state, findCounterpartKey }) {
    const { findByKey } = readOccurrences(state);
    const replacedEntries = KEY_FIELDS.flatMap((field) =>
        (balance.record[field] ?? [])
            .filter(
                (key) => parseOccurrenceKey(key)?.seriesId === state.record.id && !findByKey(key),
            )
            .map((key) => ({ field, key })),
    );
    return replacedEntries.reduce((result, { field, key }) => {
        const counterpartKey = findCounterpartKey(parseOccurrenceKey(key).scheduledDate);
        const counterpart = counterpartKey && findByKey(counterpartKey);
        const cleared = removeKeys(result, [key]);
        if (!counterpart) {
            return cleared;
        }
        return field === 'lateOccurrenceKeys'
            ? addKey(cleared, field, counterpart.key)
            : holdOccurrence(cleared, counterpart);
    }, balance);
}

function listKeys({ record }) {
    return KEY_FIELDS.flatMap((field) => record[field] ?? []);
}

function reviseAccount(balances, revision, includedAccountIds, today) {
    const latest = balances[balances.length - 1];
    const carry = (balance) =>
        revision.findCounterpartKey ? carryKeys(balance, revision) : balance;
    const carriedKeys = balances.flatMap((balance) =>
        listKeys(carry(balance)).filter((key) => !listKeys(balance).includes(key)),
    );
    const moves = listMoves(revision, latest, today).filter(
        ({ key }) => !carriedKeys.includes(key),
    );
    const askedMoves = moves.filter(
        ({ date, wasHeld }) => date === latest.date || (date > latest.date && wasHeld),
    );
    const heldMoves = askedMoves.filter(
        ({ wasHeld }) => includedAccountIds?.includes(latest.accountId) ?? wasHeld,
    );
    const movedKeys = moves.map(({ key }) => key);
    const changeSet = changeStatedBalances(balances, (balance) => {
        const cleared = removeKeys(carry(balance), movedKeys);
        return balance === latest ? heldMoves.reduce(holdOccurrence, cleared) : cleared;
    });
    return {
        changeSet,
        balance: { accountId: latest.accountId, date: latest.date },
        isAsked: askedMoves.length > 0,
        // A correction of every date has its own question, which names the effect on today.
        isLater:
            !revision.findCounterpartKey &&
            moves.some(({ date, wasHeld }) => date < latest.date && !wasHeld),
    };
}

function listDroppedOverrides({ storedState, state }, today) {
    const { findByKey } = readOccurrences(state);
    return storedState
        ? listKnownOccurrences(storedState, today).filter(
              ({ key, isOverridden }) => isOverridden && !findByKey(key),
          )
        : [];
}

/**
 * Returns the change set of `revision`, with its `questions`.
 *
 * @param {object} records
 * @param {Revision} revision
 * @param {string[]|undefined} includedAccountIds The accounts of `askedBalances` for which the
 *     answer is yes. Without an answer, a balance keeps holding what it held.
 * @param {string} today
 * @returns {import('./changeSet').ChangeSet & {questions: Questions}}
 */
export function createRevisionChangeSet(records, revision, includedAccountIds, today) {
    const results = listLinkedAccountIds(revision.state.record)
        .map((accountId) => listStatedBalances(records, accountId))
        .filter((balances) => balances.length > 0)
        .map((balances) => reviseAccount(balances, revision, includedAccountIds, today));
    const listBalances = (field) =>
        results.filter((result) => result[field]).map(({ balance }) => balance);
    return {
        ...mergeChangeSets(
            createSeriesChangeSet(revision.storedState, revision.state),
            ...results.map(({ changeSet }) => changeSet),
        ),
        questions: {
            askedBalances: listBalances('isAsked'),
            laterBalances: listBalances('isLater'),
            droppedOverrides: listDroppedOverrides(revision, today),
        },
    };
}
