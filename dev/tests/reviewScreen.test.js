import {
    deleteAccount,
    deleteSeries,
    saveAccount,
    updateSeries,
} from '@paytide/mobile/src/records';
import { createUpserts } from '@paytide/mobile/src/records/changeSet';
import { updateSettings } from '@paytide/mobile/src/store/settingsSlice';
import * as factories from '@paytide/mobile/testing/recordFactories';
import { pressButton, renderApp } from '@paytide/mobile/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { stopPeriodicSyncs } from './testing/phones';
import { RENT_RECORDS } from './testing/syncedPhones';
import { buildEditSchedule, editOnTwoPhones, PLAN_RECORDS } from './testing/twoPhonePlan';

const changeRent = (fields) => [updateSeries, { id: 'rent', ...fields }];
const raiseOnBoth = () =>
    editOnTwoPhones(changeRent({ amount: 172_500 }), changeRent({ amount: 170_000 }));

afterEach(() => {
    jest.useRealTimers();
    stopPeriodicSyncs();
});

async function openReview({ services }) {
    await renderApp({ services });
    await screen.findByText('1 item changed on two phones');
    await pressButton('Review');
}

function expectTexts(...texts) {
    texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
}

test('two amounts are shown side by side', async () => {
    await openReview((await raiseOnBoth()).second);

    expectTexts(
        'Amount from Feb 1',
        'This phone · in use',
        '$1,700.00',
        'Other phone',
        '$1,725.00',
    );
});

test('the amounts follow Hide amounts', async () => {
    const { second } = await raiseOnBoth();
    await second.dispatch(updateSettings({ hideAmounts: true }));

    await openReview(second);

    expect(screen.queryByText(/1,7/)).toBeNull();
    expect(screen.getAllByText('••••')).toHaveLength(2);
});

test.each([
    ['Keep', 170_000],
    ['Use the other', 172_500],
])('"%s" leaves %i, and nothing to review', async (label, expectedAmount) => {
    const { second } = await raiseOnBoth();
    await openReview(second);

    await pressButton(label);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    const row = (await second.listRows()).find(({ id }) => id === 'segment-rent-2027-02-01');
    expect(JSON.parse(row.data).amount).toBe(expectedAmount);
});

test('Restore brings back a bill with the edit that was lost', async () => {
    const { second } = await editOnTwoPhones(
        [deleteSeries, { id: 'rent' }],
        changeRent({ name: 'Flat' }),
    );
    await openReview(second);
    expectTexts('Flat', 'Deleted on another phone while you changed it here');

    await pressButton('Restore');

    expect(await screen.findByText('Flat restored')).toBeOnTheScreen();
});

test('the only account can be restored from the first-run screen', async () => {
    const { second } = await editOnTwoPhones(
        [deleteAccount, { id: 'personal' }],
        changeRent({ name: 'Flat' }),
        { records: RENT_RECORDS },
    );
    await openReview(second);

    await pressButton('Restore');
    await pressButton('Done');

    expect(
        await screen.findByRole('button', { name: 'Personal, switch account' }),
    ).toBeOnTheScreen();
});

test('"Check it" opens the series whose amount and dates both changed', async () => {
    const schedule = buildEditSchedule({ anchorDate: '2027-02-03' });
    const { second } = await editOnTwoPhones(
        [updateSeries, { id: 'gym', amount: 3500 }],
        [updateSeries, { id: 'gym', schedule }],
    );
    await openReview(second);
    expectTexts('Changed here: dates. Changed on another phone: amount. Both are in use.');

    await pressButton('Check it');

    expect(await screen.findByDisplayValue('Gym')).toBeOnTheScreen();
});

test("a starting balance is shown in its own account's currency", async () => {
    const changeJoint = (fields) => [saveAccount, { id: 'joint', isExisting: true, ...fields }];
    const { second } = await editOnTwoPhones(
        changeJoint({ currency: 'EUR' }),
        changeJoint({ startBalance: -2500 }),
    );

    await openReview(second);

    expectTexts('Starting balance', '€0.00', /^.\$25\.00$/);
});

test.each([
    [
        'expenses',
        PLAN_RECORDS.expenses[0],
        { endDate: '2027-06-30' },
        { dayA: 5 },
        'Monthly on the 5th',
    ],
    [
        'expenses',
        PLAN_RECORDS.expenses[0],
        { goalId: 'goal' },
        { accountId: 'joint' },
        'Bill · Emergency fund',
    ],
    [
        'savingsGoals',
        PLAN_RECORDS.savingsGoals[0],
        { growthRatePct: 2.5 },
        { growthRatePct: 4 },
        '2.5% a year',
    ],
    [
        'overrides',
        factories.buildOverride(),
        { newDate: '2027-01-05' },
        { newDate: '2027-01-06' },
        'Jan 5',
    ],
    [
        'reconciliations',
        factories.buildReconciliation(),
        { lateOccurrenceKeys: ['a'] },
        {},
        '1 late',
    ],
])('two values in %s are told apart', async (table, record, firstFields, secondFields, text) => {
    const writeRecord = (fields) => [() => createUpserts(table, [{ ...record, ...fields }])];
    const { second } = await editOnTwoPhones(writeRecord(firstFields), writeRecord(secondFields));

    await openReview(second);

    expectTexts(text);
});
