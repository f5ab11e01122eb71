import { buildTimeline, isEstimate } from '../../forecast';
import { i18n } from '../../locales/i18n';
import { addDays } from '../../utils/calendar';

const MAX_LISTED_BILL_COUNT = 5;

/** Bills are listed a quarter at a time, because many bills reach `maxCount` in the first. */
const RANGE_DAY_COUNT = 92;
const RANGE_COUNT = 4;

/** A stated balance includes a bill that has gone through, on its date or early. */
function needsReminder({ kind, isIncluded, isEverydaySpending }) {
    return kind === 'bill' && !isIncluded && !isEverydaySpending;
}

/**
 * Lists the unpaid bills of the next year, or enough of them to fill `maxCount` reminders. Each
 * account has its own timeline, in which a card or loan payment is a bill with that account's timing.
 */
function listEvents(records, { accounts, today, maxCount, settings }) {
    const leadDays = settings.reminderLeadDays;
    const bills = [];
    for (let index = 0; index < RANGE_COUNT; index += 1) {
        const fromDate = addDays(today, index * RANGE_DAY_COUNT);
        const toDate = addDays(fromDate, RANGE_DAY_COUNT - 1);
        const entries = accounts.flatMap(
            ({ id }) => buildTimeline(records, { accountIds: [id], fromDate, toDate }).entries,
        );
        bills.push(...entries.filter(needsReminder));
        // The reminders of the first `leadDays + 1` dates may have been delivered.
        if (new Set(bills.map(({ date }) => date)).size > maxCount + leadDays) {
            break;
        }
    }
    return bills.map((bill) => ({
        subject: `bill:${bill.seriesId}`,
        date: bill.date,
        groupId: `bills-${bill.date}`,
        reminderDate: addDays(bill.date, -leadDays),
        lastReminderDate: bill.date,
        bill,
    }));
}

function describeEvents(events, { accounts, settings, today }, formatters) {
    const { formatDate, formatMoney, formatRelativeDate } = formatters;
    const [{ date }] = events;
    const lines = events.slice(0, MAX_LISTED_BILL_COUNT).map(({ bill }) => {
        const { name, currency } = accounts.find(({ id }) => id === bill.accountId);
        const amountText = !settings.hideAmounts && formatMoney(bill.amount, { currency });
        const estimateText = amountText && isEstimate(bill, today) && i18n.t('timeline.estimate');
        return [bill.name, amountText, estimateText, accounts.length > 1 && name]
            .filter(Boolean)
            .join(' · ');
    });
    if (events.length > lines.length) {
        lines.push(i18n.t('reminders.bills.more', { count: events.length - lines.length }));
    }
    return {
        title: i18n.t('reminders.bills.notificationTitle', {
            count: events.length,
            when: formatRelativeDate(date),
            date: formatDate(date, 'monthDay'),
        }),
        body: lines.join('\n'),
    };
}

/** One reminder for each day that has a bill, `reminderLeadDays` before it. */
export const billReminders = {
    name: 'bills',
    setting: 'remindersEnabled',
    toleranceDayCount: 0,
    listEvents,
    describeEvents,
};
