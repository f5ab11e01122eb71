import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { selectSyncStatus } from '../../store/sync/syncSlice';

/**
 * Returns `confirmReplacement({title, message, label})`, the question before an erase or a restore.
 * On a phone that is connected to sync, even a paused one, it adds that the connection ends.
 */
export function useReplacementConfirmation() {
    const { t } = useTranslation();
    const showDialog = useDialog();
    const { isConnected } = useSelector(selectSyncStatus);
    return ({ title, message, label }) =>
        showDialog({
            title,
            message: isConnected ? `${message}\n\n${t('settings.syncDisconnects')}` : message,
            choices: [{ value: true, label, variant: 'danger' }],
        });
}
