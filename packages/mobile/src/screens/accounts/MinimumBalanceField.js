import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import FormRow from '../../components/fields/FormRow';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLocale } from '../../store/sessionSlice';
import { readAmount } from '../../utils/money';
import { formatAmountInput } from '../../utils/moneyFormat';
import MinimumBalanceSheet from './MinimumBalanceSheet';

/** The row of the form value `minimumBalance`, which is text so that it follows a new `currency`. */
function MinimumBalanceField({ control, currency }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const moneyOptions = { locale: useSelector(selectLocale), currency };
    const { field, fieldState } = useController({ control, name: 'minimumBalance' });
    const [isOpen, setIsOpen] = useState(false);
    const minimumBalance = readAmount(field.value, moneyOptions).amount ?? 0;

    function describeValue() {
        if (minimumBalance === 0) {
            return field.value || t('minimumBalance.none');
        }
        const amount = formatMoney(Math.abs(minimumBalance), { currency });
        return minimumBalance < 0 ? t('minimumBalance.overdraftValue', { amount }) : amount;
    }

    function setMinimumBalance(amount) {
        field.onChange(amount === 0 ? '' : formatAmountInput(amount, moneyOptions));
        setIsOpen(false);
    }

    return (
        <>
            <FormRow
                label={t('minimumBalance.title')}
                value={describeValue()}
                error={fieldState.error}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <MinimumBalanceSheet
                    minimumBalance={minimumBalance}
                    currency={currency}
                    onSubmit={setMinimumBalance}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export default MinimumBalanceField;
