import { readBackupFixture } from '../../testing/fixtures/readFixture';
import { buildExpense } from '../../testing/recordFactories';
import { RECORD_SCHEMAS, TABLE_NAMES } from './schemas';
import { upgradeRecord } from './upgrade';

const SCHEDULE_FIELDS = {
    weekdayOrdinal: null,
    weekday: null,
    months: null,
    holidayCalendar: null,
};
const SERIES_FIELDS = { ...SCHEDULE_FIELDS, previousLinks: [], icon: null };

test.each([
    ['accounts', { type: 'cash', debtTerms: [], minimumBalance: 0, earlyOccurrenceKeys: [] }],
    ['incomeSources', SERIES_FIELDS],
    ['expenses', { ...SERIES_FIELDS, paymentRule: 'fixed', isEverydaySpending: false }],
    ['amountSegments', { yearlyIncreasePct: 0 }],
    ['irregularPays', {}],
    ['overrides', {}],
    ['savingsGoals', { icon: null, closedDate: null }],
    ['reconciliations', { earlyOccurrenceKeys: [], lateOccurrenceKeys: [] }],
    ['scenarios', {}],
    ['scenarioChanges', { ...SCHEDULE_FIELDS, goalId: null, yearlyIncreasePct: null }],
])('a record of %s gains its defaults', (table, expectedFields) => {
    expect(upgradeRecord(table, { id: 'old' })).toStrictEqual({ id: 'old', ...expectedFields });
});

test('a previous schedule gains its defaults', () => {
    const record = { previousSchedules: [{ frequency: 'weekly' }] };

    expect(upgradeRecord('incomeSources', record).previousSchedules).toStrictEqual([
        { frequency: 'weekly', ...SCHEDULE_FIELDS },
    ]);
});

test.each(TABLE_NAMES)('the current records of %s come back equal', (table) => {
    const tableRecords = readBackupFixture().records[table];

    expect(tableRecords.map((record) => upgradeRecord(table, record))).toStrictEqual(tableRecords);
});

test('the input is not modified', () => {
    const record = { previousSchedules: [{}] };

    upgradeRecord('expenses', record);

    expect(record).toStrictEqual({ previousSchedules: [{}] });
});

test.each([
    [{}, true],
    [{ name: 'Groceries' }, false],
    [{ frequency: 'monthly' }, false],
    [{ type: 'allocation' }, false],
    [{ isEverydaySpending: false }, false],
    [{ name: 'Groceries', isEverydaySpending: true }, true],
])('a weekly "Everyday spending" bill with %j has isEverydaySpending %p', (fields, expected) => {
    const record = { name: 'Everyday spending', type: 'bill', frequency: 'weekly', ...fields };

    expect(upgradeRecord('expenses', record).isEverydaySpending).toBe(expected);
});

test.each([
    ['undefined', undefined],
    ['null', null],
    ['a string', 'rent'],
    ['an array', []],
    ['previous schedules that are not an array', buildExpense({ previousSchedules: 'none' })],
    ['a null previous schedule', buildExpense({ previousSchedules: [null] })],
    ['null previous links', buildExpense({ previousLinks: null })],
    ['a null entry of previous links', buildExpense({ previousLinks: [null, null] })],
])('%s is left for the schema to refuse', (_name, value) => {
    expect(RECORD_SCHEMAS.expenses.safeParse(upgradeRecord('expenses', value)).success).toBe(false);
});
