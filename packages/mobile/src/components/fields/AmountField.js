import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectLocale } from '../../store/sessionSlice';
import { getCurrencyAffixes } from './amountDisplay';
import Field from './Field';
import Input from './Input';
import InputBox from './InputBox';
import MaskedAmount from './MaskedAmount';
import { useAmountController } from './useAmountController';

/** An amount as typed text, which createAmountTextSchema converts to minor units. */
function AmountField({ control, name, label, hint, currency, ...otherInputProps }) {
    const locale = useSelector(selectLocale);
    const { error, isMasked, focusInput, inputProps } = useAmountController({ control, name });
    return (
        <Field label={label} hint={hint} error={error}>
            {isMasked ? (
                <InputBox isInvalid={Boolean(error)}>
                    <MaskedAmount label={label} style={styles.mask} onPress={focusInput} />
                </InputBox>
            ) : (
                <Input
                    aria-label={label}
                    isInvalid={Boolean(error)}
                    selectTextOnFocus
                    {...getCurrencyAffixes({ locale, currency })}
                    {...inputProps}
                    {...otherInputProps}
                />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    mask: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});

export default AmountField;
