import { compareStrings, groupByField } from '../utils/collections';
import { listOccurrences, visitOccurrences } from './traversal';

/** Sums `seriesList` per day from `fromDay` to `toDay`. Index 0 also holds every earlier day. */
export function sumDailyAmounts(seriesList, fromDay, toDay) {
    const amounts = new Float64Array(toDay - fromDay + 1);
    const addOccurrence = (day, amount) => {
        amounts[day > fromDay ? day - fromDay : 0] += amount;
    };
    seriesList.forEach((series) => {
        visitOccurrences(series, series.firstDay, toDay, addOccurrence);
    });
    return amounts;
}

function compareBills(left, right) {
    return (
        left.day - right.day ||
        compareStrings(left.series.id, right.series.id) ||
        left.scheduledDay - right.scheduledDay
    );
}

/**
 * Lists the occurrences of the bills among `linkedSeries` up to `toDay`, in payment order, each
 * with the part that `goal` pays as `paidFromGoal`.
 */
export function listGoalBills(goal, linkedSeries, toDay) {
    const bills = linkedSeries
        .filter(({ type }) => type === 'bill')
        .flatMap((series) => listOccurrences(series, series.firstDay, toDay))
        .sort(compareBills);
    if (bills.length === 0) {
        return bills;
    }
    const fromDay = bills[0].day;
    const allocations = linkedSeries.filter(({ type }) => type === 'allocation');
    const contributions = sumDailyAmounts(allocations, fromDay, toDay);

    let contributedTotal = goal.startAmount;
    let paidTotal = 0;
    let dayIndex = 0;
    bills.forEach((bill) => {
        for (const lastIndex = bill.day - fromDay; dayIndex <= lastIndex; dayIndex += 1) {
            contributedTotal += contributions[dayIndex];
        }
        const available = Math.min(contributedTotal, Number.MAX_SAFE_INTEGER) - paidTotal;
        bill.paidFromGoal = Math.min(bill.amount, available);
        paidTotal += bill.paidFromGoal;
        if (available < bill.amount && contributedTotal > Number.MAX_SAFE_INTEGER) {
            // `available` is only a lower bound here, so the shortfall has to overflow as well.
            bill.paidFromGoal = -contributedTotal;
        }
    });
    return bills;
}

/** Returns a Map from each bill series that a goal pays to its occurrences up to `toDay`. */
export function indexGoalBills(plan, toDay) {
    const linkedSeries = plan.series.filter(({ goal }) => goal !== null);
    const bills = Array.from(groupByField(linkedSeries, 'goal')).flatMap(([goal, seriesList]) =>
        listGoalBills(goal, seriesList, toDay),
    );
    return groupByField(bills, 'series');
}
