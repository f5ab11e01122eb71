import { useSelector } from 'react-redux';

import { selectLocale } from '../../store/sessionSlice';
import { getCurrencySymbol } from '../../utils/moneyFormat';
import TextField from './TextField';

/** An amount as typed text, which createAmountTextSchema converts to minor units. */
function AmountField({ currency, ...fieldProps }) {
    const locale = useSelector(selectLocale);
    return (
        <TextField
            inputMode="decimal"
            prefix={getCurrencySymbol({ locale, currency })}
            selectTextOnFocus
            {...fieldProps}
        />
    );
}

export default AmountField;
