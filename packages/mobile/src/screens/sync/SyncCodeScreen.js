import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Section from '../../components/Section';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import ConnectedDevices from './ConnectedDevices';
import SyncCodeCard from './SyncCodeCard';
import { useDisconnect } from './useDisconnect';

/** The code that connects another phone, and the phones that are connected. */
function SyncCodeScreen() {
    const { t } = useTranslation();
    const confirmDisconnect = useDisconnect();
    const { runAction, errorMessage } = useAsyncAction();
    return (
        <Screen title={t('sync.code.title')}>
            <ScreenScrollView>
                <SyncCodeCard />
                <Banner icon="key-outline" message={t('sync.code.note')} />
                <Section title={t('sync.code.phones')}>
                    <ConnectedDevices />
                </Section>
                <ErrorBanner message={errorMessage} />
                <Button
                    variant="secondary"
                    label={t('sync.code.disconnect')}
                    onPress={() => runAction(confirmDisconnect)}
                />
            </ScreenScrollView>
        </Screen>
    );
}

export default SyncCodeScreen;
