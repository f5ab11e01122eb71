import Icon from './Icon';
import ListRow from './ListRow';

/** A list row that is a checkbox as a whole. `leading` follows its round tick. */
function CheckRow({ isChecked, onChange, leading, ...rowProps }) {
    return (
        <ListRow
            role="checkbox"
            aria-checked={isChecked}
            leading={
                <>
                    <Icon
                        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                        size={26}
                        color={isChecked ? 'accent' : 'textSecondary'}
                    />
                    {leading}
                </>
            }
            onPress={() => onChange(!isChecked)}
            {...rowProps}
        />
    );
}

export default CheckRow;
