/** The values of a schedule's `holidayCalendar`: ISO 3166 country and subdivision codes. */
export const HOLIDAY_CALENDAR_CODES = [
    'US',
    'CA',
    'GB-ENG',
    'GB-SCT',
    'GB-NIR',
    'IE',
    'AU',
    'NZ',
    'DE',
    'FR',
    'NL',
    'ES',
    'IT',
];

/** Returns the first calendar of the country `regionCode`, or null when it has none. */
export function findHolidayCalendar(regionCode) {
    return HOLIDAY_CALENDAR_CODES.find((code) => code.split('-')[0] === regionCode) ?? null;
}
