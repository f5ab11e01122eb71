import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A notice in the flow of a screen. `action` holds the props of a link button at its end. */
function Banner({
    message,
    icon = 'information-circle-outline',
    color = COLORS.accentText,
    action,
    style,
    ...viewProps
}) {
    const tint = {
        backgroundColor: applyOpacity(color, 0.1),
        borderColor: applyOpacity(color, 0.4),
    };
    return (
        <View style={[styles.banner, tint, style]} {...viewProps}>
            <Icon name={icon} size={18} color={color} />
            <AppText style={styles.message}>{message}</AppText>
            {action && <Button variant="link" color={color} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + 2,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.sm + SPACING.xs,
        borderRadius: RADII.input,
        borderWidth: 1,
    },
    message: { flex: 1, paddingVertical: SPACING.sm + 2, fontSize: 13.5, lineHeight: 19 },
});

export default Banner;
