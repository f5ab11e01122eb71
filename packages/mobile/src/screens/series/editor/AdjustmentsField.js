import { useWatch } from 'react-hook-form';

import DatedAmountsField from './DatedAmountsField';

/**
 * The recurring adjustments of a series. The amount of `firstSegment`, which can be null, is listed
 * once an adjustment has replaced it by `nextDate`.
 */
function AdjustmentsField({ control, currency, firstSegment, nextDate }) {
    const [adjustments, pattern] = useWatch({ control, name: ['adjustments', 'schedule.pattern'] });
    if (pattern === 'once' && adjustments.length === 0) {
        return null;
    }
    const isReplaced = adjustments.some(({ effectiveFrom }) => effectiveFrom <= nextDate);
    return (
        <DatedAmountsField
            control={control}
            name="adjustments"
            dateField="effectiveFrom"
            currency={currency}
            originalAmount={isReplaced ? firstSegment?.amount : null}
            requiresDistinctDates
        />
    );
}

export default AdjustmentsField;
