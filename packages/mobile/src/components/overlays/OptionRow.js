import Icon from '../Icon';
import ListRow from '../ListRow';

/** A list row that is one choice of a radio group, with a tick while `isSelected`. */
function OptionRow({ isSelected, ...rowProps }) {
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            trailing={isSelected && <Icon name="checkmark" color="accentText" />}
            {...rowProps}
        />
    );
}

export default OptionRow;
