import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import HeroAmountField from '../../../components/fields/HeroAmountField';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectRecords } from '../../../store/selectors';
import { readAmount } from '../../../utils/money';
import { NO_AMOUNT_EDITS } from './listEdits';
import { previewNextOccurrence } from './storedSeries';

/**
 * The main amount of a series. Its hint names the amount of the next payment when an override or
 * an unsaved amount change makes that another one.
 */
function SeriesAmountField({ form, draft, stored }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const records = useSelector(selectRecords);
    const { control, formState } = form;
    const [text, amountEdits, isEverydaySpending] = useWatch({
        control,
        name: ['amount', 'amountEdits', 'isEverydaySpending'],
    });
    const { values, currency, today } = draft;
    const { amount } = readAmount(text, draft);
    const typedAmount = text === formState.defaultValues.amount ? undefined : amount;
    const { next } = stored.summary;

    const differingNext = useMemo(() => {
        if (isEqual(amountEdits, NO_AMOUNT_EDITS)) {
            return next?.amount === next?.baseAmount ? null : next;
        }
        const input = { id: values.id, amount: typedAmount, ...amountEdits };
        return previewNextOccurrence(records, input, today);
    }, [amountEdits, next, records, today, typedAmount, values.id]);

    function getHint() {
        if (differingNext && differingNext.amount !== amount) {
            return t('series.editor.nextAmount', {
                amount: formatMoney(differingNext.amount, { currency }),
                date: formatDate(differingNext.date, 'monthDay'),
            });
        }
        return isEverydaySpending && t('series.everyday.hint');
    }

    return (
        <HeroAmountField
            control={control}
            name="amount"
            label={t('series.amount')}
            hint={getHint()}
            currency={currency}
            autoFocus={values.id === null && !formState.isDirty}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('name')}
        />
    );
}

export default SeriesAmountField;
