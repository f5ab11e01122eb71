import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import StatTile from '../../../components/StatTile';
import WrapRow from '../../../components/WrapRow';
import { isEstimate } from '../../../forecast';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectDebtEntry } from '../../../store/debtSelectors';
import { selectAccountById } from '../../../store/selectors';
import { selectToday } from '../../../store/sessionSlice';

/** The amount and date of the `next` SeriesOccurrence of a card that is paid in full. */
function NextPaymentTiles({ next }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const payingAccount = useSelector((state) => selectAccountById(state, next.links.accountId));
    const entry = useSelector((state) => selectDebtEntry(state, next));
    const isEstimated = entry !== undefined && isEstimate(entry, today);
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
