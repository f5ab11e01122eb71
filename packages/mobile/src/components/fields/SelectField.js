import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import OptionDialog from '../overlays/OptionDialog';
import FormRow from './FormRow';

/** A form value that is picked from OptionDialog `options`, as a row of a ListGroup. */
function SelectField({ control, name, label, hint, options }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === field.value);

    function selectValue(value) {
        setIsOpen(false);
        field.onChange(value);
    }

    return (
        <>
            <FormRow
                label={label}
                value={selectedOption?.label ?? t('common.choose')}
                hint={hint}
                error={fieldState.error}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionDialog
                    title={label}
                    options={options}
                    value={field.value}
                    onSelect={selectValue}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export default SelectField;
