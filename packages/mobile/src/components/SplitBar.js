import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * The positive `segments`, each `{amount, color, isHollow?}`, in proportion. A hollow segment is
 * money that is missing, and comes last. The figures go beside the bar.
 */
function SplitBar({ segments }) {
    const { colors, tints } = useTheme();
    return (
        <View aria-hidden style={styles.bar}>
            {segments
                .filter(({ amount }) => amount > 0)
                .map(({ amount, color, isHollow }) => (
                    <View
                        key={color}
                        style={[
                            styles.segment,
                            { flexGrow: amount, backgroundColor: colors[color] },
                            isHollow && [
                                styles.hollow,
                                { borderColor: colors[color], backgroundColor: tints[color] },
                            ],
                        ]}
                    />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
    segment: { minWidth: SPACING.xs },
    hollow: {
        minWidth: SPACING.sm,
        borderWidth: 1.5,
        borderTopRightRadius: SPACING.xs,
        borderBottomRightRadius: SPACING.xs,
    },
});

export default SplitBar;
