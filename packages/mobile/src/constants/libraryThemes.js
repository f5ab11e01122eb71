import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { FONT_FAMILIES } from './theme';

/** Returns a theme in the form that Paper and its date picker take. */
export function createPaperTheme({ isDark, colors }) {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        fonts: configureFonts({
            config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
        }),
        colors: {
            ...baseTheme.colors,
            // The date picker uses `primary` both as a fill and as text.
            primary: colors.accentText,
            onPrimary: colors.surface,
            primaryContainer: colors.accentTint,
            onPrimaryContainer: colors.text,
            background: colors.background,
            onBackground: colors.text,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.raised,
            // The date picker lowers the opacity of this colour in its month title.
            onSurfaceVariant: colors.text,
            outline: colors.inputBorder,
            error: colors.negative,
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
