import { buildIncomeTables, buildIrregularPay, buildRecords } from '../../testing/recordFactories';
import { createSeries, endSeries, updateSeries } from './index';
import { applyEdit, getErrorCode, listPayments } from './testing/editHelpers';
import {
    ACCOUNTS,
    buildInputSchedule,
    editSeries,
    PAID_RENT,
    TODAY,
} from './testing/seriesFixtures';

const IRREGULAR = buildInputSchedule(null, { frequency: 'irregular' });
const PAYMENTS = [
    { date: '2027-03-15', amount: 70 },
    { date: '2027-04-15', amount: 80 },
];
const FREELANCE = applyEdit(
    buildRecords(ACCOUNTS),
    createSeries,
    {
        id: 'pay',
        type: 'income',
        accountId: 'personal',
        name: 'Pay',
        schedule: IRREGULAR,
        addedPayments: PAYMENTS,
    },
    TODAY,
);

const listEditedPayments = (records, input) =>
    listPayments(editSeries(records, { id: 'pay', ...input }), 'pay', '2027-04-30');

test('a removed payment is gone', () => {
    const removedPaymentIds = [FREELANCE.irregularPays[0].id];
    expect(listEditedPayments(FREELANCE, { removedPaymentIds })).toEqual(['04-15 80']);
});

test('an added payment joins one that was synced in meanwhile', () => {
    const synced = buildRecords(FREELANCE, {
        irregularPays: [buildIrregularPay({ date: '2027-04-20', amount: 5 })],
    });
    const addedPayments = [{ date: '2027-04-25', amount: 6 }];
    expect(listEditedPayments(synced, { addedPayments }).slice(2)).toEqual(['04-20 5', '04-25 6']);
});

test('an end date before a payment is refused', () => {
    const input = { id: 'pay', end: { date: '2027-04-01' } };
    expect(getErrorCode(FREELANCE, updateSeries, input, TODAY)).toBe('payAfterEndDate');
});

test('income that becomes irregular keeps its past paydays', () => {
    const salary = buildRecords(ACCOUNTS, buildIncomeTables({ amount: 900 }));
    const input = { schedule: IRREGULAR, addedPayments: [PAYMENTS[1]] };
    expect(listEditedPayments(salary, input)).toEqual([...PAID_RENT, '04-15 80']);
});

test.each(['future', 'all'])(
    'income that becomes monthly for %s keeps every payment',
    (applyTo) => {
        const input = { schedule: buildInputSchedule('2027-04-01'), amount: 900, applyTo };
        expect(listEditedPayments(FREELANCE, input)).toEqual(['03-15 70', '04-01 900', '04-15 80']);
    },
);

test('stopped income keeps only the past payments', () => {
    const records = applyEdit(FREELANCE, endSeries, { id: 'pay' }, TODAY);
    expect(records.irregularPays).toMatchObject([{ date: '2027-03-15' }]);
});
