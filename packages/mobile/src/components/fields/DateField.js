import { useController } from 'react-hook-form';

import DateRow from './DateRow';

/** A DateRow for a 'YYYY-MM-DD' value of a form. `onSelect` runs after the value changes. */
function DateField({ control, name, onSelect, ...rowProps }) {
    const { field, fieldState } = useController({ control, name });

    function selectDate(date) {
        field.onChange(date);
        onSelect?.(date);
    }

    return (
        <DateRow {...rowProps} date={field.value} error={fieldState.error} onSelect={selectDate} />
    );
}

export default DateField;
