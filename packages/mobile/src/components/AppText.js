import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';
import { useColor } from '../hooks/useTheme';

const DEFAULT_COLORS = {
    caption: 'textSecondary',
    label: 'textSecondary',
    link: 'accentText',
    small: 'textSecondary',
};

/** All text goes through this. `variant` is a key of TYPOGRAPHY, and `color` names a theme colour. */
function AppText({ variant = 'body', color, style, ...textProps }) {
    const textColor = useColor(color || DEFAULT_COLORS[variant] || 'text');
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles[variant], { color: textColor }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create(TYPOGRAPHY);

export default memo(AppText);
