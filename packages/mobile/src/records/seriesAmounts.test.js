import { getSeriesValues, updateSeries } from './index';
import { getErrorCode, listPayments, updateBalance } from './testing/editHelpers';
import {
    buildInputSchedule,
    buildMove,
    buildRent,
    editSeries,
    PAID_RENT,
    TODAY,
} from './testing/seriesFixtures';

const addChange = (date, amount, yearlyIncreasePct) => ({
    addedAmountChanges: [{ date, amount, yearlyIncreasePct }],
});

describe('a new amount from the next one on', () => {
    test('leaves the past payments', () => {
        const records = editSeries(buildRent(), { amount: 950 });
        expect(listPayments(records, 'rent', '2027-04-30')).toEqual([...PAID_RENT, '04-01 950']);
    });

    test('spares rent due on Saturday, May 1 and paid on Friday, April 30', () => {
        const rent = buildRent({ anchorDate: '2027-05-01', weekendShift: 'before' });
        const records = editSeries(rent, { amount: 950 }, '2027-04-30');
        expect(listPayments(records, 'rent', '2027-06-30')).toEqual(['04-30 900', '06-01 950']);
    });

    test("spares January's rent, postponed to January 18", () => {
        const rent = buildRent({}, buildMove('2027-01-01', '2027-01-18'));
        const records = editSeries(rent, { amount: 950 }, '2027-01-13');
        expect(listPayments(records, 'rent', '2027-02-28')).toEqual(['01-18 900', '02-01 950']);
    });

    test('spares a payment that was ticked as early', () => {
        const isClearedByKey = { 'rent:2027-04-01': true };
        const rent = updateBalance(buildRent(), TODAY, 1400, { isClearedByKey });
        expect(listPayments(editSeries(rent, { amount: 950 }), 'rent', '2027-05-31')).toEqual([
            ...PAID_RENT,
            '04-01 900',
            '05-01 950',
        ]);
    });

    test('spares a payment that was made out of order', () => {
        const records = editSeries(buildRent({}, buildMove('2027-05-01', TODAY)), { amount: 950 });
        expect(listPayments(records, 'rent', '2027-06-30').slice(3)).toEqual([
            '03-20 900',
            '04-01 950',
            '06-01 950',
        ]);
    });

    test('follows the next date when that moves earlier', () => {
        const raised = editSeries(buildRent(), { amount: 950 });
        const records = editSeries(raised, { schedule: buildInputSchedule('2027-03-28') });
        expect(listPayments(records, 'rent', '2027-03-31')).toEqual([...PAID_RENT, '03-28 950']);
    });

    test('made on two phones writes one segment', () => {
        const [first, second] = [950, 960].map((amount) => editSeries(buildRent(), { amount }));
        expect(first.amountSegments[1].id).toBe(second.amountSegments[1].id);
    });
});

describe('a correction of rent that was 1,200, then 1,300 from May', () => {
    const rent = editSeries(buildRent({ amount: 1200 }), addChange('2027-05-01', 1300));
    const correctRent = (applyTo) =>
        listPayments(
            editSeries(rent, { amount: 1310, applyTo }, '2027-06-10'),
            'rent',
            '2027-07-31',
        );

    test('since May leaves April', () => {
        expect(correctRent('since').slice(3)).toEqual([
            '04-01 1200',
            '05-01 1310',
            '06-01 1310',
            '07-01 1310',
        ]);
    });

    test('for all reaches January', () => {
        expect(correctRent('all')[0]).toBe('01-01 1310');
    });

    test('for all keeps a later change', () => {
        const records = editSeries(rent, { amount: 1210, applyTo: 'all' });
        expect(listPayments(records, 'rent', '2027-05-31').slice(3)).toEqual([
            '04-01 1210',
            '05-01 1300',
        ]);
    });
});

