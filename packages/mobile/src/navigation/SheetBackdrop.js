import { Animated } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';

/** Dims the screen behind a sheet. The stack animates its opacity through `style`. */
function SheetBackdrop({ style }) {
    const styles = useStyles();
    return <Animated.View style={[styles.backdrop, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    backdrop: { flex: 1, backgroundColor: colors.backdrop, pointerEvents: 'none' },
}));

export default SheetBackdrop;
