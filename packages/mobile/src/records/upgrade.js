/** Brings the records of an earlier schema version to the current one, without changing a balance. */
import { SERIES_TABLES } from './schemas';

export { endMissedSplits } from './missedSplits';

/** Version 1 recognised this bill by its name, so the value is independent of the locale files. */
const EVERYDAY_SPENDING_NAME = 'Everyday spending';

/** The defaults of the schedule fields that version 1 lacks. */
const SCHEDULE_DEFAULTS = {
    weekdayOrdinal: null,
    weekday: null,
    months: null,
    holidayCalendar: null,
};

const SERIES_DEFAULTS = { ...SCHEDULE_DEFAULTS, previousLinks: [], icon: null };

/** The defaults of the fields that version 1 lacks, by table. Records share their arrays. */
const RECORD_DEFAULTS = {
    accounts: { type: 'cash', debtTerms: [], minimumBalance: 0, earlyOccurrenceKeys: [] },
    incomeSources: SERIES_DEFAULTS,
    expenses: { ...SERIES_DEFAULTS, paymentRule: 'fixed', isEverydaySpending: false },
    amountSegments: { yearlyIncreasePct: 0 },
    savingsGoals: { icon: null, closedDate: null },
    reconciliations: { earlyOccurrenceKeys: [], lateOccurrenceKeys: [] },
    scenarioChanges: { ...SCHEDULE_DEFAULTS, goalId: null, yearlyIncreasePct: null },
};

function isObject(value) {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEverydaySpendingBill({ type, frequency, name }) {
    return type === 'bill' && frequency === 'weekly' && name === EVERYDAY_SPENDING_NAME;
}

function upgradeSchedule(schedule) {
    return isObject(schedule) ? { ...SCHEDULE_DEFAULTS, ...schedule } : schedule;
}

/**
 * Returns `record` of `table` with a default in each missing field; a current record comes back
 * equal. It validates nothing: malformed input stays malformed, for the table's schema to refuse.
 */
export function upgradeRecord(table, record) {
    if (!isObject(record)) {
        return record;
    }
    const hasSchedules = SERIES_TABLES.includes(table) && Array.isArray(record.previousSchedules);
    return {
        ...RECORD_DEFAULTS[table],
        ...(table === 'expenses' && { isEverydaySpending: isEverydaySpendingBill(record) }),
        ...record,
        ...(hasSchedules && { previousSchedules: record.previousSchedules.map(upgradeSchedule) }),
    };
}
