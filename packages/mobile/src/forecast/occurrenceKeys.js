/** A key names an occurrence: `<seriesId>:<scheduled date>`, or the id of an irregular pay. */
import { toDateString } from '../utils/calendar';

const SCHEDULED_KEY_PATTERN = /^(.+):(\d{4}-\d{2}-\d{2})$/;

export function getOccurrenceKey(series, { scheduledDay, irregularPayId }) {
    return irregularPayId ?? `${series.id}:${toDateString(scheduledDay)}`;
}

/** @returns {{seriesId: string, scheduledDate: string}|null} Null for the key of irregular pay. */
export function parseOccurrenceKey(key) {
    const match = SCHEDULED_KEY_PATTERN.exec(key);
    return match && { seriesId: match[1], scheduledDate: match[2] };
}
