import { ACCOUNT_COLORS } from '@paytide/mobile/src/constants/theme';
import { addDays, getDayOfMonth } from '@paytide/mobile/src/utils/calendar';
import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
} from '@paytide/mobile/testing/recordFactories';

import { buildHousehold } from './household';

/** Each `...Offset` is a number of days from today. */
const DEBTS = [
    {
        id: 'visa',
        name: 'Visa',
        type: 'card',
        colour: ACCOUNT_COLORS.violet,
        owedAmount: 420000,
        interestRatePct: 22.9,
        statementOffset: 2,
        dueOffset: 13,
        amount: 20000,
    },
    {
        id: 'amex',
        name: 'Amex',
        type: 'card',
        colour: ACCOUNT_COLORS.blue,
        owedAmount: 64250,
        interestRatePct: 0,
        statementOffset: 5,
        dueOffset: 27,
        amount: 1,
        paymentRule: 'statement',
    },
    {
        id: 'carLoan',
        name: 'Car loan',
        type: 'loan',
        colour: ACCOUNT_COLORS.orange,
        owedAmount: 1240000,
        interestRatePct: 6.4,
        statementOffset: 7,
        dueOffset: 7,
        amount: 34200,
    },
];

function buildDebtTables(debt, index, today) {
    const { id, name, type, colour, interestRatePct, amount, paymentRule = 'fixed' } = debt;
    const statementDay = getDayOfMonth(addDays(today, debt.statementOffset));
    const account = buildAccount({
        id,
        name,
        type,
        colour,
        startBalance: -debt.owedAmount,
        startDate: today,
        debtTerms: [{ effectiveFrom: today, interestRatePct, statementDay }],
        includeInCombined: false,
        sortOrder: 2 + index,
    });
    return buildRecords(
        { accounts: [account] },
        buildExpenseTables({
            id: `${id}-payment`,
            name: `${name} payment`,
            type: 'transfer',
            toAccountId: id,
            anchorDate: addDays(today, debt.dueOffset),
            amount,
            paymentRule,
        }),
    );
}

/** The household with a card that carries a balance, one that is paid in full, and a car loan. */
export function buildDebtHousehold(today) {
    const household = buildHousehold(today);
    const expenses = household.expenses
        .filter(({ id }) => id !== 'car')
        .map((expense) =>
            ['groceries', 'streaming'].includes(expense.id)
                ? { ...expense, accountId: 'amex' }
                : expense,
        );
    const amountSegments = household.amountSegments.filter(({ seriesId }) => seriesId !== 'car');
    return buildRecords(
        { ...household, expenses, amountSegments },
        ...DEBTS.map((debt, index) => buildDebtTables(debt, index, today)),
    );
}
