import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import SyncBanner from '../../components/SyncBanner';
import { SPACING } from '../../constants/theme';
import SyncSection from '../sync/SyncSection';
import DataSection from './DataSection';
import DisplaySection from './DisplaySection';
import RemindersSection from './RemindersSection';

/** This phone's preferences, sync, and the export, restore and erase actions. */
function SettingsScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('settings.title')}>
            <ScreenScrollView>
                <SyncBanner />
                <SyncSection />
                <DisplaySection />
                <RemindersSection />
                <DataSection />
                <AppText variant="caption" style={styles.version}>
                    {t('settings.version', { version: Constants.expoConfig?.version })}
                </AppText>
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    version: { paddingTop: SPACING.sm, textAlign: 'center' },
});

export default SettingsScreen;
