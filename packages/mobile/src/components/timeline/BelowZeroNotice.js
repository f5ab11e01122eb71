import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { selectScope } from '../../store/selectors';
import Banner from '../Banner';

/** States when `period` goes below zero, and its lowest balance. Otherwise it renders nothing. */
function BelowZeroNotice({ period: { fromDate, openingBalance, firstNegativeDate, lowest } }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const hasDebt = useSelector((state) => selectScope(state).hasDebt);
    if (firstNegativeDate === null || hasDebt) {
        return null;
    }
    const isCarriedOver = openingBalance < 0 && firstNegativeDate === fromDate;
    const lines = [
        isCarriedOver
            ? t('timeline.opensBelowZero')
            : t('timeline.belowZeroFrom', { date: formatDate(firstNegativeDate) }),
        t('timeline.lowestOn', {
            amount: formatMoney(lowest.balance),
            date: formatDate(lowest.date, 'monthDay'),
        }),
    ];
    return (
        <Banner
            icon="trending-down"
            color="negative"
            message={lines.join('\n')}
            isSilent
            testID="belowZero"
        />
    );
}

export default BelowZeroNotice;