test.each([
    ['2027-06-05', ['01-05 900', '02-05 900', '03-05 950', '04-05 950']],
    ['2027-06-15', ['01-15 900', '02-15 900', '03-15 950', '04-15 950']],
])('a correction of the day to %s keeps the amount of each past payment', (nextDate, expected) => {
    const rent = editSeries(buildRent({ anchorDate: '2027-01-10' }), { amount: 950 }, '2027-02-20');
    const input = { schedule: buildInputSchedule(nextDate), applyTo: 'all' };
    const records = editSeries(rent, input, '2027-05-20');
    expect(listPayments(records, 'rent', '2027-04-30')).toEqual(expected);
});

describe('an amount change', () => {
    const changed = editSeries(buildRent({ amount: 1000 }), addChange('2027-04-01', 1100));
    const listAmounts = (records) => listPayments(records, 'rent', '2027-05-31').slice(2);

    test('applies from its date', () => {
        expect(listAmounts(changed)).toEqual(['03-01 1000', '04-01 1100', '05-01 1100']);
    });

    test('that is removed restores the earlier amount', () => {
        const records = editSeries(changed, { removedAmountChanges: ['2027-04-01'] });
        expect(listAmounts(records)).toEqual(['03-01 1000', '04-01 1000', '05-01 1000']);
    });

    test.each([
        ['future', ['03-01 900', '04-01 950', '05-01 950']],
        ['all', ['03-01 950', '04-01 950', '05-01 950']],
    ])('dated in the past and applied to %s gives %j', (applyTo, expected) => {
        const records = editSeries(buildRent(), { ...addChange('2027-02-15', 950), applyTo });
        expect(listAmounts(records)).toEqual(expected);
    });

    test('on the date of another is refused', () => {
        const input = { id: 'rent', ...addChange('2027-04-01', 5) };
        expect(getErrorCode(changed, updateSeries, input, TODAY)).toBe('adjustmentDateDuplicate');
    });

    describe('starting on Monday, May 3', () => {
        const rent = buildRent({ weekendShift: 'after' });
        const records = editSeries(rent, addChange('2027-05-03', 950));

        test('reaches the payment scheduled for Saturday', () => {
            expect(listPayments(records, 'rent', '2027-05-31').pop()).toBe('05-03 950');
        });

        test('reopens with that date', () => {
            expect(getSeriesValues(records, 'rent', { today: TODAY }).amountChanges).toMatchObject([
                { date: '2027-05-03' },
            ]);
        });
    });

    test('starting on Saturday, July 31 spares the payment shown on Friday', () => {
        const pay = buildRent({ anchorDate: '2027-05-31', weekendShift: 'before' });
        const records = editSeries(pay, addChange('2027-07-31', 950));
        expect(listPayments(records, 'rent', '2027-08-31').slice(2)).toEqual([
            '07-30 900',
            '08-31 950',
        ]);
    });
});

describe('a rise of 3% every year from June 1', () => {
    const rising = editSeries(buildRent({ amount: 1000 }), addChange('2027-06-01', null, 3));
    const listMayAndJune = (records) =>
        listPayments(records, 'rent', '2028-06-30').filter((payment) => /^0[56]/.test(payment));

    test('first applies on that date', () => {
        expect(listMayAndJune(rising)).toEqual([
            '05-01 1000',
            '06-01 1030',
            '05-01 1030',
            '06-01 1061',
        ]);
    });

    test('reopens as a rise', () => {
        expect(getSeriesValues(rising, 'rent', { today: TODAY }).amountChanges).toMatchObject([
            { date: '2027-06-01', yearlyIncreasePct: 3, isIncrease: true },
        ]);
    });

    test('follows a new amount that precedes it', () => {
        expect(listMayAndJune(editSeries(rising, { amount: 2000 })).slice(0, 2)).toEqual([
            '05-01 2000',
            '06-01 2060',
        ]);
    });

    test('stays in June after a new amount in September', () => {
        const records = editSeries(rising, { amount: 2000 }, '2027-08-20');
        expect(listMayAndJune(records).slice(2)).toEqual(['05-01 2000', '06-01 2060']);
    });
});
