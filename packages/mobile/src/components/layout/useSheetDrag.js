import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../constants/theme';

/** Larger than the distance at which a scroll view or a slider takes the touch. */
const ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

/**
 * Returns the `gesture` that drags a sheet down, and the `dragStyle` that follows it. A long or fast
 * drag calls `onDismiss`, and the sheet returns unless `isClosing()` is then true. With
 * `handleHeight`, a drag starts only within that distance of the sheet's top.
 */
export function useSheetDrag({ handleHeight, onDismiss, isClosing }) {
    const offset = useSharedValue(0);

    function resetOffset() {
        'worklet';
        offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    }

    function dismissSheet() {
        onDismiss();
        if (!isClosing?.()) {
            resetOffset();
        }
    }

    const gesture = Gesture.Pan()
        .withTestId('sheet-drag')
        .hitSlop(handleHeight ? { top: 0, height: handleHeight } : 0)
        .activeOffsetY(ACTIVATION_DISTANCE)
        .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationY }) => {
            offset.set(Math.max(translationY, 0));
        })
        .onEnd(({ translationY, velocityY }, isCompleted) => {
            if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
                scheduleOnRN(dismissSheet);
            } else {
                resetOffset();
            }
        });
    const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
    return { gesture, dragStyle };
}
