import { useEffect, useMemo, useState } from 'react';
import {
    KeyboardAvoidingView,
    KeyboardEvents,
    useKeyboardState,
} from 'react-native-keyboard-controller';

import { CARET_MARGIN, KeyboardScrollContext } from './KeyboardScrollView';
import { useKeyboardOverlap } from './useKeyboardOverlap';

/** Returns whether the keyboard is open and has stopped moving. */
function useIsKeyboardSettled() {
    const [isSettled, setIsSettled] = useState(false);
    useEffect(() => {
        const subscriptions = [
            KeyboardEvents.addListener('keyboardDidShow', () => setIsSettled(true)),
            KeyboardEvents.addListener('keyboardWillHide', () => setIsSettled(false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    return isSettled;
}

/**
 * A full-window view that lifts a sheet or dialog above the keyboard. `footerHeight` is the height
 * of what lies below its scrolling body.
 */
function KeyboardAvoidingFrame({ footerHeight = 0, ...viewProps }) {
    const overlap = useKeyboardOverlap();
    const isSettled = useIsKeyboardSettled();
    const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
    const scrollProps = useMemo(
        () => ({
            // The input moves with the frame, so its position is known only once the keyboard has
            // settled. The change of `bottomOffset` then makes the library measure it again.
            enabled: isSettled,
            bottomOffset: isSettled ? footerHeight + CARET_MARGIN : 0,
            // The body ends above the keyboard, so it needs no inset.
            extraKeyboardSpace: -keyboardHeight,
            disableScrollOnKeyboardHide: true,
            // A body that fits leaves a vertical drag to the sheet.
            alwaysBounceVertical: false,
        }),
        [footerHeight, isSettled, keyboardHeight],
    );
    return (
        <KeyboardScrollContext value={scrollProps}>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-overlap}
                {...viewProps}
            />
        </KeyboardScrollContext>
    );
}

export default KeyboardAvoidingFrame;
