import {
    buildAccount,
    buildExpenseTables,
    buildOverride,
    buildRecords,
} from '../../../testing/recordFactories';
import { getSeriesValues, previewSeriesSave, saveSeries } from '../index';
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
export const NEW_BILL = {
    id: 'gym',
    accountId: 'personal',
    type: 'bill',
    name: ' Gym ',
    amount: 40,
    frequency: 'monthly',
    nextDate: '2027-03-25',
};

/** Rent of 900 on the first of each month from January. */
export function buildRent(fields, ...parts) {
    return buildRecords(ACCOUNTS, buildExpenseTables({ amount: 900, ...fields }), ...parts);
}

export function buildMove(originalDate, newDate) {
    return { overrides: [buildOverride({ originalDate, newDate })] };
}

function createInput(records, fields, today) {
    return { ...getSeriesValues(records, fields.id ?? 'rent', { today }), ...fields };
}

export function editSeries(records, fields, today = TODAY) {
    return applyEdit(records, saveSeries, createInput(records, fields, today), today);
}

export function previewEdit(records, fields, today = TODAY) {
    return previewSeriesSave(records, createInput(records, fields, today), createContext(today));
}
