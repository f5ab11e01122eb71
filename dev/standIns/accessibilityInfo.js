import { AccessibilityInfo } from 'react-native';

/** Adds the two functions of AccessibilityInfo that react-native-web lacks. */
export function installAccessibilityInfo() {
    Object.assign(AccessibilityInfo, {
        announceForAccessibilityWithOptions: (text) => document.ariaNotify?.(text),
        sendAccessibilityEvent() {},
    });
}
