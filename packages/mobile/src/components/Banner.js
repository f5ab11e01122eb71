import { StyleSheet, View } from 'react-native';

import { applyOpacity, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColor, useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/**
 * A tinted notice, which screen readers announce unless it `isSilent`, as in a scrolling list.
 * `action` holds the props of a link at its end.
 */
function Banner({
    title,
    message,
    icon = 'information-circle-outline',
    color = 'transfer',
    action,
    isSilent = false,
    style,
    ...viewProps
}) {
    const backgroundColor = applyOpacity(useColor(color), useTheme().bannerOpacity);
    useAnnouncement(isSilent ? null : [title, message].filter(Boolean).join('. '));
    return (
        <View style={[styles.banner, { backgroundColor }, style]} {...viewProps}>
            <Icon name={icon} size={18} color={color} />
            <View style={styles.text}>
                {title && <AppText variant="strong">{title}</AppText>}
                {message && <AppText variant="detail">{message}</AppText>}
            </View>
            {action && <Button variant="link" {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + 2,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.md - 2,
        borderRadius: RADII.list,
    },
    text: { flex: 1, paddingVertical: SPACING.sm + 2 },
});

export default Banner;
