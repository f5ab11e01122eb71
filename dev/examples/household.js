import { ACCOUNT_COLORS } from '@paytide/mobile/src/constants/theme';
import { addDays } from '@paytide/mobile/src/utils/calendar';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIncomeTables,
    buildIrregularPay,
    buildRecords,
    buildSavingsGoal,
} from '@paytide/mobile/testing/recordFactories';

/** A salary and its bills, two goals, and a side business. Dates are relative to `today`. */
export function buildHousehold(today) {
    const getDate = (dayOffset) => addDays(today, dayOffset);
    const startDate = getDate(-30);
    const buildExpense = (id, name, amount, dayOffset, fields) =>
        buildExpenseTables({ id, name, amount, anchorDate: getDate(dayOffset), ...fields });

    return buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 118730, startDate }),
                buildAccount({
                    id: 'studio',
                    name: 'Studio',
                    kind: 'business',
                    colour: ACCOUNT_COLORS.teal,
                    startBalance: 326000,
                    startDate,
                    sortOrder: 1,
                }),
            ],
            savingsGoals: [
                buildSavingsGoal({
                    id: 'emergency',
                    target: 600000,
                    startAmount: 290000,
                    growthRatePct: 4,
                }),
                buildSavingsGoal({
                    id: 'trip',
                    name: 'Japan trip',
                    target: 350000,
                    startAmount: 84000,
                    targetDate: getDate(540),
                }),
            ],
            incomeSources: [
                buildIncomeSource({
                    id: 'clients',
                    accountId: 'studio',
                    name: 'Client invoices',
                    frequency: 'irregular',
                    anchorDate: startDate,
                }),
            ],
            irregularPays: [
                [-12, 140000],
                [9, 220000],
                [41, 95000],
            ].map(([dayOffset, amount]) =>
                buildIrregularPay({ incomeSourceId: 'clients', date: getDate(dayOffset), amount }),
            ),
        },
        buildIncomeTables({
            name: 'Paycheck',
            amount: 184000,
            frequency: 'biweekly',
            anchorDate: getDate(-26),
        }),
        buildExpense('rent', 'Rent', 165000, -12),
        buildExpense('phone', 'Phone', 5500, -1),
        buildExpense('electric', 'Electric', 9640, -30),
        buildExpense('car', 'Car loan', 34200, -24),
        buildExpense('streaming', 'Streaming', 1500, -22),
        buildExpense('insurance', 'Car insurance', 64000, 75, { frequency: 'yearly' }),
        buildExpense('groceries', 'Groceries', 22500, -25, { frequency: 'weekly' }),
        buildExpense('fund', 'Emergency fund', 15000, -26, {
            type: 'allocation',
            frequency: 'biweekly',
            goalId: 'emergency',
        }),
        buildExpense('travel', 'Japan trip', 12000, -10, { type: 'allocation', goalId: 'trip' }),
        buildExpense('software', 'Design software', 5900, -18, { accountId: 'studio' }),
        buildExpense('draw', 'Owner draw', 20000, 12, {
            accountId: 'studio',
            type: 'transfer',
            toAccountId: 'personal',
        }),
    );
}
