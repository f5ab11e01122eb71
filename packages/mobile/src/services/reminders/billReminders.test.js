import { CARD_RECORDS } from '../../../testing/debtRecords';
import {
    buildAccount,
    buildIncomeTables,
    buildOverride,
    buildReconciliation,
} from '../../../testing/recordFactories';
import { buildBill, planTables } from '../../../testing/reminderPlans';

const PERSONAL = { accounts: [buildAccount()] };

const listReminders = (parts, settings) => planTables(parts, { settings }).reminders;

test.each([
    [0, '2027-01-20T09:00', 'Bill due today, Jan 20'],
    [1, '2027-01-19T09:00', 'Bill due tomorrow, Jan 20'],
    [7, '2027-01-13T09:00', 'Bill due in 7 days, Jan 20'],
])('with leadDays %i the reminder triggers at %s', (leadDays, localTime, title) => {
    expect(
        listReminders([PERSONAL, buildBill('Rent', '2027-01-20')], { reminderLeadDays: leadDays }),
    ).toMatchObject([
        {
            triggerAt: Date.parse(localTime),
            title,
            body: 'Rent · $1,200.00',
        },
    ]);
});

test("groups a day's bills, and counts those after the fifth", () => {
    const bills = Array.from('ABCDEFG', (name) => buildBill(name, '2027-01-20', { amount: 100 }));

    expect(listReminders([PERSONAL, ...bills])).toMatchObject([
        {
            title: '7 bills due tomorrow, Jan 20',
            body: 'A · $1.00\nB · $1.00\nC · $1.00\nD · $1.00\nE · $1.00\nand 2 more',
        },
    ]);
});

test('omits amounts while they are hidden', () => {
    const parts = [PERSONAL, buildBill('Rent', '2027-01-20')];

    expect(listReminders(parts, { hideAmounts: true })).toMatchObject([{ body: 'Rent' }]);
});

test('covers each active account in its own currency', () => {
    const accounts = [
        buildAccount({ id: 'tokyo', name: 'Tokyo', currency: 'JPY', includeInCombined: false }),
        buildAccount({ id: 'closed', archived: true }),
    ];

    const reminders = listReminders([
        PERSONAL,
        { accounts },
        buildBill('Rent', '2027-01-20'),
        buildBill('Storage', '2027-01-20', { accountId: 'tokyo' }),
        buildBill('Fee', '2027-01-20', { accountId: 'closed' }),
    ]);

    expect(reminders).toMatchObject([
        { body: 'Rent · $1,200.00 · Personal\nStorage · ¥120,000 · Tokyo' },
    ]);
});

test('ignores income, allocations and a bill that has already gone through', () => {
    const reconciliation = buildReconciliation({
        date: '2027-01-13',
        includedOccurrenceKeys: ['Rent:2027-01-13'],
    });
    const parts = [
        PERSONAL,
        buildIncomeTables({ amount: 100 }),
        buildBill('Savings', '2027-01-20', { type: 'allocation' }),
        buildBill('Rent', '2027-01-13'),
        { reconciliations: [reconciliation] },
    ];

    expect(listReminders(parts, { reminderLeadDays: 0 })).toEqual([]);
});

test('ignores Everyday spending', () => {
    const fields = { frequency: 'weekly', isEverydaySpending: true };

    expect(listReminders([PERSONAL, buildBill('Spending', '2027-01-20', fields)])).toEqual([]);
});

test('ignores a bill that was paid early', () => {
    const reconciliation = buildReconciliation({
        date: '2027-01-13',
        earlyOccurrenceKeys: ['Rent:2027-01-16'],
    });
    const parts = [
        PERSONAL,
        buildBill('Rent', '2027-01-16'),
        { reconciliations: [reconciliation] },
    ];

    expect(listReminders(parts, { reminderLeadDays: 0 })).toEqual([]);
});

test('keeps the earliest 64 reminders', () => {
    const bills = ['2027-01-14', '2027-01-15'].map((date) =>
        buildBill(date, date, { frequency: 'weekly' }),
    );

    const ids = listReminders([PERSONAL, ...bills]).map(({ id }) => id);

    expect(ids).toHaveLength(64);
    expect([ids[0], ids[63]]).toEqual([
        'bills-2027-01-14@2027-01-13',
        'bills-2027-08-20@2027-08-19',
    ]);
});

test('plans a year ahead', () => {
    const rent = buildBill('Rent', '2027-02-01', { frequency: 'monthly' });

    expect(listReminders([PERSONAL, rent]).pop().id).toBe('bills-2028-01-01@2027-12-31');
});

describe("a card's payment", () => {
    const findReminder = (parts, localTime) =>
        planTables([CARD_RECORDS, ...parts], { localTime }).reminders.find(({ body }) =>
            body.startsWith('Visa payment'),
        );

    test.each([
        ['2027-01-15T08:00', 'Visa payment · $580.00 · Estimate · Personal'],
        ['2027-01-16T08:00', 'Visa payment · $580.00 · Personal'],
    ])('planned at %s reads "%s"', (localTime, body) => {
        expect(findReminder([], localTime)).toMatchObject({
            id: 'bills-2027-02-09@2027-02-08',
            body,
        });
    });

    test.each([
        ['personal', 'bills-2027-03-09@2027-03-08'],
        ['card', 'bills-2027-02-09@2027-02-08'],
    ])('that is early in the account %s has its next reminder at %s', (accountId, expectedId) => {
        const reconciliations = [
            buildReconciliation({
                accountId,
                date: '2027-02-06',
                reportedBalance: 0,
                earlyOccurrenceKeys: ['payment:2027-02-09'],
            }),
        ];
        const overrides = [
            buildOverride({ seriesId: 'payment', originalDate: '2027-02-09', newAmount: 58000 }),
        ];

        expect(findReminder([{ reconciliations, overrides }], '2027-02-06T08:00').id).toBe(
            expectedId,
        );
    });
});
