import { queryParameters } from '../queryParameters';

/** `?now=2027-01-13` or `?now=2027-01-13T23:59:50` sets the local time at which the page starts. */
function getOffsetMs() {
    const startTime = queryParameters.get('now');
    if (startTime === null) {
        return 0;
    }
    return Date.parse(startTime.includes('T') ? startTime : `${startTime}T09:00`) - Date.now();
}

const offsetMs = getOffsetMs();

export const clock = { now: () => Date.now() + offsetMs };
