import { LOAN_RECORDS } from '../../../testing/debtRecords';
import { buildAccount } from '../../../testing/recordFactories';
import { buildBill, planTables } from '../../../testing/reminderPlans';

const SETTINGS = { remindersEnabled: false, lowBalanceRemindersEnabled: true };

function planLowBalances({ account, date = '2027-01-20', amount = 63000, settings, ...options }) {
    const parts = [
        { accounts: [buildAccount({ startBalance: 50000, ...account })] },
        buildBill('Rent', date, { amount }),
    ];
    return planTables(parts, { settings: { ...SETTINGS, ...settings }, ...options });
}

test('a day below zero is announced three days before, with its balance', () => {
    expect(planLowBalances({}).reminders).toMatchObject([
        {
            triggerAt: Date.parse('2027-01-17T09:00'),
            title: 'Below zero in 3 days, Jan 20',
            body: 'Personal is forecast at −$130.00',
        },
    ]);
});

test.each([
    [20000, 30000, []],
    [20000, 30001, ['Below your minimum in 3 days, Jan 20']],
    [20000, 50001, ['Below zero in 3 days, Jan 20']],
    [-20000, 70000, []],
    [-20000, 70001, ['Over your overdraft limit in 3 days, Jan 20']],
])('with minimumBalance %i a bill of %i gives %j', (minimumBalance, amount, expectedTitles) => {
    const { reminders } = planLowBalances({ account: { minimumBalance }, amount });

    expect(reminders.map(({ title }) => title)).toEqual(expectedTitles);
});

test('omits the balance while amounts are hidden', () => {
    expect(planLowBalances({ settings: { hideAmounts: true } }).reminders[0].body).toBe('Personal');
});

test('ignores an account that is already below zero', () => {
    expect(planLowBalances({ date: '2027-01-12' }).reminders).toEqual([]);
});

test('ignores a loan', () => {
    expect(planTables([LOAN_RECORDS], { settings: SETTINGS }).reminders).toEqual([]);
});

test.each([
    ['changes the amount', { amount: 90000 }, 0],
    ['moves the day by three', { date: '2027-01-23' }, 0],
    ['moves the day by four', { date: '2027-01-24' }, 1],
])('after delivery, an edit that %s (%j) gives %i reminders', (_name, edit, expectedCount) => {
    const { log } = planLowBalances({});

    const { reminders } = planLowBalances({ ...edit, log, localTime: '2027-01-17T10:00' });

    expect(reminders).toHaveLength(expectedCount);
});

test('a delayed reminder keeps its identifier when an edit moves the day', () => {
    const { log } = planLowBalances({});
    const id = 'low-personal-2027-01-20@2027-01-17';

    const options = { log, pendingIds: [id], localTime: '2027-01-17T09:20' };

    expect(planLowBalances({ date: '2027-01-19', ...options }).reminders).toMatchObject([
        { id, isDelayed: true, title: 'Below zero in 2 days, Jan 19' },
    ]);
});
