import { i18n } from '../../locales/i18n';
import { addDays } from '../../utils/calendar';

/** Returns the fields of a new Everyday spending: a weekly bill from the day after `today`. */
export function getEverydaySpendingValues(today) {
    return {
        name: i18n.t('series.everyday.name'),
        isEverydaySpending: true,
        schedule: { frequency: 'weekly', anchorDate: addDays(today, 1) },
    };
}
