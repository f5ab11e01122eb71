import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { hideToast } from '../components/overlays/ToastHost';
import { createNavigationTheme } from '../constants/libraryThemes';
import { useTheme } from '../hooks/useTheme';
import HomeRoute from './HomeRoute';
import { SCREENS, SHEETS } from './routes';
import SheetBackdrop from './SheetBackdrop';

const Stack = createStackNavigator();

/** Without `presentation`, the stack presents a screen that follows a sheet as a modal. */
const SCREEN_OPTIONS = { presentation: 'card', headerShown: false, cardStyle: { flex: 1 } };

/** Without a transition the stack would also turn off the back swipe of iOS. */
const REDUCED_MOTION_OPTIONS = {
    ...SCREEN_OPTIONS,
    animation: 'none',
    cardStyleInterpolator: TransitionPresets.DefaultTransition.cardStyleInterpolator,
    gestureEnabled: Platform.OS === 'ios',
};

/** Slides a sheet up from the bottom edge while the screen behind it dims. */
function interpolateSheetStyle({ current: { progress }, layouts: { screen } }) {
    const translateY = progress.interpolate({
        inputRange: [0, 1],
        outputRange: [screen.height, 0],
        extrapolate: 'clamp',
    });
    return { cardStyle: { transform: [{ translateY }] }, overlayStyle: { opacity: progress } };
}

const SHEET_OPTIONS = {
    presentation: 'transparentModal',
    cardOverlayEnabled: true,
    cardOverlay: (props) => <SheetBackdrop {...props} />,
    cardStyleInterpolator: interpolateSheetStyle,
    transitionSpec: TransitionPresets.BottomSheetAndroid.transitionSpec,
    // Sheet handles the drag, because the stack's gesture would compete with scrolling.
    gestureEnabled: false,
};

function renderScreens(routes) {
    return Object.entries(routes).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
    ));
}

/**
 * Returns a listener of the stack's state that hides the toast when a route is pushed, so that it
 * covers no new control. It outlives an editor that closes or is replaced after a save.
 */
function useToastDismissal() {
    const routeCountRef = useRef(1);
    return ({ routes }) => {
        if (routes.length > routeCountRef.current) {
            hideToast();
        }
        routeCountRef.current = routes.length;
    };
}

/** One stack over the tabs, which holds every editor and sheet. */
function AppNavigator() {
    const theme = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
    const dismissToast = useToastDismissal();
    const screenOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS;
    return (
        <NavigationContainer theme={navigationTheme} onStateChange={dismissToast}>
            <Stack.Navigator screenOptions={screenOptions}>
                <Stack.Screen name="Home" component={HomeRoute} />
                {renderScreens(SCREENS)}
                <Stack.Group screenOptions={SHEET_OPTIONS}>{renderScreens(SHEETS)}</Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}

export default AppNavigator;
