import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';

/** A bordered surface that spaces its children evenly. */
function Card({ style, ...viewProps }) {
    return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: {
        gap: SPACING.sm + SPACING.xs,
        padding: SPACING.md + SPACING.xs,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.cardBorder,
        backgroundColor: COLORS.surface,
    },
});

export default Card;
