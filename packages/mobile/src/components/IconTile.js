import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../constants/theme';
import { useColor } from '../hooks/useTheme';
import Icon from './Icon';

/** An icon on a rounded square in a tint of its colour. */
function IconTile({ icon, color = 'grey', size = 38 }) {
    const backgroundColor = applyOpacity(useColor(color), TINT_OPACITY);
    const tileStyle = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
    return (
        <View style={[styles.tile, tileStyle]}>
            <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(IconTile);
