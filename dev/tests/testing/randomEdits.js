import { listSeriesOccurrences } from '@paytide/mobile/src/forecast';
import {
    deleteAccount,
    deleteSeries,
    endSeries,
    saveAccount,
    saveOccurrence,
    saveReconciliation,
    saveSeries,
} from '@paytide/mobile/src/records';
import { listSeries } from '@paytide/mobile/src/records/recordQueries';
import { buildAccount } from '@paytide/mobile/testing/recordFactories';
import { addDays } from '@paytide/mobile/src/utils/calendar';

const FREQUENCIES = ['weekly', 'biweekly', 'monthly'];

/** Returns a generator of integers and choices that depends on `seed` alone (Park–Miller). */
export function createRandom(seed) {
    const MODULUS = 2 ** 31 - 1;
    let state = (seed * 1_000_003) % MODULUS;
    function nextInteger(bound) {
        state = (state * 48_271) % MODULUS;
        return Math.floor((state / MODULUS) * bound);
    }
    return { nextInteger, pickItem: (items) => items[nextInteger(items.length)] };
}

/**
 * Picks one of the app's edits for `records`, and returns `[edit, input]`. A series' name starts
 * with the `editId` of its creation and keeps it, so a doubled series shows as a repeated prefix.
 */
export function pickEdit(records, today, { nextInteger, pickItem }, editId) {
    const account = pickItem(records.accounts);
    const series = pickItem(listSeries(records));
    const amount = 1 + nextInteger(100_000);
    const date = addDays(today, nextInteger(40) - 15);
    const schedule = { frequency: pickItem(FREQUENCIES), nextDate: date, dayA: null };
    const applyTo = pickItem(['future', 'future', 'all']);

    const addAccount = () => [saveAccount, buildAccount({ id: editId, name: editId })];
    const addSeries = () => {
        const type = pickItem(['income', 'bill', 'allocation']);
        return [saveSeries, { accountId: account.id, type, name: editId, amount, ...schedule }];
    };
    const changeSeries = (fields) => [saveSeries, { id: series.id, applyTo, ...fields }];
    const renameSeries = () => changeSeries({ name: `${series.name.split(' ')[0]} ${editId}` });
    // From the next occurrence on, each of these continues the series in a successor.
    const changeLink = () =>
        changeSeries(
            series.type && nextInteger(2) === 0
                ? { type: series.type === 'bill' ? 'allocation' : 'bill' }
                : { accountId: account.id },
        );
    const changeOccurrence = () => {
        const range = { fromDate: addDays(today, -10), toDate: addDays(today, 40) };
        const occurrence = pickItem(listSeriesOccurrences(records, series.id, range));
        const fields = pickItem([{ amount }, { date }, { isSkipped: true }]);
        return occurrence
            ? [saveOccurrence, { seriesId: series.id, key: occurrence.key, ...fields }]
            : renameSeries();
    };

    if (!account) {
        return addAccount();
    }
    if (!series) {
        return addSeries();
    }
    if (nextInteger(25) === 0) {
        return pickItem([addAccount, () => [deleteAccount, { id: account.id }]])();
    }
    return pickItem([
        addSeries,
        addSeries,
        renameSeries,
        renameSeries,
        changeLink,
        changeLink,
        changeOccurrence,
        () => changeSeries({ amount }),
        () => changeSeries(schedule),
        () => changeSeries({ ...schedule, amount }),
        () => [endSeries, { id: series.id }],
        () => [deleteSeries, { id: series.id }],
        () => [saveAccount, { ...account, startBalance: amount }],
        () => [
            saveReconciliation,
            { accountId: account.id, reportedBalance: amount, isClearedByKey: {} },
        ],
    ])();
}
