/**
 * Finds the series among one payee's payments, which are `{day, amount}`, oldest first. A "seed" is
 * a subset that could be one series: the payments of one amount, of similar amounts, or all.
 */
import { groupByField } from '../../utils/collections';
import { countValues, findBest } from '../statistics';
import { getRelativeChange, getVolatility } from './amountPattern';
import { fitSchedule, listSlots } from './scheduleFit';

/** Sorted amounts belong to one cluster until the next differs by more than this. */
const MAX_CLUSTER_STEP = 0.15;

const STRONG_FIT = { minFilledShare: 0.75, maxStrayShare: 0.25, maxMeanDayError: 1.5 };
const WEAK_FIT = { minFilledShare: 0.6, maxStrayShare: 0.34, maxMeanDayError: 3 };

/** The largest volatility of a series that is ticked. Pay varies more than a bill does. */
const MAX_VOLATILITY = { moneyIn: 0.3, moneyOut: 0.2 };

/** Past this chance that some other payment falls on a slot, a payee is a shop. */
const MAX_CHANCE_OF_MATCH = 0.35;

/** Payments that are this many days apart or fewer can be a shopping habit. */
const MAX_HABIT_PERIOD = 15;

function listAmountClusters(payments) {
    const clusters = [];
    [...payments]
        .sort((left, right) => left.amount - right.amount)
        .forEach((payment, index, sorted) => {
            const step =
                index === 0 ? 1 : getRelativeChange(payment.amount, sorted[index - 1].amount);
            if (step > MAX_CLUSTER_STEP) {
                clusters.push([]);
            }
            clusters[clusters.length - 1].push(payment);
        });
    return clusters.map((cluster) => cluster.sort((left, right) => left.day - right.day));
}

/** Each function lists seeds. Equal amounts come first, since they tell two subscriptions apart. */
const SEED_LISTERS = [
    (payments) => [...groupByField(payments, 'amount').values()].filter(({ length }) => length > 2),
    listAmountClusters,
    (payments) => [payments],
];

function meetsLimits(fit, { minFilledShare, maxStrayShare, maxMeanDayError }) {
    return (
        fit.filledShare >= minFilledShare &&
        fit.strayShare <= maxStrayShare &&
        fit.meanDayError <= maxMeanDayError
    );
}

/** Returns a function from a slot to those of `payments` that are within `tolerance` days. */
function createSlotLookup(payments, tolerance) {
    const paymentsByDay = groupByField(payments, 'day');
    const offsets = Array.from({ length: 2 * tolerance + 1 }, (_, index) => index - tolerance);
    return ({ day }) => offsets.flatMap((offset) => paymentsByDay.get(day + offset) ?? []);
}

/** Lists the payments outside `seed` that can be the same series at another price. */
function listOtherPrices(seed, payments) {
    const seedPayments = new Set(seed);
    const others = payments.filter((payment) => !seedPayments.has(payment));
    const concurrentCounts = countValues(
        others
            .filter(({ day }) => day >= seed[0].day && day <= seed[seed.length - 1].day)
            .map(({ amount }) => amount),
    );
    return others.filter(({ amount }) => (concurrentCounts.get(amount) ?? 0) < 2);
}

/** Returns `{slot, payment}` for each slot that `seed`, or else one of `others`, has a payment for. */
function fillSlots(slots, { tolerance }, seed, others) {
    const findInSeed = createSlotLookup(seed, tolerance);
    const findInOthers = createSlotLookup(others, tolerance);
    const usedPayments = new Set();
    let { amount } = seed[0];
    return slots.flatMap((slot) => {
        const seedMatches = findInSeed(slot);
        const payment = findBest(
            (seedMatches.length > 0 ? seedMatches : findInOthers(slot)).filter(
                (match) => !usedPayments.has(match),
            ),
            (match) =>
                -getRelativeChange(match.amount, amount) - Math.abs(match.day - slot.day) / 100,
        );
        if (!payment) {
            return [];
        }
        usedPayments.add(payment);
        amount = payment.amount;
        return [{ slot, payment }];
    });
}

/** Returns 'strong', 'weak', or null when `amounts` on the schedule of `fit` are not a series. */
function gradeSeries(fit, amounts, { isShop, isAlone }) {
    const volatility = getVolatility(amounts);
    const isSteady = volatility <= MAX_VOLATILITY[amounts[0] > 0 ? 'moneyIn' : 'moneyOut'];
    const isFrequent = fit.period <= MAX_HABIT_PERIOD;
    if (amounts.length === 2) {
        if (isFrequent || isShop || !isSteady) {
            return null;
        }
        return isAlone && volatility === 0 && meetsLimits(fit, STRONG_FIT) ? 'strong' : 'weak';
    }
    const minCount =
        3 + Number(isShop || (isFrequent && volatility > 0)) + Number(isShop && volatility > 0);
    if (isSteady && amounts.length >= minCount && meetsLimits(fit, STRONG_FIT)) {
        return 'strong';
    }
    const isShopping = amounts[0] < 0 && volatility > 0 && (isShop || isFrequent);
    return isShopping ? null : 'weak';
}

function matchSeed(seed, payments, { fromDay, toDay }) {
    const startDay = fromDay - 366;
    const fit = fitSchedule(
        seed.map(({ day }) => day),
        startDay,
    );
    if (!fit || !meetsLimits(fit, WEAK_FIT)) {
        return null;
    }
    const slots = listSlots(fit.schedule, fromDay - fit.tolerance - 2, toDay + fit.tolerance + 2);
    const others = listOtherPrices(seed, payments);
    const extendedMatches = fillSlots(slots, fit, seed, others);
    const strayCount = seed.length + others.length - extendedMatches.length;
    const chanceOfMatch = (strayCount * (2 * fit.tolerance + 1)) / (toDay - fromDay + 1);
    const isShop = chanceOfMatch > MAX_CHANCE_OF_MATCH;
    const matches = isShop ? fillSlots(slots, fit, seed, []) : extendedMatches;
    const amounts = matches.map(({ payment }) => payment.amount);
    const grade =
        matches.length > 1 && gradeSeries(fit, amounts, { isShop, isAlone: strayCount === 0 });
    return grade
        ? {
              grade,
              schedule: fit.schedule,
              period: fit.period,
              payments: matches.map(({ payment }) => payment),
              lastScheduledDay: matches[matches.length - 1].slot.scheduledDay,
          }
        : null;
}

/**
 * Lists `{grade, schedule, period, payments, lastScheduledDay}` for the series of `grade` or better
 * among one payee's `payments`. No payment is in two series.
 *
 * @param {{fromDay: number, toDay: number}} range The period of the statement.
 */
export function findPayeeSeries(payments, range, grade) {
    const seriesList = [];
    let freePayments = payments;
    const usedPayments = new Set();
    const extractSeries = (seed) => {
        const freeSeed = seed.filter((payment) => !usedPayments.has(payment));
        const series = freeSeed.length > 1 && matchSeed(freeSeed, freePayments, range);
        if (series && (series.grade === 'strong' || grade === 'weak')) {
            seriesList.push(series);
            series.payments.forEach((payment) => usedPayments.add(payment));
            freePayments = freePayments.filter((payment) => !usedPayments.has(payment));
            // Two series can share an amount and a day.
            extractSeries(freeSeed);
        }
    };
    SEED_LISTERS.forEach((listSeeds) =>
        listSeeds(freePayments)
            .sort((left, right) => right.length - left.length)
            .forEach(extractSeries),
    );
    return seriesList;
}
