import fc from 'fast-check';

import { projectWithDateFns } from '../../bench/dateFnsLoop';
import { forecastInput } from '../../testing/forecastArbitraries';
import { buildOverride, buildScenarioChange } from '../../testing/recordFactories';
import { addDays, countDaysBetween, getEarliestDate } from '../utils/calendar';
import {
    buildTimeline,
    buildWeeks,
    compareScenario,
    createStatusReader,
    listSeriesAccountIds,
    listSeriesOccurrences,
    projectDailyBalances,
    projectScenarioBaseline,
} from '.';

function assertProperty(predicate) {
    fc.assert(fc.property(forecastInput, predicate), { seed: 20270111, numRuns: 300 });
}

const sumDeltas = (entries) => entries.reduce((sum, { delta }) => sum + delta, 0);

test('daily balances equal those of the date-fns reference implementation', () => {
    assertProperty(({ records, query }) => {
        expect(projectDailyBalances(records, query)).toEqual(projectWithDateFns(records, query));
    });
});

/** Takes out of `balances` each account that starts after another, on the days before its start. */
function removeLaterAccounts(balances, records, { accountIds, fromDate }) {
    const accounts = records.accounts.filter(({ id }) => accountIds.includes(id));
    const firstDate = getEarliestDate(accounts.map(({ startDate }) => startDate));
    return balances.map((balance, index) =>
        accounts
            .filter(
                ({ startDate }) => startDate > firstDate && startDate > addDays(fromDate, index),
            )
            .reduce((sum, { startBalance }) => sum - startBalance, balance),
    );
}

test('every week opens and closes on the balances of the reference implementation', () => {
    assertProperty(({ records, query }) => {
        const range = {
            ...query,
            fromDate: addDays(query.fromDate, -1),
            toDate: addDays(query.fromDate, 83),
        };
        const balances = removeLaterAccounts(projectWithDateFns(records, range), records, range);
        buildWeeks(records, { ...query, weekCount: 12 }).forEach((week, index) => {
            expect(week.openingBalance).toBe(balances[index * 7]);
            expect(week.closingBalance).toBe(balances[index * 7 + 7]);
        });
    });
});

test('in every week, net is the sum of the entries, and of the totals', () => {
    assertProperty(({ records, query }) => {
        buildWeeks(records, { ...query, weekCount: 12 }).forEach((week) => {
            const neutralEntries = week.entries.filter(({ kind }) =>
                ['startingBalance', 'balanceUpdate', 'transfer'].includes(kind),
            );
            expect(week.incoming - week.outgoing + sumDeltas(neutralEntries)).toBe(week.net);
            expect(sumDeltas(week.entries)).toBe(week.net);
        });
    });
});

test('the listed entries sum to the daily balances', () => {
    assertProperty(({ records, query }) => {
        const { openingBalance, entries } = buildTimeline(records, query);
        const balances = removeLaterAccounts(projectDailyBalances(records, query), records, query);
        const summedBalances = balances.map((_, index) => {
            const lastDate = addDays(query.fromDate, index);
            return openingBalance + sumDeltas(entries.filter(({ date }) => date <= lastDate));
        });
        expect(summedBalances).toEqual(balances);
    });
});

test('balances and entries do not depend on the queried range', () => {
    assertProperty(({ records, query }) => {
        const { fromDate, toDate } = query;
        const outer = buildTimeline(records, {
            ...query,
            fromDate: '2027-11-01',
            toDate: '2029-01-31',
        });
        const inner = buildTimeline(records, query);
        const [fromIndex, toIndex] = [fromDate, toDate].map((date) =>
            countDaysBetween(outer.fromDate, date),
        );
        // The suffix of an id depends on the list, so entries are compared by key.
        const omitId = ({ id, ...entry }) => entry;
        expect(inner.balances).toEqual(outer.balances.slice(fromIndex, toIndex + 1));
        expect(inner.entries.map(omitId)).toEqual(
            outer.entries.filter(({ date }) => date >= fromDate && date <= toDate).map(omitId),
        );
    });
});

test('the timeline does not depend on the order of the records', () => {
    assertProperty(({ records, query }) => {
        const reversedRecords = Object.fromEntries(
            Object.entries(records).map(([table, rows]) => [table, [...rows].reverse()]),
        );
        expect(buildTimeline(reversedRecords, query)).toEqual(buildTimeline(records, query));
    });
});

test('entry ids are unique', () => {
    assertProperty(({ records, query }) => {
        const { entries } = buildTimeline(records, query);
        expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
    });
});

test('disabling an expense in a scenario equals skipping its future occurrences', () => {
    assertProperty(({ records, query: { fromDate: today } }) => {
        const expense = records.expenses.find((record) => record.previousSchedules.length === 0);
        fc.pre(expense !== undefined);
        const seriesId = expense.id;
        const baseline = projectScenarioBaseline(records, {
            accountId: 'personal',
            today,
            horizon: '12w',
        });
        const { toDate, scenario } = compareScenario(baseline, [buildScenarioChange({ seriesId })]);

        // A scenario changes only its own account, where an early or late occurrence is past.
        const { readStatus } = createStatusReader(records);
        const isAffected = (occurrence) =>
            listSeriesAccountIds(occurrence.links).includes('personal') &&
            readStatus('personal', occurrence).timing === null;
        const occurrences = listSeriesOccurrences(records, seriesId, {
            fromDate: addDays(today, 1),
            toDate,
        });
        const skips = occurrences
            .filter(isAffected)
            .map(({ scheduledDate }) =>
                buildOverride({ seriesId, originalDate: scheduledDate, skipped: true }),
            );
        const keptOverrides = records.overrides.filter(
            ({ id }) => !skips.some((skip) => skip.id === id),
        );
        const skippedRecords = { ...records, overrides: keptOverrides.concat(skips) };
        const query = { accountIds: ['personal'], fromDate: today, toDate };
        expect(scenario.balances).toEqual(projectWithDateFns(skippedRecords, query));
    });
});
