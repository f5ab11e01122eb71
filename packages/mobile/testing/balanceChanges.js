import { projectDailyBalances } from '../src/forecast';
import { addDays } from '../src/utils/calendar';

/** Returns the balance on `fromDate` and on each later date on which it changes, keyed by date. */
export function projectBalanceChanges(records, fromDate, toDate, accountIds = ['personal']) {
    const balances = projectDailyBalances(records, { accountIds, fromDate, toDate });
    return Object.fromEntries(
        balances
            .map((balance, index) => [addDays(fromDate, index), balance])
            .filter(([, balance], index) => balance !== balances[index - 1]),
    );
}
