import { isDebtAccount } from '../../forecast';
import { i18n } from '../../locales/i18n';
import { findLatestStatedBalance } from '../../records';
import { addDays, countDaysBetween } from '../../utils/calendar';

export const BALANCE_UPDATE_INTERVAL_DAYS = 7;

function listEvents(records, { accounts }) {
    return accounts
        .filter((account) => !isDebtAccount(account))
        .map((account) => {
            const { date } = findLatestStatedBalance(records, account.id);
            return {
                subject: `update:${account.id}`,
                date,
                groupId: 'update',
                reminderDate: addDays(date, BALANCE_UPDATE_INTERVAL_DAYS),
                lastReminderDate: null,
                account,
            };
        });
}

function describeEvents(events, _context, { formatDate }) {
    const dayCounts = events.map(({ date, triggerDate }) => countDaysBetween(date, triggerDate));
    const lines = events.map(({ account, date }) =>
        i18n.t('reminders.balanceUpdate.notificationLine', {
            name: account.name,
            date: formatDate(date, 'monthDay'),
        }),
    );
    return {
        title: i18n.t('reminders.balanceUpdate.notificationTitle', {
            count: events.length,
            dayCount: Math.min(...dayCounts),
        }),
        body: lines.join('\n'),
    };
}

/** One reminder after the latest stated balance of each cash account. */
export const balanceUpdateReminders = {
    name: 'balanceUpdate',
    setting: 'balanceUpdateRemindersEnabled',
    toleranceDayCount: 0,
    listEvents,
    describeEvents,
};
