import { toDayNumber } from '../../utils/calendar';
import { groupByField } from '../../utils/collections';
import { checkCancellation, createSubtask, visitInChunks } from '../progress';
import { sumNumbers } from '../statistics';
import { hasVariableAmounts } from './amountPattern';
import { excludeOneOffs, measureWeeklySpending } from './everydaySpending';
import { findPayeeSeries } from './payeeSeries';
import { listPayments } from './payments';
import { hasStopped, isSuccessor, sortItems, toItem } from './seriesItems';

/** Variable income below this share of all income, such as interest, is not one to plan with. */
const MIN_VARIABLE_INCOME_SHARE = 0.05;

/**
 * Each pass searches the payments that the earlier ones left. The first leaves a short or stopped
 * series, since the second can find that it is part of one whose description changed.
 */
const PASSES = [
    {
        key: 'payeeKey',
        minGrade: 'strong',
        isKept: ({ isStopped, payments }) => !isStopped && payments.length > 2,
    },
    { key: 'broadKey', minGrade: 'strong', isKept: () => true },
    { key: 'payeeKey', minGrade: 'weak', isKept: () => true },
];

function excludePayments(payments, seriesList) {
    const seriesPayments = new Set(seriesList.flatMap((series) => series.payments));
    return payments.filter((payment) => !seriesPayments.has(payment));
}

async function findAllSeries(payments, range, task) {
    const seriesList = [];
    for (const [index, { key, minGrade, isKept }] of PASSES.entries()) {
        const groups = [...groupByField(excludePayments(payments, seriesList), key).values()];
        const searchGroup = (group) =>
            findPayeeSeries(group, range, minGrade)
                .map((series) => ({ ...series, isStopped: hasStopped(series, range.toDay) }))
                .filter(isKept)
                .forEach((series) => seriesList.push(series));
        await visitInChunks(
            groups.filter(({ length }) => length > 1),
            createSubtask(task, index / PASSES.length, (index + 1) / PASSES.length),
            searchGroup,
            ({ length }) => length,
        );
    }
    return seriesList;
}

function isMinorIncome(series, incomePayments) {
    const amounts = series.payments.map(({ amount }) => amount);
    if (amounts[0] < 0 || !hasVariableAmounts(amounts)) {
        return false;
    }
    const concurrentPayments = incomePayments.filter(({ day }) => day >= series.payments[0].day);
    const totalIncome = sumNumbers(concurrentPayments.map(({ amount }) => amount));
    return sumNumbers(amounts) < MIN_VARIABLE_INCOME_SHARE * totalIncome;
}

/**
 * Finds what repeats in `transactions`, as of `toDate`.
 *
 * @returns {Promise<object>} `series` (ticked), `candidates` (not ticked) and `stoppedSeries` are
 *     lists of Item. `weeklySpending` is positive and includes the candidates, each of which has its
 *     part of it as `weeklySpendingShare`.
 */
export async function analyzeTransactions(transactions, { toDate, onProgress, signal }) {
    const task = { onProgress, signal };
    checkCancellation(task);
    const toDay = toDayNumber(toDate);
    const { payments, bankWords } = await listPayments(
        transactions,
        toDay,
        createSubtask(task, 0, 0.3),
    );
    const range = { fromDay: payments[0]?.day ?? toDay, toDay };
    const allSeries = await findAllSeries(payments, range, createSubtask(task, 0.3, 1));

    const incomePayments = payments.filter(({ amount }) => amount > 0);
    const strongSeries = allSeries.filter(
        (series) => series.grade === 'strong' && !isMinorIncome(series, incomePayments),
    );
    const weakSeries = allSeries.filter(
        (series) => !series.isStopped && !strongSeries.includes(series),
    );
    const unscheduledPayments = excludePayments(payments, [...strongSeries, ...weakSeries]);
    const items = strongSeries
        .filter(({ isStopped }) => !isStopped)
        .map((series) => toItem(series, toDay, bankWords));
    const candidates = weakSeries.map((series) => ({
        ...toItem(series, toDay, bankWords),
        weeklySpendingShare: measureWeeklySpending(series.payments, range),
    }));
    const activeItems = [...items, ...candidates];
    // Two payments that ended are more likely a coincidence than a series.
    const stoppedItems = strongSeries
        .filter((series) => series.isStopped && series.payments.length > 2)
        .map((series) => toItem(series, toDay, bankWords))
        .filter((stoppedItem) => !activeItems.some((item) => isSuccessor(item, stoppedItem)));
    onProgress?.(1);
    return {
        series: sortItems(items, 'series'),
        candidates: sortItems(candidates, 'candidate'),
        stoppedSeries: sortItems(stoppedItems, 'stopped'),
        weeklySpending:
            measureWeeklySpending(excludeOneOffs(unscheduledPayments, range), range) +
            sumNumbers(candidates.map(({ weeklySpendingShare }) => weeklySpendingShare)),
    };
}

/** Returns only the series that are certain enough to be ticked. */
export async function findRecurringSeries(transactions, options) {
    return (await analyzeTransactions(transactions, options)).series;
}
