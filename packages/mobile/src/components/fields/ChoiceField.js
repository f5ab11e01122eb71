import { useController } from 'react-hook-form';

import Chip from '../Chip';
import WrapRow from '../WrapRow';
import Field from './Field';

/** A form value chosen from chips, one per `{value, label}` option. `children` follow the chips. */
function ChoiceField({ control, name, label, hint, options, children }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <Field label={label} hint={hint} error={fieldState.error}>
            <WrapRow role="radiogroup" aria-label={label}>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        role="radio"
                        aria-checked={option.value === field.value}
                        label={option.label}
                        isSelected={option.value === field.value}
                        onPress={() => field.onChange(option.value)}
                    />
                ))}
                {children}
            </WrapRow>
        </Field>
    );
}

export default ChoiceField;
