import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import Button from '../../../components/Button';
import ColumnRow from '../../../components/ColumnRow';
import AmountField from '../../../components/fields/AmountField';
import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import DateField from '../../../components/fields/DateField';
import ListGroup from '../../../components/ListGroup';
import AppDialog from '../../../components/overlays/AppDialog';
import { SPACING } from '../../../constants/theme';
import { amountSchema, dateSchema } from '../../../records/fieldSchemas';
import { selectLocale } from '../../../store/sessionSlice';
import { toAmountText } from './seriesForm';

/** Edits one amount and its date, which are null for a new item. `onRemove` is optional. */
function DatedAmountDialog({
    stringsKey,
    date,
    amount,
    currency,
    excludedDates,
    onSubmit,
    onRemove,
    onDismiss,
}) {
    const { t } = useTranslation();
    const locale = useSelector(selectLocale);
    const schema = z.object({
        amount: createAmountTextSchema(amountSchema, { locale, currency }),
        date: dateSchema.refine(
            (value) => !excludedDates.includes(value),
            'adjustmentDateDuplicate',
        ),
    });
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(schema),
        defaultValues: { amount: toAmountText(amount, { locale, currency }), date },
    });

    return (
        <AppDialog title={t(`${stringsKey}.dialogTitle`)} onDismiss={onDismiss}>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                <AmountField
                    control={control}
                    name="amount"
                    label={t(`${stringsKey}.amountLabel`)}
                    currency={currency}
                    autoFocus={amount === null}
                />
                <ListGroup>
                    <DateField control={control} name="date" label={t(`${stringsKey}.dateLabel`)} />
                </ListGroup>
                <ColumnRow minColumnWidth={110} style={styles.actions}>
                    {onRemove && (
                        <Button variant="secondary" label={t('series.remove')} onPress={onRemove} />
                    )}
                    <Button label={t('common.done')} onPress={handleSubmit(onSubmit)} />
                </ColumnRow>
                <Button variant="link" label={t('common.cancel')} onPress={onDismiss} />
            </ScrollView>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.sm + 2 },
    actions: { marginTop: SPACING.sm },
});

export default DatedAmountDialog;
