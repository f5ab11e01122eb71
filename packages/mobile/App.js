import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ErrorBoundary from './src/components/layout/ErrorBoundary';
import DialogHost from './src/components/overlays/DialogHost';
import DialogProvider from './src/components/overlays/DialogProvider';
import ToastHost from './src/components/overlays/ToastHost';
import ThemeProvider from './src/components/ThemeProvider';
import { i18n } from './src/locales/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import StartupGate from './src/navigation/StartupGate';
import { createStore } from './src/store/createStore';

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
                                    <DialogHost>
                                        <DialogProvider>
                                            <AppNavigator />
                                        </DialogProvider>
                                        <ToastHost />
                                    </DialogHost>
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
