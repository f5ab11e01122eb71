import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../hooks/useTheme';

/** Draws the content of the status bar and of Android's navigation bar for the active theme. */
function SystemBars() {
    const contentStyle = useTheme().isDark ? 'light' : 'dark';
    return (
        <>
            <StatusBar style={contentStyle} />
            <NavigationBar style={contentStyle} />
        </>
    );
}

export default SystemBars;
