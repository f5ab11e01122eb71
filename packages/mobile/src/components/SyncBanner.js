import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showSaveError } from '../hooks/useCommit';
import { dismissSkippedRows, syncNow } from '../store/sync/engine';
import { selectReviewItems } from '../store/sync/review';
import { selectIsClockWrong, selectIsSyncOn, selectSyncStatus } from '../store/sync/syncSlice';
import Banner from './Banner';

/** Shows the most urgent problem of sync, and under it the number of changes to review. */
function SyncBanner({ style }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const isSyncOn = useSelector(selectIsSyncOn);
    const isClockWrong = useSelector(selectIsClockWrong);
    const reviewCount = useSelector((state) => selectReviewItems(state).length);
    const { errorCode, rejectedRowCount, skippedRowCount, isSyncing } =
        useSelector(selectSyncStatus);

    function getProblem() {
        const retryAction = {
            label: t('sync.banner.retry'),
            isBusy: isSyncing,
            onPress: () => dispatch(syncNow()),
        };
        if (errorCode === 'unauthorized') {
            const onPress = () => navigation.navigate('ReconnectSync');
            return {
                title: t('sync.errors.unauthorized'),
                message: t('sync.banner.unauthorized'),
                action: { label: t('sync.banner.reconnect'), onPress },
            };
        }
        if (errorCode === 'newer_schema') {
            return { message: t('sync.errors.newer_schema') };
        }
        if (errorCode) {
            const message = t([`sync.banner.errors.${errorCode}`, 'sync.banner.failed']);
            return { message, action: retryAction };
        }
        if (skippedRowCount > 0) {
            const onPress = () => dispatch(dismissSkippedRows()).catch(showSaveError);
            const action = { label: t('sync.banner.dismiss'), onPress };
            return { message: t('sync.banner.skippedRows', { count: skippedRowCount }), action };
        }
        if (rejectedRowCount > 0) {
            const message = t('sync.banner.rejectedRows', { count: rejectedRowCount });
            return { message, action: retryAction };
        }
        return isClockWrong ? { icon: 'time-outline', message: t('sync.banner.wrongDate') } : null;
    }

    const problem = isSyncOn && getProblem();
    return (
        <>
            {problem && (
                <Banner icon="cloud-offline-outline" color="warning" style={style} {...problem} />
            )}
            {reviewCount > 0 && (
                <Banner
                    icon="git-compare-outline"
                    message={t('sync.banner.review', { count: reviewCount })}
                    action={{
                        label: t('sync.banner.openReview'),
                        onPress: () => navigation.navigate('SyncReview'),
                    }}
                    style={style}
                />
            )}
        </>
    );
}

export default SyncBanner;
