import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act } from '@testing-library/react-native';

import DialogProvider from '../src/components/overlays/DialogProvider';
import { renderComponent } from './renderComponent';

const Stack = createStackNavigator();

/**
 * Renders a stack of `routes`, components by name, to test a shared component without the app's
 * screens. It takes the options of createTestServices, and resolves to `{navigateTo, goBack}`.
 */
export async function renderRoutes(routes, options) {
    const navigation = createNavigationContainerRef();
    await renderComponent(
        <DialogProvider>
            <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
                    {Object.entries(routes).map(([name, component]) => (
                        <Stack.Screen key={name} name={name} component={component} />
                    ))}
                </Stack.Navigator>
            </NavigationContainer>
        </DialogProvider>,
        options,
    );
    await act(() => jest.advanceTimersByTimeAsync(0));
    return {
        navigateTo: (name) => act(async () => navigation.navigate(name)),
        goBack: () => act(async () => navigation.goBack()),
    };
}
