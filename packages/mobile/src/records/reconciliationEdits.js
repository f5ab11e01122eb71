/**
 * "Update balance": states what the bank shows, and which items have gone through. It writes to one
 * account, and moves no occurrence except late income, which needs a date.
 *
 * @typedef {object} ReconciliationInput It holds only what the user changed.
 * @property {string} accountId
 * @property {string} [date] Today by default. A stored update of that date is changed.
 * @property {number} [reportedBalance] Required for a new update.
 * @property {Object<string, boolean>} [isClearedByKey] Any other item takes its preset.
 * @property {Object<string, number>} [amountByKey] Corrected amounts.
 * @property {Object<string, string>} [dateByKey] New dates for late income.
 * @property {string[]} [skippedKeys] Items that will never go through.
 */
import { buildTimeline, projectBalance } from '../forecast';
import { applyChangeSet, createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { EditError } from './EditError';
import { createOccurrenceChangeSets } from './occurrenceEdits';
import { findReconciliation, listReconciliationItems } from './reconciliationItems';
import { deriveRecordId } from './recordIds';
import { requireRecord } from './recordQueries';
import {
    addKey,
    changeStatedBalances,
    holdOccurrence,
    listStatedBalances,
    removeKeys,
} from './statedBalances';

/** Applies `input` to `item`. `newDate` is set for late income that was ticked or given a date. */
function answerItem(item, input, date) {
    const { isClearedByKey = {}, amountByKey = {}, dateByKey = {}, skippedKeys = [] } = input;
    const { key } = item;
    const isDated = key in dateByKey;
    const isSkipped = skippedKeys.includes(key);
    const isCleared = !isSkipped && (isClearedByKey[key] ?? (item.isCleared && !isDated));
    const hasArrived = isCleared && item.wasLate && item.type === 'income';
    const newDate = hasArrived ? date : dateByKey[key];
    const newAmount = amountByKey[key];
    return {
        ...item,
        isCleared,
        isDated,
        isSkipped,
        newDate,
        newAmount,
        date: newDate ?? item.date,
    };
}

/**
 * An unticked item of the update's own day is pending, unless it is income that `lateKeys` shows
 * was late before. A late key also withdraws an earlier balance's early key.
 */
function isLate(item, date, lateKeys) {
    const isStillAwaited = item.type === 'income' && !item.isDated && lateKeys.has(item.key);
    return item.date < date || item.wasEarly || (item.date === date && isStillAwaited);
}

/** A stated balance changes what is owed, so a payment that it lists keeps the amount that it has. */
function isAmountFixed(
    { isDebtPayment, isCleared, isSkipped, wasLate, wasEarly, date },
    updateDate,
) {
    const isListed = isCleared ? wasLate || date >= updateDate : wasEarly || date < updateDate;
    return isDebtPayment && !isSkipped && isListed;
}

/** Lists the OccurrenceInputs that the answered `items` imply. */
function listOccurrenceChanges(items, date) {
    return items
        .map((item) => ({
            seriesId: item.seriesId,
            key: item.key,
            date: item.newDate,
            amount: item.newAmount ?? (isAmountFixed(item, date) ? item.amount : undefined),
            isSkipped: item.isSkipped,
        }))
        .filter((change) => change.date || change.amount || change.isSkipped);
}

/**
 * @param {object} records
 * @param {ReconciliationInput} input
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError} accountNotFound, accountNotStarted, reconciliationNotFound
 */
export function saveReconciliation(records, input, { today }) {
    const {
        accountId,
        date = today,
        isClearedByKey,
        amountByKey,
        dateByKey,
        skippedKeys = [],
    } = input;
    const { startDate } = requireRecord(records, 'accounts', accountId);
    if (startDate > date) {
        throw new EditError('accountNotStarted', { date: startDate });
    }
    const stored = findReconciliation(records, accountId, date);
    const reportedBalance = input.reportedBalance ?? stored?.reportedBalance;
    if (reportedBalance === undefined) {
        throw new EditError('reconciliationNotFound');
    }
    const extraKeys = Object.keys({ ...isClearedByKey, ...amountByKey, ...dateByKey }).concat(
        skippedKeys,
    );
    // An earlier item that went through as planned needs no key, and there can be thousands.
    const query = { accountId, date, fromDate: date, extraKeys };
    const items = listReconciliationItems(records, query).map((item) =>
        answerItem(item, input, date),
    );

    const otherBalances = listStatedBalances(records, accountId).filter(
        ({ record }) => record !== stored,
    );
    const lateKeys = new Set(
        otherBalances.flatMap(({ record }) => record.lateOccurrenceKeys ?? []),
    );
    const storedOrNew = stored ?? {
        id: deriveRecordId('reconciliations', accountId, date),
        accountId,
        date,
        includedOccurrenceKeys: [],
        earlyOccurrenceKeys: [],
        lateOccurrenceKeys: [],
    };
    const { record } = items.reduce(
        (balance, item) => {
            if (item.isCleared) {
                return holdOccurrence(balance, item);
            }
            return isLate(item, date, lateKeys)
                ? addKey(balance, 'lateOccurrenceKeys', item.key)
                : removeKeys(balance, [item.key]);
        },
        { record: { ...storedOrNew, reportedBalance }, date },
    );

    // After a tick an earlier late key has no effect, and it lets an untick make the item late again.
    const listDatedKeys = (balance) =>
        items
            .filter(({ newDate, isDated }) => isDated || (newDate && balance.date > date))
            .map(({ key }) => key);
    return mergeChangeSets(
        ...createOccurrenceChangeSets(records, listOccurrenceChanges(items, date)),
        changeStatedBalances(otherBalances, (balance) =>
            removeKeys(balance, listDatedKeys(balance)),
        ),
        createUpserts('reconciliations', [record]),
    );
}

/**
 * Applies the answers of `input` without saving them. It ignores `input.reportedBalance`, so that a
 * form can reuse the result while the balance is typed.
 *
 * @returns {{
 *     expectedBalance: number, lateKeys: string[],
 *     projectTodayBalance: (reportedBalance: number) => number,
 * }} `expectedBalance` is what the bank would show if the forecast were exact.
 */
export function previewReconciliation(records, input, context) {
    const { accountId, date = context.today } = input;
    const provisionalInput = {
        ...input,
        reportedBalance: projectBalance(records, accountId, date),
    };
    const nextRecords = applyChangeSet(
        records,
        saveReconciliation(records, provisionalInput, context),
    );
    const record = findReconciliation(nextRecords, accountId, date);
    const query = { accountIds: [accountId], fromDate: date, toDate: date };
    const { expectedBalance } = buildTimeline(nextRecords, query).entries.find(
        ({ kind }) => kind === 'balanceUpdate',
    );
    return {
        expectedBalance,
        lateKeys: record.lateOccurrenceKeys,
        projectTodayBalance(reportedBalance) {
            const changeSet = createUpserts('reconciliations', [{ ...record, reportedBalance }]);
            return projectBalance(applyChangeSet(nextRecords, changeSet), accountId, context.today);
        },
    };
}

export function deleteReconciliation(records, { id }) {
    return createDeletions('reconciliations', [requireRecord(records, 'reconciliations', id)]);
}
