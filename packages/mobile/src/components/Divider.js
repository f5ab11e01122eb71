import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';

/** A horizontal rule. */
function Divider({ style }) {
    const styles = useStyles();
    return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    divider: { height: 1, backgroundColor: colors.divider },
}));

export default memo(Divider);
