import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import DateField from '../../../components/fields/DateField';
import HeroAmountField from '../../../components/fields/HeroAmountField';
import ListGroup from '../../../components/ListGroup';
import { amountSchema, dateSchema } from '../../../records/fieldSchemas';
import ItemSheet from './ItemSheet';
import { toAmountText } from './seriesForm';

/** Edits the `{date, amount}` of one payment of irregular income. Other props go to ItemSheet. */
function PaymentSheet({ item, draft, ...sheetProps }) {
    const { t } = useTranslation();
    const form = useForm({
        resolver: zodResolver(
            z.object({ amount: createAmountTextSchema(amountSchema, draft), date: dateSchema }),
        ),
        defaultValues: { amount: toAmountText(item.amount, draft), date: item.date },
    });

    return (
        <ItemSheet title={t('series.irregularPays.sheetTitle')} form={form} {...sheetProps}>
            <HeroAmountField
                control={form.control}
                name="amount"
                label={t('series.amount')}
                currency={draft.currency}
                autoFocus={item.amount === null}
            />
            <ListGroup>
                <DateField
                    control={form.control}
                    name="date"
                    label={t('series.date')}
                    dateStyle="weekdayMonthDay"
                    opensWhenEmpty
                />
            </ListGroup>
        </ItemSheet>
    );
}

export default PaymentSheet;
