import { buildAccount } from '../../../testing/recordFactories';
import { buildBill, planTables } from '../../../testing/reminderPlans';

const PERSONAL = { accounts: [buildAccount()] };
const RENT = buildBill('Rent', '2027-01-16');
const RENT_REMINDER_ID = 'bills-2027-01-16@2027-01-15';

/** Plans `parts` at `localTime`, after a plan that had the rent's reminder on January 15. */
function planAfterRent(parts, localTime, pendingIds = []) {
    const { log } = planTables([PERSONAL, RENT]);
    return planTables([PERSONAL, ...parts], { localTime, log, pendingIds });
}

describe('a reminder whose time has passed', () => {
    test.each([
        [7, '2027-01-13T08:59', '2027-01-13T09:00', 'Bill due in 3 days, Jan 16'],
        [7, '2027-01-13T09:00', '2027-01-14T09:00', 'Bill due in 2 days, Jan 16'],
        [1, '2027-01-15T14:00', '2027-01-16T09:00', 'Bill due today, Jan 16'],
    ])('with a lead of %i days at %s triggers at %s', (leadDays, localTime, expected, title) => {
        const options = { localTime, settings: { reminderLeadDays: leadDays } };

        expect(planTables([PERSONAL, RENT], options).reminders).toMatchObject([
            { triggerAt: Date.parse(expected), title },
        ]);
    });

    test("is dropped after the reminder time of the bill's own day", () => {
        expect(planTables([PERSONAL, RENT], { localTime: '2027-01-16T09:00' }).reminders).toEqual(
            [],
        );
    });
});

describe('after delivery', () => {
    test('a bill is not announced again', () => {
        expect(planAfterRent([RENT], '2027-01-15T10:00').reminders).toEqual([]);
    });

    test('a bill that is added to that date is announced alone', () => {
        const parts = [RENT, buildBill('Gym', '2027-01-16', { amount: 3000 })];

        expect(planAfterRent(parts, '2027-01-15T10:00').reminders).toMatchObject([
            { title: 'Bill due today, Jan 16', body: 'Gym · $30.00' },
        ]);
    });

    test('a bill that is removed and restored is not announced again', () => {
        const { log } = planAfterRent([], '2027-01-15T10:00');

        const { reminders } = planTables([PERSONAL, RENT], { localTime: '2027-01-15T10:01', log });

        expect(reminders).toEqual([]);
    });

    test('the log drops a bill whose date has passed', () => {
        expect(planAfterRent([RENT], '2027-01-17T10:00').log).toEqual([]);
    });
});

describe('a reminder that is still pending after its time', () => {
    test('stays in the plan that day', () => {
        const { reminders } = planAfterRent([RENT], '2027-01-15T09:20', [RENT_REMINDER_ID]);

        expect(reminders).toMatchObject([{ id: RENT_REMINDER_ID, isDelayed: true }]);
    });

    test('leaves the plan with its bill', () => {
        expect(planAfterRent([], '2027-01-15T09:20', [RENT_REMINDER_ID]).reminders).toEqual([]);
    });

    test('is scheduled again on a later day', () => {
        const { reminders } = planAfterRent([RENT], '2027-01-16T08:00', [RENT_REMINDER_ID]);

        expect(reminders).toMatchObject([{ id: 'bills-2027-01-16@2027-01-16', isDelayed: false }]);
    });
});

test('every kind shares the limit of 64, earliest first', () => {
    const parts = [
        { accounts: [buildAccount({ startBalance: 200, startDate: '2027-01-12' })] },
        buildBill('Coffee', '2027-01-15', { frequency: 'daily', amount: 100 }),
    ];
    const settings = { lowBalanceRemindersEnabled: true, balanceUpdateRemindersEnabled: true };

    const ids = planTables(parts, { settings }).reminders.map(({ id }) => id);

    expect(ids).toHaveLength(64);
    expect([ids[0], ids[7], ids[63]]).toEqual([
        'low-personal-2027-01-17@2027-01-14',
        'update@2027-01-19',
        'bills-2027-03-17@2027-03-16',
    ]);
});
