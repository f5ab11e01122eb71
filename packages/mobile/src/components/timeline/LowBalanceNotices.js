import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { describeLowBalance } from '../../locales/describeLowBalance';
import { selectEntryContext } from '../../store/timelineSelectors';
import Banner from '../Banner';

/** For each account that is low in `period`, states from when, and its lowest balance. */
function LowBalanceNotices({ period: { fromDate, lowBalances }, style }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { accounts, isCombined, today } = useSelector(selectEntryContext);
    return lowBalances.map((lowBalance) => {
        const { accountId, lowest } = lowBalance;
        const { color, lines } = describeLowBalance(lowBalance, { today, fromDate }, formatters);
        const lowestLine = t('timeline.lowestOn', {
            amount: formatters.formatMoney(lowest.balance),
            date: formatters.formatDate(lowest.date, 'monthDay'),
        });
        return (
            <Banner
                key={accountId}
                icon="trending-down"
                color={color}
                title={isCombined && accounts[accountId].name}
                message={[...lines, lowestLine].join('\n')}
                isSilent
                style={style}
                testID="lowBalance"
            />
        );
    });
}

export default LowBalanceNotices;
