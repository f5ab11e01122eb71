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

test('the next date and amount pass over a skipped occurrence', async () => {
    const state = await loadState(buildExpenseTables({ amount: 90000 }), {
        overrides: [buildOverride({ originalDate: '2027-02-01', skipped: true })],
        amountSegments: [buildSegment({ effectiveFrom: '2027-03-01', amount: 95000 })],
    });

    expect(selectSeriesItems(state, ['personal'])).toMatchObject([
        { date: '2027-03-01', amount: 95000 },
    ]);
});

test.each([
    ['active', { frequency: 'once', anchorDate: '2027-01-14' }],
    ['pastOneOff', { frequency: 'once', anchorDate: '2027-01-13' }],
    ['stopped', { endDate: '2027-01-02' }],
])('the status is %s for %j', async (status, fields) => {
    const state = await loadState(buildExpenseTables({ amount: 100, ...fields }));

    expect(selectSeriesItems(state, ['personal'])).toMatchObject([{ status }]);
});

test('irregular income without upcoming pay has not ended', async () => {
    const state = await loadState({
        incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
    });

    expect(selectSeriesItems(state, ['personal'])).toMatchObject([
        { date: null, amount: null, status: 'active' },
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

    expect(selectSeriesItems(state, ['personal'])).toMatchObject([
        { series: { id: 'draw' }, isIncoming: true },
    ]);
});

test('a series that has moved is listed only in the account where it runs now', async () => {
    const links = { type: 'bill', goalId: null, toAccountId: null, paymentRule: 'fixed' };
    const previousLinks = [{ ...links, accountId: 'personal', endDate: '2027-01-10' }];
    const state = await loadState(
        { accounts: [buildAccount({ id: 'studio' })] },
        buildExpenseTables({ accountId: 'studio', previousLinks, amount: 100 }),
    );

    expect(['personal', 'studio'].map((id) => selectSeriesItems(state, [id]).length)).toEqual([
        0, 1,
    ]);
});

test('a transfer cannot be added when the other account uses another currency', async () => {
    const state = await loadState({
        accounts: [buildAccount({ id: 'euro', currency: 'EUR', sortOrder: 1 })],
    });

    expect(selectAddableTypes(state)).toEqual(['income', 'bill', 'allocation']);
});
