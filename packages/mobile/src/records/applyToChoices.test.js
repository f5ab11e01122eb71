import {
    buildInputSchedule,
    buildMove,
    buildRent,
    editSeries,
    listChoices,
    TODAY,
} from './testing/seriesFixtures';

const listOptions = (...parameters) => listChoices(...parameters).map(({ applyTo }) => applyTo);

test.each([
    ['a name', { name: 'Flat' }, []],
    ['a later end', { end: { date: '2027-12-31' } }, []],
    ['a later amount', { addedAmountChanges: [{ date: '2027-06-01', amount: 950 }] }, []],
    [
        'an earlier amount',
        { addedAmountChanges: [{ date: '2027-02-01', amount: 950 }] },
        ['future', 'all'],
    ],
    ['the amount', { amount: 950 }, ['future', 'all']],
    ['the day', { schedule: buildInputSchedule('2027-04-05') }, ['future', 'all']],
    ['the day to today', { schedule: buildInputSchedule(TODAY) }, ['future', 'today', 'all']],
    ['the type', { links: { type: 'allocation' } }, ['future', 'all']],
    ['an earlier end', { end: { date: '2027-02-15' } }, ['future', 'all']],
])('a change of %s has its choices', (_, input, expected) => {
    expect(listOptions(buildRent(), input)).toEqual(expected);
});

test('nothing is asked before the first occurrence', () => {
    expect(listOptions(buildRent({ anchorDate: '2027-04-01' }), { amount: 950 })).toEqual([]);
});

test.each([
    ['amount', { amount: 950 }],
    ['date', { schedule: buildInputSchedule('2027-03-25', { frequency: 'once' }) }],
    ['account', { links: { accountId: 'business' } }],
])('the %s of a past one-time bill can only be corrected', (_, input) => {
    expect(listOptions(buildRent({ frequency: 'once' }), input)).toEqual(['all']);
});

test('a schedule cannot start today when the old one was paid today', () => {
    const rent = buildRent({}, buildMove('2027-03-01', TODAY));
    expect(listOptions(rent, { schedule: buildInputSchedule(TODAY) })).toEqual(['future', 'all']);
});

test('the default names the date on which a schedule with a date today starts', () => {
    const [choice] = listChoices(buildRent(), { schedule: buildInputSchedule(TODAY) });
    expect(choice.deferredDate).toBe('2027-04-20');
});

test('an earlier end counts the past payments that it removes', () => {
    const [, choice] = listChoices(buildRent(), { end: { date: '2027-01-15' } });
    expect(choice).toMatchObject({ applyTo: 'all', changedCount: 2, countDifference: -2 });
});

test('a correction of the day and the amount names both', () => {
    const input = { amount: 950, schedule: buildInputSchedule('2027-04-05') };
    expect(listChoices(buildRent(), input).pop().changedParts).toEqual(['dates', 'amount']);
});

test('a correction after a change in May offers since May, and names each effect on today', () => {
    const addedAmountChanges = [{ date: '2027-05-01', amount: 1300 }];
    const rent = editSeries(buildRent({ amount: 1200 }), { addedAmountChanges });
    expect(listChoices(rent, { amount: 1310 }, '2027-06-10')).toMatchObject([
        { applyTo: 'future', changedCount: 0, todayDifferences: [] },
        {
            applyTo: 'since',
            sinceDate: '2027-05-01',
            changedParts: ['amount'],
            changedCount: 2,
            todayDifferences: [{ accountId: 'personal', amount: -20 }],
        },
        {
            applyTo: 'all',
            changedCount: 6,
            firstChangedDate: '2027-01-01',
            todayDifferences: [{ accountId: 'personal', amount: -460 }],
        },
    ]);
});
