export const MARKER_KINDS = ['income', 'bill', 'allocation', 'transfer'];

const MARKER_KIND_BY_ENTRY_KIND = { transferIn: 'transfer', transferOut: 'transfer' };

/** Returns the members of MARKER_KINDS that occur in `entries`. */
export function listMarkerKinds(entries) {
    const kinds = new Set(entries.map(({ kind }) => MARKER_KIND_BY_ENTRY_KIND[kind] ?? kind));
    return MARKER_KINDS.filter((kind) => kinds.has(kind));
}

/** Formats `balance` in whole units without `currencySymbol`, or compactly above `maxLength`. */
export function formatDayBalance(balance, formatters, { currencySymbol, maxLength }) {
    const removeSymbol = (text) =>
        text
            .split(currencySymbol)
            .map((part) => part.trim())
            .join('');
    const text = removeSymbol(formatters.formatMoney(balance, { wholeUnits: true }));
    return text.length <= maxLength ? text : removeSymbol(formatters.formatCompactMoney(balance));
}
