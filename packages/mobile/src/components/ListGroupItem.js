import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import Divider from './Divider';

/** One row's share of a bordered group. A virtualized list wraps each of its rows in one. */
function ListGroupItem({ isFirst, isLast, children }) {
    return (
        <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    item: {
        paddingHorizontal: SPACING.md - 2,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: COLORS.cardBorder,
        backgroundColor: COLORS.surface,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADII.list, borderTopRightRadius: RADII.list },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.list,
        borderBottomRightRadius: RADII.list,
    },
});

export default ListGroupItem;
