import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import StatTile from '../../components/StatTile';
import WrapRow from '../../components/WrapRow';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRecords, selectScopeAccounts } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { describeLastUpdate } from './describeLastUpdate';

/** Today's balance with the age of its last update, and the lowest balance before the next payday. */
function SummaryTiles({ summary: { todayBalance, lowestBeforePayday } }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const records = useSelector(selectRecords);
    const accounts = useSelector(selectScopeAccounts);
    const today = useSelector(selectToday);
    return (
        <WrapRow>
            <StatTile
                testID="today-balance"
                label={t('dashboard.today')}
                value={todayBalance}
                isBalance
                caption={
                    accounts.length > 0 &&
                    describeLastUpdate(accounts, { records, today }, formatters)
                }
            />
            {lowestBeforePayday && (
                <StatTile
                    testID="lowest-before-payday"
                    label={t('dashboard.lowestBeforePayday')}
                    value={lowestBeforePayday.balance}
                    isBalance
                    caption={
                        lowestBeforePayday.date === today
                            ? t('dashboard.today')
                            : formatters.formatDate(lowestBeforePayday.date)
                    }
                />
            )}
        </WrapRow>
    );
}

export default SummaryTiles;
