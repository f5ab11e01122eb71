import * as Device from 'expo-device';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { isKnownCurrency } from '../utils/currencies';

/** The device's name and regional preferences. */
export const device = {
    name: Device.modelName,

    getRegion() {
        const [{ languageTag, regionCode, currencyCode }] = getLocales();
        const [{ firstWeekday }] = getCalendars();
        return {
            locale: languageTag,
            regionCode,
            currency: isKnownCurrency(currencyCode) ? currencyCode : 'USD',
            weekStart: firstWeekday === Weekday.SUNDAY ? 0 : 1,
        };
    },
};
