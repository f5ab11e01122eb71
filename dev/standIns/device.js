import { queryParameters } from '../queryParameters';

/** A browser does not report a currency, so a few regions have theirs listed here. */
const CURRENCIES_BY_REGION = {
    AU: 'AUD',
    CA: 'CAD',
    DE: 'EUR',
    FR: 'EUR',
    GB: 'GBP',
    IN: 'INR',
    JP: 'JPY',
    KW: 'KWD',
};
const ISO_SUNDAY = 7;

/** The region follows `?locale=`, or else the browser's language. */
export const device = {
    name: queryParameters.get('device') ?? 'Browser',

    getRegion() {
        const locale = new Intl.Locale(queryParameters.get('locale') ?? navigator.language);
        return {
            locale: locale.baseName,
            regionCode: locale.region ?? null,
            currency: CURRENCIES_BY_REGION[locale.region] ?? 'USD',
            weekStart: locale.getWeekInfo?.().firstDay === ISO_SUNDAY ? 0 : 1,
        };
    },
};
