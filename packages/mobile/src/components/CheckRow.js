import CheckIcon from './CheckIcon';
import ListRow from './ListRow';

/** A list row that is a checkbox as a whole. `leading` follows its round tick. */
function CheckRow({ isChecked, onChange, leading, ...rowProps }) {
    return (
        <ListRow
            role="checkbox"
            aria-checked={isChecked}
            leading={
                <>
                    <CheckIcon isChecked={isChecked} />
                    {leading}
                </>
            }
            onPress={() => onChange(!isChecked)}
            {...rowProps}
        />
    );
}

export default CheckRow;
