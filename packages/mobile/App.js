import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ErrorBoundary from './src/components/layout/ErrorBoundary';
import DialogHost from './src/components/overlays/DialogHost';
import DialogProvider from './src/components/overlays/DialogProvider';
import DoubleTapGuard from './src/components/overlays/DoubleTapGuard';
import ToastHost from './src/components/overlays/ToastHost';
import ToastInsetProvider from './src/components/overlays/ToastInsetProvider';
import ThemeProvider from './src/components/ThemeProvider';
import { i18n } from './src/locales/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import StartupGate from './src/navigation/StartupGate';
import { createStore } from './src/store/createStore';

/** The screens, under dialogs, then toasts, then the double-tap guard. */
function AppLayers() {
    return (
        // Most visits type nothing, so the keyboard is not loaded at start-up.
        <KeyboardProvider preload={false}>
            <DoubleTapGuard>
                <ToastInsetProvider>
                    <DialogHost>
                        <DialogProvider>
                            <AppNavigator />
                        </DialogProvider>
                    </DialogHost>
                    <ToastHost />
                </ToastInsetProvider>
            </DoubleTapGuard>
        </KeyboardProvider>
    );
}

/** The whole app. `services` has the shape of services/productionServices. */
function App({ services }) {
    const [store] = useState(() => createStore(services));
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <Provider store={store}>
                    <I18nextProvider i18n={i18n}>
                        <ThemeProvider>
                            <StartupGate>
                                <ErrorBoundary>
                                    <AppLayers />
                                </ErrorBoundary>
                            </StartupGate>
                        </ThemeProvider>
                    </I18nextProvider>
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

export default App;
