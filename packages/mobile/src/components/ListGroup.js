import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Divider from './Divider';
import Surface from './Surface';

/** A rounded group with a divider between its children, and an optional `note` under it. */
function ListGroup({ note, children, ...viewProps }) {
    return (
        <View {...viewProps}>
            {/* Clipping hides the first divider and that of a child which renders nothing. */}
            <Surface style={styles.group}>
                <View style={styles.rows}>
                    {Children.toArray(children).map((row) => (
                        <View key={row.key} style={styles.row}>
                            <Divider style={styles.divider} />
                            {row}
                        </View>
                    ))}
                </View>
            </Surface>
            {Boolean(note) && (
                <AppText variant="caption" style={styles.note}>
                    {note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { overflow: 'hidden', paddingHorizontal: SPACING.md - 1, borderRadius: RADII.group },
    rows: { marginTop: -1 },
    row: { overflow: 'hidden' },
    divider: { position: 'absolute', top: 0, left: 0, right: 0 },
    note: { paddingHorizontal: SPACING.md - 1, paddingTop: SPACING.sm },
});

export default ListGroup;
