import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildOverride,
    buildRecords,
    buildSegment,
} from '../../testing/recordFactories';
import { createTestStore } from '../../testing/testServices';
import { selectAddableTypes, selectSeriesItems } from './seriesSelectors';

async function loadState(...parts) {
    const records = buildRecords({ accounts: [buildAccount()] }, ...parts);
    const { store } = await createTestStore({ records });
    return store.getState();
}

test('bills are ordered by next date, with ended ones last', async () => {
    const state = await loadState(
        buildExpenseTables({ id: 'loan', amount: 100, endDate: '2027-01-02' }),
        buildExpenseTables({ id: 'rent', amount: 200 }),
        buildExpenseTables({ id: 'gym', amount: 300, anchorDate: '2027-01-20' }),
    );

    expect(selectSeriesItems(state, ['personal']).bill).toMatchObject([
        { series: { id: 'gym' }, nextDate: '2027-01-20', amount: 300, isEnded: false },
        { series: { id: 'rent' }, nextDate: '2027-02-01', amount: 200, isEnded: false },
        { series: { id: 'loan' }, nextDate: null, amount: 100, isEnded: true },
    ]);
});

test('the next date and amount pass over a skipped occurrence', async () => {
    const state = await loadState(buildExpenseTables({ amount: 90000 }), {
        overrides: [buildOverride({ originalDate: '2027-02-01', skipped: true })],
        amountSegments: [buildSegment({ effectiveFrom: '2027-03-01', amount: 95000 })],
    });

    expect(selectSeriesItems(state, ['personal']).bill).toMatchObject([
        { nextDate: '2027-03-01', amount: 95000 },
    ]);
});

test('irregular income without upcoming pay has not ended', async () => {
    const state = await loadState({
        incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
    });

    expect(selectSeriesItems(state, ['personal']).income).toMatchObject([
        { nextDate: null, amount: null, isEnded: false },
    ]);
});

test("an account lists transfers into it, and none of another account's bills", async () => {
    const state = await loadState(
        { accounts: [buildAccount({ id: 'studio' })] },
        buildExpenseTables({ accountId: 'studio', amount: 100 }),
        buildExpenseTables({
            id: 'draw',
            type: 'transfer',
            accountId: 'studio',
            toAccountId: 'personal',
            amount: 200,
        }),
    );

    expect(selectSeriesItems(state, ['personal'])).toMatchObject({
        bill: [],
        transfer: [{ series: { id: 'draw' } }],
    });
});

test('a transfer cannot be added when the other account uses another currency', async () => {
    const state = await loadState({
        accounts: [buildAccount({ id: 'euro', currency: 'EUR', sortOrder: 1 })],
    });

    expect(selectAddableTypes(state)).toEqual(['income', 'bill', 'allocation']);
});
