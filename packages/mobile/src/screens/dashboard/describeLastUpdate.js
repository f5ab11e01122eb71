import { i18n } from '../../locales/i18n';
import { findLatestStatedBalance } from '../../records';
import { getEarliestDate } from '../../utils/calendar';

/** Says how recent the stated balances of `accounts` are. The oldest one speaks for all of them. */
export function describeLastUpdate(accounts, { records, today }, formatters) {
    const dates = accounts.flatMap(
        ({ id }) => findLatestStatedBalance(records, id, today)?.date ?? [],
    );
    if (dates.length === 0) {
        const startDate = getEarliestDate(accounts.map((account) => account.startDate));
        return i18n.t('dashboard.startsOn', { date: formatters.formatDate(startDate, 'monthDay') });
    }
    const key = new Set(dates).size > 1 ? 'dashboard.oldestUpdate' : 'dashboard.lastUpdated';
    return i18n.t(key, { when: formatters.formatRelativeDate(getEarliestDate(dates)) });
}
