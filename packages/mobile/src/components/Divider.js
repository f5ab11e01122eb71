import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../constants/theme';

/** A horizontal rule. */
function Divider({ style }) {
    return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
    divider: { height: 1, backgroundColor: COLORS.divider },
});

export default memo(Divider);
