import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import ToastNotice from './ToastNotice';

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
        isVisible && <ToastNotice message={message} action={action} onHide={hide} />,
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

export default ToastHost;
