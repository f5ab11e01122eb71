import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { fieldStyles } from './fieldStyles';

/** A field's box that shows the chosen `text`, or `placeholder`, and opens a picker. */
function PickerButton({ label, text, placeholder, icon, isInvalid, ...props }) {
    return (
        <Touchable
            aria-label={`${label}, ${text ?? placeholder}`}
            style={[fieldStyles.box, isInvalid && fieldStyles.invalid]}
            {...props}
        >
            <AppText color={!text && COLORS.textSecondary} numberOfLines={2} style={styles.text}>
                {text ?? placeholder}
            </AppText>
            <Icon name={icon} size={18} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1, paddingVertical: SPACING.xs },
});

export default PickerButton;
