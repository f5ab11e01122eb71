import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS, RADII, TINT_OPACITY } from '../constants/theme';
import Icon from './Icon';

/** An icon on a rounded square in a tint of its colour. */
function IconTile({ icon, color = COLORS.accentText, size = 40 }) {
    const backgroundColor = applyOpacity(color, TINT_OPACITY);
    return (
        <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
            <Icon name={icon} color={color} size={size / 2} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
});

export default memo(IconTile);
