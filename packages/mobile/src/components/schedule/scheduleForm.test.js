import { scheduleSchema, storedScheduleSchema, toScheduleFormValues } from './scheduleForm';

const MONTHLY_VALUES = {
    frequency: 'monthly',
    nextDate: '2027-02-28',
    dayA: 28,
    dayB: null,
    intervalCount: 1,
    weekendShift: 'none',
    endDate: null,
};

function parseEdits(edits, { storedValues = MONTHLY_VALUES, schema = scheduleSchema } = {}) {
    return schema.safeParse({ ...toScheduleFormValues(storedValues), ...edits });
}

test.each([
    ['weekly', { frequency: 'weekly', dayA: null }],
    ['weekInterval', { frequency: 'weekly', dayA: null, intervalCount: 4 }],
    ['biweekly', { frequency: 'biweekly', dayA: null, weekendShift: 'before' }],
    ['semimonthly', { frequency: 'semimonthly', dayA: 15, dayB: 31 }],
    ['monthly', { dayA: 30, endDate: '2027-12-31' }],
    ['monthEnd', { dayA: 31 }],
    ['quarterly', { dayA: 31, intervalCount: 3 }],
    ['semiannual', { intervalCount: 6 }],
    ['monthInterval', { intervalCount: 2 }],
    ['yearly', { frequency: 'yearly', dayA: null }],
    ['once', { frequency: 'once', dayA: null }],
    ['irregular', { frequency: 'irregular', dayA: null, nextDate: null }],
])('an unedited %s schedule parses to its stored values', (pattern, fields) => {
    const storedValues = { ...MONTHLY_VALUES, ...fields };

    expect(toScheduleFormValues(storedValues).pattern).toBe(pattern);
    expect(parseEdits({}, { storedValues }).data).toEqual(storedValues);
});

test('a new next date replaces the stored day of a monthly schedule', () => {
    const storedValues = { ...MONTHLY_VALUES, dayA: 30 };

    expect(parseEdits({ nextDate: '2027-03-05' }, { storedValues }).data.dayA).toBe(5);
});

test('changing from the last day to monthly takes the day of the next date', () => {
    const storedValues = { ...MONTHLY_VALUES, dayA: 31 };

    expect(parseEdits({ pattern: 'monthly' }, { storedValues }).data.dayA).toBe(28);
});

test('text in a field that the pattern hides does not fail validation', () => {
    expect(parseEdits({ intervalCount: 'x', dayA: '', dayB: '99' }).data).toEqual(MONTHLY_VALUES);
});

test.each([
    ['nextDate', 'dateRequired', { nextDate: null }],
    ['endDate', 'endBeforeNextDate', { endDate: '2027-02-27' }],
    [
        'endDate',
        'endBeforeNextDate',
        { pattern: 'monthEnd', nextDate: '2027-02-01', endDate: '2027-02-10' },
    ],
    ['intervalCount', 'intervalOutOfRange', { pattern: 'weekInterval', intervalCount: '' }],
    ['intervalCount', 'intervalOutOfRange', { pattern: 'weekInterval', intervalCount: '1.5' }],
    ['intervalCount', 'intervalOutOfRange', { pattern: 'monthInterval', intervalCount: '53' }],
    ['dayA', 'dayOutOfRange', { pattern: 'semimonthly', dayA: 'abc' }],
    ['dayB', 'dayOutOfRange', { pattern: 'semimonthly', dayB: '32' }],
    ['dayB', 'daysOutOfOrder', { pattern: 'semimonthly', dayA: '15', dayB: '15' }],
])('reports %s as %s for %j', (field, message, edits) => {
    expect(parseEdits(edits).error.issues).toMatchObject([{ path: [field], message }]);
});

test('a stored schedule accepts an end date before its next date', () => {
    const { data } = parseEdits({ endDate: '2027-02-01' }, { schema: storedScheduleSchema });

    expect(data.endDate).toBe('2027-02-01');
});
