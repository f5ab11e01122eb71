import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Logo from '../../components/Logo';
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
                <View style={styles.version}>
                    <Logo size={36} />
                    <AppText variant="caption">
                        {t('settings.version', { version: Constants.expoConfig?.version })}
                    </AppText>
                </View>
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    version: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
});

export default SettingsScreen;
