import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CONTENT_COLORS = {
    primary: COLORS.onAccent,
    secondary: COLORS.text,
    danger: COLORS.negative,
    link: COLORS.accentText,
};

/** `variant` is 'primary', 'secondary', 'danger' or 'link'. `isBusy` replaces the icon. */
function Button({ label, icon, variant = 'primary', color, isBusy = false, style, ...props }) {
    const contentColor = color ?? CONTENT_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            style={[styles.button, styles[variant], style]}
            {...props}
        >
            {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
            {icon && !isBusy && <Icon name={icon} size={18} color={contentColor} />}
            <AppText
                variant={variant === 'primary' ? 'strong' : 'row'}
                color={contentColor}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const BOX = {
    minHeight: 48,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.list,
    borderWidth: 1,
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
    },
    primary: { ...BOX, backgroundColor: COLORS.accent, borderColor: COLORS.accent },
    secondary: { ...BOX, borderColor: COLORS.inputBorder },
    danger: { ...BOX, borderColor: applyOpacity(COLORS.negative, 0.55) },
    label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
