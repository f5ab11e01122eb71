/** Cards and loans: their interest, and the amounts of the payments into them. */
import { getMonthStartDay, toDayNumber, toMonthNumber } from '../utils/calendar';
import { groupByField, mergeLists } from '../utils/collections';
import { addAmounts } from './amounts';
import { visitAddedAmounts } from './computedPostings';
import { getPostingKey, listPostings, listSortedPostings } from './postings';
import { findOverride } from './traversal';

/**
 * @typedef {object} DebtHistory
 * @property {{day: number, amount: number}[]} interestCharges Those that are not zero, ascending.
 * @property {Map<string, Payment[]>} payments By getPaymentId. Overlapping schedules can repeat one.
 *
 * @typedef {object} Payment
 * @property {number} amount
 * @property {number|null} statementDay For an amount that is forecast from a statement, its day.
 */

/** The yearly rate is a percentage, and a twelfth of it is charged on each statement. */
const RATE_DIVISOR = 1200;

export const getOwedAmount = (balance) => Math.max(0, -balance);

/** Checks whether `entry` pays a statement whose day has not passed, so that it can still change. */
export function isEstimate({ statementDate }, today) {
    return statementDate !== null && statementDate >= today;
}

export function getPaymentId(key, dueDay) {
    return `${key} ${dueDay}`;
}

const getPostingId = (posting) => getPaymentId(getPostingKey(posting), posting.occurrence.day);

/** Lists `{day, interestRatePct}` for each statement date through `toDay`, ascending. */
function listStatements({ start }, toDay) {
    const termsList = start.record.debtTerms;
    return termsList.flatMap(({ effectiveFrom, statementDay, interestRatePct }, index) => {
        const nextTerms = termsList[index + 1];
        const firstDay = Math.max(
            start.day + 1,
            index === 0 ? -Infinity : toDayNumber(effectiveFrom),
        );
        const lastDay = Math.min(
            toDay,
            nextTerms ? toDayNumber(nextTerms.effectiveFrom) - 1 : Infinity,
        );
        const statements = [];
        for (let month = toMonthNumber(firstDay); getMonthStartDay(month) <= lastDay; month += 1) {
            const day = Math.min(
                getMonthStartDay(month) + statementDay - 1,
                getMonthStartDay(month + 1) - 1,
            );
            if (day >= firstDay && day <= lastDay) {
                statements.push({ day, interestRatePct });
            }
        }
        return statements;
    });
}

/** An overridden amount is paid as it is. Any other is capped at what is owed. */
function computePayment({ leg, occurrence }, owedAmount, statement) {
    if (findOverride(leg.series, occurrence)?.newAmount) {
        return { amount: occurrence.amount, statementDay: null };
    }
    return leg.links.paymentRule === 'statement'
        ? { amount: Math.min(statement.unpaidAmount, owedAmount), statementDay: statement.day }
        : { amount: Math.min(occurrence.amount, owedAmount), statementDay: null };
}

/**
 * Runs a card or loan from its start through `toDay`. A day runs interest, the stated balance,
 * everything but payments, the payments, and then the new statement.
 *
 * @param {import('./accounts').Account} account
 * @param {import('./plan').Leg[]} legs All legs in `account`.
 * @param {import('./computedPostings').ComputedPostings} goalBills
 * @returns {DebtHistory}
 */
function replayDebt(account, legs, goalBills, toDay) {
    const fromDay = account.start.day;
    const changes = new Float64Array(Math.max(toDay - fromDay + 1, 0));
    const isPayment = ({ debt, isCredit }) => debt === account && isCredit;
    legs.filter((leg) => !isPayment(leg)).forEach((leg) => {
        const sign = leg.isCredit ? 1 : -1;
        visitAddedAmounts(leg, goalBills, fromDay, toDay, (day, amount) => {
            changes[day - fromDay] += sign * amount;
        });
    });
    const postings = listSortedPostings(legs.filter(isPayment), fromDay, toDay);
    const postingsByDay = groupByField(postings, 'day');
    const rates = new Map(
        listStatements(account, toDay).map(({ day, interestRatePct }) => [day, interestRatePct]),
    );
    const eventDays = mergeLists(
        [rates, postingsByDay, account.statedBalances].map((byDay) => Array.from(byDay.keys())),
        (left, right) => left - right,
    );

    const history = { interestCharges: [], payments: new Map() };
    let { balance } = account.start;
    let statement = { day: null, unpaidAmount: getOwedAmount(balance) };
    let nextDay = fromDay;
    Array.from(new Set(eventDays))
        .filter((day) => day <= toDay)
        .forEach((day) => {
            for (; nextDay < day; nextDay += 1) {
                balance += changes[nextDay - fromDay];
            }
            nextDay = day + 1;
            const interest = Math.round(
                (getOwedAmount(balance) * (rates.get(day) ?? 0)) / RATE_DIVISOR,
            );
            if (interest > 0) {
                history.interestCharges.push({ day, amount: interest });
            }
            balance = account.statedBalances.get(day)?.balance ?? addAmounts(balance, -interest);
            balance = addAmounts(balance, changes[day - fromDay]);
            postingsByDay.get(day)?.forEach((posting) => {
                const payment = computePayment(posting, getOwedAmount(balance), statement);
                const id = getPostingId(posting);
                history.payments.set(id, (history.payments.get(id) ?? []).concat(payment));
                balance = posting.isIncluded ? balance : addAmounts(balance, payment.amount);
                statement.unpaidAmount = Math.max(statement.unpaidAmount - payment.amount, 0);
            });
            if (rates.has(day)) {
                statement = { day, unpaidAmount: getOwedAmount(balance) };
            }
        });
    return history;
}

/** Each side can list a payment as early or late, so its amount can be decided after `toDay`. */
export function findLastDebtDay(plan, toDay) {
    const markedDays = plan.legs
        .filter(({ debt }) => debt !== null)
        .flatMap(({ debt, markedPostings }) => [
            debt.latestDay,
            ...markedPostings.map(({ occurrence }) => occurrence.day),
        ]);
    return Math.max(toDay, ...markedDays);
}

/** @returns {Map<import('./accounts').Account, DebtHistory>} For each of `plan.debts`. */
export function replayDebts(plan, goalBills, toDay) {
    const legsByAccount = groupByField(plan.legs.concat(plan.outsideLegs), 'account');
    return new Map(
        plan.debts.map((debt) => [
            debt,
            replayDebt(debt, legsByAccount.get(debt) ?? [], goalBills, toDay),
        ]),
    );
}

/**
 * Lists the postings of one side of a payment with the amounts of `history`, without those of zero.
 * Before the debt starts, a payment is an ordinary transfer.
 */
export function listPaymentPostings(leg, history, toDay) {
    const idCounts = new Map();
    return listPostings(leg, leg.account.start.day, toDay)
        .map((posting) => {
            const id = getPostingId(posting);
            const idCount = idCounts.get(id) ?? 0;
            idCounts.set(id, idCount + 1);
            const payment = history.payments.get(id)?.[idCount];
            if (payment) {
                posting.amount = payment.amount;
                posting.statementDay = payment.statementDay;
                posting.occurrence = { ...posting.occurrence, amount: payment.amount };
            }
            return posting;
        })
        .filter(({ amount }) => amount > 0);
}
