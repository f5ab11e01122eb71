import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING, TINT_OPACITY } from '../constants/theme';
import AppText from './AppText';

/** A short status on a tinted pill. */
function Badge({ label, color = COLORS.accentText }) {
    return (
        <View style={[styles.badge, { backgroundColor: applyOpacity(color, TINT_OPACITY) }]}>
            <AppText variant="captionStrong" color={color}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexShrink: 1,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: RADII.input,
    },
});

export default memo(Badge);
