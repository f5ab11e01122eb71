import { CARD_RECORDS, LOAN_RECORDS } from '../../testing/debtRecords';
import { buildAccount, buildReconciliation, buildRecords } from '../../testing/recordFactories';
import { findUsualDifference } from '.';

/** `balancesByDate` holds the updates of an account that starts on January 1 with 1,000.00. */
function findDifference(balancesByDate, query) {
    const records = buildRecords({
        accounts: [buildAccount({ startBalance: 100000 })],
        reconciliations: Object.entries(balancesByDate).map(([date, reportedBalance]) =>
            buildReconciliation({ date, reportedBalance }),
        ),
    });
    return findUsualDifference(records, { accountId: 'personal', today: '2027-02-01', ...query });
}

const UPDATES = { '2027-01-08': 95000, '2027-01-15': 97000, '2027-01-29': 80000 };

test('the updates are spread over the weeks since the balance before the first', () => {
    expect(findDifference(UPDATES)).toEqual({
        weeklyAmount: -5000,
        total: -20000,
        updateCount: 3,
        sinceDate: '2027-01-01',
    });
});

test('two updates are too few', () => {
    expect(findDifference({ '2027-01-08': 95000, '2027-01-29': 80000 })).toBeNull();
});

test('three updates within 20 days are too close together', () => {
    expect(findDifference({ '2027-01-08': 9, '2027-01-15': 8, '2027-01-28': 7 })).toBeNull();
});

test.each([
    ['2027-04-08', 3],
    ['2027-04-09', undefined],
])('on %s an update of January 8 leaves a count of %s', (today, expectedCount) => {
    expect(findDifference(UPDATES, { today })?.updateCount).toBe(expectedCount);
});

test('fromDate leaves out the updates before it', () => {
    expect(
        findDifference({ '2027-01-02': 99000, ...UPDATES }, { fromDate: '2027-01-03' }),
    ).toMatchObject({ total: -19000, sinceDate: '2027-01-02' });
});

test.each([
    ['2027-01-08', '2027-01-01'],
    ['2027-01-09', '2027-01-09'],
])('with fromDate %s the weeks count from %s', (fromDate, expectedDate) => {
    const updates = { '2027-01-09': 4, '2027-01-10': 3, '2027-01-20': 2, '2027-01-31': 1 };
    expect(findDifference(updates, { fromDate }).sinceDate).toBe(expectedDate);
});

test.each([
    ['card', CARD_RECORDS, -15500],
    ['loan', LOAN_RECORDS, undefined],
])(
    'the weekly amount of a %s whose updates state 1,200.00 owed',
    (accountId, debtRecords, expectedAmount) => {
        const reconciliations = Object.keys(UPDATES).map((date) =>
            buildReconciliation({ accountId, date, reportedBalance: -120000 }),
        );
        const records = buildRecords(debtRecords, { reconciliations });
        expect(findUsualDifference(records, { accountId, today: '2027-02-01' })?.weeklyAmount).toBe(
            expectedAmount,
        );
    },
);
