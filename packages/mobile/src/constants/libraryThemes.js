import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { COLORS, FONT_FAMILIES } from './theme';

/** The tokens in the form that Paper and its date picker take. */
export const PAPER_THEME = {
    ...MD3DarkTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } }),
    colors: {
        ...MD3DarkTheme.colors,
        primary: COLORS.accent,
        onPrimary: COLORS.onAccent,
        primaryContainer: COLORS.accentTint,
        onPrimaryContainer: COLORS.accentText,
        background: COLORS.background,
        onBackground: COLORS.text,
        surface: COLORS.sheet,
        onSurface: COLORS.text,
        surfaceVariant: COLORS.surface,
        onSurfaceVariant: COLORS.accentText,
        outline: COLORS.inputBorder,
        error: COLORS.negative,
        backdrop: COLORS.backdrop,
        elevation: Object.fromEntries(
            Object.keys(MD3DarkTheme.colors.elevation).map((level) => [level, COLORS.sheet]),
        ),
    },
};

/** The tokens in the form that React Navigation takes. */
export const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: {
        primary: COLORS.accent,
        background: COLORS.background,
        card: COLORS.background,
        text: COLORS.text,
        border: COLORS.cardBorder,
        notification: COLORS.accent,
    },
};
