import { useState } from 'react';
import { TextInput } from 'react-native';

import { FONT_FAMILIES, TYPOGRAPHY } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import { useTextInputProps } from './fieldStyles';
import InputBox from './InputBox';

/** A bordered text input, with optional fixed text before and after the value. */
function Input({ prefix, suffix, isInvalid, onBlur, style, ...inputProps }) {
    const styles = useStyles();
    const sharedProps = useTextInputProps();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <InputBox isFocused={isFocused} isInvalid={isInvalid}>
            {prefix && <AppText color="textSecondary">{prefix}</AppText>}
            <TextInput
                {...sharedProps}
                style={[styles.input, style]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                {...inputProps}
            />
            {suffix && <AppText color="textSecondary">{suffix}</AppText>}
        </InputBox>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        padding: 0,
        color: colors.text,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: TYPOGRAPHY.body.fontSize,
    },
}));

export default Input;
