import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import Divider from './Divider';
import Surface from './Surface';

/** One row's share of a group. A virtualized list wraps each of its rows in one. */
function ListGroupItem({ isFirst, isLast, children }) {
    return (
        <Surface style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            {children}
        </Surface>
    );
}

const styles = StyleSheet.create({
    item: { paddingHorizontal: SPACING.md - 1 },
    first: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
    last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});

export default ListGroupItem;
