import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/theme';
import { useDoubleTapGuard } from './overlays/DoubleTapGuard';

/** Controls with these roles stay in place when they are pressed. */
const REPEATABLE_ROLES = ['checkbox', 'switch', 'tab'];

/**
 * The base of every control: it has a role, a thumb-sized target and a pressed state. A double tap
 * counts as one press, unless the control `isRepeatable`, as a stepper is.
 */
function Touchable({
    role = 'button',
    isRepeatable = REPEATABLE_ROLES.includes(role),
    disabled = false,
    style,
    onPress,
    ...pressableProps
}) {
    const blockSecondTap = useDoubleTapGuard();

    function handlePress(event) {
        if (!isRepeatable) {
            blockSecondTap(event);
        }
        return onPress?.(event);
    }

    return (
        <Pressable
            role={role}
            disabled={disabled}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            onPress={handlePress}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});

export default Touchable;
