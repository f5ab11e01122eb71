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

/** Lists the calendars of the country `regionCode`, with its default first. */
export function listRegionCalendars(regionCode) {
    return HOLIDAY_CALENDAR_CODES.filter((code) => code.split('-')[0] === regionCode);
}
