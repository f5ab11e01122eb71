import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../constants/theme';

/** The track and thumb of a switch. The control around it has the `switch` role. */
function SwitchIndicator({ isOn }) {
    return (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.track },
    trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
    thumb: {
        width: 22,
        height: 22,
        borderRadius: RADII.pill,
        backgroundColor: COLORS.textSecondary,
    },
    thumbOn: { backgroundColor: COLORS.onAccent },
});

export default SwitchIndicator;
