import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

/** A list row that is a switch as a whole. */
function SwitchRow({ value, onChange, ...rowProps }) {
    return (
        <ListRow
            role="switch"
            aria-checked={value}
            trailing={<SwitchIndicator isOn={value} />}
            onPress={() => onChange(!value)}
            {...rowProps}
        />
    );
}

export default SwitchRow;
