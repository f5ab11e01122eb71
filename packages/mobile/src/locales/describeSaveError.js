import { EditError } from '../records';
import { isValidDateString } from '../utils/calendar';
import { formatCalendarDate } from '../utils/dateFormat';
import { i18n } from './i18n';

function formatParam(value) {
    return isValidDateString(value)
        ? formatCalendarDate(value, { locale: i18n.language, style: 'monthDayYear' })
        : value;
}

/** Returns the user's message for a refused edit or a failed write. */
export function describeSaveError(error) {
    if (!(error instanceof EditError)) {
        return i18n.t('common.saveFailed');
    }
    const params = Object.entries(error.params).map(([name, value]) => [name, formatParam(value)]);
    return i18n.t(`editErrors.${error.code}`, Object.fromEntries(params));
}
