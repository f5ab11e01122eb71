import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText';
import ErrorBanner from '../../components/ErrorBanner';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { showToast } from '../../components/overlays/ToastHost';
import Spinner from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import { createCloudCopy, joinCloudCopy, readSyncCode } from '../../store/sync/connection';
import { describeSyncError } from './describeSyncError';
import { useDisconnect } from './useDisconnect';

/** The recovery actions after the server rejects `syncKey` with a 401. */
function ReconnectSyncSheet({ navigation }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const goBack = useGoBack();
    const confirmDisconnect = useDisconnect();
    const { runAction, isBusy, errorMessage } = useAsyncAction((error) =>
        describeSyncError(error, 'sync.reconnect.sameCodeFailed'),
    );

    async function joinWithStoredCode() {
        await dispatch(joinCloudCopy(await dispatch(readSyncCode())));
        showToast({ message: t('sync.join.joined') });
        goBack();
    }

    async function startNewCloudCopy() {
        await dispatch(createCloudCopy());
        if (navigation.isFocused()) {
            navigation.replace('SyncCode');
        }
    }

    return (
        <Sheet
            title={t('sync.reconnect.title')}
            headerAction={isBusy && <Spinner label={t('sync.connecting')} />}
        >
            <ScreenScrollView>
                <AppText color="textSecondary">{t('sync.reconnect.message')}</AppText>
                <ErrorBanner message={errorMessage} />
                <ListGroup>
                    <ListRow
                        icon="sync-outline"
                        title={t('sync.reconnect.sameCode')}
                        subtitle={t('sync.reconnect.sameCodeDetail')}
                        onPress={() => runAction(joinWithStoredCode)}
                    />
                    <ListRow
                        icon="enter-outline"
                        title={t('sync.join.title')}
                        subtitle={t('sync.joinDetail')}
                        hasChevron
                        onPress={() => navigation.replace('JoinSync')}
                    />
                    <ListRow
                        icon="cloud-upload-outline"
                        title={t('sync.reconnect.create')}
                        subtitle={t('sync.reconnect.createDetail')}
                        onPress={() => runAction(startNewCloudCopy)}
                    />
                    <ListRow
                        icon="cloud-offline-outline"
                        title={t('sync.code.disconnect')}
                        subtitle={t('sync.reconnect.disconnectDetail')}
                        onPress={() => runAction(confirmDisconnect)}
                    />
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

export default ReconnectSyncSheet;
