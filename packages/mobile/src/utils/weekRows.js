import { DAYS_PER_WEEK, getWeekday } from './calendar';

/** Splits the `days` of a month into rows of seven, with null for the days of other months. */
export function listWeekRows(days, weekStart) {
    const leadingCount = (getWeekday(days[0].date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const rowCount = Math.ceil((leadingCount + days.length) / DAYS_PER_WEEK);
    return Array.from({ length: rowCount }, (_row, rowIndex) =>
        Array.from(
            { length: DAYS_PER_WEEK },
            (_cell, index) => days[rowIndex * DAYS_PER_WEEK + index - leadingCount] ?? null,
        ),
    );
}
