import { buildIncomeTables, buildRecords } from '../../testing/recordFactories';
import { createSeries } from './index';
import { applyEdit } from './testing/editHelpers';
import { ACCOUNTS, buildInputSchedule, TODAY } from './testing/seriesFixtures';

/** Adds an income beside the one with `storedFields`, and returns its `startsPayCycle`. */
function addIncome(storedFields, frequency, inputFields) {
    const stored = storedFields ? buildIncomeTables({ amount: 100, ...storedFields }) : {};
    const input = {
        id: 'added',
        type: 'income',
        accountId: 'personal',
        name: 'Added',
        amount: frequency === 'irregular' ? undefined : 50,
        schedule: buildInputSchedule('2027-03-25', { frequency }),
        ...inputFields,
    };
    const records = applyEdit(buildRecords(ACCOUNTS, stored), createSeries, input, TODAY);
    return records.incomeSources.find(({ id }) => id === 'added').startsPayCycle;
}

test.each([
    ['monthly', true],
    ['irregular', true],
    ['once', false],
])("an account's first income, if %s, has startsPayCycle %s", (frequency, expected) => {
    expect(addIncome(null, frequency)).toBe(expected);
});

test.each(['weekly', 'irregular'])('%s income beside the main pay starts no cycle', (frequency) => {
    expect(addIncome({}, frequency)).toBe(false);
});

test.each([
    ['is in another account', { accountId: 'business' }],
    ['has ended', { endDate: '2027-03-01' }],
    ['starts no cycle', { startsPayCycle: false }],
    ['is one-time', { frequency: 'once' }],
    ['is irregular', { frequency: 'irregular' }],
])('repeating income starts a cycle when the other income %s', (_, storedFields) => {
    expect(addIncome(storedFields, 'weekly')).toBe(true);
});

test("the user's choice replaces the default", () => {
    expect(addIncome({}, 'weekly', { startsPayCycle: true })).toBe(true);
});
