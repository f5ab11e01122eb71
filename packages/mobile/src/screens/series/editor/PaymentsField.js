import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/Amount';
import { useFormatters } from '../../../hooks/useFormatters';
import ItemListRow from './ItemListRow';
import { listPayments, replacePayment } from './listEdits';
import PaymentSheet from './PaymentSheet';

const NEW_PAYMENT = { date: null, amount: null };

/** The row of the form value `paymentEdits`. It starts with the sheet of `newPayment` open. */
function PaymentsField({ control, draft, storedPayments, newPayment }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const { field, fieldState } = useController({ control, name: 'paymentEdits' });
    const { currency, today } = draft;
    const payments = listPayments(storedPayments, field.value);

    function describePayments() {
        const [next, ...later] = payments.filter(({ date }) => date > today);
        return next
            ? t('series.irregularPays.upcoming', {
                  amount: formatMoney(next.amount, { currency }),
                  date: formatDate(next.date, 'monthDay'),
                  count: later.length,
              })
            : t('series.editor.earlierCount', { count: payments.length });
    }

    return (
        <ItemListRow
            label={t('series.irregularPays.title')}
            value={describePayments()}
            error={fieldState.error}
            addLabel={t('series.irregularPays.add')}
            items={payments}
            newItem={NEW_PAYMENT}
            initialItem={newPayment}
            describeItem={({ date, amount }) => ({
                title: formatDate(date),
                trailing: <Amount value={amount} currency={currency} />,
            })}
            renderItemSheet={(sheetProps) => <PaymentSheet draft={draft} {...sheetProps} />}
            onReplace={(item, values) => field.onChange(replacePayment(field.value, item, values))}
        />
    );
}

export default PaymentsField;
