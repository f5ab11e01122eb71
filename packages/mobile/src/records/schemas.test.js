import { buildAccount, buildExpense, buildScenarioChange } from '../../testing/recordFactories';
import { amountSchema, dateSchema, nameSchema, RECORD_SCHEMAS } from './schemas';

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
