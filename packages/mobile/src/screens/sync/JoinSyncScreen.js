import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import JoinSyncForm from './JoinSyncForm';

/** Joins a cloud copy. First run leads here even in a build that has no sync server. */
function JoinSyncScreen({ navigation }) {
    const { t } = useTranslation();
    const { isAvailable } = useSelector(selectSyncStatus);
    if (isAvailable) {
        return <JoinSyncForm />;
    }
    return (
        <Screen title={t('sync.join.title')}>
            <ScreenScrollView>
                <EmptyState
                    icon="cloud-offline-outline"
                    title={t('sync.notSetUpTitle')}
                    description={t('sync.notSetUpDetail')}
                    action={{
                        label: t('welcome.restoreTitle'),
                        onPress: () => navigation.replace('RestoreBackup'),
                    }}
                />
            </ScreenScrollView>
        </Screen>
    );
}

export default JoinSyncScreen;
