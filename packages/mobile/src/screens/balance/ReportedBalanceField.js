import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import HeroAmountField from '../../components/fields/HeroAmountField';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/sessionSlice';
import { convertFigure } from './balanceForm';
import { useReportedBalance } from './useReportedBalance';

/** The bank's figure, above its difference from the forecast for the ticked items. */
function ReportedBalanceField({ update, autoFocus }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const today = useSelector(selectToday);
    const reportedBalance = useReportedBalance(update);
    const { editor, date, currency, isDebt, preview } = update;
    const context = isDebt ? 'debt' : undefined;

    function describeDifference() {
        if (reportedBalance === null) {
            const amount = formatMoney(convertFigure(preview.expectedBalance, isDebt), {
                currency,
            });
            return t('balance.expected', { amount });
        }
        const difference = convertFigure(reportedBalance - preview.expectedBalance, isDebt);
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
                    ? t('balance.bankShowsNow', { context })
                    : t('balance.bankShowedOn', { context, date: formatDate(date) })
            }
            hint={hint}
            currency={currency}
            hasSignControl
            autoFocus={autoFocus}
        />
    );
}

export default ReportedBalanceField;
