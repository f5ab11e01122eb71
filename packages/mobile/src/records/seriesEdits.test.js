import {
    buildExpense,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
} from '../../testing/recordFactories';
import {
    deleteSeries,
    endSeries,
    getSeriesStatus,
    getSeriesValues,
    previewSeriesSave,
    saveSeries,
} from './index';
import {
    applyEdit,
    createContext,
    getBalance,
    getErrorCode,
    listPayments,
} from './testing/editHelpers';
import {
    ACCOUNTS,
    buildMove,
    buildRent,
    editSeries,
    NEW_BILL,
    PAID_RENT,
    previewEdit,
    TODAY,
} from './testing/seriesFixtures';

describe('a new series', () => {
    test('a monthly bill takes its day from the next date', () => {
        const records = applyEdit(buildRecords(ACCOUNTS), saveSeries, NEW_BILL, TODAY);
        expect(records.expenses).toMatchObject([{ name: 'Gym', dayA: 25 }]);
        expect(listPayments(records, 'gym', '2027-04-30')).toEqual(['03-25 40', '04-25 40']);
    });

    test.each([
        ['accountNotFound', { accountId: 'deleted' }],
        ['goalNotFound', { goalId: 'deleted' }],
        ['goalInOtherAccount', { accountId: 'business', goalId: 'goal' }],
        ['destinationRequired', { type: 'transfer', toAccountId: 'personal' }],
        ['transferCurrencyMismatch', { type: 'transfer', toAccountId: 'euro' }],
        ['endBeforeNextDate', { endDate: '2027-03-24' }],
        ['adjustmentBeforeStart', { adjustments: [{ effectiveFrom: '2027-03-01', amount: 5 }] }],
        ['seriesNotFound', { isExisting: true }],
    ])('is refused with %s', (code, fields) => {
        const records = buildRecords(ACCOUNTS, { savingsGoals: [buildSavingsGoal()] });
        expect(getErrorCode(records, saveSeries, { ...NEW_BILL, ...fields }, TODAY)).toBe(code);
    });

    test('is refused at 2,000 series', () => {
        const expenses = Array.from({ length: 2000 }, (_, id) => buildExpense({ id: `${id}` }));
        const records = buildRecords(ACCOUNTS, { expenses });
        expect(getErrorCode(records, saveSeries, NEW_BILL, TODAY)).toBe('tooManySeries');
    });
});

describe('a date on or before a stated balance', () => {
    const records = buildRecords(ACCOUNTS, {
        reconciliations: [buildReconciliation({ date: TODAY, reportedBalance: 300 })],
    });
    const balance = { accountId: 'personal', date: TODAY };

    test('on the same day it asks whether the balance includes the item', () => {
        const input = { ...NEW_BILL, nextDate: TODAY };
        const preview = previewSeriesSave(records, input, createContext(TODAY));
        expect(preview).toMatchObject({ sameDayBalances: [balance], laterBalances: [] });
    });

    test('on an earlier day it reports the later balance', () => {
        const input = { ...NEW_BILL, nextDate: '2027-03-19' };
        const preview = previewSeriesSave(records, input, createContext(TODAY));
        expect(preview).toMatchObject({ sameDayBalances: [], laterBalances: [balance] });
    });

    test.each([
        [['personal'], 300],
        [[], 260],
    ])('the answer %j gives a balance of %i', (includedAccountIds, expected) => {
        const input = { ...NEW_BILL, nextDate: TODAY, includedAccountIds };
        expect(getBalance(applyEdit(records, saveSeries, input, TODAY), TODAY)).toBe(expected);
    });

    test('each side of a transfer has its own answer', () => {
        const today = '2027-01-01';
        const input = { ...NEW_BILL, type: 'transfer', toAccountId: 'business', nextDate: today };
        const answeredInput = { ...input, includedAccountIds: ['personal'] };
        const result = applyEdit(buildRecords(ACCOUNTS), saveSeries, answeredInput, today);
        expect([getBalance(result, today), getBalance(result, today, 'business')]).toEqual([
            5000, 40,
        ]);
    });
});

describe('the editor values', () => {
    test('show the next date and the amount on it', () => {
        const records = editSeries(buildRent(), { amount: 950 });
        expect(getSeriesValues(records, 'rent', { today: TODAY })).toMatchObject({
            nextDate: '2027-04-01',
            amount: 950,
            adjustments: [{ effectiveFrom: '2027-04-01', amount: 950 }],
        });
    });

    test('saved unchanged, leave every record as it is', () => {
        const records = buildRent({}, buildMove('2027-04-01', '2027-04-03'));
        expect(editSeries(records, {})).toEqual(records);
    });

    test('cannot turn a bill into income', () => {
        const input = { id: 'rent', type: 'income' };
        expect(getErrorCode(buildRent(), saveSeries, input, TODAY)).toBe('seriesKindChanged');
    });
});

