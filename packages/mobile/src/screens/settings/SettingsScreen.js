import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import SyncBanner from '../../components/SyncBanner';
import SyncSection from '../sync/SyncSection';
import DisplaySection from './DisplaySection';

/** This phone's preferences, sync, and the ways to take data out and bring it back. */
function SettingsScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('settings.title')}>
            <ScreenScrollView>
                <SyncBanner />
                <SyncSection />
                <DisplaySection />
            </ScreenScrollView>
        </Screen>
    );
}

export default SettingsScreen;
