/** Chooses the schedule that best explains some payments. A "slot" is one date of a schedule. */
import { compileSchedule, listScheduledDays } from '../../forecast/schedules';
import { DAYS_PER_WEEK } from '../../utils/calendar';
import { findBest } from '../statistics';
import { listScheduleCandidates } from './scheduleCandidates';

/** The number of latest payments that choose the schedule, so that an old change of day does not. */
const FITTED_PAYMENT_COUNT = 14;

/** In days of error. A shift, a weekday or four weeks must explain more than a day of the month. */
const COSTS = { oneDayLate: 0.6, emptySlot: 3, strayPayment: 4, extraRule: 0.3 };

/** Lists `{scheduledDay, day}` from `fromDay` to `toDay`, where `day` is after the weekend shift. */
export function listSlots(schedule, fromDay, toDay) {
    const compiledSchedule = compileSchedule(schedule);
    return Array.from(listScheduledDays(compiledSchedule, fromDay, toDay), (scheduledDay) => ({
        scheduledDay,
        day: compiledSchedule.shiftDay?.(scheduledDay) ?? scheduledDay,
    }));
}

/**
 * Returns `{schedule, period, tolerance, filledShare, strayShare, meanDayError, cost}` for the
 * latest of the ascending `allDays`. A stray payment is one that no slot is near.
 */
export function measureFit({ schedule, period, tolerance }, allDays) {
    const days = allDays.slice(-FITTED_PAYMENT_COUNT);
    const slots = listSlots(schedule, days[0] - period, days[days.length - 1] + period);
    let slotIndex = 0;
    let firstSlotIndex = null;
    let lastSlotIndex = null;
    let filledCount = 0;
    let strayCount = 0;
    let dayError = 0;
    days.forEach((day) => {
        while (
            slots[slotIndex + 1] &&
            slots[slotIndex + 1].day - day < day - slots[slotIndex].day
        ) {
            slotIndex += 1;
        }
        const offset = day - slots[slotIndex].day;
        if (Math.abs(offset) > tolerance) {
            strayCount += 1;
            return;
        }
        dayError += offset === 1 ? COSTS.oneDayLate : Math.abs(offset);
        filledCount += Number(slotIndex !== lastSlotIndex);
        firstSlotIndex = firstSlotIndex ?? slotIndex;
        lastSlotIndex = slotIndex;
    });
    const slotCount = lastSlotIndex - firstSlotIndex + 1;
    const hasExtraRule =
        schedule.weekendShift !== 'none' ||
        schedule.weekdayOrdinal !== null ||
        period === 4 * DAYS_PER_WEEK;
    return {
        schedule,
        period,
        tolerance,
        filledShare: filledCount / slotCount,
        strayShare: strayCount / days.length,
        meanDayError: dayError / (days.length - strayCount || 1),
        cost:
            dayError +
            COSTS.emptySlot * (slotCount - filledCount) +
            COSTS.strayPayment * strayCount +
            COSTS.extraRule * Number(hasExtraRule),
    };
}

/**
 * Returns the fit with the lowest cost for the ascending `days`, or undefined when their gaps
 * suggest no schedule. The schedule starts by `startDay`.
 */
export function fitSchedule(days, startDay) {
    const candidates = listScheduleCandidates(days.slice(-FITTED_PAYMENT_COUNT), startDay);
    const fits = candidates.map((candidate) => measureFit(candidate, days));
    return findBest(fits, ({ cost }) => -cost);
}
