/** Turns the series of findPayeeSeries into items. `toDay` is the last day of the statement. */
import { toDateString } from '../../utils/calendar';
import { buildName, isSimilarName } from '../names';
import { describeAmounts, getRelativeChange } from './amountPattern';
import { listSlots } from './scheduleFit';

/** A series has stopped once its next payment is overdue by more. One week can be missed. */
const MAX_OVERDUE_DAY_COUNT = 9;

/** The number of latest descriptions that name a series. */
const NAMING_PAYMENT_COUNT = 12;

const MAX_SUCCESSOR_CHANGE = 0.25;

function listUnpaidSlots({ schedule, period, lastScheduledDay }, toDay) {
    const lastDay = Math.max(toDay, lastScheduledDay) + 2 * period;
    return listSlots(schedule, lastScheduledDay + 1, lastDay);
}

export function hasStopped(series, toDay) {
    return toDay - listUnpaidSlots(series, toDay)[0].day > MAX_OVERDUE_DAY_COUNT;
}

/** @returns {import('../items').Item} Without its id. */
export function toItem(series, toDay, bankWords) {
    const transactions = series.payments.map(({ transaction }) => transaction);
    const namingTransactions = transactions.slice(-NAMING_PAYMENT_COUNT);
    const nextSlot = listUnpaidSlots(series, toDay).find(({ day }) => day > toDay);
    return {
        name: buildName(
            namingTransactions.map(({ description }) => description),
            bankWords,
        ),
        ...describeAmounts(transactions.map(({ amount }) => amount)),
        schedule: { ...series.schedule, anchorDate: toDateString(nextSlot.scheduledDay) },
        transactions,
        needsDate: false,
    };
}

/** Checks whether `item` continues `stoppedItem` on another day or with another description. */
export function isSuccessor(item, stoppedItem) {
    const lastTransaction = stoppedItem.transactions[stoppedItem.transactions.length - 1];
    const isRenamed =
        item.amount === stoppedItem.amount &&
        item.schedule.anchorDate === stoppedItem.schedule.anchorDate;
    return (
        item.transactions[0].date > lastTransaction.date &&
        getRelativeChange(item.amount, stoppedItem.amount) <= MAX_SUCCESSOR_CHANGE &&
        (isRenamed || isSimilarName(item.name, stoppedItem.name))
    );
}

/** Sorts `items` with money in first and then by size, and gives them ids. */
export function sortItems(items, idPrefix) {
    const compareItems = (left, right) =>
        Math.sign(right.amount) - Math.sign(left.amount) ||
        Math.abs(right.amount) - Math.abs(left.amount);
    return [...items]
        .sort(compareItems)
        .map((item, index) => ({ id: `${idPrefix}-${index}`, ...item }));
}
