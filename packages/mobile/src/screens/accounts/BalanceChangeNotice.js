import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { previewAccountSave } from '../../records';
import { selectAccountById, selectRecords } from '../../store/selectors';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { parseAmount } from '../../utils/money';
import { toAccountUpdate } from './accountForm';

/** States how an edit of the starting balance changes today's balance and the account's history. */
function BalanceChangeNotice({ control, openedAccount }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const records = useSelector(selectRecords);
    const account = useSelector((state) => selectAccountById(state, openedAccount.id));
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    const [balanceText, startDate, isClearedByKey, currency] = useWatch({
        control,
        name: ['startBalance', 'startDate', 'isClearedByKey', 'currency'],
    });
    const startBalance = parseAmount(balanceText, { locale, currency });
    const preview = useMemo(() => {
        const input = toAccountUpdate(openedAccount, { startBalance, startDate, isClearedByKey });
        return account && startBalance !== null
            ? { input, ...previewAccountSave(records, input, { today }) }
            : null;
    }, [records, account, openedAccount, startBalance, startDate, isClearedByKey, today]);

    if (!preview) {
        return null;
    }
    const { input, storedBalance, editedBalance } = preview;
    const message = [
        editedBalance !== storedBalance &&
            t('accounts.balanceChange', {
                storedBalance: formatMoney(storedBalance, { currency: account.currency }),
                editedBalance: formatMoney(editedBalance, { currency }),
            }),
        input.startDate > account.startDate &&
            t('accounts.historyChange', { date: formatDate(startDate) }),
    ]
        .filter(Boolean)
        .join(' ');
    return message === '' ? null : <Banner message={message} />;
}

export default BalanceChangeNotice;
