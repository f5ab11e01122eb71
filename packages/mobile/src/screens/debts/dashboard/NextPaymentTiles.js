import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import StatTile from '../../../components/StatTile';
import { isEstimate } from '../../../components/timeline/describeEntry';
import WrapRow from '../../../components/WrapRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectAccountById } from '../../../store/selectors';
import { selectToday } from '../../../store/sessionSlice';

/** The amount and date of the `next` SeriesOccurrence of a card that is paid in full. */
function NextPaymentTiles({ next, summary: { nextPayment } }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const payingAccount = useSelector((state) => selectAccountById(state, next.links.accountId));
    const isEstimated = nextPayment?.key === next.key && isEstimate(nextPayment, today);
    return (
        <WrapRow>
            <StatTile
                testID="next-payment"
                label={t('debts.dashboard.nextPayment')}
                value={next.amount}
                caption={isEstimated && t('debts.dashboard.estimate')}
            />
            <StatTile
                label={t('debts.dashboard.due')}
                text={formatDate(next.date)}
                caption={payingAccount && t('debts.dashboard.from', { name: payingAccount.name })}
            />
        </WrapRow>
    );
}

export default NextPaymentTiles;
