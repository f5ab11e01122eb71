import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, FONT_FAMILIES, TYPOGRAPHY } from '../../constants/theme';
import AppText from '../AppText';
import { fieldStyles, TEXT_INPUT_PROPS } from './fieldStyles';

/** A bordered text input, with optional fixed text before and after the value. */
function Input({ prefix, suffix, isInvalid = false, onBlur, style, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View
            style={[
                fieldStyles.box,
                isFocused && fieldStyles.focused,
                isInvalid && fieldStyles.invalid,
            ]}
        >
            {prefix && <AppText color={COLORS.textSecondary}>{prefix}</AppText>}
            <TextInput
                {...TEXT_INPUT_PROPS}
                style={[fieldStyles.input, styles.input, style]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                {...inputProps}
            />
            {suffix && <AppText color={COLORS.textSecondary}>{suffix}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: TYPOGRAPHY.body.fontSize,
    },
});

export default Input;
