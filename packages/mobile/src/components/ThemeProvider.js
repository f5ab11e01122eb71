import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { createPaperTheme } from '../constants/libraryThemes';
import { ThemeContext, useAppearanceTheme } from '../hooks/useTheme';
import { selectAppearance } from '../store/settingsSlice';
import SystemBars from './SystemBars';

/** Applies the Appearance setting to `children`, Paper, the system bars and the root view. */
function ThemeProvider({ children }) {
    const theme = useAppearanceTheme(useSelector(selectAppearance));
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

    useEffect(() => {
        SystemUI.setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return (
        <ThemeContext value={theme}>
            <SystemBars />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </ThemeContext>
    );
}

export default ThemeProvider;
