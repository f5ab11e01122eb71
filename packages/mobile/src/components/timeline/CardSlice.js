import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import Surface from '../Surface';

/** One list item's share of a card. `part` is 'header', 'month', 'row' or 'footer'. */
function CardSlice({ part, ...viewProps }) {
    return <Surface style={[styles.slice, styles[part]]} {...viewProps} />;
}

const styles = StyleSheet.create({
    slice: { paddingHorizontal: SPACING.md },
    header: {
        paddingTop: SPACING.xs,
        borderTopLeftRadius: RADII.card,
        borderTopRightRadius: RADII.card,
    },
    footer: {
        marginBottom: SPACING.sm + SPACING.xs,
        paddingBottom: SPACING.md,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
});

export default CardSlice;
