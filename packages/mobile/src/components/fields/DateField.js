import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import DatePickerDialog from '../overlays/DatePickerDialog';
import FormRow from './FormRow';

/**
 * A 'YYYY-MM-DD' value of a form, as a row of a ListGroup. With `emptyLabel` the date is optional,
 * and that text stands for null. `onSelect` runs after the value changes.
 */
function DateField({
    control,
    name,
    label,
    hint,
    emptyLabel,
    minDate,
    maxDate,
    disabled,
    onSelect,
}) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { field, fieldState } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);

    function selectDate(date) {
        setIsOpen(false);
        field.onChange(date);
        onSelect?.(date);
    }

    return (
        <>
            <FormRow
                label={label}
                value={
                    field.value
                        ? formatDate(field.value, 'monthDayYear')
                        : (emptyLabel ?? t('common.chooseDate'))
                }
                hint={hint}
                error={fieldState.error}
                disabled={disabled}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <DatePickerDialog
                    title={label}
                    date={field.value}
                    minDate={minDate}
                    maxDate={maxDate}
                    clearLabel={emptyLabel}
                    onSelect={selectDate}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export default DateField;
