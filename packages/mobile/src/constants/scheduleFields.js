/** The values of the schedule fields that a frequency does not use. */
export const UNUSED_SCHEDULE_FIELDS = {
    dayA: null,
    dayB: null,
    weekdayOrdinal: null,
    weekday: null,
    intervalCount: 1,
    months: null,
};

/** The optional fields of a new schedule, which has no shift. */
export const DEFAULT_SCHEDULE_FIELDS = {
    ...UNUSED_SCHEDULE_FIELDS,
    weekendShift: 'none',
    holidayCalendar: null,
};
