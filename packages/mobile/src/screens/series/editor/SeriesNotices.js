import isEqual from 'fast-deep-equal';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import { useFormatters } from '../../../hooks/useFormatters';

/** Lists the payments still to come that the schedule's rows do not show, by final date. */
function listUnscheduledPayments({ values: { schedule }, summary: { next, postponed } }) {
    const isUnscheduled =
        next &&
        schedule.frequency !== 'irregular' &&
        (next.isIrregular || next.scheduledDate !== schedule.anchorDate);
    return isUnscheduled ? [...postponed, next] : postponed;
}

/** Says that a stored series has stopped, and names its payments that are outside its schedule. */
function SeriesNotices({ control, stored, currency }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const { field } = useController({ control, name: 'schedule' });
    const { frequency, end } = field.value;
    const isStopped =
        stored.summary.isEnded &&
        !stored.summary.isPaidOff &&
        frequency !== 'once' &&
        end !== null &&
        isEqual(end, stored.values.end);
    const paymentLines = listUnscheduledPayments(stored).map(({ amount, date, baseDate }) =>
        t('series.editor.unscheduledPayment', {
            amount: formatMoney(amount, { currency }),
            date: formatDate(date),
            baseDate: formatDate(baseDate, 'monthDay'),
            context: date === baseDate ? '' : 'moved',
        }),
    );

    return (
        <>
            {stored.summary.isPaidOff && (
                <Banner
                    icon="checkmark-circle-outline"
                    color="income"
                    message={t('debts.dashboard.nothingOwed.loan')}
                />
            )}
            {isStopped && (
                <Banner
                    icon="pause-circle-outline"
                    message={t('series.editor.stopped')}
                    action={{
                        label: t('series.editor.resume'),
                        onPress: () => field.onChange({ ...field.value, end: null }),
                    }}
                />
            )}
            {paymentLines.length > 0 && (
                <Banner icon="time-outline" message={paymentLines.join('\n')} />
            )}
        </>
    );
}

export default SeriesNotices;
