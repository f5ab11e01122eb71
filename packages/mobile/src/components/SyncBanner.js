import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showSaveError } from '../hooks/useCommit';
import { dismissSkippedRows, syncNow } from '../store/sync/engine';
import { selectIsSyncOn, selectSyncStatus } from '../store/sync/syncSlice';
import Banner from './Banner';

/** Shows the sync error or the held or skipped row count, with its action; otherwise nothing. */
function SyncBanner({ style }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const isSyncOn = useSelector(selectIsSyncOn);
    const { errorCode, rejectedRowCount, skippedRowCount, isSyncing } =
        useSelector(selectSyncStatus);

    function getNotice() {
        const retryAction = {
            label: t('sync.banner.retry'),
            isBusy: isSyncing,
            onPress: () => dispatch(syncNow()),
        };
        if (errorCode === 'unauthorized') {
            const onPress = () => navigation.navigate('ReconnectSync');
            const action = { label: t('sync.banner.reconnect'), onPress };
            return { message: t('sync.errors.unauthorized'), action };
        }
        if (errorCode === 'newer_schema') {
            return { message: t('sync.errors.newer_schema') };
        }
        if (errorCode === 'quota_exceeded') {
            return { message: t('sync.errors.quota_exceeded'), action: retryAction };
        }
        if (errorCode) {
            return { message: t('sync.banner.failed'), action: retryAction };
        }
        if (skippedRowCount > 0) {
            const onPress = () => dispatch(dismissSkippedRows()).catch(showSaveError);
            const action = { label: t('sync.banner.dismiss'), onPress };
            return { message: t('sync.banner.skippedRows', { count: skippedRowCount }), action };
        }
        return rejectedRowCount > 0
            ? {
                  message: t('sync.banner.heldRows', { count: rejectedRowCount }),
                  action: retryAction,
              }
            : null;
    }

    const notice = isSyncOn && getNotice();
    return notice ? (
        <Banner
            aria-live="polite"
            icon="cloud-offline-outline"
            color="warning"
            style={style}
            {...notice}
        />
    ) : null;
}

export default SyncBanner;
