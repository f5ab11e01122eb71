import { toDateString, toDayNumber } from '../utils/calendar';
import { sumAmounts } from './amounts';
import { getOwedAmount } from './debts';
import { listLegEntries } from './entries';
import { addYears } from './horizon';
import { projectLedger } from './ledger';
import { compilePlan } from './plan';

/** A mortgage runs for longer than the forecast's horizon, so a payoff is sought this far ahead. */
export const MAX_PAYOFF_YEARS = 50;

/**
 * @typedef {object} DebtSummary
 * @property {number} owedAmount At the end of today.
 * @property {string|null} payoffDate The first day from today on that closes with nothing owed, or
 *     null when there is none within MAX_PAYOFF_YEARS.
 * @property {number|null} paymentCount The payments after today, through `payoffDate`.
 * @property {number|null} interestAmount The interest after today, through `payoffDate`.
 * @property {import('./entries').Entry|null} nextPayment With a null `balance`.
 * @property {number[]} balances From today through MAX_PAYOFF_YEARS.
 */

/** @returns {DebtSummary} That of `debt`, the only account in the scope of `plan`. */
export function summarizeDebtPlan(plan, today) {
    const [debt] = plan.accounts;
    const todayDay = toDayNumber(today);
    const toDay = toDayNumber(addYears(today, MAX_PAYOFF_YEARS));
    const ledger = projectLedger(plan, todayDay, toDay);
    const { balances, computedPostings, debtHistories } = ledger;
    const payoffIndex = balances.findIndex((balance) => balance >= 0);
    const isPaidOff = payoffIndex !== -1;
    const isBeforePayoff = ({ day }) => day > todayDay && day <= todayDay + payoffIndex;

    const paymentLegs = plan.legs.filter(({ kind }) => kind === 'payment');
    const payments = paymentLegs
        .flatMap((leg) => computedPostings.get(leg))
        .filter(({ day }) => day > todayDay);
    const nextDay = payments.reduce((first, { day }) => Math.min(first, day), toDay);
    const charges = debtHistories.get(debt).interestCharges.filter(isBeforePayoff);
    return {
        owedAmount: getOwedAmount(balances[0]),
        payoffDate: isPaidOff ? toDateString(todayDay + payoffIndex) : null,
        paymentCount: isPaidOff ? payments.filter(isBeforePayoff).length : null,
        interestAmount: isPaidOff ? sumAmounts(charges.map(({ amount }) => amount)) : null,
        nextPayment: listLegEntries(ledger, paymentLegs, nextDay, nextDay)[0] ?? null,
        balances,
    };
}

/** @returns {DebtSummary} That of the card or loan `accountId`. */
export function summarizeDebt(records, { accountId, today }) {
    return summarizeDebtPlan(compilePlan(records, [accountId]), today);
}
