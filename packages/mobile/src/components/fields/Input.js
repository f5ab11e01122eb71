import { useState } from 'react';
import { TextInput } from 'react-native';

import { FONT_FAMILIES, RADII, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Surface from '../Surface';
import { fieldStyles, INPUT_HEIGHT, useTextInputProps } from './fieldStyles';

/** A bordered text input, with optional fixed text before and after the value. */
function Input({ prefix, suffix, isInvalid = false, onBlur, style, ...inputProps }) {
    const styles = useStyles();
    const sharedProps = useTextInputProps();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <Surface style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
            {prefix && <AppText color="textSecondary">{prefix}</AppText>}
            <TextInput
                {...sharedProps}
                style={[fieldStyles.input, styles.input, style]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                {...inputProps}
            />
            {suffix && <AppText color="textSecondary">{suffix}</AppText>}
        </Surface>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        minHeight: INPUT_HEIGHT,
        paddingHorizontal: SPACING.md - 2,
        borderRadius: RADII.input,
        borderWidth: 1,
        borderColor: colors.inputBorder,
    },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.negative },
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        color: colors.text,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: TYPOGRAPHY.body.fontSize,
    },
}));

export default Input;
