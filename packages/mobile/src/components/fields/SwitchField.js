import { useController } from 'react-hook-form';

import SwitchRow from '../SwitchRow';

/** A boolean value of a form, as a row of a ListGroup. */
function SwitchField({ control, name, label, hint }) {
    const { field } = useController({ control, name });
    return (
        <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    );
}

export default SwitchField;
