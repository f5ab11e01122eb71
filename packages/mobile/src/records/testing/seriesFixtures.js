import {
    buildAccount,
    buildExpenseTables,
    buildOverride,
    buildRecords,
    buildSchedule,
} from '../../../testing/recordFactories';
import { listApplyToChoices, updateSeries } from '../index';
import { applyEdit, createContext } from './editHelpers';

export const TODAY = '2027-03-20';
export const ACCOUNTS = {
    accounts: [
        buildAccount({ startBalance: 5000 }),
        buildAccount({ id: 'business' }),
        buildAccount({ id: 'joint' }),
        buildAccount({ id: 'euro', currency: 'EUR' }),
    ],
};
export const PAID_RENT = ['01-01 900', '02-01 900', '03-01 900'];

/** The `schedule` of an edit: monthly on the day of `anchorDate`, unless `fields` say otherwise. */
export function buildInputSchedule(anchorDate, fields) {
    const { endDate, ...schedule } = buildSchedule({ anchorDate, ...fields });
    return schedule;
}

export const NEW_BILL = {
    id: 'gym',
    accountId: 'personal',
    type: 'bill',
    name: ' Gym ',
    amount: 40,
    schedule: buildInputSchedule('2027-03-25'),
};

/** Rent of 900 on the first of each month from January. */
export function buildRent(fields, ...parts) {
    return buildRecords(ACCOUNTS, buildExpenseTables({ amount: 900, ...fields }), ...parts);
}

export function buildMove(originalDate, newDate) {
    return { overrides: [buildOverride({ originalDate, newDate })] };
}

export function editSeries(records, input, today = TODAY) {
    return applyEdit(records, updateSeries, { id: 'rent', ...input }, today);
}

export function listChoices(records, input, today = TODAY) {
    return listApplyToChoices(records, { id: 'rent', ...input }, createContext(today));
}
