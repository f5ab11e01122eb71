import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';

/** One list item's share of a card. `part` is 'header', 'row' or 'footer'. */
function CardSlice({ part, isHighlighted, ...viewProps }) {
    return (
        <View
            style={[styles.slice, styles[part], isHighlighted && styles.highlighted]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    slice: {
        paddingHorizontal: SPACING.md,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: COLORS.cardBorder,
        backgroundColor: COLORS.surface,
    },
    header: {
        paddingTop: SPACING.xs,
        borderTopWidth: 1,
        borderTopLeftRadius: RADII.card,
        borderTopRightRadius: RADII.card,
    },
    footer: {
        gap: SPACING.sm + SPACING.xs,
        marginBottom: SPACING.sm + SPACING.xs,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.md - 2,
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
    highlighted: { borderColor: COLORS.inputBorder },
});

export default CardSlice;
