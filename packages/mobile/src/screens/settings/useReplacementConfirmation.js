import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { selectSettings } from '../../store/settingsSlice';

/**
 * Returns `confirmReplacement({title, message, label})`, the question before an erase or a restore.
 * While sync is on, it adds that this phone will be disconnected.
 */
export function useReplacementConfirmation() {
    const { t } = useTranslation();
    const showDialog = useDialog();
    const { syncEnabled } = useSelector(selectSettings);
    return ({ title, message, label }) =>
        showDialog({
            title,
            message: syncEnabled ? `${message}\n\n${t('settings.syncDisconnects')}` : message,
            choices: [{ value: true, label, variant: 'danger' }],
        });
}
