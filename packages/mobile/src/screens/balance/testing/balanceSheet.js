import { jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
} from '../../../../testing/recordFactories';
import { fillField, pressButton, renderApp } from '../../../../testing/renderApp';

/** A monthly bill whose id is its name. */
export function buildBill(name, amount, anchorDate, fields) {
    return buildExpenseTables({ id: name, name, amount, anchorDate, ...fields });
}

/** Renders January 13, 2027. Unless `tables` has accounts, one holds 500.00 from January 1. */
export function renderPlan(...tables) {
    const records = buildRecords(...tables);
    const accounts =
        records.accounts.length > 0 ? records.accounts : [buildAccount({ startBalance: 50000 })];
    return renderApp({ records: { ...records, accounts } });
}

export async function openSheet(...tables) {
    const app = await renderPlan(...tables);
    await pressButton('Update balance');
    return app;
}

export function typeBalance(text) {
    return fillField('What your bank shows now', text);
}

/** Finds the checkbox whose label starts with `text`. */
export function getCheckbox(text) {
    return screen.getByRole('checkbox', { name: new RegExp(`^${text}`) });
}

export function passMidnight({ clock }) {
    clock.setLocalTime('2027-01-14T00:01');
    return act(() => jest.advanceTimersByTimeAsync(5000));
}
