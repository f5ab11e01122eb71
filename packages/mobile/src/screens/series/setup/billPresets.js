import { i18n } from '../../../locales/i18n';
import { hasEverydaySpending } from '../../../store/seriesSelectors';
import { addMonths, getMonthStartDate } from '../../../utils/calendar';
import { resolveIconKey } from '../../../utils/iconSuggestion';

/** The common bills, each named for its key in ITEM_ICONS. */
const ICON_KEYS = ['home', 'electricity', 'phone', 'internet', 'car', 'insurance'];

/**
 * Lists the common bills that the SeriesItems `items` lack. A bill with the same icon counts, so
 * "Mortgage" stands for Rent.
 *
 * @returns {{iconKey: string, label: string, params: object}[]} `params` are the editor's.
 */
export function listBillPresets(items, today) {
    const usedIconKeys = items
        .filter(({ type }) => type === 'bill')
        .map(({ series, name, type }) => resolveIconKey({ icon: series.icon, name, type }));
    const nextMonthDate = addMonths(getMonthStartDate(today), 1);
    const presets = ICON_KEYS.filter((iconKey) => !usedIconKeys.includes(iconKey)).map(
        (iconKey) => {
            const name = i18n.t(`setup.bills.${iconKey}`);
            // Rent is most often due on the 1st.
            const date = iconKey === 'home' ? nextMonthDate : undefined;
            return { iconKey, label: name, params: { name, date } };
        },
    );
    const everydayPreset = {
        iconKey: 'groceries',
        label: i18n.t('series.everyday.name'),
        params: { isEverydaySpending: true },
    };
    return hasEverydaySpending(items) ? presets : [...presets, everydayPreset];
}
