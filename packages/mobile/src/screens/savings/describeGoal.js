/** The lines under a goal's progress bar. */
import { formatPercent } from '../../components/fields/percentText';
import { i18n } from '../../locales/i18n';

function describeBills({ shortfall }, { bills, expensesById, formatters }) {
    if (shortfall) {
        const text = i18n.t('goal.shortfall', {
            amount: formatters.formatMoney(shortfall.amount),
            name: expensesById[shortfall.seriesId].name,
            date: formatters.formatDate(shortfall.date, 'monthDay'),
        });
        return { text, color: 'warning' };
    }
    return (
        bills.length > 0 && {
            text: i18n.t('goal.billsCovered', { count: bills.length, name: bills[0].name }),
        }
    );
}

function describeReachDate({ isReached, reachDate }, { formatters }) {
    if (isReached) {
        return { text: i18n.t('goal.reached') };
    }
    const text = reachDate
        ? i18n.t('goal.reachDate', { date: formatters.formatDate(reachDate, 'monthDayYear') })
        : i18n.t('goal.notWithinHorizon');
    return { text };
}

/** "a month" or "every 2 weeks". Without an allocation the payments are monthly. */
function describeCadence({ frequency = 'monthly', intervalCount = 1, months = null } = {}) {
    return months
        ? i18n.t('goal.cadence.eachPayment')
        : i18n.t(`goal.cadence.${frequency}`, { count: intervalCount });
}

function describeTargetDate(progress, { allocations, expensesById, formatters }) {
    const { goal, isReached, isOnTrack, requiredPayment } = progress;
    if (isReached || goal.targetDate === null) {
        return null;
    }
    const date = formatters.formatDate(goal.targetDate, 'monthDayYear');
    if (isOnTrack) {
        return { text: i18n.t('goal.onTrack', { date }), color: 'savings' };
    }
    if (!requiredPayment) {
        return { text: i18n.t('goal.targetDatePassed', { date }) };
    }
    const allocation = expensesById[requiredPayment.allocationId];
    const isNamed = allocation && allocations.length > 1;
    const text = i18n.t(isNamed ? 'goal.requiredPaymentOf' : 'goal.requiredPayment', {
        amount: formatters.formatMoney(requiredPayment.amount),
        cadence: describeCadence(allocation),
        name: allocation?.name,
        date,
    });
    return { text, color: 'warning' };
}

function describeGrowth({ goal }, { trialRatePct, locale }) {
    const ratePct = trialRatePct ?? goal.growthRatePct;
    return (
        ratePct > 0 && {
            text: i18n.t('goal.projectedGrowth', { percent: formatPercent(ratePct, locale) }),
        }
    );
}

/**
 * Lists `{text, color?}` for one of the `goals` of selectSavingsProjection.
 *
 * @param {object} context The result of selectGoalSeries, with `expensesById`, `formatters`,
 *     `locale` and `trialRatePct`.
 */
export function describeGoal(progress, context) {
    return [describeBills, describeReachDate, describeTargetDate, describeGrowth]
        .map((describeLine) => describeLine(progress, context))
        .filter(Boolean);
}
