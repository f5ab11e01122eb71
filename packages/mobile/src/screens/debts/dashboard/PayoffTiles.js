import { useTranslation } from 'react-i18next';

import StatTile from '../../../components/StatTile';
import WrapRow from '../../../components/WrapRow';
import { useFormatters } from '../../../hooks/useFormatters';

/** The payoff date and the interest of a DebtSummary that has a payoff date. */
function PayoffTiles({ summary: { payoffDate, paymentCount, interestAmount } }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    return (
        <WrapRow>
            <StatTile
                testID="payoff-date"
                label={t('debts.paidOff')}
                text={formatDate(payoffDate, 'monthYear')}
                caption={t('debts.dashboard.paymentCount', { count: paymentCount })}
            />
            <StatTile
                testID="interest-to-come"
                label={t('debts.dashboard.interestToCome')}
                value={interestAmount}
                caption={t('debts.dashboard.estimate')}
            />
        </WrapRow>
    );
}

export default PayoffTiles;
