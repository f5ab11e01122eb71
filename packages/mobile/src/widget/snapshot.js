import { z } from 'zod';

import { buildOutlook } from '../forecast';
import { createFormatters } from '../locales/formatters';
import { i18n } from '../locales/i18n';
import { addDays } from '../utils/calendar';

/** A snapshot lasts 24 hours, which span three dates when one of them is a 23-hour day. */
const DAY_OFFSETS = [0, 1, 2];

/** Everything that a widget shows on one date, formatted so that it computes nothing. */
const daySchema = z.object({
    date: z.string(),
    balanceWhole: z.string(),
    balanceFraction: z.string(),
    isBalanceNegative: z.boolean(),
    weekNetText: z.string(),
    isWeekNetPositive: z.boolean(),
    paydayText: z.string(),
    paydayCaption: z.string(),
});

/** An account or the combined scope. An amount is in minor units, or null when it is not shown. */
const entrySchema = z.object({
    id: z.string(),
    name: z.string(),
    colour: z.string().nullable(),
    balanceToday: z.int().nullable(),
    weekNet: z.int().nullable(),
    nextPayday: z.string().nullable(),
    days: z.array(daySchema),
});

/** What the app shares with its widgets. targets/widget/Snapshot.swift decodes it on iOS. */
export const snapshotSchema = z.object({
    generatedAt: z.int(),
    defaultScopeId: z.string().nullable(),
    accounts: z.array(entrySchema),
    combined: entrySchema.nullable(),
});

export function getScopeName({ account }) {
    return account?.name ?? i18n.t('common.allAccounts');
}

/** With `hideAmounts` the flags are false, as a colour would reveal the sign. */
function formatDay({ todayBalance, week, nextPayday }, options) {
    const { formatDate, formatMoney, splitMoney } = createFormatters(options);
    const { whole, fraction } = splitMoney(todayBalance);
    const paydayText = nextPayday ? formatDate(nextPayday.date) : i18n.t('widget.noPayday');
    return {
        date: options.today,
        balanceWhole: whole,
        balanceFraction: fraction,
        isBalanceNegative: !options.hideAmounts && todayBalance < 0,
        weekNetText: formatMoney(week.net, { showPlus: true }),
        isWeekNetPositive: !options.hideAmounts && week.net > 0,
        paydayText,
        paydayCaption: nextPayday ? i18n.t('widget.paydayOn', { date: paydayText }) : paydayText,
    };
}

/** Builds the snapshot entry of `scope`, an element of the store's selectScopes. */
export function buildEntry(scope, { records, today, weekStart, locale, hideAmounts }) {
    const { id, account, accountIds, currency } = scope;
    const dates = DAY_OFFSETS.map((offset) => addDays(today, offset));
    const outlooks = dates.map((date) =>
        buildOutlook(records, { accountIds, today: date, weekStart }),
    );
    const [{ todayBalance, week, nextPayday }] = outlooks;
    const getVisibleAmount = (amount) =>
        hideAmounts || !Number.isSafeInteger(amount) ? null : amount;
    return {
        id,
        name: getScopeName(scope),
        colour: account?.colour ?? null,
        balanceToday: getVisibleAmount(todayBalance),
        weekNet: getVisibleAmount(week.net),
        nextPayday: nextPayday?.date ?? null,
        days: outlooks.map((outlook, index) =>
            formatDay(outlook, { locale, currency, hideAmounts, today: dates[index] }),
        ),
    };
}
