import { buildAccount, buildRecords } from '../../../../../testing/recordFactories';
import {
    listStoredRecords,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../../testing/renderApp';

/** Renders the app with one account and the tables of `parts`, and opens the list of bills. */
export async function openBills(parts, { account, settings } = {}) {
    const records = buildRecords({ accounts: [buildAccount(account)] }, ...parts);
    const { services } = await renderApp({ records, settings });
    await pressButton('Income and bills');
    await pressControl('radio', 'Bills');
    return services;
}

/** Lists the stored segments as "effectiveFrom amount". */
export async function listSegments(services) {
    const segments = await listStoredRecords(services, 'amountSegments');
    return segments.map(({ effectiveFrom, amount }) => `${effectiveFrom} ${amount}`).sort();
}
