import { listSeries, listSeriesOccurrences } from '@paytide/mobile/src/forecast';
import {
    archiveAccount,
    createSeries,
    deleteAccount,
    deleteGoal,
    deleteSeries,
    endSeries,
    resetOccurrence,
    saveAccount,
    saveGoal,
    saveOccurrence,
    saveReconciliation,
    updateSeries,
} from '@paytide/mobile/src/records';
import { addDays } from '@paytide/mobile/src/utils/calendar';
import { buildAccount } from '@paytide/mobile/testing/recordFactories';

import { buildEditSchedule } from './twoPhonePlan';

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

/** Picks one of the app's edits for `records`, and returns `[edit, input]`. `editId` is unique. */
export function pickEdit(records, today, { nextInteger, pickItem }, editId) {
    const account = pickItem(records.accounts);
    const series = pickItem(listSeries(records));
    const goal = pickItem(records.savingsGoals);
    const amount = 1 + nextInteger(100_000);
    const date = addDays(today, nextInteger(40) - 15);
    const schedule = buildEditSchedule({ frequency: pickItem(FREQUENCIES), anchorDate: date });
    const applyTo = pickItem(['future', 'future', 'all']);

    const addAccount = () => [saveAccount, buildAccount({ id: editId, name: editId })];
    const addGoal = () => [saveGoal, { accountId: account.id, name: editId, target: amount }];
    const addSeries = () => {
        const toAccountId = pickItem(records.accounts).id;
        const links =
            toAccountId === account.id
                ? { type: pickItem(['income', 'bill', 'allocation']) }
                : { type: 'transfer', toAccountId };
        return [createSeries, { accountId: account.id, ...links, name: editId, amount, schedule }];
    };
    const changeAccount = (fields) => [
        saveAccount,
        { id: account.id, isExisting: true, ...fields },
    ];
    const changeSeries = (fields) => [updateSeries, { id: series.id, applyTo, ...fields }];
    const renameSeries = () => changeSeries({ name: editId });
    const changeLinks = () =>
        changeSeries({
            links: goal && series.type === 'bill' ? { goalId: goal.id } : { accountId: account.id },
        });
    // The first occurrence, so that phones often pick the same one.
    const changeOccurrence = () => {
        const range = { fromDate: today, toDate: addDays(today, 40) };
        const [occurrence] = listSeriesOccurrences(records, series.id, range);
        const [edit, fields] = pickItem([
            [saveOccurrence, { amount }],
            [saveOccurrence, { date }],
            [saveOccurrence, { isSkipped: true }],
            [resetOccurrence, {}],
        ]);
        return occurrence
            ? [edit, { seriesId: series.id, key: occurrence.key, ...fields }]
            : renameSeries();
    };

    if (!account) {
        return addAccount();
    }
    if (!series) {
        return addSeries();
    }
    if (nextInteger(7) === 0) {
        return pickItem([
            addAccount,
            () => [deleteAccount, { id: account.id }],
            () => [archiveAccount, { id: account.id }],
            () => (goal ? [deleteGoal, { id: goal.id }] : addGoal()),
        ])();
    }
    return pickItem([
        addSeries,
        renameSeries,
        renameSeries,
        changeLinks,
        changeOccurrence,
        changeOccurrence,
        changeOccurrence,
        () => changeSeries({ amount }),
        () => changeSeries({ schedule }),
        () => changeSeries({ schedule, amount }),
        () => [endSeries, { id: series.id }],
        () => [deleteSeries, { id: series.id }],
        () => changeAccount({ startBalance: amount }),
        () => [saveReconciliation, { accountId: account.id, reportedBalance: amount }],
    ])();
}
