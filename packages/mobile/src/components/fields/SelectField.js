import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import OptionDialog from '../overlays/OptionDialog';
import Field from './Field';
import PickerButton from './PickerButton';

/** A form value that is picked from a list of OptionDialog `options`. */
function SelectField({ control, name, label, hint, options }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);

    function selectValue(value) {
        setIsOpen(false);
        field.onChange(value);
    }

    return (
        <Field label={label} hint={hint} error={fieldState.error}>
            <PickerButton
                label={label}
                text={options.find((option) => option.value === field.value)?.label}
                placeholder={t('common.choose')}
                icon="chevron-down"
                isInvalid={fieldState.invalid}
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
        </Field>
    );
}

export default SelectField;
