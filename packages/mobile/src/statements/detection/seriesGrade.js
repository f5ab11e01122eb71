/** Decides whether payments on a schedule are a series: a 'strong' one, a 'weak' one, or none. */
import { getShare, mapAdjacent } from '../statistics';
import { getRelativeChange, hasVariableAmounts } from './amountPattern';

const EXACT_FIT = { minFilledShare: 0.9, maxStrayShare: 0.1, maxMeanDayError: 0.8 };
const CLOSE_FIT = { minFilledShare: 0.75, maxStrayShare: 0.25, maxMeanDayError: 1.5 };
const LOOSE_FIT = { minFilledShare: 0.6, maxStrayShare: 0.34, maxMeanDayError: 3 };

/** Amounts are steady when this share of them is within `maxChange` of the one before. */
const STEADY_AMOUNTS = { minShare: 0.75, maxChange: 0.25 };

/** Payments that are this many days apart or fewer can be a shopping habit. */
const MAX_HABIT_PERIOD = 15;

function meetsLimits(fit, { minFilledShare, maxStrayShare, maxMeanDayError }) {
    return (
        fit.filledShare >= minFilledShare &&
        fit.strayShare <= maxStrayShare &&
        fit.meanDayError <= maxMeanDayError
    );
}

export function isPlausibleFit(fit) {
    return meetsLimits(fit, LOOSE_FIT);
}

function hasSteadyAmounts(amounts) {
    const changes = mapAdjacent(amounts, getRelativeChange);
    const steadyShare = getShare(changes, (change) => change <= STEADY_AMOUNTS.maxChange);
    return steadyShare >= STEADY_AMOUNTS.minShare;
}

/** Two equal payments suffice when they are at least a month apart, and the payee's only ones. */
function gradeFixedAmounts(fit, amounts, { isShop, strayCount }) {
    const isFrequent = fit.period <= MAX_HABIT_PERIOD;
    if (amounts.length === 2 && (isShop || isFrequent)) {
        return null;
    }
    const minCount = strayCount === 0 ? 2 : 3 + Number(isShop && isFrequent);
    if (amounts.length >= minCount && meetsLimits(fit, isShop ? EXACT_FIT : CLOSE_FIT)) {
        return 'strong';
    }
    return isShop && !meetsLimits(fit, CLOSE_FIT) ? null : 'weak';
}

/** Among many other payments of a payee, some similar amounts fit a schedule by chance. */
function gradeVariableAmounts(fit, amounts, { isShop, strayCount }) {
    const isFrequent = fit.period <= MAX_HABIT_PERIOD;
    const isSteady = hasSteadyAmounts(amounts);
    const isCrowded = isShop || strayCount > amounts.length / 2;
    if (amounts[0] < 0 && isCrowded && isFrequent) {
        return null;
    }
    const minCount = isCrowded ? 5 : 3 + Number(isFrequent);
    if (
        isSteady &&
        amounts.length >= minCount &&
        meetsLimits(fit, isCrowded ? EXACT_FIT : CLOSE_FIT)
    ) {
        return 'strong';
    }
    if (amounts.length === 2) {
        return isSteady && !isFrequent && strayCount === 0 ? 'weak' : null;
    }
    return amounts[0] < 0 && (isCrowded || isFrequent) ? null : 'weak';
}

/**
 * Returns 'strong', 'weak' or null for `amounts` on the schedule of `fit`.
 *
 * @param {{isShop: boolean, strayCount: number}} payee `strayCount` counts the payee's payments
 *     that belong to neither this series nor another of a fixed amount.
 */
export function gradeSeries(fit, amounts, payee) {
    if (amounts.length < 2 || !isPlausibleFit(fit)) {
        return null;
    }
    const grade = hasVariableAmounts(amounts) ? gradeVariableAmounts : gradeFixedAmounts;
    return grade(fit, amounts, payee);
}
