import { getDayOfMonth } from '../src/utils/calendar';

/**
 * Builders of valid records for tests. Each takes the fields that differ from its defaults. This
 * module does not import the schemas, because the benchmark's Hermes cannot load zod.
 */

const TABLE_NAMES = [
    'accounts',
    'incomeSources',
    'expenses',
    'amountSegments',
    'irregularPays',
    'overrides',
    'savingsGoals',
    'goalUpdates',
    'reconciliations',
    'scenarios',
    'scenarioChanges',
];

const DEFAULT_DATE = '2027-01-01';

/** `dayA` of a monthly schedule without a weekday defaults to the day of `anchorDate`. */
export function buildSchedule(fields = {}) {
    const { frequency = 'monthly', anchorDate = DEFAULT_DATE, weekdayOrdinal = null } = fields;
    return {
        frequency,
        anchorDate,
        dayA: frequency === 'monthly' && weekdayOrdinal === null ? getDayOfMonth(anchorDate) : null,
        dayB: null,
        weekdayOrdinal,
        weekday: null,
        intervalCount: 1,
        months: null,
        weekendShift: 'none',
        holidayCalendar: null,
        endDate: null,
        ...fields,
    };
}

export function buildAccount(fields) {
    return {
        id: 'personal',
        name: 'Personal',
        kind: 'personal',
        type: 'cash',
        debtTerms: [],
        currency: 'USD',
        startBalance: 0,
        startDate: DEFAULT_DATE,
        includedOccurrenceKeys: [],
        earlyOccurrenceKeys: [],
        minimumBalance: 0,
        colour: '#C9A227',
        sortOrder: 0,
        archived: false,
        includeInCombined: true,
        createdAt: 1,
        updatedAt: 1,
        ...fields,
    };
}

export function buildIncomeSource(fields) {
    return buildSchedule({
        id: 'pay',
        accountId: 'personal',
        name: 'Pay',
        icon: null,
        previousLinks: [],
        previousSchedules: [],
        startsPayCycle: true,
        updatedAt: 1,
        ...fields,
    });
}

export function buildExpense(fields) {
    return buildSchedule({
        id: 'rent',
        accountId: 'personal',
        name: 'Rent',
        icon: null,
        type: 'bill',
        previousSchedules: [],
        goalId: null,
        toAccountId: null,
        paymentRule: 'fixed',
        previousLinks: [],
        isEverydaySpending: false,
        updatedAt: 1,
        ...fields,
    });
}

export function buildSegment(fields = {}) {
    const { seriesId = 'rent', effectiveFrom = DEFAULT_DATE } = fields;
    return {
        id: `segment-${seriesId}-${effectiveFrom}`,
        seriesId,
        seriesKind: 'expense',
        effectiveFrom,
        amount: 10000,
        yearlyIncreasePct: 0,
        updatedAt: 1,
        ...fields,
    };
}

export function buildIrregularPay(fields = {}) {
    const { incomeSourceId = 'pay', date = DEFAULT_DATE } = fields;
    return {
        id: `irregular-${incomeSourceId}-${date}`,
        incomeSourceId,
        date,
        amount: 10000,
        updatedAt: 1,
        ...fields,
    };
}

export function buildOverride(fields = {}) {
    const { seriesId = 'rent', originalDate = DEFAULT_DATE } = fields;
    return {
        id: `override-${seriesId}-${originalDate}`,
        seriesId,
        originalDate,
        newDate: null,
        newAmount: null,
        skipped: false,
        updatedAt: 1,
        ...fields,
    };
}

export function buildSavingsGoal(fields) {
    return {
        id: 'goal',
        accountId: 'personal',
        name: 'Emergency fund',
        icon: null,
        target: 120000,
        startAmount: 0,
        targetDate: null,
        growthRatePct: 0,
        closedDate: null,
        updatedAt: 1,
        ...fields,
    };
}

export function buildGoalUpdate(fields = {}) {
    const { goalId = 'goal', date = DEFAULT_DATE } = fields;
    return {
        id: `goal-update-${goalId}-${date}`,
        goalId,
        date,
        savedAmount: 0,
        updatedAt: 1,
        ...fields,
    };
}

export function buildReconciliation(fields = {}) {
    const { accountId = 'personal', date = DEFAULT_DATE } = fields;
    return {
        id: `reconciliation-${accountId}-${date}`,
        accountId,
        date,
        reportedBalance: 0,
        includedOccurrenceKeys: [],
        earlyOccurrenceKeys: [],
        lateOccurrenceKeys: [],
        updatedAt: 1,
        ...fields,
    };
}

export function buildScenario(fields) {
    return {
        id: 'scenario',
        accountId: 'personal',
        name: 'Smaller apartment',
        horizon: '1y',
        createdAt: 1,
        updatedAt: 1,
        ...fields,
    };
}

export function buildScenarioChange(fields = {}) {
    const { action = 'disable' } = fields;
    const { seriesId = action === 'add' ? null : 'rent' } = fields;
    return {
        id: `change-${action}-${seriesId}`,
        scenarioId: 'scenario',
        seriesId,
        action,
        amount: null,
        name: null,
        type: null,
        goalId: null,
        yearlyIncreasePct: null,
        ...Object.fromEntries(Object.keys(buildSchedule()).map((field) => [field, null])),
        effectiveFrom: null,
        updatedAt: 1,
        ...fields,
    };
}

/** Returns the tables of one income source and its first segment, as a part for buildRecords. */
export function buildIncomeTables({ amount, ...fields }) {
    const source = buildIncomeSource(fields);
    const segmentFields = { seriesId: source.id, effectiveFrom: source.anchorDate, amount };
    return {
        incomeSources: [source],
        amountSegments: [buildSegment({ ...segmentFields, seriesKind: 'income' })],
    };
}

/** Returns the tables of one expense and its first segment, as a part for buildRecords. */
export function buildExpenseTables({ amount, ...fields }) {
    const expense = buildExpense(fields);
    const segmentFields = { seriesId: expense.id, effectiveFrom: expense.anchorDate, amount };
    return { expenses: [expense], amountSegments: [buildSegment(segmentFields)] };
}

/** Concatenates `parts`, each an object with some of the tables, into one array per table. */
export function buildRecords(...parts) {
    return Object.fromEntries(
        TABLE_NAMES.map((table) => [table, parts.flatMap((part) => part[table] ?? [])]),
    );
}
