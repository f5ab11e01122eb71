import { Platform } from 'react-native';

import { applyOpacity, MAX_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export const INPUT_HEIGHT = 52;

/** Returns the props that every TextInput shares. */
export function useTextInputProps() {
    const { scheme, colors } = useTheme();
    return {
        cursorColor: colors.balanceLine,
        keyboardAppearance: scheme,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
        placeholderTextColor: colors.textSecondary,
        returnKeyType: 'done',
        // iOS lightens this colour for the highlight, and Android paints it as given.
        selectionColor: Platform.select({
            android: applyOpacity(colors.accent, 0.4),
            default: colors.balanceLine,
        }),
        selectionHandleColor: colors.balanceLine,
    };
}
