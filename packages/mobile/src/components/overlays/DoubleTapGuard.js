import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval of a double tap on either platform. */
const BLOCK_DURATION_MS = 400;
const BLOCKED_HEIGHT = 56;

const DoubleTapContext = createContext(() => {});

/** Returns `blockSecondTap(pressEvent)`, which a control calls before it handles a press. */
export function useDoubleTapGuard() {
    return useContext(DoubleTapContext);
}

/**
 * Covers the position of each press for a moment, above all of `children`. The second tap of a
 * double tap therefore cannot reach the dialog, toast or screen that the first one reveals.
 */
function DoubleTapGuard({ children }) {
    const [blockedArea, setBlockedArea] = useState(null);

    const blockSecondTap = useCallback((pressEvent) => {
        // A press from a keyboard or a screen reader has no position.
        const pageY = pressEvent?.nativeEvent.pageY;
        setBlockedArea(pageY ? { top: pageY - BLOCKED_HEIGHT / 2 } : null);
    }, []);

    useEffect(() => {
        const timeout = blockedArea && setTimeout(() => setBlockedArea(null), BLOCK_DURATION_MS);
        return () => clearTimeout(timeout);
    }, [blockedArea]);

    return (
        <DoubleTapContext value={blockSecondTap}>
            {children}
            {blockedArea && <View collapsable={false} style={[styles.cover, blockedArea]} />}
        </DoubleTapContext>
    );
}

const styles = StyleSheet.create({
    cover: { position: 'absolute', left: 0, right: 0, height: BLOCKED_HEIGHT },
});

export default DoubleTapGuard;
