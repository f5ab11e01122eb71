import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { MOTION_DURATION_MS, SPACING } from '../../constants/theme';
import { useToastInset } from './ToastInsetProvider';
import ToastNotice from './ToastNotice';

const NOTICE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

let toastCount = 0;

/** Shows and announces a passing notice, with an optional `action` of `{label, onPress}`. */
export function showToast({ message, action }) {
    toastCount += 1;
    Toast.show({
        type: 'notice',
        text1: message,
        props: { id: toastCount, action },
        visibilityTime: action ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
    });
}

export function hideToast() {
    Toast.hide();
}

const TOAST_CONFIG = {
    // The key remounts the notice, so that a repeated message is announced again.
    notice: ({ text1: message, props: { id, action }, isVisible, hide }) =>
        isVisible && <ToastNotice key={id} message={message} action={action} onHide={hide} />,
};

/** Renders the notices of showToast above everything, clear of the keyboard and any bottom bar. */
function ToastHost() {
    const bottom = Math.max(useToastInset(), useSafeAreaInsets().bottom);
    const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
    return (
        <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
            {/* Toast reads `bottomOffset` only as a notice opens, and the bar can change later. */}
            <View style={[styles.area, { marginBottom: bottom }]}>
                <Toast
                    config={TOAST_CONFIG}
                    type="notice"
                    position="bottom"
                    bottomOffset={SPACING.sm}
                    avoidKeyboard={false}
                    animationConfig={{ type: 'timing', duration }}
                />
            </View>
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, pointerEvents: 'box-none' },
});

export default ToastHost;
