import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useContentStyle } from './useContentStyle';

/** Space kept under a focused input for its error message. */
const FOCUSED_INPUT_MARGIN = 40;

/** The scrolling body of a screen, tab or sheet. It keeps the focused input above the keyboard. */
function ScreenScrollView({ gap = SPACING.sm + SPACING.xs, children }) {
    const contentStyle = useContentStyle();
    const scrollViewRef = useRef(null);
    const contentRef = useRef(null);
    const scrollOffsetRef = useRef(0);
    const viewportHeightRef = useRef(0);

    const revealFocusedInput = useCallback(() => {
        if (!Keyboard.isVisible() || !contentRef.current) {
            return;
        }
        // `measureLayout` skips the callback for an input outside `contentRef`.
        const input = TextInput.State.currentlyFocusedInput();
        input?.measureLayout(contentRef.current, (_x, y, _width, height) => {
            const requiredOffset = y + height + FOCUSED_INPUT_MARGIN - viewportHeightRef.current;
            if (requiredOffset > scrollOffsetRef.current) {
                scrollViewRef.current?.scrollTo({ y: requiredOffset });
            }
        });
    }, []);

    // On iOS the viewport shrinks before the keyboard counts as visible, and on Android after.
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
        return () => subscription.remove();
    }, [revealFocusedInput]);

    return (
        <ScrollView
            ref={scrollViewRef}
            style={styles.scrollView}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onLayout={({ nativeEvent }) => {
                viewportHeightRef.current = nativeEvent.layout.height;
                revealFocusedInput();
            }}
            onScroll={({ nativeEvent }) => {
                scrollOffsetRef.current = nativeEvent.contentOffset.y;
            }}
        >
            <View
                ref={contentRef}
                collapsable={false}
                style={[contentStyle, { gap }]}
                onFocus={revealFocusedInput}
            >
                {children}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 1, flexShrink: 1 },
});

export default ScreenScrollView;
