import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ErrorBanner from '../../components/ErrorBanner';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useDialog } from '../../components/overlays/DialogProvider';
import { showToast } from '../../components/overlays/ToastHost';
import Section from '../../components/Section';
import Spinner from '../../components/Spinner';
import SwitchRow from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createCloudCopy, deleteCloudCopy, setSyncEnabled } from '../../store/sync/connection';
import { syncNow } from '../../store/sync/engine';
import { selectIsSyncOn, selectLastSyncAt, selectSyncStatus } from '../../store/sync/syncSlice';
import { describeSyncError } from './describeSyncError';
import ErrorLogRow from './ErrorLogRow';
import SyncCodeRow from './SyncCodeRow';
import { useLastSyncFormatter } from './useLastSyncFormatter';

/** The "Cloud sync" section of Settings. */
function SyncSection() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const showDialog = useDialog();
    const formatLastSync = useLastSyncFormatter();
    const { isAvailable, isConnected, isSyncing } = useSelector(selectSyncStatus);
    const isSyncOn = useSelector(selectIsSyncOn);
    const lastSyncAt = useSelector(selectLastSyncAt);
    const { runAction, isBusy, errorMessage } = useAsyncAction(describeSyncError);
    // A later sync disproves the error of an action, such as "Can't reach the sync server".
    const [lastSyncBeforeAction, setLastSyncBeforeAction] = useState(null);
    const isErrorCurrent = lastSyncAt === lastSyncBeforeAction;

    function runSyncAction(action) {
        setLastSyncBeforeAction(lastSyncAt);
        runAction(action);
    }

    function toggleSync(isEnabled) {
        runSyncAction(() => dispatch(isConnected ? setSyncEnabled(isEnabled) : createCloudCopy()));
    }

    async function confirmDeletion() {
        const isConfirmed = await showDialog({
            title: t('sync.deleteTitle'),
            message: t('sync.deleteMessage'),
            choices: [{ value: true, label: t('sync.delete'), variant: 'danger' }],
        });
        if (isConfirmed) {
            runSyncAction(async () => {
                await dispatch(deleteCloudCopy());
                showToast({ message: t('sync.deleted') });
            });
        }
    }

    function getSwitchDetail() {
        if (isConnected) {
            return t(isSyncOn ? 'sync.switchDetail' : 'sync.paused');
        }
        return t(isBusy ? 'sync.connecting' : 'sync.switchDetail');
    }

    if (!isAvailable) {
        return (
            <Section title={t('sync.title')}>
                <ListGroup>
                    <ListRow
                        icon="cloud-offline-outline"
                        title={t('sync.notSetUpTitle')}
                        subtitle={t('sync.notSetUpDetail')}
                    />
                    <ErrorLogRow />
                </ListGroup>
            </Section>
        );
    }
    const spinner = <Spinner />;
    return (
        <Section title={t('sync.title')}>
            <ListGroup>
                <SwitchRow
                    icon="cloud-outline"
                    title={t('sync.switchTitle')}
                    subtitle={getSwitchDetail()}
                    value={isSyncOn}
                    onChange={toggleSync}
                />
                {isSyncOn && (
                    <ListRow
                        icon="sync-outline"
                        title={t('sync.syncNow')}
                        subtitle={isSyncing ? t('sync.syncing') : formatLastSync(lastSyncAt)}
                        trailing={isSyncing && spinner}
                        aria-busy={isSyncing}
                        onPress={() => dispatch(syncNow())}
                    />
                )}
                {isConnected && <SyncCodeRow />}
                <ListRow
                    icon="enter-outline"
                    title={t('sync.join.title')}
                    subtitle={t('sync.joinDetail')}
                    hasChevron
                    onPress={() => navigation.navigate('JoinSync')}
                />
                {isConnected && (
                    <ListRow
                        icon="trash-outline"
                        iconColor="negative"
                        title={t('sync.delete')}
                        subtitle={t('sync.deleteDetail')}
                        trailing={isBusy && spinner}
                        aria-busy={isBusy}
                        onPress={confirmDeletion}
                    />
                )}
                <ErrorLogRow />
            </ListGroup>
            <ErrorBanner message={isErrorCurrent ? errorMessage : null} />
        </Section>
    );
}

export default SyncSection;
