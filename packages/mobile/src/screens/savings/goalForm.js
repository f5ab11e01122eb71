import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import { createPercentTextSchema, formatPercent } from '../../components/fields/percentText';
import {
    amountSchema,
    dateSchema,
    growthRateSchema,
    nameSchema,
    nonNegativeAmountSchema,
} from '../../records/fieldSchemas';
import { formatAmountInput } from '../../utils/moneyFormat';


/** Returns the schema that converts the goal form's values to the input of saveGoal. */
export function createGoalFormSchema({ locale, currency }) {
    return z.object({
        accountId: z.string(),
        name: nameSchema,
        target: createAmountTextSchema(amountSchema, { locale, currency }),
        startAmount: createAmountTextSchema(nonNegativeAmountSchema, {
            locale,
            currency,
            emptyAmount: 0,
        }),
        targetDate: dateSchema.nullable(),
        growthRatePct: createPercentTextSchema(growthRateSchema),
        allocationIds: z.array(z.string()),
    });
}

/** Returns the form's initial values for a stored `goal`, or for a new one when it is undefined. */
export function getGoalFormValues(goal, { accountId, allocations, locale, currency }) {
    const formatAmount = (amount) =>
        amount ? formatAmountInput(amount, { locale, currency }) : '';
    return {
        accountId,
        name: goal?.name ?? '',
        target: formatAmount(goal?.target),
        startAmount: formatAmount(goal?.startAmount),
        targetDate: goal?.targetDate ?? null,
        growthRatePct: goal?.growthRatePct ? formatPercent(goal.growthRatePct, locale) : '',
        allocationIds: allocations.filter(({ goalId }) => goalId === goal?.id).map(({ id }) => id),
    };
}
