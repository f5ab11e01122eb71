import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

/** Lays out chips or stat tiles in lines that wrap. */
function WrapRow({ style, ...viewProps }) {
    return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default WrapRow;
