import { buildSavingsGoal, buildScenarioChange } from '../../testing/recordFactories';
import { getBalance, listPayments } from './testing/editHelpers';
import {
    buildMove,
    buildRent,
    editSeries,
    PAID_RENT,
    previewEdit,
    TODAY,
} from './testing/seriesFixtures';

describe('a schedule change', () => {
    const fifthOfMonth = { nextDate: '2027-04-05', dayA: 5 };

    test('keeps the ended schedule in the same record', () => {
        const records = editSeries(buildRent(), fifthOfMonth);
        expect(records.expenses).toMatchObject([
            { anchorDate: '2027-04-05', previousSchedules: [{ dayA: 1, endDate: '2027-03-01' }] },
        ]);
    });

    test.each([
        [fifthOfMonth, ['01-05 900', '02-05 900', '03-05 900']],
        [{ frequency: 'weekly', intervalCount: 6 }, ['01-07 900', '02-18 900']],
        [
            { frequency: 'semimonthly', dayA: 1, dayB: 31 },
            ['01-01 900', '01-31 900', '02-01 900', '02-28 900', '03-01 900'],
        ],
    ])('to %j, applied to all, rewrites the past', (fields, expected) => {
        const records = editSeries(buildRent(), { ...fields, applyTo: 'all' });
        expect(listPayments(records, 'rent', TODAY)).toEqual(expected);
    });

    test('lists and drops the future overrides that no longer match', () => {
        const moves = [
            buildMove('2027-02-01', '2027-02-02'),
            buildMove('2027-05-01', '2027-05-03'),
        ];
        const records = buildRent({}, ...moves);
        expect(previewEdit(records, fifthOfMonth).droppedOverrides).toMatchObject([
            { scheduledDate: '2027-05-01', date: '2027-05-03' },
        ]);
        expect(editSeries(records, fifthOfMonth).overrides).toEqual(moves[0].overrides);
    });

    test('keeps an occurrence that was paid early', () => {
        const records = editSeries(buildRent({}, buildMove('2027-05-01', TODAY)), fifthOfMonth);
        expect(listPayments(records, 'rent', '2027-04-30').slice(3)).toEqual([
            '03-20 900',
            '04-05 900',
        ]);
    });

    test('to a shift that would land on today keeps that occurrence upcoming', () => {
        const rent = buildRent({ anchorDate: '2027-04-01' });
        const records = editSeries(rent, { weekendShift: 'before', amount: 950 }, '2027-04-30');
        expect(listPayments(records, 'rent', '2027-05-31')).toEqual(['04-01 900', '05-01 950']);
    });

    test('with a next date in the past starts after today', () => {
        const records = editSeries(buildRent(), { nextDate: '2027-03-10', dayA: 10 });
        expect(listPayments(records, 'rent', '2027-04-30')).toEqual([...PAID_RENT, '04-10 900']);
    });
});

describe('a changed type, goal or destination', () => {
    const transfer = buildRent(
        { type: 'transfer', toAccountId: 'business' },
        buildMove('2027-04-01', '2027-04-02'),
        { scenarioChanges: [buildScenarioChange()] },
    );

    test('credits only future transfers to the new destination', () => {
        const records = editSeries(transfer, { toAccountId: 'joint' });
        const balances = ['personal', 'business', 'joint'].map((accountId) =>
            getBalance(records, '2027-04-30', accountId),
        );
        expect(balances).toEqual([1400, 2700, 900]);
    });

    test('moves future overrides and scenario changes to the successor', () => {
        const records = editSeries(transfer, { toAccountId: 'joint' });
        const seriesId = records.expenses[1].id;
        expect(records.overrides).toMatchObject([{ seriesId, newDate: '2027-04-02' }]);
        expect(records.scenarioChanges).toMatchObject([{ seriesId }]);
    });

    test('applied to all, stays one series', () => {
        const records = editSeries(transfer, { toAccountId: 'joint', applyTo: 'all' });
        expect(records.expenses).toMatchObject([{ id: 'rent', toAccountId: 'joint' }]);
    });

    test('lets a goal pay only future bills', () => {
        const rent = buildRent({}, { savingsGoals: [buildSavingsGoal({ startAmount: 900 })] });
        const records = editSeries(rent, { goalId: 'goal' });
        expect([getBalance(records, TODAY), getBalance(records, '2027-04-30')]).toEqual([
            2300, 2300,
        ]);
    });
});

describe('a new date for a one-time bill that is past', () => {
    const records = buildRent({ frequency: 'once', anchorDate: '2027-03-10' });

    test('can only replace the old date, so that the bill is not paid twice', () => {
        expect(previewEdit(records, { nextDate: '2027-03-25' }).applyToOptions).toEqual(['all']);
    });

    test('moves the payment', () => {
        const moved = editSeries(records, { nextDate: '2027-03-25', applyTo: 'all' });
        expect(listPayments(moved, 'rent', '2027-12-31')).toEqual(['03-25 900']);
    });
});

test('a later date of the same schedule, applied to all, becomes the first date', () => {
    const records = editSeries(buildRent(), { nextDate: '2027-06-01', applyTo: 'all' });
    expect(listPayments(records, 'rent', '2027-07-31')).toEqual(['06-01 900', '07-01 900']);
});
