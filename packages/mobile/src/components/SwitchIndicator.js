import { View } from 'react-native';

import { RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** The track and thumb of a switch. The control around it has the `switch` role. */
function SwitchIndicator({ isOn }) {
    const styles = useStyles();
    return (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.track },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
        width: 22,
        height: 22,
        borderRadius: RADII.pill,
        backgroundColor: colors.thumb,
    },
}));

export default SwitchIndicator;
