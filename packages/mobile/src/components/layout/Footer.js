import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';

/** The fixed bottom of a screen or sheet, which keeps the content clear of the home indicator. */
function Footer({ children }) {
    const { bottom } = useSafeAreaInsets();
    return children ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom + SPACING.xs, SPACING.md) }]}>
            {children}
        </View>
    ) : (
        <View style={{ height: bottom }} />
    );
}

const styles = StyleSheet.create({
    footer: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});

export default Footer;
