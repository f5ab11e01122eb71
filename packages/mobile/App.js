import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import Icon from './src/components/Icon';
import ErrorBoundary from './src/components/layout/ErrorBoundary';
import DialogHost from './src/components/overlays/DialogHost';
import DialogProvider from './src/components/overlays/DialogProvider';
import ToastHost from './src/components/overlays/ToastHost';
import { PAPER_THEME } from './src/constants/libraryThemes';
import { COLORS } from './src/constants/theme';
import { i18n } from './src/locales/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import StartupGate from './src/navigation/StartupGate';
import { createStore } from './src/store/createStore';

/** The Ionicons glyph for each Material icon that the date picker requests through Paper. */
const PAPER_ICONS = {
    'chevron-left': 'chevron-back',
    'chevron-right': 'chevron-forward',
    'menu-down': 'chevron-down',
    'menu-up': 'chevron-up',
};

const PAPER_SETTINGS = { icon: ({ name }) => <Icon name={PAPER_ICONS[name]} /> };

/** The whole app. `services` has the shape of services/productionServices. */
function App({ services }) {
    const [store] = useState(() => createStore(services));
    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            <NavigationBar style="light" />
            <SafeAreaProvider>
                <Provider store={store}>
                    <I18nextProvider i18n={i18n}>
                        <StartupGate>
                            <ErrorBoundary>
                                <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
                                    <DialogHost>
                                        <DialogProvider>
                                            <AppNavigator />
                                        </DialogProvider>
                                        <ToastHost />
                                    </DialogHost>
                                </PaperProvider>
                            </ErrorBoundary>
                        </StartupGate>
                    </I18nextProvider>
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: COLORS.background },
});

export default App;
