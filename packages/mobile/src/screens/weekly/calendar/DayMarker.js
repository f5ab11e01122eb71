import { StyleSheet, View } from 'react-native';

import { ENTRY_KINDS } from '../../../constants/entryKinds';
import { RADII } from '../../../constants/theme';

/** The mark of one of MARKER_KINDS: a triangle, a dot, a square or a dash. */
function DayMarker({ kind }) {
    return <View style={styles[kind]} />;
}

const SIZE = 6;

const styles = StyleSheet.create({
    income: {
        borderLeftWidth: SIZE / 2 + 0.5,
        borderRightWidth: SIZE / 2 + 0.5,
        borderBottomWidth: SIZE,
        borderColor: 'transparent',
        borderBottomColor: ENTRY_KINDS.income.color,
    },
    bill: {
        width: SIZE,
        height: SIZE,
        borderRadius: RADII.pill,
        backgroundColor: ENTRY_KINDS.bill.color,
    },
    allocation: { width: SIZE, height: SIZE, backgroundColor: ENTRY_KINDS.allocation.color },
    transfer: { width: SIZE + 1, height: 2, backgroundColor: ENTRY_KINDS.transfer.color },
});

export default DayMarker;
