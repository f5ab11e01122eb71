import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';

/** All text goes through this component. `variant` is a key of TYPOGRAPHY. */
function AppText({ variant = 'body', color, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.text, styles[variant], color && { color }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    text: { color: COLORS.text },
    ...TYPOGRAPHY,
});

export default memo(AppText);
