import { i18n } from './i18n';

/** Returns the text for `state` ('now', 'from', 'opens' or 'never') of a balance below `limit`. */
export function describeLimit({ limit, state, date, currency }, { formatDate, formatRoundMoney }) {
    const limitName = { [-1]: 'overdraft', 0: 'zero', 1: 'minimum' }[Math.sign(limit)];
    return i18n.t(`lowBalance.${limitName}.${state}`, {
        amount: formatRoundMoney(Math.abs(limit), { currency }),
        date: date && formatDate(date),
    });
}

/**
 * Describes a LowBalance as `{color, lines}`, with one line for each limit that it passes on a day
 * of its own. With `fromDate`, the start of its period, a limit that was passed before says so.
 */
export function describeLowBalance(lowBalance, { today, fromDate }, formatters) {
    const { minimumBalance, belowMinimumDate, belowZeroDate, openingBalance, lowest } = lowBalance;

    function describeDate(limit, date) {
        if (date === fromDate && openingBalance !== null && openingBalance < limit) {
            return describeLimit({ limit, state: 'opens' }, formatters);
        }
        return describeLimit({ limit, state: date === today ? 'now' : 'from', date }, formatters);
    }

    const lines = [
        belowMinimumDate &&
            belowMinimumDate !== belowZeroDate &&
            describeDate(minimumBalance, belowMinimumDate),
        belowZeroDate && describeDate(0, belowZeroDate),
    ];
    return { color: lowest.balance < 0 ? 'negative' : 'warning', lines: lines.filter(Boolean) };
}
