/**
 * Finds the series among one payee's payments, which are `{day, amount}`, oldest first. A "seed" is
 * a subset that could be one series: the payments of one amount, of similar amounts, or all.
 */
import { groupByField } from '../../utils/collections';
import { countValues, findBest } from '../statistics';
import { getRelativeChange } from './amountPattern';
import { fitSchedule, listSlots, measureFit } from './scheduleFit';
import { gradeSeries, isPlausibleFit } from './seriesGrade';

/** Sorted amounts belong to one cluster until the next differs by more than this. */
const MAX_CLUSTER_STEP = 0.15;

/** Past this chance that some other payment falls on a slot, a payee is a shop. */
const MAX_CHANCE_OF_MATCH = 0.35;

/** Among more payments than this, some two are a month apart by chance. */
const MAX_PAIRED_PAYMENT_COUNT = 5;

/** A schedule starts this many days before the statement, so that it has a slot for any payment. */
const LEAD_DAY_COUNT = 366;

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

/** Drops the `matches` that a long gap separates from those of `seed`. */
function trimMatches(matches, seed, period) {
    const isInSeed = matches.map(({ payment }) => seed.includes(payment));
    const isAdjacent = (index) =>
        matches[index + 1].slot.day - matches[index].slot.day < 2.5 * period;
    let firstIndex = isInSeed.indexOf(true);
    let lastIndex = isInSeed.lastIndexOf(true);
    while (firstIndex > 0 && isAdjacent(firstIndex - 1)) {
        firstIndex -= 1;
    }
    while (lastIndex < matches.length - 1 && isAdjacent(lastIndex)) {
        lastIndex += 1;
    }
    return matches.slice(firstIndex, lastIndex + 1);
}

function listDays(payments) {
    return payments.map(({ day }) => day);
}

/** Returns the series that `seed` is part of, or null. */
function matchSeed(seed, payments, { fromDay, toDay }) {
    const seedFit = fitSchedule(listDays(seed), fromDay - LEAD_DAY_COUNT);
    if (!seedFit || !isPlausibleFit(seedFit)) {
        return null;
    }
    const { schedule, period, tolerance } = seedFit;
    const slots = listSlots(schedule, fromDay - period, toDay + period);
    const others = listOtherPrices(seed, payments);
    const extendedMatches = trimMatches(fillSlots(slots, seedFit, seed, others), seed, period);
    const strayCount = seed.length + others.length - extendedMatches.length;
    const otherCount = payments.length - extendedMatches.length;
    const isShop = (otherCount * (2 * tolerance + 1)) / (toDay - fromDay + 1) > MAX_CHANCE_OF_MATCH;
    const matches = isShop ? fillSlots(slots, seedFit, seed, []) : extendedMatches;
    const seriesPayments = matches.map(({ payment }) => payment);
    const grade = gradeSeries(
        { ...measureFit(seedFit, listDays(seriesPayments)), strayShare: seedFit.strayShare },
        seriesPayments.map(({ amount }) => amount),
        { isShop, strayCount },
    );
    const lastScheduledDay = matches[matches.length - 1].slot.scheduledDay;
    return grade && { grade, schedule, period, payments: seriesPayments, lastScheduledDay };
}

/**
 * Lists `{grade, schedule, period, payments, lastScheduledDay}` for the series of `minGrade` or better
 * among one payee's `payments`. No payment is in two series.
 *
 * @param {{fromDay: number, toDay: number}} range The period of the statement.
 */
export function findPayeeSeries(payments, range, minGrade) {
    const seriesList = [];
    let freePayments = payments;
    const usedPayments = new Set();
    const extractSeries = (seed) => {
        const freeSeed = seed.filter((payment) => !usedPayments.has(payment));
        const minLength = freePayments.length > MAX_PAIRED_PAYMENT_COUNT ? 3 : 2;
        const series = freeSeed.length >= minLength && matchSeed(freeSeed, freePayments, range);
        if (series && (series.grade === 'strong' || minGrade === 'weak')) {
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
