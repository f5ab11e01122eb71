import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { isDebtAccount } from '../../forecast';
import { useCommit } from '../../hooks/useCommit';
import { deleteAccount, listAccountSeries } from '../../records';
import { selectRecords } from '../../store/selectors';

/** Returns `confirmAndDelete(account)`, which resolves to whether the account was deleted. */
export function useAccountDeletion() {
    const { t } = useTranslation();
    const store = useStore();
    const commit = useCommit();
    const showDialog = useDialog();

    return async function confirmAndDelete(account) {
        const { id, name } = account;
        const records = selectRecords(store.getState());
        const hasTransfers = listAccountSeries(records, id).some(({ type }) => type === 'transfer');
        const sentences = [
            t('accounts.deleteMessage'),
            hasTransfers &&
                t(
                    isDebtAccount(account)
                        ? 'debts.editor.deletePayments'
                        : 'accounts.deleteTransfers',
                ),
            records.accounts.length > 1 && t('accounts.deleteOtherAccounts'),
        ];
        const isConfirmed = await showDialog({
            title: t('accounts.deleteTitle', { name }),
            message: sentences.filter(Boolean).join(' '),
            choices: [{ value: true, label: t('accounts.deleteConfirm'), variant: 'danger' }],
        });
        if (isConfirmed) {
            await commit(deleteAccount, { id }, { undoMessage: t('accounts.deleted', { name }) });
        }
        return Boolean(isConfirmed);
    };
}
