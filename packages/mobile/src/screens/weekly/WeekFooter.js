import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import FooterDivider from '../../components/timeline/FooterDivider';
import BalanceLine from './BalanceLine';

/** The bottom of a week card: its closing balance. */
function WeekFooter({ week }) {
    const { t } = useTranslation();
    return (
        <>
            <FooterDivider />
            <BalanceLine
                label={t('timeline.closingBalance')}
                value={week.closingBalance}
                variant="title"
                color="text"
                testID="closingBalance"
            />
        </>
    );
}

export default memo(WeekFooter);
