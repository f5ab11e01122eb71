/** Turns scenario changes into the legs that a forecast projects. */
import { toDayNumber } from '../utils/calendar';
import { compareStrings } from '../utils/collections';
import { applyYearlyIncrease } from './amountSteps';
import { createLeg } from './plan';
import { isOpenGoal } from './savings';
import { compileSeries, indexChildRecords } from './series';
import { toScheduledStartDate } from './shownDates';

/** The first final day that a change of a real series affects: tomorrow or its `effectiveFrom`. */
export function getEffectiveDay({ effectiveFrom }, today) {
    return Math.max(toDayNumber(today) + 1, toDayNumber(effectiveFrom ?? today));
}

/** Converts a `date` as the app shows it to the scheduled day on which a segment starts. */
export function toSegmentDay({ record }, date) {
    return toDayNumber(toScheduledStartDate(record, date));
}

/** The amount of `change` replaces segments and overridden amounts. Skips and moves stay. */
function replaceAmounts(series, change, today) {
    const { amount, effectiveFrom } = change;
    const day = toSegmentDay(series, effectiveFrom ?? today);
    const segment = { day, amount, yearlyIncreasePct: change.yearlyIncreasePct ?? 0 };
    const overrides = Array.from(series.overrides ?? [], ([scheduledDay, override]) => [
        scheduledDay,
        { ...override, newAmount: null },
    ]);
    return {
        ...series,
        segments: series.segments.length > 0 ? [segment] : [],
        overrides: new Map(overrides),
        irregularPays: series.irregularPays.map((pay) => ({ ...pay, amount })),
    };
}

/** A change without `updatedAt` has not been saved yet, so it is the latest. */
function compareEditTimes(left, right) {
    const getTime = ({ updatedAt }) => updatedAt ?? Number.MAX_SAFE_INTEGER;
    return getTime(left) - getTime(right) || compareStrings(left.id, right.id);
}

/** Of two changes of one kind for a series, which only a sync can leave, the later edit applies. */
function findLatestChange(changes, seriesId, action) {
    return changes
        .filter((change) => change.seriesId === seriesId && change.action === action)
        .sort(compareEditTimes)
        .pop();
}

/** Lists the added items, and the changes of real series that findLatestChange selects. */
export function listLatestChanges(changes) {
    return changes.filter(
        (change) =>
            change.action === 'add' ||
            change === findLatestChange(changes, change.seriesId, change.action),
    );
}

/**
 * Returns the legs that replace `leg`. Its early postings are past, so they stay as they are. A new
 * amount makes a statement payment a fixed one.
 */
export function applyChanges(leg, changes, today) {
    const disableChange = findLatestChange(changes, leg.series.id, 'disable');
    const amountChange = findLatestChange(changes, leg.series.id, 'modifyAmount');
    const lastDay = disableChange
        ? Math.min(leg.lastDay, getEffectiveDay(disableChange, today) - 1)
        : leg.lastDay;
    if (!amountChange) {
        return [{ ...leg, lastDay }];
    }
    const changeDay = getEffectiveDay(amountChange, today);
    const earlierLeg = {
        ...leg,
        lastDay: Math.min(lastDay, changeDay - 1),
        markedPostings: leg.markedPostings.filter(({ occurrence }) => occurrence.day < changeDay),
    };
    const laterLeg = {
        ...leg,
        series: replaceAmounts(leg.series, amountChange, today),
        links: leg.debt ? { ...leg.links, paymentRule: 'fixed' } : leg.links,
        firstDay: Math.max(leg.firstDay, changeDay),
        lastDay,
        markedPostings: leg.markedPostings.filter(({ occurrence }) => occurrence.day >= changeDay),
    };
    return [earlierLeg, laterLeg];
}

/** The first rise of an added item is on `effectiveFrom`, or else a year after `anchorDate`. */
function compileAddedSeries(change) {
    const { id: seriesId, anchorDate, amount, effectiveFrom } = change;
    const yearlyIncreasePct = change.yearlyIncreasePct ?? 0;
    const record = { ...change, intervalCount: change.intervalCount ?? 1, previousSchedules: [] };
    const amountSegments = [{ seriesId, effectiveFrom: anchorDate, amount, yearlyIncreasePct }];
    const series = compileSeries(
        record,
        indexChildRecords({ amountSegments, overrides: [], irregularPays: [] }),
    );
    if (!effectiveFrom) {
        return series;
    }
    const segments = [
        { day: -Infinity, amount, yearlyIncreasePct: 0 },
        {
            day: toSegmentDay(series, effectiveFrom),
            amount: applyYearlyIncrease(amount, yearlyIncreasePct),
            yearlyIncreasePct,
        },
    ];
    return { ...series, segments };
}

/** Lists an added item's leg in the account of `plan`. An allocation can go to an open goal. */
export function compileAddedLegs(change, plan, today) {
    const series = compileAddedSeries(change);
    const goalId = change.type === 'allocation' ? change.goalId : null;
    const goal = plan.goals.filter(isOpenGoal).find(({ record }) => record.id === goalId) ?? null;
    return plan.accounts.map((account) => {
        const links = { accountId: account.id, type: change.type, goalId };
        const period = { links, firstDay: toDayNumber(today) + 1, lastDay: Infinity };
        return createLeg(series, period, { account, goal, debt: null }, new Set([account.id]));
    });
}
