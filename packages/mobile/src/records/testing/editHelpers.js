import { expect } from '@jest/globals';

import { listSeriesOccurrences, projectDailyBalances } from '../../forecast';
import { applyChangeSet } from '../changeSet';
import { saveReconciliation } from '../reconciliationEdits';
import { RECORD_SCHEMAS } from '../schemas';

let idCount = 0;

export function createContext(today) {
    const createId = () => {
        idCount += 1;
        return `id-${idCount}`;
    };
    return { today, now: 1000, createId };
}

/** Runs `edit` on `today`, validates each written record, and returns the resulting records. */
export function applyEdit(records, edit, input, today) {
    const { upserts, deletions } = edit(records, input, createContext(today));
    const validatedUpserts = upserts.map(({ table, record }) => {
        const stampedRecord = { ...record, updatedAt: 1 };
        expect(RECORD_SCHEMAS[table].parse(stampedRecord)).toEqual(stampedRecord);
        return { table, record: stampedRecord };
    });
    return applyChangeSet(records, { upserts: validatedUpserts, deletions });
}

/** Returns the code of the EditError that `edit` throws, or null when it succeeds. */
export function getErrorCode(records, edit, input, today) {
    try {
        edit(records, input, createContext(today));
        return null;
    } catch (error) {
        if (error.name !== 'EditError') {
            throw error;
        }
        return error.code;
    }
}

export function getBalance(records, date, accountId = 'personal') {
    const query = { accountIds: [accountId], fromDate: date, toDate: date };
    return projectDailyBalances(records, query)[0];
}

/** Saves a balance update of the account 'personal', or of `input.accountId`. */
export function updateBalance(records, today, reportedBalance, input) {
    const fullInput = { accountId: 'personal', reportedBalance, ...input };
    return applyEdit(records, saveReconciliation, fullInput, today);
}

/** Lists the unskipped occurrences of a series in 2027 up to `toDate`, as "MM-DD amount". */
export function listPayments(records, seriesId, toDate) {
    return listSeriesOccurrences(records, seriesId, { fromDate: '2027-01-01', toDate })
        .filter(({ isSkipped }) => !isSkipped)
        .map(({ date, amount }) => `${date.slice(5)} ${amount}`);
}
