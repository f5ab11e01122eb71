import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import DatePickerDialog from '../overlays/DatePickerDialog';
import Field from './Field';
import PickerButton from './PickerButton';

/**
 * A 'YYYY-MM-DD' value of a form. With `emptyLabel` the date is optional, and that text stands for
 * null. `onSelect` runs after the value changes.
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
        <Field label={label} hint={hint} error={fieldState.error}>
            <PickerButton
                label={label}
                text={field.value && formatDate(field.value, 'monthDayYear')}
                placeholder={emptyLabel ?? t('common.chooseDate')}
                icon="calendar-outline"
                isInvalid={fieldState.invalid}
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
        </Field>
    );
}

export default DateField;
