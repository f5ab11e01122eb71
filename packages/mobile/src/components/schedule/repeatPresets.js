/** The choices of the Repeats list, and what each does to a schedule's form value. */
import { shiftDate } from '../../forecast';
import { getDayOfMonth, LAST_DAY_OF_MONTH } from '../../utils/calendar';
import {
    alignAnchorDate,
    getIntervalUnit,
    setNextDate,
    setRecurrence,
    setShift,
} from './scheduleEdits';

const HALF_MONTH_DAY_COUNT = 15;

/** The fields that each preset sets, in display order. */
const PRESET_FIELDS = {
    weekly: { frequency: 'weekly', intervalCount: 1 },
    biweekly: { frequency: 'biweekly' },
    semimonthly: { frequency: 'semimonthly' },
    monthly: { frequency: 'monthly', intervalCount: 1 },
    monthEnd: { frequency: 'monthly', intervalCount: 1, dayA: LAST_DAY_OF_MONTH },
    quarterly: { frequency: 'monthly', intervalCount: 3 },
    yearly: { frequency: 'yearly' },
    once: { frequency: 'once' },
    irregular: { frequency: 'irregular' },
};

export const PRESETS = [...Object.keys(PRESET_FIELDS), 'custom'];
export const PRESETS_WITH_SHEET = ['semimonthly', 'custom'];

/** Returns the member of PRESETS that describes `value`, whatever its shift. */
export function findPreset(value) {
    // The sheet of a semi-monthly schedule also holds its months.
    if (value.weekdayOrdinal || (value.months && value.frequency !== 'semimonthly')) {
        return 'custom';
    }
    const matchingPresets = Object.keys(PRESET_FIELDS).filter((preset) =>
        Object.entries(PRESET_FIELDS[preset]).every(
            ([field, expected]) => value[field] === expected,
        ),
    );
    // 'monthEnd' follows 'monthly', which it also matches.
    return matchingPresets.pop() ?? 'custom';
}

/** Applies a preset that has no sheet. `startDate` is the anchor of one that needs no date. */
export function applyPreset(value, preset, startDate) {
    if (preset === findPreset(value)) {
        return value;
    }
    const anchorDate = value.anchorDate ?? (preset === 'monthEnd' ? startDate : null);
    const nextValue = setRecurrence({ ...value, anchorDate, months: null }, PRESET_FIELDS[preset]);
    const unshiftedValue = setShift(nextValue, 'none');
    switch (preset) {
        case 'once':
            return {
                ...unshiftedValue,
                anchorDate: anchorDate && shiftDate(value, anchorDate),
                end: null,
            };
        case 'irregular':
            return { ...unshiftedValue, anchorDate: null, end: value.end?.date ? value.end : null };
        default:
            return alignAnchorDate(nextValue);
    }
}

/** Returns the usual pair of days that holds `day`. */
function suggestDayPair(day) {
    if (day === 1) {
        return { dayA: 1, dayB: HALF_MONTH_DAY_COUNT };
    }
    if (day === HALF_MONTH_DAY_COUNT || day === LAST_DAY_OF_MONTH) {
        return { dayA: HALF_MONTH_DAY_COUNT, dayB: LAST_DAY_OF_MONTH };
    }
    const dayA = day > HALF_MONTH_DAY_COUNT ? day - HALF_MONTH_DAY_COUNT : day;
    return { dayA, dayB: dayA + HALF_MONTH_DAY_COUNT };
}

/**
 * Returns the value with which the sheet of `preset`, 'semimonthly' or 'custom', opens. It starts
 * on `startDate` when `value` has no date.
 */
export function createDraft(value, preset, startDate) {
    const datedValue = { ...value, anchorDate: value.anchorDate ?? startDate };
    if (preset === 'semimonthly') {
        const days = suggestDayPair(value.anchorDate ? getDayOfMonth(value.anchorDate) : 1);
        return value.frequency === 'semimonthly'
            ? datedValue
            : setRecurrence(datedValue, { frequency: 'semimonthly', ...days });
    }
    if (!getIntervalUnit(value)) {
        return setRecurrence(datedValue, PRESET_FIELDS.monthly);
    }
    return value.anchorDate ? value : setNextDate(value, startDate);
}
