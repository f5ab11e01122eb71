import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/theme';

/** The base of every control: it has a role, a thumb-sized target and a pressed state. */
function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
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
