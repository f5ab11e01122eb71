import Icon from './Icon';

export const CHECK_ICON_SIZE = 26;

/** The round tick of a checkbox. */
function CheckIcon({ isChecked }) {
    return (
        <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={CHECK_ICON_SIZE}
            color={isChecked ? 'accent' : 'textSecondary'}
        />
    );
}

export default CheckIcon;
