import { toDateString, toDayNumber } from '../../utils/calendar';
import { groupByField } from '../../utils/collections';
import { buildName, isSimilarName, listPayeeWords } from '../names';
import { checkCancellation, createSubtask, visitInChunks } from '../progress';
import { countValues } from '../statistics';
import { memoize } from '../text';
import { describeAmounts, getRelativeChange } from './amountPattern';
import { createSpendingMeter } from './everydaySpending';
import { findPayeeSeries } from './payeeSeries';
import { listSlots } from './scheduleFit';

/** A series has stopped once its next payment is this many days overdue. One week can be missed. */
const MAX_OVERDUE_DAY_COUNT = 9;

/** The number of latest descriptions that name a series. */
const NAMING_PAYMENT_COUNT = 12;

const MAX_SUCCESSOR_CHANGE = 0.25;

/**
 * Returns a payment for each transaction that moves money by `toDay`, oldest first. Its `payeeKey`
 * has the words of its description that occur again, and its `broadKey` only the first of them.
 */
async function listPayments(transactions, toDay, task) {
    const getDay = memoize(toDayNumber);
    const getWords = memoize(listPayeeWords);
    const payments = [];
    const wordCounts = new Map();
    await visitInChunks(transactions, task, (transaction) => {
        const { amount } = transaction;
        const day = getDay(transaction.date);
        if (amount !== 0 && day <= toDay) {
            // References differ in their digits only, so this makes most descriptions repeat.
            const words = getWords(transaction.description.replace(/\d/g, '0'));
            words.forEach((word) => wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1));
            payments.push({ day, amount, transaction, words, payeeKey: '', broadKey: '' });
        }
    });
    const getKeys = memoize((words) => {
        const repeatedWords = words.filter((word) => wordCounts.get(word) > 1);
        const keyWords = repeatedWords.length > 0 ? repeatedWords : words;
        return [keyWords.join(' '), keyWords[0] ?? ''];
    });
    payments.forEach((payment) => {
        const sign = payment.amount > 0 ? '+' : '-';
        const [payeeKey, broadKey] = getKeys(payment.words);
        payment.payeeKey = sign + payeeKey;
        payment.broadKey = sign + broadKey;
    });
    return payments.sort((left, right) => left.day - right.day);
}

function listSlotsAfter({ schedule, period, lastScheduledDay }, toDay) {
    return listSlots(
        schedule,
        lastScheduledDay + 1,
        Math.max(toDay, lastScheduledDay) + 2 * period,
    );
}

function hasStopped(series, toDay) {
    return toDay - listSlotsAfter(series, toDay)[0].day > MAX_OVERDUE_DAY_COUNT;
}

function toItem(series, toDay) {
    const transactions = series.payments.map(({ transaction }) => transaction);
    const descriptions = transactions
        .slice(-NAMING_PAYMENT_COUNT)
        .map(({ description }) => description);
    const wordCounts = countValues(
        descriptions.flatMap((text) => [...new Set(listPayeeWords(text))]),
    );
    const commonWords = [...wordCounts.keys()].filter(
        (word) => wordCounts.get(word) > descriptions.length / 2,
    );
    const nextSlot = listSlotsAfter(series, toDay).find(({ day }) => day > toDay);
    return {
        name: buildName(descriptions, new Set(commonWords)),
        ...describeAmounts(transactions.map(({ amount }) => amount)),
        schedule: { ...series.schedule, anchorDate: toDateString(nextSlot.scheduledDay) },
        transactions,
        needsDate: false,
    };
}

/** Checks whether `item` continues `stoppedItem` on another day or with another description. */
function isSuccessor(item, stoppedItem) {
    return (
        item.amount * stoppedItem.amount > 0 &&
        getRelativeChange(item.amount, stoppedItem.amount) <= MAX_SUCCESSOR_CHANGE &&
        item.transactions[0].date >
            stoppedItem.transactions[stoppedItem.transactions.length - 1].date &&
        isSimilarName(item.name, stoppedItem.name)
    );
}

