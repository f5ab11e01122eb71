import { buildSavingsGoal } from '../../testing/recordFactories';
import { updateSeries } from './index';
import { getBalance, getErrorCode, listPayments, updateBalance } from './testing/editHelpers';
import {
    buildInputSchedule,
    buildRent,
    editSeries,
    PAID_RENT,
    TODAY,
} from './testing/seriesFixtures';

const TRANSFER = buildRent({ type: 'transfer', toAccountId: 'business' });
const GOAL = { savingsGoals: [buildSavingsGoal({ startAmount: 900 })] };

const listBalances = (records, date) =>
    ['personal', 'business', 'joint'].map((accountId) => getBalance(records, date, accountId));

test('a new destination receives only future transfers', () => {
    const records = editSeries(TRANSFER, { links: { toAccountId: 'joint' } });
    expect(listBalances(records, '2027-04-30')).toEqual([1400, 2700, 900]);
});

test('a new destination applied to all receives the past too', () => {
    const records = editSeries(TRANSFER, { links: { toAccountId: 'joint' }, applyTo: 'all' });
    expect(listBalances(records, '2027-04-30')).toEqual([1400, 0, 3600]);
});

test('changed links end today, in the same record', () => {
    expect(editSeries(buildRent(), { links: { type: 'allocation' } }).expenses).toMatchObject([
        { id: 'rent', type: 'allocation', previousLinks: [{ type: 'bill', endDate: TODAY }] },
    ]);
});

test('changed links end at an occurrence that was paid early', () => {
    const isClearedByKey = { 'rent:2027-04-01': true };
    const rent = updateBalance(buildRent(), TODAY, 1400, { isClearedByKey });
    const records = editSeries(rent, { links: { accountId: 'business' } });
    expect(listBalances(records, '2027-05-31')).toEqual([1400, -900, 0]);
});

test('links changed twice on one day have one previous entry', () => {
    const moved = editSeries(buildRent(), { links: { accountId: 'business' } });
    const [rent] = editSeries(moved, { links: { accountId: 'joint' } }).expenses;
    expect(rent.previousLinks).toMatchObject([{ accountId: 'personal' }]);
});

test('links changed back have no previous entry', () => {
    const moved = editSeries(buildRent(), { links: { accountId: 'business' } });
    expect(editSeries(moved, { links: { accountId: 'personal' } })).toEqual(buildRent());
});

test('a goal pays only the bills after it was linked', () => {
    const records = editSeries(buildRent({}, GOAL), { links: { goalId: 'goal' } });
    expect([getBalance(records, TODAY), getBalance(records, '2027-04-30')]).toEqual([2300, 2300]);
});

test('a bill that moves to another account leaves its goal', () => {
    const rent = buildRent({ goalId: 'goal' }, GOAL);
    const records = editSeries(rent, { links: { accountId: 'business' } });
    expect(records.expenses).toMatchObject([{ goalId: null, previousLinks: [{ goalId: 'goal' }] }]);
});

test('a goal applied to all leaves the past in an earlier account', () => {
    const rent = buildRent({ accountId: 'business' }, GOAL);
    const moved = editSeries(rent, { links: { accountId: 'personal' } }, '2027-01-20');
    const records = editSeries(moved, { links: { goalId: 'goal' }, applyTo: 'all' });
    expect(listBalances(records, TODAY)).toEqual([4100, -900, 0]);
});

test('rent paid on March 1, given a new type and then the 5th, is next on April 5', () => {
    const retyped = editSeries(buildRent(), { links: { type: 'allocation' } }, '2027-03-10');
    const input = { schedule: buildInputSchedule('2027-03-05') };
    expect(listPayments(editSeries(retyped, input, '2027-03-10'), 'rent', '2027-04-30')).toEqual([
        ...PAID_RENT,
        '04-05 900',
    ]);
});

test.each([
    ['seriesKindChanged', { type: 'income' }],
    ['accountCurrencyMismatch', { accountId: 'euro' }],
])('a change is refused with %s', (code, links) => {
    expect(getErrorCode(buildRent(), updateSeries, { id: 'rent', links }, TODAY)).toBe(code);
});
