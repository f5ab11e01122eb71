import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { hasPendingChanges } from '../../store/sync/engine';
import { selectSyncStatus } from '../../store/sync/syncSlice';

/**
 * Returns `confirmReplacement({title, message, label})`, the question before an erase or a restore.
 * On a phone that is connected to sync, even a paused one, it adds that the connection ends, and
 * whether the cloud copy lacks any change.
 */
export function useReplacementConfirmation() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const showDialog = useDialog();
    const { isConnected, errorCode } = useSelector(selectSyncStatus);
    const disconnectKey =
        errorCode === 'unauthorized' ? 'sync.disconnectsUnreachable' : 'settings.syncDisconnects';
    return async ({ title, message, label }) => {
        const paragraphs = [
            message,
            isConnected && t(disconnectKey),
            isConnected && (await dispatch(hasPendingChanges())) && t('settings.syncPending'),
        ];
        return showDialog({
            title,
            message: paragraphs.filter(Boolean).join('\n\n'),
            choices: [{ value: true, label, variant: 'danger' }],
        });
    };
}
