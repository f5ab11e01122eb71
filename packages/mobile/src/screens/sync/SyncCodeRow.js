import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import { useConnectedDevices } from './useConnectedDevices';

/** Opens the sync code, and counts the connected phones when the server can be reached. */
function SyncCodeRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { devices } = useConnectedDevices();
    return (
        <ListRow
            icon="key-outline"
            title={t('sync.code.title')}
            subtitle={
                devices ? t('sync.phoneCount', { count: devices.length }) : t('sync.codeDetail')
            }
            hasChevron
            onPress={() => navigation.navigate('SyncCode')}
        />
    );
}

export default SyncCodeRow;
