import { useRef } from 'react';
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

    function revealFocusedInput({ nativeEvent: { layout } }) {
        if (!Keyboard.isVisible()) {
            return;
        }
        const input = TextInput.State.currentlyFocusedInput();
        input?.measureLayout(contentRef.current, (_x, y, _width, height) => {
            const requiredOffset = y + height + FOCUSED_INPUT_MARGIN - layout.height;
            if (requiredOffset > scrollOffsetRef.current) {
                scrollViewRef.current?.scrollTo({ y: requiredOffset });
            }
        });
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            style={styles.scrollView}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onLayout={revealFocusedInput}
            onScroll={({ nativeEvent }) => {
                scrollOffsetRef.current = nativeEvent.contentOffset.y;
            }}
        >
            <View ref={contentRef} collapsable={false} style={[contentStyle, { gap }]}>
                {children}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 1, flexShrink: 1 },
});

export default ScreenScrollView;
