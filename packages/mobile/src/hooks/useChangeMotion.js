import { useEffect, useRef } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../constants/theme';

const START_OPACITY = 0.4;
const START_OFFSET = 6;

/** Returns the style with which a Reanimated view rises and fades in whenever `value` changes. */
export function useChangeMotion(value) {
    const progress = useSharedValue(1);
    const previousValueRef = useRef(value);

    useEffect(() => {
        if (value !== previousValueRef.current) {
            previousValueRef.current = value;
            progress.set(0);
            progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
        }
    }, [progress, value]);

    return useAnimatedStyle(() => ({
        opacity: START_OPACITY + (1 - START_OPACITY) * progress.get(),
        transform: [{ translateY: START_OFFSET * (1 - progress.get()) }],
    }));
}
