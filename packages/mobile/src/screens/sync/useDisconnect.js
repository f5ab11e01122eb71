import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { useGoBack } from '../../hooks/useGoBack';
import { disconnectSync } from '../../store/sync/connection';

/** Returns a function that asks for confirmation, disconnects this phone and leaves the route. */
export function useDisconnect() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const goBack = useGoBack();
    const showDialog = useDialog();
    return async () => {
        const isConfirmed = await showDialog({
            title: t('sync.code.disconnectTitle'),
            message: t('sync.code.disconnectMessage'),
            choices: [{ value: true, label: t('sync.code.disconnectConfirm'), variant: 'danger' }],
        });
        if (isConfirmed) {
            await dispatch(disconnectSync());
            goBack();
        }
    };
}
