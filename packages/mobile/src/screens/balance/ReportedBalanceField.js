import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import HeroAmountField from '../../components/fields/HeroAmountField';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/sessionSlice';
import { useReportedBalance } from './useReportedBalance';

/** The bank's figure, above its difference from the forecast for the ticked items. */
function ReportedBalanceField({ update, autoFocus }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const today = useSelector(selectToday);
    const reportedBalance = useReportedBalance(update);
    const { editor, date, currency, preview } = update;

    function describeDifference() {
        if (reportedBalance === null) {
            const amount = formatMoney(preview.expectedBalance, { currency });
            return t('balance.expected', { amount });
        }
        const difference = reportedBalance - preview.expectedBalance;
        if (difference === 0) {
            return t('balance.asExpected');
        }
        return t(difference < 0 ? 'balance.lessThanExpected' : 'balance.moreThanExpected', {
            amount: formatMoney(Math.abs(difference), { currency }),
        });
    }

    const hint = describeDifference();
    useChangeAnnouncement(hint);
    return (
        <HeroAmountField
            control={editor.control}
            name="reportedBalance"
            label={
                date === today
                    ? t('balance.bankShowsNow')
                    : t('balance.bankShowedOn', { date: formatDate(date) })
            }
            hint={hint}
            currency={currency}
            hasSignControl
            autoFocus={autoFocus}
        />
    );
}

export default ReportedBalanceField;
