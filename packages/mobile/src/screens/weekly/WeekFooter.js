import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Divider from '../../components/Divider';
import BalanceLine from './BalanceLine';

/** The bottom of a week card: its closing balance, subdued when the week has no entries. */
function WeekFooter({ week }) {
    const { t } = useTranslation();
    const hasEntries = week.entries.length > 0;
    return (
        <>
            {hasEntries && <Divider />}
            <BalanceLine
                label={t('timeline.closingBalance')}
                value={week.closingBalance}
                variant={hasEntries ? 'title' : 'row'}
                color="text"
                testID="closingBalance"
            />
        </>
    );
}

export default memo(WeekFooter);
