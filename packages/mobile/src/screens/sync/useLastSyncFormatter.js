import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { splitTimestamp } from '../../utils/dateFormat';

/** Returns `formatLastSync(timestamp)`, which gives "Last synced today, 8:12 AM". */
export function useLastSyncFormatter() {
    const { t } = useTranslation();
    const { formatDate, formatRelativeDate } = useFormatters();
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    return (timestamp) => {
        if (timestamp === null) {
            return t('sync.neverSynced');
        }
        const { date, time } = splitTimestamp(timestamp, { locale });
        const dateText = date === today ? formatRelativeDate(date) : formatDate(date, 'monthDay');
        return t('sync.lastSynced', { date: dateText, time });
    };
}
