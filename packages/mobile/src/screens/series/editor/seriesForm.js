/** Maps the SeriesValues of records/ to and from the values of the editor's form. */
import { z } from 'zod';

import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import {
    scheduleSchema,
    storedScheduleSchema,
    toScheduleFormValues,
} from '../../../components/schedule/scheduleForm';
import { i18n } from '../../../locales/i18n';
import {
    DEFAULT_SERIES_VALUES,
    findSeries,
    getSeriesStatus,
    getSeriesValues,
} from '../../../records';
import { amountSchema, nameSchema } from '../../../records/fieldSchemas';
import { readSeriesState } from '../../../records/seriesState';
import { selectAccountById, selectRecords, selectScope } from '../../../store/selectors';
import { selectAccountsInCurrency } from '../../../store/seriesSelectors';
import { selectLocale, selectToday } from '../../../store/sessionSlice';
import { addDays } from '../../../utils/calendar';
import { formatAmountInput } from '../../../utils/moneyFormat';

function selectNewValues(state, { type, accountId, date, goalId, isEverydaySpending }) {
    const goal = selectRecords(state).savingsGoals.find(({ id }) => id === goalId);
    return {
        ...DEFAULT_SERIES_VALUES,
        type,
        accountId: accountId ?? goal?.accountId ?? selectScope(state).accountIds[0],
        name: goal && type === 'allocation' ? goal.name : '',
        frequency: type === 'income' ? 'biweekly' : 'monthly',
        nextDate: date ?? null,
        goalId: goal?.id ?? null,
        ...(isEverydaySpending && {
            name: i18n.t('series.everyday.name'),
            frequency: 'weekly',
            nextDate: addDays(selectToday(state), 1),
        }),
    };
}

/** Returns the series' first amount if an adjustment has replaced it by `nextDate`, or else null. */
function findOriginalAmount(records, { id, adjustments, nextDate }) {
    return adjustments.some(({ effectiveFrom }) => effectiveFrom <= nextDate)
        ? readSeriesState(records, id).segments[0].amount
        : null;
}

/**
 * Reads what the editor starts from, or null when the series `params.seriesId` does not exist.
 *
 * @returns {{
 *     values: object, accounts: object[], expenseTypes: string[], originalAmount: number|null,
 *     isStopped: boolean, locale: string, currency: string,
 * }|null} `accounts` are those that the series can belong to. They share `currency`, so the typed
 *     amounts keep their meaning when the account changes.
 */
export function selectSeriesDraft(state, params) {
    const records = selectRecords(state);
    if (params.seriesId && !findSeries(records, params.seriesId)) {
        return null;
    }
    const today = selectToday(state);
    const values = params.seriesId
        ? getSeriesValues(records, params.seriesId, { today })
        : selectNewValues(state, params);
    const linkedAccounts = [values.accountId, values.toAccountId]
        .map((id) => selectAccountById(state, id))
        .filter(Boolean);
    const { currency } = linkedAccounts[0];
    const accounts = [
        ...selectAccountsInCurrency(state, currency),
        ...linkedAccounts.filter(({ archived }) => archived),
    ];
    const allowsTransfer = accounts.length > 1 || values.type === 'transfer';
    return {
        values,
        accounts,
        expenseTypes: ['bill', 'allocation', ...(allowsTransfer ? ['transfer'] : [])],
        isStopped:
            values.endDate !== null && !getSeriesStatus(records, values.id, { today }).hasUpcoming,
        originalAmount: findOriginalAmount(records, values),
        locale: selectLocale(state),
        currency,
    };
}

export function toSeriesFormValues({ values, accounts, locale, currency }) {
    const otherAccounts = accounts.filter(({ id }) => id !== values.accountId);
    return {
        type: values.type,
        accountId: values.accountId,
        toAccountId:
            values.toAccountId ?? (otherAccounts.length === 1 ? otherAccounts[0].id : null),
        name: values.name,
        amount:
            values.amount === null ? '' : formatAmountInput(values.amount, { locale, currency }),
        schedule: toScheduleFormValues(values),
        startsPayCycle: values.startsPayCycle,
        goalId: values.goalId,
        adjustments: values.adjustments,
        irregularPays: values.irregularPays,
    };
}

/** Returns the schema for the current `formValues`. Its output is SeriesValues without an id. */
export function createSeriesSchema(formValues, { values: { isExisting }, locale, currency }) {
    const isIrregular = formValues.schedule.pattern === 'irregular';
    return z
        .looseObject({
            amount: isIrregular
                ? z.transform(() => null)
                : createAmountTextSchema(amountSchema, { locale, currency }),
            name: nameSchema,
            schedule: isExisting ? storedScheduleSchema : scheduleSchema,
            toAccountId:
                formValues.type === 'transfer'
                    ? z
                          .string('destinationRequired')
                          .refine((id) => id !== formValues.accountId, 'destinationSameAccount')
                    : z.transform(() => null),
            irregularPays: z
                .array(z.any())
                .min(isIrregular && !isExisting ? 1 : 0, 'paymentRequired'),
        })
        .transform(({ schedule, ...fields }) => ({ ...fields, ...schedule }));
}

/**
 * Returns the input of `saveSeries`. For a stored series it holds only the edited fields, so a save
 * does not revert what changed while the editor was open, such as the next date after midnight.
 */
export function toSeriesInput(values, initialValues) {
    if (!initialValues.isExisting) {
        return values;
    }
    const editedEntries = Object.entries(values).filter(
        ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field]),
    );
    return { id: initialValues.id, isExisting: true, ...Object.fromEntries(editedEntries) };
}
