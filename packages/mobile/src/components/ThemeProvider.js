import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { createPaperTheme } from '../constants/libraryThemes';
import { THEMES } from '../constants/theme';
import { ThemeContext } from '../hooks/useTheme';
import { selectAppearance } from '../store/settingsSlice';

/** Applies the Appearance setting to `children`, Paper, the system bars and the root view. */
function ThemeProvider({ children }) {
    const appearance = useSelector(selectAppearance);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
    const barContentStyle = theme.isDark ? 'light' : 'dark';

    useEffect(() => {
        SystemUI.setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return (
        <ThemeContext value={theme}>
            <StatusBar style={barContentStyle} />
            <NavigationBar style={barContentStyle} />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </ThemeContext>
    );
}

export default ThemeProvider;
