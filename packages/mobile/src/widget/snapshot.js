import { z } from 'zod';

import { buildForecastSummary } from '../forecast';
import { createFormatters } from '../locales/formatters';
import { i18n } from '../locales/i18n';
import { APPEARANCES } from '../services/settings';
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
    // Absent for a scope without a started cash account, and in a snapshot that version 1 wrote.
    freeToSpendText: z.string().optional(),
    includesOverdraft: z.boolean().optional(),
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
    // A snapshot that version 1 wrote has no appearance.
    appearance: z.enum(APPEARANCES).default('system'),
    defaultScopeId: z.string().nullable(),
    accounts: z.array(entrySchema),
    combined: entrySchema.nullable(),
});

export function getScopeName({ account }) {
    return account?.name ?? i18n.t('common.allAccounts');
}

function listDayFigures(records, { accountIds, today, weekStart }) {
    return DAY_OFFSETS.map((offset) => {
        const date = addDays(today, offset);
        const summary = buildForecastSummary(records, { accountIds, today: date, weekStart });
        return {
            date,
            balance: summary.todayBalance,
            weekNet: summary.week.net,
            payday: summary.nextPayday?.date ?? null,
            freeToSpend: summary.freeToSpend,
        };
    });
}

/** With `hideAmounts` the flags are false, as a colour would reveal the sign. */
function formatDay(figures, { locale, currency, hideAmounts, hasDebt }) {
    const { date, balance, weekNet, payday, freeToSpend } = figures;
    const { formatDate, formatMoney, splitMoney } = createFormatters({
        locale,
        currency,
        hideAmounts,
        today: date,
    });
    const { whole, fraction } = splitMoney(balance);
    const paydayText = payday ? formatDate(payday) : i18n.t('widget.noPayday');
    return {
        date,
        balanceWhole: whole,
        balanceFraction: fraction,
        isBalanceNegative: !hideAmounts && !hasDebt && balance < 0,
        weekNetText: formatMoney(weekNet, { showPlus: true }),
        isWeekNetPositive: !hideAmounts && weekNet > 0,
        paydayText,
        paydayCaption: payday ? i18n.t('widget.paydayOn', { date: paydayText }) : paydayText,
        ...(freeToSpend.accounts.length > 0 && {
            freeToSpendText: formatMoney(freeToSpend.amount),
            includesOverdraft: !hideAmounts && freeToSpend.includesOverdraft,
        }),
    };
}

/** Builds the snapshot entry of `scope`, an element of the store's selectScopes. */
export function buildEntry(scope, { records, today, weekStart, locale, hideAmounts }) {
    const { id, account, accountIds, currency, hasDebt } = scope;
    const dayFigures = listDayFigures(records, { accountIds, today, weekStart });
    const [{ balance, weekNet, payday }] = dayFigures;
    const getVisibleAmount = (amount) =>
        hideAmounts || !Number.isSafeInteger(amount) ? null : amount;
    return {
        id,
        name: getScopeName(scope),
        colour: account?.colour ?? null,
        balanceToday: getVisibleAmount(balance),
        weekNet: getVisibleAmount(weekNet),
        nextPayday: payday,
        days: dayFigures.map((figures) =>
            formatDay(figures, { locale, currency, hideAmounts, hasDebt }),
        ),
    };
}
