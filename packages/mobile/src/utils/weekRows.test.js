import { addDays } from './calendar';
import { listWeekRows } from './weekRows';

const FEBRUARY_DAYS = Array.from({ length: 28 }, (_, index) => ({
    date: addDays('2027-02-01', index),
}));

test('February 2027 fills four rows when weeks start on Monday', () => {
    const rows = listWeekRows(FEBRUARY_DAYS, 1);

    expect(rows.map(([day]) => day.date)).toEqual([
        '2027-02-01',
        '2027-02-08',
        '2027-02-15',
        '2027-02-22',
    ]);
});

test('February 2027 is padded at both ends when weeks start on Sunday', () => {
    const rows = listWeekRows(FEBRUARY_DAYS, 0);

    expect(rows[0].slice(0, 2)).toEqual([null, { date: '2027-02-01' }]);
    expect(rows[4]).toEqual([{ date: '2027-02-28' }, null, null, null, null, null, null]);
});
