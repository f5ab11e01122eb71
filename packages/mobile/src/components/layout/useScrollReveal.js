import { createContext, useCallback, useContext, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme';

export const RevealContext = createContext(() => {});

/** Returns `revealView(view)`, which scrolls the nearest ScreenScrollView to the end of `view`. */
export function useRevealView() {
    return useContext(RevealContext);
}

/** Returns the `revealView` of one ScrollView, and the `scrollProps` which that view needs. */
export function useScrollReveal() {
    const scrollViewRef = useRef(null);
    const offsetRef = useRef(0);
    const animated = !useReducedMotion();
    const revealView = useCallback(
        (view) => {
            const scrollView = scrollViewRef.current;
            scrollView
                .getNativeScrollRef()
                ?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
                    view.measureInWindow((_viewX, y, _viewWidth, height) => {
                        const overflow = y + height + SPACING.md - (viewportY + viewportHeight);
                        // A view that is taller than the viewport keeps its top in sight.
                        const distance = Math.min(overflow, y - viewportY);
                        if (distance > 0) {
                            scrollView.scrollTo({ y: offsetRef.current + distance, animated });
                        }
                    });
                });
        },
        [animated],
    );
    const scrollProps = {
        ref: scrollViewRef,
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => {
            offsetRef.current = nativeEvent.contentOffset.y;
        },
    };
    return { revealView, scrollProps };
}
