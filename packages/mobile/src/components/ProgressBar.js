import { View } from 'react-native';

import { RADII } from '../constants/theme';
import { createThemedStyles, useColor } from '../hooks/useTheme';

/** A bar filled to `percentage`, from 0 to 100. It is decorative, so the figure goes beside it. */
function ProgressBar({ percentage, color = 'savings' }) {
    const styles = useStyles();
    const backgroundColor = useColor(color);
    return (
        <View aria-hidden style={styles.track}>
            <View style={[styles.fill, { width: `${percentage}%`, backgroundColor }]} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: {
        height: 8,
        overflow: 'hidden',
        borderRadius: RADII.pill,
        backgroundColor: colors.divider,
    },
    fill: { height: '100%' },
}));

export default ProgressBar;
