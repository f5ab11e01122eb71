import { buildAccount, buildExpenseTables, buildRecords } from './recordFactories';

const PERSONAL = { accounts: [buildAccount({ startBalance: 300000 })] };

function buildDebtTables(account, { interestRatePct, statementDay }, payment) {
    const debtTerms = [{ effectiveFrom: '2027-01-01', interestRatePct, statementDay }];
    const fields = { id: account.type, debtTerms, includeInCombined: false, sortOrder: 1 };
    return buildRecords(
        PERSONAL,
        { accounts: [buildAccount({ ...fields, ...account })] },
        buildExpenseTables({
            id: 'payment',
            name: `${account.name} payment`,
            type: 'transfer',
            toAccountId: account.type,
            ...payment,
        }),
    );
}

/** $1,000 at 12%, paid with $300 on the 1st from February. The fourth payment is $122.48. */
export const LOAN_RECORDS = buildDebtTables(
    { type: 'loan', name: 'Car loan', startBalance: -100000 },
    { interestRatePct: 12, statementDay: 1 },
    { anchorDate: '2027-02-01', amount: 30000 },
);

/** Paid in full on the 9th, with a statement on the 15th. It owes $500, and $80 more each 10th. */
export const CARD_RECORDS = buildRecords(
    buildDebtTables(
        { type: 'card', name: 'Visa', startBalance: -50000 },
        { interestRatePct: 0, statementDay: 15 },
        { anchorDate: '2027-02-09', amount: 1, paymentRule: 'statement' },
    ),
    buildExpenseTables({
        id: 'gym',
        name: 'Gym',
        accountId: 'card',
        anchorDate: '2027-01-10',
        amount: 8000,
    }),
);