function sortItems(items, idPrefix) {
    return [...items]
        .sort(
            (left, right) =>
                Math.sign(right.amount) - Math.sign(left.amount) ||
                Math.abs(right.amount) - Math.abs(left.amount),
        )
        .map((item, index) => ({ id: `${idPrefix}-${index}`, ...item }));
}

/**
 * Finds what repeats in `transactions`, as of `toDate`.
 *
 * @returns {Promise<{series: Item[], candidates: Item[], stoppedSeries: Item[], weeklySpending: number}>}
 *     `weeklySpending` is positive and includes `candidates`, each of which has its part of it as
 *     `weeklySpendingShare`.
 */
export async function analyzeTransactions(transactions, { toDate, onProgress, signal }) {
    const task = { onProgress, signal };
    checkCancellation(task);
    const toDay = toDayNumber(toDate);
    const payments = await listPayments(transactions, toDay, createSubtask(task, 0, 0.3));
    const range = { fromDay: payments[0]?.day ?? toDay, toDay };
    let freePayments = payments;

    /** Removes from `freePayments` the series of each group by `key` that `isAccepted`. */
    async function extractSeries({ key, grade, isAccepted = () => true }, subtask) {
        const groups = [...groupByField(freePayments, key).values()].filter(
            ({ length }) => length > 1,
        );
        const seriesList = [];
        const visitGroup = (group) =>
            seriesList.push(...findPayeeSeries(group, range, grade).filter(isAccepted));
        await visitInChunks(groups, subtask, visitGroup, ({ length }) => length);
        const usedPayments = new Set(seriesList.flatMap((series) => series.payments));
        freePayments = freePayments.filter((payment) => !usedPayments.has(payment));
        return seriesList;
    }

    // A series that seems to have stopped can continue under a changed description.
    const isActive = (series) => !hasStopped(series, toDay);
    const strongSeries = [
        ...(await extractSeries(
            { key: 'payeeKey', grade: 'strong', isAccepted: isActive },
            createSubtask(task, 0.3, 0.6),
        )),
        ...(await extractSeries(
            { key: 'broadKey', grade: 'strong' },
            createSubtask(task, 0.6, 0.8),
        )),
    ];
    const otherSeries = await extractSeries(
        {
            key: 'payeeKey',
            grade: 'weak',
            isAccepted: (series) => series.grade === 'strong' || isActive(series),
        },
        createSubtask(task, 0.8, 1),
    );
    const weakSeries = otherSeries.filter(({ grade }) => grade === 'weak');
    const allStrongSeries = [
        ...strongSeries,
        ...otherSeries.filter(({ grade }) => grade === 'strong'),
    ];

    const spendingPayments = [...freePayments, ...weakSeries.flatMap((series) => series.payments)];
    const measureSpending = createSpendingMeter(spendingPayments, range);
    const items = allStrongSeries.filter(isActive).map((series) => toItem(series, toDay));
    const candidates = weakSeries.map((series) => ({
        ...toItem(series, toDay),
        weeklySpendingShare: measureSpending(series.payments),
    }));
    const stoppedItems = allStrongSeries
        .filter((series) => !isActive(series))
        .map((series) => toItem(series, toDay))
        .filter(
            (stoppedItem) =>
                ![...items, ...candidates].some((item) => isSuccessor(item, stoppedItem)),
        );
    onProgress?.(1);
    return {
        series: sortItems(items, 'series'),
        candidates: sortItems(candidates, 'candidate'),
        stoppedSeries: sortItems(stoppedItems, 'stopped'),
        weeklySpending: measureSpending(spendingPayments),
    };
}

/** Returns only the series that are certain enough to be ticked. */
export async function findRecurringSeries(transactions, options) {
    return (await analyzeTransactions(transactions, options)).series;
}
