import { buildTimeline } from '../forecast';
import { createFormatters } from '../locales/formatters';
import { i18n } from '../locales/i18n';
import { addDays, toLocalDate, toLocalDateString } from '../utils/calendar';
import { groupByField } from '../utils/collections';

/** iOS keeps at most this many pending notifications per app. */
const MAX_REMINDER_COUNT = 64;
const MAX_LISTED_BILL_COUNT = 5;
const REMINDER_HOUR = 9;

/** Bills are listed a quarter at a time, because many bills reach the limit in the first. */
const RANGE_DAY_COUNT = 92;
const RANGE_COUNT = 4;

/** Returns the timestamp at which a reminder appears on `date`, in the device's time zone. */
export function getReminderTime(date) {
    return toLocalDate(date).setHours(REMINDER_HOUR);
}

/** A stated balance includes a bill that has gone through, on its date or early. */
function needsReminder({ kind, isIncluded, isEverydaySpending, isDebtPayment }) {
    const isBill = kind === 'bill' || (kind === 'transfer' && isDebtPayment);
    return isBill && !isIncluded && !isEverydaySpending;
}

/** Lists `[dueDate, entries]` for the unpaid bills from `firstDate` on, in date order. */
function listBillsByDate(records, accountIds, firstDate) {
    const billDays = [];
    for (let index = 0; index < RANGE_COUNT && billDays.length < MAX_REMINDER_COUNT; index += 1) {
        const fromDate = addDays(firstDate, index * RANGE_DAY_COUNT);
        const toDate = addDays(fromDate, RANGE_DAY_COUNT - 1);
        const { entries } = buildTimeline(records, { accountIds, fromDate, toDate });
        billDays.push(...groupByField(entries.filter(needsReminder), 'date'));
    }
    return billDays.slice(0, MAX_REMINDER_COUNT);
}

function describeBills(bills, { accounts, hideAmounts, formatMoney }) {
    const lines = bills.slice(0, MAX_LISTED_BILL_COUNT).map(({ name, amount, accountId }) => {
        const account = accounts.find(({ id }) => id === accountId);
        const amountText = !hideAmounts && formatMoney(amount, { currency: account.currency });
        return [name, amountText, accounts.length > 1 && account.name].filter(Boolean).join(' · ');
    });
    if (bills.length > lines.length) {
        lines.push(i18n.t('reminders.moreBills', { count: bills.length - lines.length }));
    }
    return lines.join('\n');
}

/**
 * Plans one reminder for each day on which an active account has a bill, `leadDays` before it.
 * Every `triggerAt` is a timestamp after `now`.
 *
 * @returns {{id: string, triggerAt: number, title: string, body: string}[]} Earliest first.
 */
export function planReminders(records, { now, leadDays, hideAmounts, locale }) {
    const accounts = records.accounts.filter(({ archived }) => !archived);
    const accountIds = accounts.map(({ id }) => id);
    const today = toLocalDateString(now);
    const firstDueDate = addDays(today, getReminderTime(today) > now ? leadDays : leadDays + 1);

    return listBillsByDate(records, accountIds, firstDueDate).map(([dueDate, bills]) => {
        const reminderDate = addDays(dueDate, -leadDays);
        const { formatDate, formatMoney, formatRelativeDate } = createFormatters({
            locale,
            today: reminderDate,
        });
        return {
            id: `bills-${dueDate}`,
            triggerAt: getReminderTime(reminderDate),
            title: i18n.t('reminders.notificationTitle', {
                count: bills.length,
                when: formatRelativeDate(dueDate),
                date: formatDate(dueDate, 'monthDay'),
            }),
            body: describeBills(bills, { accounts, hideAmounts, formatMoney }),
        };
    });
}
