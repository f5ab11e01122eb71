import { z } from 'zod';

import { growthRateSchema } from '../../records/fieldSchemas';
import { getNumberSymbols } from '../../utils/moneyLocale';

/** Converts a typed percentage, with either decimal separator, to a rate. An empty text is 0. */
export const growthRateTextSchema = z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d*[.,]?\d*$/, 'growthRateOutOfRange')
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(growthRateSchema);

/** Formats `ratePct` without a percent sign, in a form that growthRateTextSchema reads back. */
export function formatGrowthRate(ratePct, locale) {
    return String(ratePct).replace('.', getNumberSymbols(locale).decimalSeparator);
}
