import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useToastClearance } from '../overlays/ToastInsetProvider';

/** The fixed bottom of a screen or sheet. It clears the home indicator, and toasts clear it. */
function Footer({ onHeightChange, children }) {
    const { bottom } = useSafeAreaInsets();
    const [height, setHeight] = useState(0);
    useToastClearance(height);
    const paddingBottom = Math.max(bottom + SPACING.xs, SPACING.md);
    return (
        <View
            style={children ? [styles.footer, { paddingBottom }] : { height: bottom }}
            onLayout={({ nativeEvent }) => {
                setHeight(nativeEvent.layout.height);
                onHeightChange?.(nativeEvent.layout.height);
            }}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});

export default Footer;
