/** Rewrites src/forecast/holidayData from date-holidays. Run it with `npm run generate:holidays`. */
import fs from 'node:fs';

import { HOLIDAY_CALENDAR_CODES } from '../src/constants/holidayCalendars';
import { decodeHolidayDates } from '../src/forecast/holidays';
import { MAX_SHIFT_DAY_COUNT } from '../src/forecast/schedules';
import { addDays, toLocalDateString } from '../src/utils/calendar';
import { encodeHolidayDates, listSourceDates, mergeHolidayDates } from './holidayDates';

const OUTPUT_DIRECTORY = 'src/forecast/holidayData';

// A holiday in the next few days can already have shifted an occurrence into the past.
const lastFixedDate = addDays(toLocalDateString(Date.now()), MAX_SHIFT_DAY_COUNT);

function readStoredDates(filePath) {
    return decodeHolidayDates(JSON.parse(fs.readFileSync(filePath, 'utf8')));
}

HOLIDAY_CALENDAR_CODES.forEach((code) => {
    const filePath = `${OUTPUT_DIRECTORY}/${code}.json`;
    const sourceDates = listSourceDates(code);
    const dates = fs.existsSync(filePath)
        ? mergeHolidayDates(readStoredDates(filePath), sourceDates, lastFixedDate)
        : sourceDates;
    fs.writeFileSync(filePath, `${JSON.stringify(encodeHolidayDates(dates), null, 4)}\n`);
    console.log(`${filePath}: ${dates.length} dates`);
});
