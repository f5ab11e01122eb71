import { CARD_RECORDS, LOAN_RECORDS } from '../../testing/debtRecords';
import { buildExpenseTables, buildRecords } from '../../testing/recordFactories';
import { buildForecastSummary, projectAverageMonth } from '.';

test('the average month counts the computed statements', () => {
    const query = { accountIds: ['personal'], today: '2027-01-13' };
    expect(projectAverageMonth(CARD_RECORDS, query).year.bills).toBe(146000);
});

test('the payment of a paid-off loan takes no place among the next bills', () => {
    const records = buildRecords(
        LOAN_RECORDS,
        buildExpenseTables({ id: 'tax', frequency: 'yearly', anchorDate: '2027-12-01' }),
    );
    const query = { accountIds: ['personal'], today: '2027-05-02', weekStart: 1 };
    expect(buildForecastSummary(records, query).nextBills.map(({ date }) => date)).toEqual([
        '2027-12-01',
        '2028-12-01',
        '2029-12-01',
    ]);
});
