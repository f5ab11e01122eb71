import { toDayNumber } from '../utils/calendar';
import { isDebtAccount } from './accounts';
import { getPaymentId } from './debts';
import { compilePlan } from './plan';
import { settlePlan } from './settlement';

/** A replay goes this much further than the query that causes it, to serve the next queries too. */
const MIN_LOOKAHEAD_DAY_COUNT = 400;

/** Returns the queries of card and loan payments that the edits and the lists need. */
export function createPaymentReader(records) {
    const debtsById = new Map(
        records.accounts.filter(isDebtAccount).map((account) => [account.id, account]),
    );
    const replaysById = new Map();

    function getPayments(debtId, day) {
        if (!(replaysById.get(debtId)?.toDay >= day)) {
            const plan = compilePlan(records, [debtId]);
            const [debt] = plan.accounts;
            const toDay = day + Math.max(day - debt.start.day, MIN_LOOKAHEAD_DAY_COUNT);
            const { payments } = settlePlan(plan, toDay).debtHistories.get(debt);
            replaysById.set(debtId, { toDay, payments });
        }
        return replaysById.get(debtId).payments;
    }

    /** Returns the card or loan that `links` pay into, if they do. */
    function findDebt({ toAccountId }) {
        return debtsById.get(toAccountId);
    }

    return {
        findDebt,

        /** Returns the amount that a SeriesOccurrence moves. That of a payment can be zero. */
        getAmount({ key, date, amount, links }) {
            const debt = findDebt(links);
            const day = toDayNumber(date);
            const payments = debt && getPayments(debt.id, day).get(getPaymentId(key, day));
            return payments?.[0].amount ?? amount;
        },
    };
}
