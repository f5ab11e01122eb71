import { listSeries, listSeriesAccountIds } from '../forecast';
import { pickFields } from '../utils/collections';
import { EditError } from './EditError';

const NOT_FOUND_CODES = {
    accounts: 'accountNotFound',
    savingsGoals: 'goalNotFound',
    reconciliations: 'reconciliationNotFound',
    scenarios: 'scenarioNotFound',
};

export function findRecord(records, table, id) {
    return records[table].find((record) => record.id === id);
}

/** Returns the record of `table` with `id`, or throws that table's not-found EditError. */
export function requireRecord(records, table, id) {
    const record = findRecord(records, table, id);
    if (!record) {
        throw new EditError(NOT_FOUND_CODES[table], { id });
    }
    return record;
}

/**
 * Returns the record that a save of `input` updates, or undefined when the save creates one.
 * With `input.isExisting`, a record that was deleted while its editor was open is an error.
 */
export function findEditedRecord(records, table, { id, isExisting }) {
    return isExisting ? requireRecord(records, table, id) : findRecord(records, table, id);
}

export function findSeries(records, seriesId) {
    return listSeries(records).find(({ id }) => id === seriesId);
}

/** Lists the series of an account, including the transfers into it. */
export function listAccountSeries(records, accountId) {
    return listSeries(records).filter((series) => listSeriesAccountIds(series).includes(accountId));
}

/** Lists the goals that have not been closed. */
export function listOpenGoals(records) {
    return records.savingsGoals.filter(({ closedDate }) => closedDate === null);
}

/** @throws {EditError} goalNotFound, also for a closed goal. */
export function requireOpenGoal(records, id) {
    return requireRecord({ savingsGoals: listOpenGoals(records) }, 'savingsGoals', id);
}

/** Returns those of `fields` that `input` gives a value, which are the ones the user changed. */
export function pickChangedFields(input, fields) {
    return pickFields(
        input,
        fields.filter((field) => input[field] !== undefined),
    );
}

/** Checks whether a series is irregular income that can take pay after `today`. */
export function isOpenIrregular({ frequency, endDate }, today) {
    return frequency === 'irregular' && (endDate === null || endDate > today);
}
