import { useTranslation } from 'react-i18next';

import RowAmount from '../../components/RowAmount';
import { isDebtAccount } from '../../forecast';

/** The `balance` at the end of an account's row. A card or loan shows what it owes. */
function AccountBalance({ account, balance }) {
    const { t } = useTranslation();
    const { currency } = account;
    return isDebtAccount(account) ? (
        <RowAmount
            value={Math.abs(balance)}
            currency={currency}
            caption={t(balance > 0 ? 'debts.inCredit' : 'debts.owed')}
        />
    ) : (
        <RowAmount value={balance} currency={currency} isBalance accounts={[account]} />
    );
}

export default AccountBalance;
