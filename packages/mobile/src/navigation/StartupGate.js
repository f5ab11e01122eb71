import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import FailureView from '../components/layout/FailureView';
import Logo from '../components/Logo';
import Spinner from '../components/Spinner';
import { SPACING } from '../constants/theme';
import { useEnvironmentRefresh } from '../hooks/useEnvironmentRefresh';
import { selectStatus } from '../store/sessionSlice';
import { loadStoredData } from '../store/startup';

const FONTS = {
    SpaceGrotesk_400Regular,
    SpaceGrotesk_500Medium,
    SpaceGrotesk_700Bold,
    ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up while fonts and data load, then renders `children` or the failure. */
function StartupGate({ children }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const status = useSelector(selectStatus);
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

    useEnvironmentRefresh();
    useEffect(() => {
        dispatch(loadStoredData());
    }, [dispatch]);
    useEffect(() => {
        if (!isLoading) {
            SplashScreen.hideAsync();
        }
    }, [isLoading]);

    if (isLoading) {
        return (
            <View style={styles.loading}>
                <Logo size={72} />
                <Spinner label={t('common.loading')} />
            </View>
        );
    }
    if (status !== 'ready') {
        return (
            <FailureView
                title={t(`startup.${status}Title`)}
                description={t(`startup.${status}Message`)}
                action={{ label: t('common.tryAgain'), onPress: () => dispatch(loadStoredData()) }}
            />
        );
    }
    return children;
}

const styles = StyleSheet.create({
    loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});

export default StartupGate;
