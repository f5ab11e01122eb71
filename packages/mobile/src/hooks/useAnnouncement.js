import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Outlasts a screen transition and the pause between two keystrokes. */
const ANNOUNCEMENT_DELAY_MS = 500;

/** Announces each `text` that differs from the last one, once the screen has the focus. */
function useTextAnnouncement(text, initialText) {
    const isFocused = useIsScreenFocused();
    const announcedTextRef = useRef(initialText);
    useEffect(() => {
        if (!text) {
            announcedTextRef.current = null;
        }
        if (!text || !isFocused || text === announcedTextRef.current) {
            return undefined;
        }
        const timeout = setTimeout(() => {
            announcedTextRef.current = text;
            // Without `queue`, VoiceOver cuts off the previous announcement.
            AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
        }, ANNOUNCEMENT_DELAY_MS);
        return () => clearTimeout(timeout);
    }, [text, isFocused]);
}

/** Has screen readers speak `text` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text) {
    useTextAnnouncement(text, null);
}

/** Has screen readers speak `text` when it changes, but not when it first appears. */
export function useChangeAnnouncement(text) {
    useTextAnnouncement(text, text);
}
