import { View } from 'react-native';

import { ENTRY_KINDS } from '../../../constants/entryKinds';
import { RADII } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

/** The mark of a result of listMarkerKinds: a triangle, a dot, a square or a dash. */
function DayMarker({ kind }) {
    const styles = useStyles();
    return <View style={styles[kind]} />;
}

const SIZE = 5;

const useStyles = createThemedStyles(({ colors }) => ({
    income: {
        borderLeftWidth: SIZE / 2 + 0.5,
        borderRightWidth: SIZE / 2 + 0.5,
        borderBottomWidth: SIZE,
        borderColor: 'transparent',
        borderBottomColor: colors[ENTRY_KINDS.income.color],
    },
    bill: {
        width: SIZE,
        height: SIZE,
        borderRadius: RADII.pill,
        backgroundColor: colors[ENTRY_KINDS.bill.color],
    },
    allocation: {
        width: SIZE,
        height: SIZE,
        backgroundColor: colors[ENTRY_KINDS.allocation.color],
    },
    transfer: { width: SIZE + 1, height: 2, backgroundColor: colors[ENTRY_KINDS.transfer.color] },
}));

export default DayMarker;
