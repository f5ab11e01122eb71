/** Turns scenario changes into the legs that a forecast projects. */
import { toDayNumber } from '../utils/calendar';
import { compareStrings } from '../utils/collections';
import { createLeg } from './plan';
import { compileSeries, indexChildRecords } from './series';

/** A change applies from tomorrow, or from its `effectiveFrom` when that is later. */
function getEffectiveDay({ effectiveFrom }, today) {
    return Math.max(toDayNumber(today) + 1, toDayNumber(effectiveFrom ?? today));
}

/** The amount of `change` replaces segments and overridden amounts. Skips and moves stay. */
function replaceAmounts(series, change, today) {
    const { amount, effectiveFrom } = change;
    const day = toDayNumber(effectiveFrom ?? today);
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

/** Of two changes of one kind, which only a sync can leave, the later edit applies. */
function findLatestChange(changes, seriesId, action) {
    return changes
        .filter((change) => change.seriesId === seriesId && change.action === action)
        .sort(
            (left, right) => left.updatedAt - right.updatedAt || compareStrings(left.id, right.id),
        )
        .pop();
}

/** Returns the legs that replace `leg`. Its early postings are past, so they stay as they are. */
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
        firstDay: Math.max(leg.firstDay, changeDay),
        lastDay,
        markedPostings: leg.markedPostings.filter(({ occurrence }) => occurrence.day >= changeDay),
    };
    return [earlierLeg, laterLeg];
}

/** Returns the leg of an added item in `account`. An allocation can go to one of `goals`. */
export function compileAddedLeg(change, account, goals, today) {
    const record = {
        ...change,
        accountId: account.id,
        intervalCount: change.intervalCount ?? 1,
        previousSchedules: [],
    };
    const segment = {
        seriesId: change.id,
        effectiveFrom: change.anchorDate,
        amount: change.amount,
        yearlyIncreasePct: change.yearlyIncreasePct ?? 0,
    };
    const childRecords = { amountSegments: [segment], overrides: [], irregularPays: [] };
    const series = compileSeries(record, indexChildRecords(childRecords));
    const period = { links: record, firstDay: getEffectiveDay(change, today), lastDay: Infinity };
    const goal = goals.find(
        (candidate) => change.type === 'allocation' && candidate.record.id === change.goalId,
    );
    return createLeg(
        series,
        period,
        { account, goal: goal ?? null, debt: null },
        new Set([account.id]),
    );
}
