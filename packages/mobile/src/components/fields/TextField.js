import { useController } from 'react-hook-form';

import Field from './Field';
import Input from './Input';

/** A text value of a react-hook-form form. Other props go to the input. */
function TextField({ control, name, label, hint, ...inputProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <Field label={label} hint={hint} error={error}>
            <Input
                ref={ref}
                aria-label={label}
                isInvalid={Boolean(error)}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                {...inputProps}
            />
        </Field>
    );
}

export default TextField;
