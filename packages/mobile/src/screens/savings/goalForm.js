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
import { pickFields } from '../../utils/collections';
import { formatAmountInput } from '../../utils/moneyFormat';

const GOAL_FIELDS = ['name', 'icon', 'target', 'savedAmount', 'targetDate', 'growthRatePct'];

/** Formats what a goal holds. An amount that has overflowed cannot be typed, so it starts empty. */
function formatSavedAmount(savedAmount, { locale, currency }) {
    return Number.isSafeInteger(savedAmount)
        ? formatAmountInput(savedAmount, { locale, currency })
        : '';
}

/** Returns the form's initial values for a stored `goal`, or for a new one when it is undefined. */
export function getGoalFormValues(goal, { accountId, savedAmount, locale, currency }) {
    return {
        accountId,
        name: goal?.name ?? '',
        icon: goal?.icon ?? null,
        target: goal ? formatAmountInput(goal.target, { locale, currency }) : '',
        savedAmount: formatSavedAmount(savedAmount, { locale, currency }),
        targetDate: goal?.targetDate ?? null,
        growthRatePct: goal?.growthRatePct ? formatPercent(goal.growthRatePct, locale) : '',
        // Only the allocations whose switch the user has changed.
        isLinkedById: {},
    };
}

/** Returns the schema of the fields in `editedFields`. A value that is not saved is not checked. */
export function createGoalFormSchema(editedFields, { locale, currency }) {
    const shape = {
        name: nameSchema,
        icon: z.string().nullable(),
        target: createAmountTextSchema(amountSchema, { locale, currency }),
        savedAmount: createAmountTextSchema(nonNegativeAmountSchema, {
            locale,
            currency,
            emptyAmount: 0,
        }),
        targetDate: dateSchema.nullable(),
        growthRatePct: createPercentTextSchema(growthRateSchema),
    };
    return z.object({
        ...pickFields(shape, editedFields),
        accountId: z.string(),
        isLinkedById: z.record(z.string(), z.boolean()),
    });
}

/** Lists the fields to save: every one of a new goal, and the changed ones of a stored `goal`. */
export function listEditedFields(values, { goal, defaultValues }) {
    return GOAL_FIELDS.filter((field) => !goal || values[field] !== defaultValues[field]);
}

/** Converts the schema's output to the input of saveGoal. */
export function toGoalInput({ isLinkedById, savedAmount, ...fields }, goal) {
    const allocationIds = Object.keys(isLinkedById);
    return {
        ...fields,
        ...(goal ? { id: goal.id, isExisting: true, savedAmount } : { startAmount: savedAmount }),
        linkedIds: allocationIds.filter((id) => isLinkedById[id]),
        unlinkedIds: allocationIds.filter((id) => !isLinkedById[id]),
    };
}
