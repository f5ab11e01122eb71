import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { selectSettings } from '../../store/settingsSlice';

/**
 * Connects an amount input to its form value through `inputProps`. With Hide amounts on, `isMasked`
 * is true while the value is one that the user has neither typed nor asked to see. The field then
 * shows a MaskedAmount in place of the input. `focusInput` also ends the masking.
 */
export function useAmountController({ control, name }) {
    const hideAmounts = useSelector((state) => selectSettings(state).hideAmounts);
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const [tapCount, setTapCount] = useState(0);
    const [wasEdited, setWasEdited] = useState(false);
    const inputRef = useRef(null);
    useImperativeHandle(ref, () => inputRef.current);

    // A masked field has its input only after the next render.
    useEffect(() => {
        if (tapCount > 0) {
            inputRef.current.focus();
        }
    }, [tapCount]);

    return {
        error,
        isMasked: hideAmounts && Boolean(value) && tapCount === 0 && !wasEdited,
        focusInput: () => setTapCount((count) => count + 1),
        inputProps: {
            ref: inputRef,
            inputMode: 'decimal',
            value,
            onChangeText(text) {
                setWasEdited(true);
                onChange(text);
            },
            onBlur,
        },
    };
}
