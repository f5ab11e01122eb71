import { LOAN_RECORDS } from '../../../testing/debtRecords';
import { buildAccount, buildReconciliation } from '../../../testing/recordFactories';
import { planTables } from '../../../testing/reminderPlans';

const settings = { remindersEnabled: false, balanceUpdateRemindersEnabled: true };
const PERSONAL = { accounts: [buildAccount({ startDate: '2027-01-01' })] };

test('triggers seven days after the latest balance update', () => {
    const reconciliations = [buildReconciliation({ date: '2027-01-12' })];

    expect(planTables([PERSONAL, { reconciliations }], { settings }).reminders).toMatchObject([
        {
            triggerAt: Date.parse('2027-01-19T09:00'),
            title: 'Balance not updated for 7 days',
            body: 'Personal · last updated Jan 12',
        },
    ]);
});

test('overdue accounts share the next reminder time', () => {
    const accounts = [buildAccount({ id: 'business', name: 'Business', startDate: '2027-01-04' })];

    expect(planTables([PERSONAL, { accounts }], { settings }).reminders).toMatchObject([
        { triggerAt: Date.parse('2027-01-13T09:00'), title: '2 balances not updated for 9 days' },
    ]);
});

test('is not repeated while the balance stays as it is', () => {
    const { log: firstLog } = planTables([PERSONAL], { settings });
    const { log } = planTables([PERSONAL], {
        settings,
        log: firstLog,
        localTime: '2027-01-14T08:00',
    });

    const { reminders } = planTables([PERSONAL], { settings, log, localTime: '2027-03-01T08:00' });

    expect(reminders).toEqual([]);
});

test('ignores a loan', () => {
    expect(planTables([LOAN_RECORDS], { settings }).reminders).toMatchObject([
        { body: 'Personal · last updated Jan 1' },
    ]);
});
