/** Maps a SeriesDraft to the values of the editor's form, and those to the input of an edit. */
import { z } from 'zod';

import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import {
    createScheduleSchema,
    getScheduleChanges,
    toScheduleFormValue,
} from '../../../components/schedule/scheduleForm';
import { isDebtAccount } from '../../../forecast';
import { amountSchema, nameSchema } from '../../../records/fieldSchemas';
import { pickFields } from '../../../utils/collections';
import { formatAmountInput } from '../../../utils/moneyFormat';
import { pickChangedValues } from '../pickChangedValues';
import { NO_AMOUNT_EDITS, NO_PAYMENT_EDITS } from './listEdits';

const LABEL_FIELDS = ['name', 'icon', 'startsPayCycle', 'isEverydaySpending'];
const LINK_FIELDS = ['type', 'accountId', 'goalId', 'toAccountId'];

export function toAmountText(amount, { locale, currency }) {
    return amount === null ? '' : formatAmountInput(amount, { locale, currency });
}

/** A statement payment has no amount changes, and a one-time item only those left from before. */
export function usesAmountChanges(frequency, { values }) {
    if (values.paymentRule === 'statement') {
        return false;
    }
    return frequency === 'once' ? values.amountChanges.length > 0 : frequency !== 'irregular';
}

/** Payments stay with a series that gets a schedule. */
export function usesPayments(frequency, { values }) {
    return frequency === 'irregular' || values.payments.length > 0;
}

/** Lists the accounts that a series of `type` can belong to: a bill can also be charged to a card. */
export function listSourceAccounts({ accounts, values }, type) {
    return accounts.filter(
        (account) =>
            !isDebtAccount(account) ||
            account.id === values.accountId ||
            (type === 'bill' && account.type === 'card'),
    );
}

export function toSeriesFormValues(draft) {
    const { values, accounts } = draft;
    const otherAccounts = accounts.filter(({ id }) => id !== values.accountId);
    return {
        ...pickFields(values, [...LABEL_FIELDS, ...LINK_FIELDS]),
        toAccountId:
            values.toAccountId ?? (otherAccounts.length === 1 ? otherAccounts[0].id : null),
        amount: toAmountText(values.amount, draft),
        schedule: toScheduleFormValue(values),
        amountEdits: NO_AMOUNT_EDITS,
        paymentEdits: NO_PAYMENT_EDITS,
    };
}

/** Returns the schema for the current `formValues`. A field that the form hides parses to null. */
export function createSeriesSchema(formValues, defaultValues, draft) {
    const { type, accountId, schedule } = formValues;
    const isNew = draft.values.id === null;
    const isIrregular = schedule.frequency === 'irregular';
    const ifShown = (isShown, schema) => (isShown ? schema : z.transform(() => null));
    const hasPayment = ({ addedPayments }) => !isNew || addedPayments.length > 0;
    return z.looseObject({
        amount: ifShown(!isIrregular, createAmountTextSchema(amountSchema, draft)),
        name: nameSchema,
        toAccountId: ifShown(
            type === 'transfer',
            z
                .string('destinationRequired')
                .refine((id) => id !== accountId, 'destinationSameAccount'),
        ),
        schedule: createScheduleSchema({
            today: draft.today,
            hasPast: draft.hasPast,
            storedValue: isNew ? undefined : defaultValues.schedule,
        }),
        amountEdits: ifShown(usesAmountChanges(schedule.frequency, draft), z.any()),
        paymentEdits: ifShown(
            usesPayments(schedule.frequency, draft),
            z.any().refine(hasPayment, 'paymentRequired'),
        ),
    });
}

/** Converts the schema's output to the input of createSeries. */
export function toCreateInput({ schedule, amountEdits, paymentEdits, ...fields }) {
    const startsPayCycle = fields.startsPayCycle ?? undefined;
    return { ...fields, startsPayCycle, ...schedule, ...amountEdits, ...paymentEdits };
}

/** Converts the schema's output to a SeriesUpdate, which holds only what the user changed. */
export function toUpdateInput(output, defaultValues, draft) {
    const { amount } = output;
    const isAmountChanged = amount !== null && toAmountText(amount, draft) !== defaultValues.amount;
    return {
        id: draft.values.id,
        ...pickChangedValues(draft.values, output, LABEL_FIELDS),
        links: pickChangedValues(draft.values, output, LINK_FIELDS),
        ...(isAmountChanged && { amount }),
        ...getScheduleChanges(defaultValues.schedule, output.schedule),
        ...output.amountEdits,
        ...output.paymentEdits,
    };
}
