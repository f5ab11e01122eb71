import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import DialogHost from '../src/components/overlays/DialogHost';
import DialogProvider from '../src/components/overlays/DialogProvider';
import ThemeProvider from '../src/components/ThemeProvider';
import { i18n } from '../src/locales/i18n';
import { createTestStore } from './testServices';

const Stack = createStackNavigator();

/**
 * Renders a stack of `routes`, components by name, to test a shared component without the app's
 * screens. It takes the options of createTestServices, and resolves to `{navigateTo, goBack}`.
 */
export async function renderRoutes(routes, options) {
    jest.useRealTimers();
    const { store } = await createTestStore(options);
    const navigation = createNavigationContainerRef();
    jest.useFakeTimers();
    render(
        <GestureHandlerRootView>
            <Provider store={store}>
                <I18nextProvider i18n={i18n}>
                    <ThemeProvider>
                        <DialogHost>
                            <DialogProvider>
                                <NavigationContainer ref={navigation}>
                                    <Stack.Navigator
                                        screenOptions={{ headerShown: false, animation: 'none' }}
                                    >
                                        {Object.entries(routes).map(([name, component]) => (
                                            <Stack.Screen
                                                key={name}
                                                name={name}
                                                component={component}
                                            />
                                        ))}
                                    </Stack.Navigator>
                                </NavigationContainer>
                            </DialogProvider>
                        </DialogHost>
                    </ThemeProvider>
                </I18nextProvider>
            </Provider>
        </GestureHandlerRootView>,
    );
    await act(() => jest.advanceTimersByTimeAsync(0));
    return {
        navigateTo: (name, params) => act(async () => navigation.navigate(name, params)),
        goBack: () => act(async () => navigation.goBack()),
    };
}
