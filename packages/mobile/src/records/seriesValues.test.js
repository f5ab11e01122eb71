import { buildOverride, buildSegment } from '../../testing/recordFactories';
import { endSeries, getSeriesValues, summarizeSeries } from './index';
import { applyEdit, updateBalance } from './testing/editHelpers';
import { buildMove, buildRent, editSeries, TODAY } from './testing/seriesFixtures';

const getValues = (records, today = TODAY) => getSeriesValues(records, 'rent', { today });
const summarizeRent = (records) => summarizeSeries(records, { today: TODAY }).rent;
const payAprilEarly = (records) =>
    updateBalance(records, TODAY, 0, { isClearedByKey: { 'rent:2027-04-01': true } });

test('the editor shows the next date and the amount on it', () => {
    expect(getValues(editSeries(buildRent(), { amount: 950 }))).toMatchObject({
        schedule: { anchorDate: '2027-04-01' },
        amount: 950,
    });
});

test.each([
    ['postponed', buildRent({}, buildMove('2027-03-01', '2027-03-25')), '2027-04-01'],
    ['paid early', payAprilEarly(buildRent()), '2027-05-01'],
    [
        'skipped',
        buildRent(
            {},
            { overrides: [buildOverride({ originalDate: '2027-04-01', skipped: true })] },
        ),
        '2027-05-01',
    ],
])('with a payment %s, the editor and the list agree on the next date', (_, records, expected) => {
    expect([getValues(records).schedule.anchorDate, summarizeRent(records).next.date]).toEqual([
        expected,
        expected,
    ]);
});

test('a postponed payment is named apart', () => {
    const records = buildRent({}, buildMove('2027-03-01', '2027-03-25'));
    expect(summarizeRent(records).postponed).toMatchObject([{ date: '2027-03-25' }]);
});

test('what remains leaves out a payment that was made early', () => {
    const records = payAprilEarly(buildRent({ endDate: '2027-06-01' }));
    expect(summarizeRent(records).remaining).toEqual({ count: 2, total: 1800 });
});

test.each([
    ['is in effect', {}, [['2027-02-01', 3]], 3],
    ['starts later', {}, [['2028-01-01', 3]], 3],
    ['starts after the end', { endDate: '2027-12-01' }, [['2028-01-01', 3]], 0],
    [
        'was replaced',
        {},
        [
            ['2027-02-01', 3],
            ['2027-03-01', 0],
        ],
        0,
    ],
])('the summary of a yearly increase that %s', (_, fields, segments, expected) => {
    const amountSegments = segments.map(([effectiveFrom, yearlyIncreasePct]) =>
        buildSegment({ effectiveFrom, yearlyIncreasePct }),
    );
    expect(summarizeRent(buildRent(fields, { amountSegments })).yearlyIncreasePct).toBe(expected);
});

describe('a stopped bill with an amount that never applied', () => {
    const raised = editSeries(buildRent(), { amount: 950 });
    const stopped = applyEdit(raised, endSeries, { id: 'rent' }, TODAY);

    test('is listed as ended, at its last amount', () => {
        expect(summarizeRent(stopped)).toMatchObject({ isEnded: true, hasPast: true, amount: 900 });
    });

    test('opens on the date on which it would resume', () => {
        expect(getValues(stopped, '2027-06-10').schedule.anchorDate).toBe('2027-07-01');
    });
});
