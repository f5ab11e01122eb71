import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity, COLORS } from '../constants/theme';

const UPPER_WAVE = 'M18 58C29 58 28 42 39 42S49 52 59 52 69 27 82 27';
const LOWER_WAVE = 'M18 75C29 75 28 62 39 62S49 70 59 70 70 53 82 53';

/** The Paytide mark: two rising waves on a tile. */
function Logo({ size }) {
    return (
        <View aria-hidden style={[styles.tile, { borderRadius: size / 4 }]}>
            <Svg
                width={size}
                height={size}
                viewBox="0 0 100 100"
                fill="none"
                strokeWidth={6.5}
                strokeLinecap="round"
            >
                <Path d={LOWER_WAVE} stroke={COLORS.accent} strokeOpacity={0.5} />
                <Path d={UPPER_WAVE} stroke={COLORS.accentText} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        borderWidth: 1,
        borderColor: applyOpacity(COLORS.accent, 0.4),
        backgroundColor: applyOpacity(COLORS.accent, 0.14),
    },
});

export default Logo;
