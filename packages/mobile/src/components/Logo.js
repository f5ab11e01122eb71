import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_WAVES } from '../constants/logo';
import { applyOpacity } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

/** The Paytide mark: two rising waves on a tile. */
function Logo({ size }) {
    const { colors } = useTheme();
    const styles = useStyles();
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
                <Path d={LOGO_WAVES.lower} stroke={colors.accent} strokeOpacity={0.5} />
                <Path d={LOGO_WAVES.upper} stroke={colors.accentText} />
            </Svg>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    tile: {
        borderWidth: 1,
        borderColor: applyOpacity(colors.accent, 0.4),
        backgroundColor: applyOpacity(colors.accent, 0.14),
    },
}));

export default Logo;
