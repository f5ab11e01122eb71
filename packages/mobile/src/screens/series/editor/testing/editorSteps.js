import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
} from '../../../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../../testing/renderApp';

/** Renders the app with one account and the tables of `parts`, and opens the list `segment`. */
export async function openList(segment, parts, { account, ...options } = {}) {
    const records = buildRecords({ accounts: [buildAccount(account)] }, ...parts);
    const { services } = await renderApp({ records, ...options });
    await pressButton('Income and bills');
    await pressControl('radio', segment);
    return services;
}

/** Opens the editor of rent, which is 900.00 on the 1st from January unless `fields` differ. */
export async function openRent({ fields, parts = [], ...options } = {}) {
    const rent = buildExpenseTables({ amount: 90000, ...fields });
    const services = await openList('Bills', [rent, ...parts], options);
    await pressButton(/Rent/);
    return services;
}

/** Opens a new bill and enters Gym, 40.00 monthly from `date`. */
export async function fillNewBill({ date = '2027-01-20', parts = [], ...options } = {}) {
    const services = await openList('Bills', parts, options);
    await pressButton('Add bill');
    await fillField('Amount', '40');
    await fillField('Name', 'Gym');
    await pickDate('Next date', date);
    return services;
}

export async function chooseRepeat(name) {
    await pressButton(/^Repeats, /);
    await pressControl('radio', name);
}

export function queryButton(name) {
    return screen.queryByRole('button', { name });
}

/** Lists the stored segments as "effectiveFrom amount", and " +3%" for a yearly increase. */
export async function listSegments(services) {
    const segments = await listStoredRecords(services, 'amountSegments');
    return segments
        .map(
            ({ effectiveFrom, amount, yearlyIncreasePct }) =>
                `${effectiveFrom} ${amount}${yearlyIncreasePct ? ` +${yearlyIncreasePct}%` : ''}`,
        )
        .sort();
}
