import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';

/** A short status on a pill in a tint of `color`. */
function Badge({ label, color = 'textSecondary' }) {
    const { tints } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: tints[color] }]}>
            <AppText variant="captionStrong" color={color} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexShrink: 1,
        paddingHorizontal: SPACING.sm + 1,
        paddingVertical: 2,
        borderRadius: RADII.input,
    },
    label: { fontSize: 11.5, lineHeight: 16 },
});

export default memo(Badge);
