import { buildExpense, buildRecords, buildSavingsGoal } from '../../testing/recordFactories';
import { createSeries, deleteSeries, endSeries, updateSeries } from './index';
import {
    applyEdit,
    createContext,
    getBalance,
    getErrorCode,
    listPayments,
    updateBalance,
} from './testing/editHelpers';
import {
    ACCOUNTS,
    buildMove,
    buildRent,
    editSeries,
    NEW_BILL,
    PAID_RENT,
    TODAY,
} from './testing/seriesFixtures';

describe('a new series', () => {
    test('has a trimmed name', () => {
        const records = applyEdit(buildRecords(ACCOUNTS), createSeries, NEW_BILL, TODAY);
        expect(records.expenses).toMatchObject([{ name: 'Gym' }]);
    });

    test('with a number of payments ends on the last one', () => {
        const input = { ...NEW_BILL, end: { paymentCount: 17 } };
        const records = applyEdit(buildRecords(ACCOUNTS), createSeries, input, TODAY);
        expect(records.expenses).toMatchObject([{ endDate: '2028-07-25' }]);
    });

    test.each([
        ['accountNotFound', { accountId: 'deleted' }],
        ['goalNotFound', { goalId: 'deleted' }],
        ['goalNotFound', { goalId: 'closed' }],
        ['goalInOtherAccount', { accountId: 'business', goalId: 'goal' }],
        ['destinationRequired', { type: 'transfer', toAccountId: 'personal' }],
        ['transferCurrencyMismatch', { type: 'transfer', toAccountId: 'euro' }],
        ['endBeforeNextDate', { end: { date: '2027-03-24' } }],
        ['adjustmentBeforeStart', { addedAmountChanges: [{ date: '2027-03-01', amount: 5 }] }],
    ])('is refused with %s for %j', (code, fields) => {
        const savingsGoals = [
            buildSavingsGoal(),
            buildSavingsGoal({ id: 'closed', closedDate: TODAY }),
        ];
        const records = buildRecords(ACCOUNTS, { savingsGoals });
        expect(getErrorCode(records, createSeries, { ...NEW_BILL, ...fields }, TODAY)).toBe(code);
    });

    test('is refused at 2,000 series', () => {
        const expenses = Array.from({ length: 2000 }, (_, id) => buildExpense({ id: `${id}` }));
        const records = buildRecords(ACCOUNTS, { expenses });
        expect(getErrorCode(records, createSeries, NEW_BILL, TODAY)).toBe('tooManySeries');
    });
});

describe('an update', () => {
    const rent = buildRent({}, buildMove('2027-04-01', '2027-04-03'));

    test('without changes writes nothing', () => {
        expect(updateSeries(rent, { id: 'rent' }, createContext(TODAY))).toMatchObject({
            upserts: [],
            deletions: [],
        });
    });

    test('of the name writes only the series record', () => {
        const { upserts } = updateSeries(rent, { id: 'rent', name: 'Flat' }, createContext(TODAY));
        expect(upserts).toEqual([{ table: 'expenses', record: buildExpense({ name: 'Flat' }) }]);
    });

    test('of a deleted series is refused', () => {
        expect(getErrorCode(rent, updateSeries, { id: 'gone' }, TODAY)).toBe('seriesNotFound');
    });
});

describe('stopping a series', () => {
    const stopRent = (records, today = TODAY) =>
        applyEdit(records, endSeries, { id: 'rent' }, today);

    test("leaves today's balance as it was", () => {
        expect(getBalance(stopRent(buildRent()), '2030-01-01')).toBe(2300);
    });

    test('keeps an occurrence that the weekend shift made past', () => {
        const rent = buildRent({ anchorDate: '2027-05-01', weekendShift: 'before' });
        expect(listPayments(stopRent(rent, '2027-04-30'), 'rent', '2027-12-31')).toEqual([
            '04-30 900',
        ]);
    });

    test("leaves January's rent, postponed to January 18, untouched", () => {
        const rent = buildRent({}, buildMove('2027-01-01', '2027-01-18'));
        expect(listPayments(stopRent(rent, '2027-01-13'), 'rent', '2027-12-31')).toEqual([
            '01-18 900',
        ]);
    });

    test('keeps a payment that was made out of order', () => {
        const rent = buildRent({}, buildMove('2027-05-01', TODAY));
        expect(listPayments(stopRent(rent), 'rent', '2027-12-31')).toEqual([
            ...PAID_RENT,
            '03-20 900',
        ]);
    });

    test('keeps a payment that was ticked as early', () => {
        const isClearedByKey = { 'rent:2027-04-01': true };
        const rent = updateBalance(buildRent(), TODAY, 1400, { isClearedByKey });
        expect(listPayments(stopRent(rent), 'rent', '2027-12-31')).toEqual([
            ...PAID_RENT,
            '04-01 900',
        ]);
    });

    test('and resuming it does not add the occurrences in between', () => {
        const records = editSeries(stopRent(buildRent()), { end: null }, '2027-06-10');
        expect(listPayments(records, 'rent', '2027-07-31')).toEqual([...PAID_RENT, '07-01 900']);
    });
});

test('deleting a series removes its segments and overrides', () => {
    const rent = buildRent({}, buildMove('2027-04-01', '2027-04-02'));
    expect(applyEdit(rent, deleteSeries, { id: 'rent' }, TODAY)).toEqual(buildRecords(ACCOUNTS));
});
