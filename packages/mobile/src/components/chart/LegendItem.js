import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING } from '../../constants/theme';
import { useColor } from '../../hooks/useTheme';
import AppText from '../AppText';

const SWATCH_WIDTH = 14;

/** Names a series of BalanceChart beside a sample of its line. `children` follow the label. */
function LegendItem({ label, color, isDashed, labelColor, children }) {
    return (
        <View style={styles.item}>
            <Svg width={SWATCH_WIDTH} height={2}>
                <Line
                    x2={SWATCH_WIDTH}
                    y1={1}
                    y2={1}
                    stroke={useColor(color)}
                    strokeWidth={2}
                    strokeDasharray={isDashed ? [3, 2.5] : undefined}
                />
            </Svg>
            <AppText variant="caption" color={labelColor}>
                {label}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    item: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        flexShrink: 1,
        alignItems: 'center',
        columnGap: SPACING.xs + 2,
    },
});

export default LegendItem;
