import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { getAmountOnDate } from '../../../records/seriesValues';
import { selectSeriesNextDate } from '../../../store/seriesSelectors';
import { toAmountText } from './seriesForm';

/** Keeps the field `name` at `defaultValue` as that changes, unless the user has edited it. */
function useFieldDefault({ getValues, resetField }, name, defaultValue) {
    const previousDefaultRef = useRef(defaultValue);
    useEffect(() => {
        const previousDefault = previousDefaultRef.current;
        previousDefaultRef.current = defaultValue;
        if (defaultValue !== previousDefault && getValues(name) === previousDefault) {
            resetField(name, { defaultValue });
        }
    }, [defaultValue, getValues, name, resetField]);
}

/**
 * Returns the SeriesValues of `draft` that count as unedited, and keeps `form` showing them. Two
 * change while the editor is open: `nextDate` follows the stored overrides, and `amount` follows
 * the form's adjustments. `isAmountAdjusted` is true when an edit of those has changed `amount`.
 */
export function useBaselineValues(form, draft) {
    const { values, firstSegment } = draft;
    const nextDate =
        useSelector((state) => selectSeriesNextDate(state, values.id)) ?? values.nextDate;
    const formAdjustments = useWatch({ control: form.control, name: 'adjustments' });
    const getNextAmount = (adjustments) =>
        firstSegment && getAmountOnDate([firstSegment, ...adjustments], nextDate);
    const amount = getNextAmount(formAdjustments);

    useFieldDefault(form, 'schedule.nextDate', nextDate);
    useFieldDefault(form, 'amount', toAmountText(amount, draft));
    return {
        ...values,
        nextDate,
        amount,
        isAmountAdjusted: amount !== getNextAmount(values.adjustments),
    };
}
