import { i18n } from '../../locales/i18n';
import { findLatestStatedBalance } from '../../records';
import { countDaysBetween, getEarliestDate } from '../../utils/calendar';

const STALE_DAY_COUNT = 14;

/**
 * Says how recent the stated balances of `accounts` are, as `{text, isStale}`. The oldest one speaks
 * for all of them, and among several it is named once it is stale.
 */
export function describeLastUpdate(accounts, { records, today }, formatters) {
    const findDate = ({ id }) => findLatestStatedBalance(records, id, today)?.date;
    const dates = accounts.flatMap((account) => findDate(account) ?? []);
    if (dates.length === 0) {
        const startDate = getEarliestDate(accounts.map((account) => account.startDate));
        const date = formatters.formatDate(startDate, 'monthDay');
        return { text: i18n.t('dashboard.startsOn', { date }), isStale: false };
    }
    const oldestDate = getEarliestDate(dates);
    const hasSeveralDates = new Set(dates).size > 1;
    const dayCount = countDaysBetween(oldestDate, today);
    if (dayCount >= STALE_DAY_COUNT) {
        const text = i18n.t('dashboard.notUpdated', {
            context: hasSeveralDates ? 'account' : undefined,
            name: accounts.find((account) => findDate(account) === oldestDate).name,
            count: dayCount,
        });
        return { text, isStale: true };
    }
    const key = hasSeveralDates ? 'dashboard.oldestUpdate' : 'dashboard.lastUpdated';
    return {
        text: i18n.t(key, { when: formatters.formatRelativeDate(oldestDate) }),
        isStale: false,
    };
}
