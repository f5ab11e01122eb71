import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';

/** Clears the tab bar and a footer's button. */
const BOTTOM_OFFSET = 92;
const NOTICE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows and announces a passing notice, with an optional `action` of `{label, onPress}`. */
export function showToast({ message, action }) {
    Toast.show({
        type: 'notice',
        text1: message,
        props: { action },
        visibilityTime: action ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Removes the current notice when the calling screen opens, so that it covers no new control. */
export function useToastDismissal() {
    useEffect(() => Toast.hide(), []);
}

const TOAST_CONFIG = {
    notice: ({ text1: message, props: { action }, isVisible, hide }) =>
        isVisible && (
            <View role="status" style={styles.toast}>
                <AppText style={styles.message}>{message}</AppText>
                {action && (
                    <Button
                        variant="link"
                        label={action.label}
                        onPress={() => {
                            hide();
                            action.onPress();
                        }}
                    />
                )}
            </View>
        ),
};

/** Renders the notices of showToast above every screen. */
function ToastHost() {
    const { bottom } = useSafeAreaInsets();
    return (
        <Toast
            config={TOAST_CONFIG}
            type="notice"
            position="bottom"
            bottomOffset={bottom + BOTTOM_OFFSET}
        />
    );
}

const styles = StyleSheet.create({
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'stretch',
        gap: SPACING.md,
        marginHorizontal: SPACING.md,
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.list,
        borderWidth: 1,
        borderColor: COLORS.inputBorder,
        backgroundColor: COLORS.sheet,
        boxShadow: `0 4px 24px ${COLORS.background}`,
    },
    message: { flex: 1, paddingVertical: SPACING.sm + SPACING.xs, fontSize: 14, lineHeight: 20 },
});

export default ToastHost;
