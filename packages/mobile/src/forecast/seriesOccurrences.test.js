import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIrregularPay,
    buildOverride,
    buildRecords,
} from '../../testing/recordFactories';
import { listSeriesOccurrences } from '.';

const MAY = { fromDate: '2027-05-01', toDate: '2027-05-31' };
const rent = buildExpenseTables({ amount: 90000 });

test('an overridden occurrence has both its base and its final values', () => {
    const override = buildOverride({
        originalDate: '2027-05-01',
        newDate: '2027-05-04',
        newAmount: 500,
    });
    const records = buildRecords(buildExpenseTables({ amount: 90000, weekendShift: 'before' }), {
        overrides: [override],
    });
    expect(listSeriesOccurrences(records, 'rent', MAY)).toMatchObject([
        {
            key: 'rent:2027-05-01',
            scheduledDate: '2027-05-01',
            date: '2027-05-04',
            amount: 500,
            baseDate: '2027-04-30',
            baseAmount: 90000,
            isSkipped: false,
            isOverridden: true,
            isIrregular: false,
        },
    ]);
});

test('a skipped occurrence is listed and flagged', () => {
    const records = buildRecords(rent, {
        overrides: [buildOverride({ originalDate: '2027-05-01', skipped: true })],
    });
    expect(listSeriesOccurrences(records, 'rent', MAY)).toMatchObject([{ isSkipped: true }]);
});

test('an occurrence before the start date of the account is listed', () => {
    const records = buildRecords(rent, { accounts: [buildAccount({ startDate: '2028-01-01' })] });
    expect(listSeriesOccurrences(records, 'rent', MAY)).toMatchObject([{ date: '2027-05-01' }]);
});

test('the key of irregular pay is the id of its record', () => {
    const records = buildRecords({
        incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
        irregularPays: [buildIrregularPay({ id: 'invoice', date: '2027-05-09' })],
    });
    expect(listSeriesOccurrences(records, 'pay', MAY)).toMatchObject([
        { key: 'invoice', isIrregular: true },
    ]);
});

test('an unknown series has no occurrences', () => {
    expect(listSeriesOccurrences(buildRecords(rent), 'deleted', MAY)).toEqual([]);
});
