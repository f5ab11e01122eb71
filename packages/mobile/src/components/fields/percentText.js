import { z } from 'zod';

import { getNumberSymbols } from '../../utils/moneyLocale';

const PERCENT_PATTERN = /^\d*[.,]?\d*$/;

/**
 * Returns a schema that converts a typed percentage, with either decimal separator, and checks it
 * against `percentSchema`, one of the records' field schemas. An empty text is 0.
 */
export function createPercentTextSchema(percentSchema) {
    return z
        .string()
        .normalize('NFKC')
        .trim()
        .transform((text) => (PERCENT_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN))
        .pipe(percentSchema);
}

/** Formats `percent` without its sign, in a form that createPercentTextSchema reads back. */
export function formatPercent(percent, locale) {
    return String(percent).replace('.', getNumberSymbols(locale).decimalSeparator);
}
