import { planReminders } from '../src/services/reminders/reminderPlan';
import { DEFAULT_SETTINGS } from '../src/services/settings';
import { buildExpenseTables, buildRecords } from './recordFactories';

export function buildBill(name, anchorDate, fields) {
    const defaults = { id: name, frequency: 'once', amount: 120000 };
    return buildExpenseTables({ ...defaults, name, anchorDate, ...fields });
}

/** Returns the plan for the tables in `parts`, with bill reminders on unless `settings` differs. */
export function planTables(parts, { localTime = '2027-01-13T08:00', settings, ...options } = {}) {
    return planReminders(buildRecords(...parts), {
        now: Date.parse(localTime),
        settings: { ...DEFAULT_SETTINGS, remindersEnabled: true, ...settings },
        locale: 'en-US',
        log: [],
        pendingIds: [],
        ...options,
    });
}
