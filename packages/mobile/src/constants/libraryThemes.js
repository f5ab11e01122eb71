import { DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

/** Returns a theme for Paper, which draws only a dialog's surface and a backdrop. */
export function createPaperTheme({ isDark, colors }) {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        colors: {
            ...baseTheme.colors,
            backdrop: colors.backdrop,
            elevation: Object.fromEntries(
                Object.keys(baseTheme.colors.elevation).map((level) => [level, colors.surface]),
            ),
        },
    };
}

/** Returns a theme in the form that React Navigation takes. */
export function createNavigationTheme({ isDark, colors }) {
    return {
        dark: isDark,
        fonts: DefaultTheme.fonts,
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.background,
            text: colors.text,
            border: colors.divider,
            notification: colors.accent,
        },
    };
}
