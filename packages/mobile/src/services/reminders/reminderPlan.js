import { createFormatters } from '../../locales/formatters';
import { addDays, countDaysBetween, toLocalDate, toLocalDateString } from '../../utils/calendar';
import { groupByField, pickFields } from '../../utils/collections';
import { balanceUpdateReminders } from './balanceUpdateReminders';
import { billReminders } from './billReminders';
import { lowBalanceReminders } from './lowBalanceReminders';

/**
 * @typedef {object} ReminderKind
 * @property {string} name
 * @property {string} setting The boolean setting that enables it.
 * @property {number} toleranceDayCount An event whose date moves this far is still the same event.
 * @property {(records, context) => ReminderEvent[]} listEvents
 * @property {(events, context, formatters) => {title: string, body: string}} describeEvents
 *
 * @typedef {object} ReminderEvent Something that is announced once.
 * @property {string} subject With `date`, its identity.
 * @property {string} date
 * @property {string} groupId Events with one `groupId` and one trigger date share a reminder.
 * @property {string} reminderDate When it is announced, unless that time has passed.
 * @property {string|null} lastReminderDate It is not announced after this date.
 */

export const REMINDER_KINDS = [lowBalanceReminders, billReminders, balanceUpdateReminders];

/** iOS keeps at most this many pending notifications per app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_HOUR = 9;
const LOG_FIELDS = ['subject', 'date', 'id', 'triggerAt'];

/** Returns the timestamp at which a reminder appears on `date`, in the device's time zone. */
export function getReminderTime(date) {
    return toLocalDate(date).setHours(REMINDER_HOUR);
}

export function listEnabledKinds(settings) {
    return REMINDER_KINDS.filter(({ setting }) => settings[setting]);
}

function isEntryOfEvent(entry, { subject, date, kind }) {
    return (
        entry.subject === subject &&
        Math.abs(countDaysBetween(entry.date, date)) <= kind.toleranceDayCount
    );
}

/**
 * Returns the `{id, triggerDate}` of the reminder for `event`, or null when it is too late for one.
 * A delayed reminder keeps both, and an event whose time has passed takes the next reminder time.
 */
function assignReminder(event, delayedEntries, { now, today }) {
    const delayedEntry = delayedEntries.find((entry) => isEntryOfEvent(entry, event));
    if (delayedEntry) {
        return { id: delayedEntry.id, triggerDate: today };
    }
    const nextDate = getReminderTime(today) > now ? today : addDays(today, 1);
    const triggerDate = event.reminderDate > nextDate ? event.reminderDate : nextDate;
    const isTooLate = event.lastReminderDate !== null && triggerDate > event.lastReminderDate;
    return isTooLate ? null : { id: `${event.groupId}@${triggerDate}`, triggerDate };
}

function buildReminder(events, context) {
    const [{ id, kind, triggerDate, triggerAt }] = events;
    const formatters = createFormatters({ locale: context.locale, today: triggerDate });
    return {
        id,
        kind: kind.name,
        triggerAt,
        isDelayed: triggerAt <= context.now,
        ...kind.describeEvents(events, context, formatters),
    };
}

/**
 * Plans the reminders of the active accounts, earliest first. `log` is that of the previous plan,
 * and `pendingIds` are the reminders that the system has not delivered. A reminder `isDelayed` when
 * it is still pending after today's reminder time.
 *
 * @returns {{
 *     reminders: {
 *         id: string, kind: string, triggerAt: number, isDelayed: boolean, title: string, body: string,
 *     }[],
 *     log: {subject: string, date: string, id: string, triggerAt: number}[],
 * }}
 */
export function planReminders(records, { now, settings, locale, log, pendingIds }) {
    const accounts = records.accounts.filter(({ archived }) => !archived);
    const today = toLocalDateString(now);
    const context = { accounts, now, today, settings, locale, maxCount: MAX_REMINDER_COUNT };
    const events = listEnabledKinds(settings).flatMap((kind) =>
        kind.listEvents(records, context).map((event) => ({ ...event, kind })),
    );

    const elapsedEntries = log.filter(({ triggerAt }) => triggerAt <= now);
    const deliveredEntries = elapsedEntries.filter(({ id }) => !pendingIds.includes(id));
    const delayedEntries = elapsedEntries.filter(
        ({ id, triggerAt }) => pendingIds.includes(id) && toLocalDateString(triggerAt) === today,
    );

    const scheduledEvents = events
        .filter((event) => !deliveredEntries.some((entry) => isEntryOfEvent(entry, event)))
        .flatMap((event) => {
            const reminder = assignReminder(event, delayedEntries, context);
            return reminder
                ? { ...event, ...reminder, triggerAt: getReminderTime(reminder.triggerDate) }
                : [];
        })
        .sort((left, right) => left.triggerAt - right.triggerAt);
    const groups = [...groupByField(scheduledEvents, 'id').values()].slice(0, MAX_REMINDER_COUNT);

    // An entry outlasts its event until its date, so that Undo does not repeat a reminder.
    const retainedEntries = deliveredEntries.filter(
        (entry) => entry.date >= today || events.some((event) => isEntryOfEvent(entry, event)),
    );
    return {
        reminders: groups.map((group) => buildReminder(group, context)),
        log: [...retainedEntries, ...groups.flat().map((event) => pickFields(event, LOG_FIELDS))],
    };
}
