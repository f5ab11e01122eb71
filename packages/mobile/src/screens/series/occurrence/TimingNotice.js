import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import { useFormatters } from '../../../hooks/useFormatters';

/** Says that an occurrence due on `dueDate` is early, late or awaited, unless `timing` is null. */
function TimingNotice({ timing, dueDate }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    return timing ? (
        <Banner
            icon={timing === 'early' ? 'checkmark-circle-outline' : 'time-outline'}
            color={timing === 'early' ? 'transfer' : 'warning'}
            message={t(`series.timing.${timing}`, { date: formatDate(dueDate, 'monthDay') })}
        />
    ) : null;
}

export default TimingNotice;
