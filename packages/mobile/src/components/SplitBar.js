import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** The positive `segments`, each `{amount, color}`, in proportion. The figures go beside it. */
function SplitBar({ segments }) {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={styles.bar}>
            {segments
                .filter(({ amount }) => amount > 0)
                .map(({ amount, color }) => (
                    <View
                        key={color}
                        style={[
                            styles.segment,
                            { flexGrow: amount, backgroundColor: colors[color] },
                        ]}
                    />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
    segment: { minWidth: SPACING.xs },
});

export default SplitBar;
