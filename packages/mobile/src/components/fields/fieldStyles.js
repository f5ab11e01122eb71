import { Platform, StyleSheet } from 'react-native';

import { applyOpacity, COLORS, MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';

/** Props that every TextInput shares. */
export const TEXT_INPUT_PROPS = {
    cursorColor: COLORS.accent,
    keyboardAppearance: 'dark',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: COLORS.textSecondary,
    returnKeyType: 'done',
    // iOS lightens this colour for the highlight, and Android paints it as given, under white text.
    selectionColor: Platform.select({
        android: applyOpacity(COLORS.accent, 0.4),
        default: COLORS.accent,
    }),
    selectionHandleColor: COLORS.accent,
};

/** The box that text inputs and pickers share. */
export const fieldStyles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        minHeight: 48,
        paddingHorizontal: SPACING.md - 2,
        borderRadius: RADII.input,
        borderWidth: 1,
        borderColor: COLORS.inputBorder,
        backgroundColor: COLORS.surface,
    },
    focused: { borderColor: COLORS.accentText },
    invalid: { borderColor: COLORS.negative },
    /** The box or the caret shows the focus, in place of the platform's outline. */
    input: { padding: 0, color: COLORS.text, outlineStyle: 'solid', outlineWidth: 0 },
});
