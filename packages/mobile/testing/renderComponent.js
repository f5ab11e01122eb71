import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import DialogHost from '../src/components/overlays/DialogHost';
import ThemeProvider from '../src/components/ThemeProvider';
import { i18n } from '../src/locales/i18n';
import { createStore } from '../src/store/createStore';
import { refreshEnvironment } from '../src/store/sessionSlice';
import { loadStoredData } from '../src/store/startup';
import { createTestServices } from './testServices';

/** Renders `element` on the real store, without a navigator. `options` are createTestServices'. */
export async function renderComponent(element, options) {
    const store = createStore(await createTestServices(options));
    store.dispatch(refreshEnvironment());
    await store.dispatch(loadStoredData());
    jest.useFakeTimers();
    render(
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <Provider store={store}>
                    <I18nextProvider i18n={i18n}>
                        <ThemeProvider>
                            <DialogHost>{element}</DialogHost>
                        </ThemeProvider>
                    </I18nextProvider>
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>,
    );
}
