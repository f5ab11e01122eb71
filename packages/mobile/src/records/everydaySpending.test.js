import {
    buildAccount,
    buildExpenseTables,
    buildReconciliation,
    buildRecords,
    buildSegment,
} from '../../testing/recordFactories';
import { assessUsualDifference } from '.';

const ACCOUNT = { accounts: [buildAccount({ startBalance: 100000 })] };
const buildSpending = (fields) =>
    buildExpenseTables({
        id: 'everyday',
        isEverydaySpending: true,
        frequency: 'weekly',
        anchorDate: '2027-01-02',
        amount: 10000,
        ...fields,
    });

/** Updates 1, 2 and 4 weeks after the start, with a balance that falls by `weeklyDrop` a week. */
function buildUpdates(weeklyDrop) {
    const weekCountsByDate = { '2027-01-08': 1, '2027-01-15': 2, '2027-01-29': 4 };
    return {
        reconciliations: Object.entries(weekCountsByDate).map(([date, weekCount]) =>
            buildReconciliation({ date, reportedBalance: 100000 - weekCount * weeklyDrop }),
        ),
    };
}

const assess = (...parts) =>
    assessUsualDifference(buildRecords(ACCOUNT, ...parts), {
        accountId: 'personal',
        today: '2027-01-29',
    });

test('without Everyday spending, the offer is a new one', () => {
    expect(assess(buildUpdates(5000)).offer).toEqual({ seriesId: null, amount: 5000 });
});

test.each([
    [15000, 15000],
    [7000, 7000],
])('a drop of %i a week makes Everyday spending %i', (weeklyDrop, amount) => {
    expect(assess(buildSpending(), buildUpdates(weeklyDrop)).offer).toEqual({
        seriesId: 'everyday',
        amount,
    });
});

test('a surplus that Everyday spending cannot absorb is stated with no offer', () => {
    expect(assess(buildUpdates(-5000))).toMatchObject({
        difference: { weeklyAmount: 5000 },
        offer: null,
    });
});

test('Everyday spending that is not weekly has no offer', () => {
    expect(assess(buildSpending({ frequency: 'monthly' }), buildUpdates(15000)).offer).toBeNull();
});

test('updates that match the forecast have no difference', () => {
    expect(assess(buildSpending(), buildUpdates(10000))).toBeNull();
});

test('updates from before the current amount lead to no second offer', () => {
    const amountSegments = [
        buildSegment({ seriesId: 'everyday', effectiveFrom: '2027-01-30', amount: 15000 }),
    ];
    expect(assess(buildSpending(), buildUpdates(15000), { amountSegments })).toMatchObject({
        offer: null,
        laterChange: { amount: 15000, fromDate: '2027-01-30' },
    });
});
