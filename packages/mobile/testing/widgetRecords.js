import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
} from './recordFactories';

/**
 * On Wednesday, January 13, 2027, Personal holds 500.00 and Business 2,000.00. Personal pays a bill
 * of 60.00 on Thursday and receives 800.00 on Friday.
 */
export function buildWidgetRecords({ personal, business } = {}) {
    return buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 50000, ...personal }),
                buildAccount({
                    id: 'business',
                    name: 'Business',
                    startBalance: 200000,
                    sortOrder: 1,
                    ...business,
                }),
            ],
        },
        buildIncomeTables({ amount: 80000, frequency: 'weekly', anchorDate: '2027-01-15' }),
        buildExpenseTables({ id: 'phone', name: 'Phone', amount: 6000, anchorDate: '2027-01-14' }),
    );
}

/** An edit for commitLocalChanges that sets an account's starting balance. */
export function setStartBalance(records, { id, startBalance }) {
    const account = records.accounts.find((record) => record.id === id);
    return {
        upserts: [{ table: 'accounts', record: { ...account, startBalance } }],
        deletions: [],
    };
}