describe('the question of what a change applies to', () => {
    test.each([
        [{ name: 'Flat' }, []],
        [{ endDate: '2027-12-31' }, []],
        [{ adjustments: [{ effectiveFrom: '2027-06-01', amount: 950 }] }, []],
        [{ adjustments: [{ effectiveFrom: '2027-02-01', amount: 950 }] }, ['future', 'all']],
        [{ amount: 950 }, ['future', 'all']],
        [{ frequency: 'weekly' }, ['future', 'all']],
        [{ type: 'allocation' }, ['future', 'all']],
        [{ endDate: '2027-02-15' }, ['future', 'all']],
    ])('for %j has the options %j', (fields, expected) => {
        expect(previewEdit(buildRent(), fields).applyToOptions).toEqual(expected);
    });

    test('is not asked before the first occurrence', () => {
        const records = buildRent({ anchorDate: '2027-04-01' });
        expect(previewEdit(records, { amount: 950 }).applyToOptions).toEqual([]);
    });

    test('offers only the past when no occurrence is left', () => {
        const records = buildRent({ frequency: 'once' });
        expect(previewEdit(records, { amount: 950 }).applyToOptions).toEqual(['all']);
    });
});

describe('removing a series', () => {
    const stopRent = (records, today = TODAY) =>
        applyEdit(records, endSeries, { id: 'rent' }, today);

    test("stopping a paid-off loan leaves today's balance as it was", () => {
        expect(getBalance(stopRent(buildRent()), '2030-01-01')).toBe(2300);
    });

    test('stopping keeps an occurrence that the weekend shift made past', () => {
        const rent = buildRent({ anchorDate: '2027-05-01', weekendShift: 'before' });
        expect(listPayments(stopRent(rent, '2027-04-30'), 'rent', '2027-12-31')).toEqual([
            '04-30 900',
        ]);
    });

    test('stopping keeps an early payment and removes a postponed one', () => {
        const moves = [buildMove('2027-05-01', TODAY), buildMove('2027-02-01', '2027-03-25')];
        expect(listPayments(stopRent(buildRent({}, ...moves)), 'rent', '2027-12-31')).toEqual([
            '01-01 900',
            '03-01 900',
            '03-20 900',
        ]);
    });

    test('a stopped series has a past and nothing upcoming', () => {
        expect(getSeriesStatus(stopRent(buildRent()), 'rent', { today: TODAY })).toEqual({
            hasPast: true,
            hasUpcoming: false,
        });
    });

    test('resuming does not add the occurrences since the stop', () => {
        const records = editSeries(stopRent(buildRent()), { endDate: null }, '2027-06-10');
        expect(listPayments(records, 'rent', '2027-07-31')).toEqual([...PAID_RENT, '07-01 900']);
    });

    test('deleting removes its segments and overrides', () => {
        const rent = buildRent({}, buildMove('2027-04-01', '2027-04-02'));
        expect(applyEdit(rent, deleteSeries, { id: 'rent' }, TODAY)).toEqual(
            buildRecords(ACCOUNTS),
        );
    });
});

test('the next date is the first one that is not skipped', () => {
    const overrides = [buildOverride({ originalDate: '2027-04-01', skipped: true })];
    const values = getSeriesValues(buildRent({}, { overrides }), 'rent', { today: TODAY });
    expect(values.nextDate).toBe('2027-05-01');
});

describe('a new schedule with a date today', () => {
    const SCHEDULE = { nextDate: TODAY, dayA: 20 };

    test('offers to start today, and names the date on which the default starts', () => {
        expect(previewEdit(buildRent(), SCHEDULE)).toMatchObject({
            applyToOptions: ['future', 'today', 'all'],
            deferredDate: '2027-04-20',
        });
    });

    test('starting today adds that date and keeps the earlier ones', () => {
        const records = editSeries(buildRent(), { ...SCHEDULE, amount: 950, applyTo: 'today' });
        expect(listPayments(records, 'rent', '2027-04-30')).toEqual([
            ...PAID_RENT,
            '03-20 950',
            '04-20 950',
        ]);
    });

    test('cannot start today when the old schedule has been paid today', () => {
        const records = buildRent({}, buildMove('2027-03-01', TODAY));
        expect(previewEdit(records, SCHEDULE).applyToOptions).toEqual(['future', 'all']);
    });
});
