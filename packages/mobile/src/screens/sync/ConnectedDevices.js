import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../components/Banner';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { SPACING } from '../../constants/theme';
import { useConnectedDevices } from './useConnectedDevices';
import { useLastSyncFormatter } from './useLastSyncFormatter';

/** The phones that share the cloud copy, each with the time of its last sync. */
function ConnectedDevices() {
    const { t } = useTranslation();
    const formatLastSync = useLastSyncFormatter();
    const { devices, hasFailed, reloadDevices } = useConnectedDevices();
    if (hasFailed) {
        return (
            <Banner
                icon="cloud-offline-outline"
                message={t('sync.code.phonesFailed')}
                action={{ label: t('sync.banner.retry'), onPress: reloadDevices }}
            />
        );
    }
    if (!devices) {
        return (
            <Spinner
                label={t('common.loading')}

                style={styles.indicator}
            />
        );
    }
    return (
        <ListGroup>
            {devices.map(({ name, lastSyncAt }, index) => (
                <ListRow
                    key={index}
                    icon="phone-portrait-outline"
                    title={name || t('sync.code.unnamedPhone')}
                    subtitle={formatLastSync(lastSyncAt)}
                />
            ))}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    indicator: { padding: SPACING.md + SPACING.xs },
});

export default ConnectedDevices;
