import {
    buildAccount,
    buildExpense,
    buildGoalUpdate,
    buildIncomeSource,
    buildScenarioChange,
    buildSchedule,
    buildSegment,
} from '../../testing/recordFactories';
import { amountSchema, dateSchema, nameSchema } from './fieldSchemas';
import { pickLinks, pickSchedule, RECORD_SCHEMAS } from './schemas';

function listMessages(schema, value) {
    return schema.safeParse(value).error?.issues.map(({ message }) => message) ?? [];
}

test.each([
    ['  ', ['nameRequired']],
    ['a'.repeat(41), ['nameTooLong']],
    ['🏠'.repeat(40), []],
])('the name "%s" has the errors %j', (name, expected) => {
    expect(listMessages(nameSchema, name)).toEqual(expected);
});

test.each([
    [1, []],
    [0, ['amountNotPositive']],
    [1.5, ['amountInvalid']],
    [1e12, ['amountTooLarge']],
])('the amount %p has the errors %j', (amount, expected) => {
    expect(listMessages(amountSchema, amount)).toEqual(expected);
});

test.each([
    ['2100-12-31', []],
    ['1999-12-31', ['dateOutOfRange']],
    ['2027-02-29', ['dateInvalid']],
    ['tomorrow', ['dateInvalid']],
    [null, ['dateRequired']],
])('the date %p has the errors %j', (date, expected) => {
    expect(listMessages(dateSchema, date)).toEqual(expected);
});

test.each([
    [{ frequency: 'semimonthly', dayA: 15, dayB: 31 }, []],
    [{ frequency: 'semimonthly', dayA: 15, dayB: 15 }, ['daysOutOfOrder']],
    [{ dayA: null }, ['dayRequired']],
    [{ intervalCount: 0 }, ['intervalOutOfRange']],
    [{ intervalCount: 1.5 }, ['intervalOutOfRange']],
    [{ frequency: 'weekly', intervalCount: 53 }, ['intervalOutOfRange']],
    [{ frequency: 'daily', intervalCount: 365 }, []],
    [{ frequency: 'daily', intervalCount: 366 }, ['dayIntervalOutOfRange']],
    [{ weekdayOrdinal: -1, weekday: 0 }, []],
    [{ weekdayOrdinal: 2 }, ['fieldRequired']],
    [{ weekday: 3 }, ['fieldRequired']],
    [{ weekdayOrdinal: 2, weekday: 3, dayA: 1 }, ['valueInvalid']],
    [{ frequency: 'weekly', weekdayOrdinal: 2, weekday: 3 }, ['valueInvalid']],
    [{ months: [12, 1] }, []],
    [{ months: [] }, ['monthRequired']],
    [{ months: [1, 1] }, ['valueInvalid']],
    [{ holidayCalendar: 'GB-SCT' }, []],
    [{ icon: 'from-a-later-release' }, []],
    [{ type: 'transfer' }, ['destinationRequired']],
])('an expense with %j has the errors %j', (fields, expected) => {
    expect(listMessages(RECORD_SCHEMAS.expenses, buildExpense(fields))).toEqual(expected);
});

test('a starting balance can be negative', () => {
    expect(listMessages(RECORD_SCHEMAS.accounts, buildAccount({ startBalance: -1 }))).toEqual([]);
});

test('a scenario change needs the fields of its action', () => {
    const change = buildScenarioChange({ action: 'modifyAmount' });
    expect(listMessages(RECORD_SCHEMAS.scenarioChanges, change)).toEqual(['fieldRequired']);
});

test.each([
    ['expenses', 'id', '__proto__', buildExpense],
    ['expenses', 'weekdayOrdinal', 5, buildExpense],
    ['expenses', 'weekday', 7, buildExpense],
    ['expenses', 'months', [13], buildExpense],
    ['expenses', 'holidayCalendar', 'GB', buildExpense],
    ['expenses', 'paymentRule', 'minimum', buildExpense],
    ['amountSegments', 'yearlyIncreasePct', 20.5, buildSegment],
    ['accounts', 'minimumBalance', -1e12, buildAccount],
    ['goalUpdates', 'savedAmount', -1, buildGoalUpdate],
])('%s refuses the %s %j', (table, field, value, buildRecord) => {
    const { error } = RECORD_SCHEMAS[table].safeParse(buildRecord({ [field]: value }));
    expect(error.issues[0].path[0]).toBe(field);
});

test.each([
    [['2027-02-01', '2027-03-01'], []],
    [['2027-03-01', '2027-02-01'], ['datesOutOfOrder']],
    [['2027-02-01', '2027-02-01'], ['datesOutOfOrder']],
])('previous links that end on %j have the errors %j', (endDates, expected) => {
    const previousLinks = endDates.map((endDate) => ({ accountId: 'joint', endDate }));
    expect(
        listMessages(RECORD_SCHEMAS.incomeSources, buildIncomeSource({ previousLinks })),
    ).toEqual(expected);
});

test('a previous transfer needs a destination', () => {
    const previousLinks = [
        { ...pickLinks(buildExpense()), type: 'transfer', endDate: '2027-02-01' },
    ];
    expect(listMessages(RECORD_SCHEMAS.expenses, buildExpense({ previousLinks }))).toEqual([
        'destinationRequired',
    ]);
});

test.each([
    [['2027-01-01', '2027-03-01'], []],
    [['2027-03-01', '2027-01-01'], ['datesOutOfOrder']],
    [[], ['fieldRequired']],
])('a card with terms from %j has the errors %j', (dates, expected) => {
    const debtTerms = dates.map((effectiveFrom) => ({
        effectiveFrom,
        interestRatePct: 19.9,
        statementDay: 12,
    }));
    expect(
        listMessages(RECORD_SCHEMAS.accounts, buildAccount({ type: 'card', debtTerms })),
    ).toEqual(expected);
});

test('pickSchedule returns only the schedule of a series', () => {
    expect(pickSchedule(buildExpense({ dayA: 5 }))).toStrictEqual(buildSchedule({ dayA: 5 }));
});

test('the links of income are its account alone', () => {
    expect(pickLinks(buildIncomeSource())).toStrictEqual({ accountId: 'personal' });
});
