import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';

/** A cycle's bills, allocations and left-over amount in proportion. The figures are beside it. */
function SplitBar({ cycle: { bills, allocations, leftOver } }) {
    const segments = [
        { amount: bills, color: COLORS.accent },
        { amount: allocations, color: COLORS.savings },
        { amount: leftOver, color: COLORS.track },
    ].filter(({ amount }) => amount > 0);
    return (
        <View aria-hidden style={styles.bar}>
            {segments.map(({ amount, color }) => (
                <View
                    key={color}
                    style={[styles.segment, { flexGrow: amount, backgroundColor: color }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: RADII.pill, overflow: 'hidden' },
    segment: { minWidth: SPACING.xs },
});

export default SplitBar;
