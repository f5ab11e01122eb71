import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

/** A button that shows only an icon. `label` names it for screen readers. */
function IconButton({ icon, label, color = 'text', size = 24, style, ...props }) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...props}>
            <Icon name={icon} color={color} size={size} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
