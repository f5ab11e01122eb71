import { useSelector } from 'react-redux';

import { selectLocale } from '../../store/sessionSlice';
import { getCurrencyAffixes } from './amountDisplay';
import TextField from './TextField';

/** An amount as typed text, which createAmountTextSchema converts to minor units. */
function AmountField({ currency, ...fieldProps }) {
    const locale = useSelector(selectLocale);
    return (
        <TextField
            inputMode="decimal"
            {...getCurrencyAffixes({ locale, currency })}
            selectTextOnFocus
            {...fieldProps}
        />
    );
}

export default AmountField;
