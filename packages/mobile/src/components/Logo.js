import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_WAVES } from '../constants/logo';
import { applyOpacity, COLORS } from '../constants/theme';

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
                <Path d={LOGO_WAVES.lower} stroke={COLORS.accent} strokeOpacity={0.5} />
                <Path d={LOGO_WAVES.upper} stroke={COLORS.accentText} />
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
