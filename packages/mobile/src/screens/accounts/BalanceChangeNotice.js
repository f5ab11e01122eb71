import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { previewTodayBalance } from '../../records/accountPreview';
import { selectAccountById, selectRecords } from '../../store/selectors';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { parseAmount } from '../../utils/money';

/** States how an edit of the starting balance changes today's balance and the account's history. */
function BalanceChangeNotice({ control, accountId }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const records = useSelector(selectRecords);
    const account = useSelector((state) => selectAccountById(state, accountId));
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    const [balanceText, startDate, includedOccurrenceKeys, currency] = useWatch({
        control,
        name: ['startBalance', 'startDate', 'includedOccurrenceKeys', 'currency'],
    });
    const startBalance = parseAmount(balanceText, { locale, currency });
    const preview = useMemo(() => {
        const fields = { startBalance, startDate, includedOccurrenceKeys };
        return account && startBalance !== null
            ? previewTodayBalance(records, account, fields, today)
            : null;
    }, [records, account, startBalance, startDate, includedOccurrenceKeys, today]);

    if (!preview) {
        return null;
    }
    const { storedBalance, editedBalance } = preview;
    const message = [
        editedBalance !== storedBalance &&
            t('accounts.balanceChange', {
                storedBalance: formatMoney(storedBalance, { currency: account.currency }),
                editedBalance: formatMoney(editedBalance, { currency }),
            }),
        startDate > account.startDate &&
            t('accounts.historyChange', { date: formatDate(startDate) }),
    ]
        .filter(Boolean)
        .join(' ');
    return message === '' ? null : <Banner aria-live="polite" message={message} />;
}

export default BalanceChangeNotice;
