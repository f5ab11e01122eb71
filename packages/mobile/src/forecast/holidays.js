import { toDayNumber } from '../utils/calendar';

/** A calendar's module is evaluated when a schedule first names it. */
const CALENDAR_LOADERS = {
    US: () => require('./holidayData/US.json'),
    CA: () => require('./holidayData/CA.json'),
    'GB-ENG': () => require('./holidayData/GB-ENG.json'),
    'GB-SCT': () => require('./holidayData/GB-SCT.json'),
    'GB-NIR': () => require('./holidayData/GB-NIR.json'),
    IE: () => require('./holidayData/IE.json'),
    AU: () => require('./holidayData/AU.json'),
    NZ: () => require('./holidayData/NZ.json'),
    DE: () => require('./holidayData/DE.json'),
    FR: () => require('./holidayData/FR.json'),
    NL: () => require('./holidayData/NL.json'),
    ES: () => require('./holidayData/ES.json'),
    IT: () => require('./holidayData/IT.json'),
};

const flagsByCode = new Map();

/** Converts a calendar's stored form, `{YYYY: 'MM-DD MM-DD'}`, to ascending dates. */
export function decodeHolidayDates(monthDaysByYear) {
    return Object.entries(monthDaysByYear).flatMap(([year, monthDays]) =>
        monthDays.split(' ').map((monthDay) => `${year}-${monthDay}`),
    );
}

/** Lists the holidays of the calendar `code` that fall on a weekday, from 2020 to 2060. */
export function listHolidayDates(code) {
    return decodeHolidayDates(CALENDAR_LOADERS[code]());
}

/** Returns an array, indexed by day number, that holds 1 for each holiday of the calendar `code`. */
export function getHolidayFlags(code) {
    if (!flagsByCode.has(code)) {
        const days = listHolidayDates(code).map(toDayNumber);
        const flags = new Uint8Array(days[days.length - 1] + 1);
        days.forEach((day) => {
            flags[day] = 1;
        });
        flagsByCode.set(code, flags);
    }
    return flagsByCode.get(code);
}
