import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from '../AppText';

/**
 * The heading of a screen, sheet or dialog. It takes the screen reader's focus when it appears,
 * because the system reports a new screen only for native navigation.
 */
function FrameTitle(textProps) {
    const titleRef = useRef(null);
    const hasAppearedRef = useRef(false);

    function focusTitleOnce() {
        if (titleRef.current && !hasAppearedRef.current) {
            hasAppearedRef.current = true;
            AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
        }
    }

    return (
        <AppText
            ref={titleRef}
            role="heading"
            variant="title"
            onLayout={focusTitleOnce}
            {...textProps}
        />
    );
}

export default FrameTitle;
