import { buildIncomeTables, buildRecords } from '../../testing/recordFactories';
import { endSeries, saveSeries } from './index';
import { applyEdit, getBalance, getErrorCode, listPayments } from './testing/editHelpers';
import {
    ACCOUNTS,
    buildMove,
    buildRent,
    editSeries,
    NEW_BILL,
    PAID_RENT,
    TODAY,
} from './testing/seriesFixtures';

describe('an amount change', () => {
    test("from 900 to 950 in April leaves today's balance as it was", () => {
        const records = editSeries(buildRent(), { amount: 950 });
        expect(getBalance(records, TODAY)).toBe(2300);
        expect(listPayments(records, 'rent', '2027-04-30')).toEqual([...PAID_RENT, '04-01 950']);
    });

    test('applied to all replaces earlier amounts and keeps a later adjustment', () => {
        const adjustments = [{ effectiveFrom: '2027-05-01', amount: 990 }];
        const adjusted = editSeries(buildRent(), { amount: 920, adjustments });
        const records = editSeries(adjusted, { amount: 950, applyTo: 'all' });
        expect(records.amountSegments).toMatchObject([
            { effectiveFrom: '2027-01-01', amount: 950 },
            { effectiveFrom: '2027-05-01', amount: 990 },
        ]);
    });

    test('spares rent due on Saturday, May 1 and paid on Friday, April 30', () => {
        const rent = buildRent({ anchorDate: '2027-05-01', weekendShift: 'before' });
        const records = editSeries(rent, { amount: 950 }, '2027-04-30');
        expect(listPayments(records, 'rent', '2027-06-30')).toEqual(['04-30 900', '06-01 950']);
    });

    test('spares a later occurrence that was paid early', () => {
        const records = editSeries(buildRent({}, buildMove('2027-05-01', TODAY)), { amount: 950 });
        expect(listPayments(records, 'rent', '2027-06-30').slice(3)).toEqual([
            '03-20 900',
            '04-01 950',
            '06-01 950',
        ]);
    });

    test('reaches an occurrence that was postponed past today', () => {
        const rent = buildRent({}, buildMove('2027-03-01', '2027-03-25'));
        const records = editSeries(rent, { amount: 950 });
        expect(listPayments(records, 'rent', '2027-03-31').slice(2)).toEqual(['03-25 950']);
    });

    test('follows the next date when that moves earlier', () => {
        const raised = editSeries(buildRent(), { amount: 950 });
        const records = editSeries(raised, { nextDate: '2027-03-28', dayA: 28 });
        expect(listPayments(records, 'rent', '2027-03-31')).toEqual([...PAID_RENT, '03-28 950']);
    });

    test('made on two phones writes one segment', () => {
        const [first, second] = [950, 960].map((amount) => editSeries(buildRent(), { amount }));
        expect(first.amountSegments[1].id).toBe(second.amountSegments[1].id);
    });
});

describe('recurring adjustments', () => {
    const adjustment = { effectiveFrom: '2027-04-01', amount: 1100 };
    const adjusted = editSeries(buildRent({ amount: 1000 }), { adjustments: [adjustment] });
    const listAmounts = (records) => listPayments(records, 'rent', '2027-05-31').slice(2);

    test('an added one applies from its date', () => {
        expect(listAmounts(adjusted)).toEqual(['03-01 1000', '04-01 1100', '05-01 1100']);
    });

    test('an edited one moves', () => {
        const adjustments = [{ effectiveFrom: '2027-05-01', amount: 1200 }];
        const records = editSeries(adjusted, { adjustments });
        expect(listAmounts(records)).toEqual(['03-01 1000', '04-01 1000', '05-01 1200']);
    });

    test('a removed one restores the earlier amount', () => {
        const records = editSeries(adjusted, { adjustments: [] });
        expect(listAmounts(records)).toEqual(['03-01 1000', '04-01 1000', '05-01 1000']);
    });

    test.each([
        ['future', ['03-01 900', '04-01 950', '05-01 950']],
        ['all', ['03-01 950', '04-01 950', '05-01 950']],
    ])('one dated in the past and applied to %s gives %j', (applyTo, expected) => {
        const adjustments = [{ effectiveFrom: '2027-02-15', amount: 950 }];
        expect(listAmounts(editSeries(buildRent(), { adjustments, applyTo }))).toEqual(expected);
    });

    test('two on one date are refused', () => {
        const input = { id: 'rent', adjustments: [adjustment, { ...adjustment, amount: 5 }] };
        expect(getErrorCode(adjusted, saveSeries, input, TODAY)).toBe('adjustmentDateDuplicate');
    });
});

describe('irregular income', () => {
    const salary = buildRecords(ACCOUNTS, buildIncomeTables({ amount: 900 }));
    const irregularPays = [
        { date: '2027-03-15', amount: 70 },
        { date: '2027-04-15', amount: 80 },
    ];
    const freelance = applyEdit(
        buildRecords(ACCOUNTS),
        saveSeries,
        { ...NEW_BILL, id: 'pay', type: 'income', frequency: 'irregular', irregularPays },
        TODAY,
    );

    test('is a list of dated amounts', () => {
        expect(listPayments(freelance, 'pay', '2027-12-31')).toEqual(['03-15 70', '04-15 80']);
    });

    test('loses the pay that the editor removed', () => {
        const fields = { id: 'pay', irregularPays: freelance.irregularPays.slice(1) };
        expect(listPayments(editSeries(freelance, fields), 'pay', '2027-12-31')).toEqual([
            '04-15 80',
        ]);
    });

    test('refuses pay after its end date', () => {
        const input = { id: 'pay', endDate: '2027-04-01' };
        expect(getErrorCode(freelance, saveSeries, input, TODAY)).toBe('payAfterEndDate');
    });

    test('converted from a schedule keeps the past paydays', () => {
        const fields = { id: 'pay', frequency: 'irregular', irregularPays: [irregularPays[1]] };
        expect(listPayments(editSeries(salary, fields), 'pay', '2027-12-31')).toEqual([
            ...PAID_RENT,
            '04-15 80',
        ]);
    });

    test('converted to a schedule keeps the past pay', () => {
        const fields = { id: 'pay', frequency: 'monthly', nextDate: '2027-04-01', amount: 900 };
        expect(listPayments(editSeries(freelance, fields), 'pay', '2027-04-30')).toEqual([
            '03-15 70',
            '04-01 900',
        ]);
    });

    test('when stopped keeps only the past pay', () => {
        const records = applyEdit(freelance, endSeries, { id: 'pay' }, TODAY);
        expect(records.irregularPays).toMatchObject([{ date: '2027-03-15' }]);
    });
});
