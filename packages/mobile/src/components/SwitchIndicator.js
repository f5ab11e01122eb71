import Animated from 'react-native-reanimated';

import { RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { useTransitionStyle } from '../hooks/useTransitionStyle';

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;

/** The track and thumb of a switch. The control around it has the `switch` role. */
function SwitchIndicator({ isOn }) {
    const styles = useStyles();
    const transitionStyle = useTransitionStyle(['backgroundColor', 'transform']);
    return (
        <Animated.View style={[styles.track, isOn && styles.trackOn, transitionStyle]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, transitionStyle]} />
        </Animated.View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: {
        width: TRACK_WIDTH,
        padding: TRACK_PADDING,
        borderRadius: RADII.pill,
        backgroundColor: colors.track,
    },
    trackOn: { backgroundColor: colors.accent },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: RADII.pill,
        backgroundColor: colors.thumb,
        transform: [{ translateX: 0 }],
    },
    thumbOn: { transform: [{ translateX: TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE }] },
}));

export default SwitchIndicator;
