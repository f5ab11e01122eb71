/** Maps a card or loan to the values of its form, and those to the input of an edit. */
import { z } from 'zod';

import { createAmountTextSchema } from '../../../components/fields/amountTextSchema';
import { createPercentTextSchema, formatPercent } from '../../../components/fields/percentText';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { isDebtAccount } from '../../../forecast';
import { i18n } from '../../../locales/i18n';
import { findNextTerms, findTerms, getSeriesValues } from '../../../records';
import {
    amountSchema,
    balanceSchema,
    dateSchema,
    interestRateSchema,
    nameSchema,
    nonNegativeAmountSchema,
} from '../../../records/fieldSchemas';
import { selectDebtPayment } from '../../../store/debtSelectors';
import { selectActiveAccounts, selectRecords, selectScope } from '../../../store/selectors';
import { selectLocale, selectToday } from '../../../store/sessionSlice';
import { formatAmountInput } from '../../../utils/moneyFormat';

/**
 * What the editor reads once, as it opens.
 *
 * @typedef {object} DebtDraft
 * @property {'card'|'loan'} type
 * @property {object} [account] The stored card or loan.
 * @property {object|null} payment The series that pays it.
 * @property {object[]} payingAccounts Those that a new payment can come from.
 * @property {string} locale
 * @property {object} defaultValues
 */

const EMPTY_VALUES = {
    owedAmount: '',
    name: '',
    includeInCombined: false,
    payingAccountId: null,
    dueDay: null,
    statementDay: null,
    statementAmount: '',
    paymentAmount: '',
    interestRatePct: '',
    hasRateChange: false,
    rateChangeDate: null,
    newRatePct: '',
};

function readStoredValues(state, account, payment) {
    const { name, colour, includeInCombined, currency, debtTerms } = account;
    const locale = selectLocale(state);
    const today = selectToday(state);
    const terms = findTerms(debtTerms, today);
    const nextTerms = findNextTerms(debtTerms, today);
    const formatAmount = (amount) => formatAmountInput(amount, { locale, currency });
    return {
        name,
        colour,
        includeInCombined,
        owedAmount: formatAmount(0 - account.startBalance),
        paymentRule: payment?.paymentRule ?? 'fixed',
        statementDay: terms.statementDay,
        interestRatePct: formatPercent(terms.interestRatePct, locale),
        ...(payment?.paymentRule === 'fixed' && {
            paymentAmount: formatAmount(
                getSeriesValues(selectRecords(state), payment.id, { today }).amount,
            ),
        }),
        ...(nextTerms && {
            hasRateChange: true,
            rateChangeDate: nextTerms.effectiveFrom,
            newRatePct: formatPercent(nextTerms.interestRatePct, locale),
        }),
    };
}

/** @returns {DebtDraft} That of `account`, or without one of a new debt of `type` and `colour`. */
export function selectDebtDraft(state, { account, type, colour }) {
    const payingAccounts = selectActiveAccounts(state).filter(
        (each) => !isDebtAccount(each) && (!account || each.currency === account.currency),
    );
    const payment = (account && selectDebtPayment(state, account.id)?.series) ?? null;
    const { accountIds } = selectScope(state);
    const values = account
        ? readStoredValues(state, account, payment)
        : {
              colour,
              paymentRule: type === 'card' ? 'statement' : 'fixed',
              payingAccountId: (
                  payingAccounts.find(({ id }) => accountIds.includes(id)) ?? payingAccounts[0]
              ).id,
          };
    const defaultValues = { ...EMPTY_VALUES, ...values };
    return { type, account, payment, payingAccounts, locale: selectLocale(state), defaultValues };
}

/** Returns the `currency` of the form's `values`, and which of its parts they show. */
export function readFormLayout({ payingAccountId, paymentRule }, draft) {
    const payingAccount = draft.payingAccounts.find(({ id }) => id === payingAccountId);
    return {
        currency: (draft.account ?? payingAccount).currency,
        hasNewPayment: payingAccountId !== null,
        hasPayment: payingAccountId !== null || draft.payment !== null,
        isPaidInFull: paymentRule === 'statement',
    };
}

/** Returns the schema for the current `values`. Its output lacks the fields that the form hides. */
export function createDebtSchema(values, draft) {
    const { currency, hasNewPayment, hasPayment, isPaidInFull } = readFormLayout(values, draft);
    const createAmountSchema = (schema, emptyAmount) =>
        createAmountTextSchema(schema, { locale: draft.locale, currency, emptyAmount });
    const daySchema = z.int('dayNotChosen');
    const rateSchema = createPercentTextSchema(interestRateSchema);
    return z.object({
        owedAmount: createAmountSchema(draft.account ? balanceSchema : nonNegativeAmountSchema),
        name: nameSchema,
        colour: z.string(),
        includeInCombined: z.boolean(),
        paymentRule: z.string(),
        statementDay: isPaidInFull ? daySchema : daySchema.nullable(),
        ...(hasNewPayment && { payingAccountId: z.string(), dueDay: daySchema }),
        ...(hasNewPayment &&
            isPaidInFull && {
                statementAmount: createAmountSchema(nonNegativeAmountSchema.nullable(), null),
            }),
        ...(hasPayment && !isPaidInFull && { paymentAmount: createAmountSchema(amountSchema) }),
        ...(!isPaidInFull && { interestRatePct: rateSchema }),
        ...(!isPaidInFull &&
            values.hasRateChange && { rateChangeDate: dateSchema, newRatePct: rateSchema }),
    });
}

/** A name that is too long to take the suffix is used as it is. */
function createPaymentName(name) {
    const paymentName = i18n.t('debts.paymentName', { name });
    return paymentName.length > MAX_NAME_LENGTH ? name : paymentName;
}

/**
 * Converts the schema's `output` to a DebtInput without its `id`. For a stored debt it holds only
 * the fields whose form `values` the user changed.
 */
export function toDebtInput(output, values, { type, account, defaultValues }) {
    const { payingAccountId, dueDay, statementAmount, rateChangeDate, newRatePct } = output;
    const isChanged = (...fields) =>
        !account || fields.some((field) => values[field] !== defaultValues[field]);
    const pickChanged = (field, ...otherFields) =>
        isChanged(field, ...otherFields) ? (output[field] ?? undefined) : undefined;
    const rateChange = rateChangeDate
        ? { date: rateChangeDate, interestRatePct: newRatePct }
        : null;
    return {
        account: {
            type,
            name: pickChanged('name'),
            colour: pickChanged('colour'),
            includeInCombined: pickChanged('includeInCombined'),
            startBalance: isChanged('owedAmount') ? 0 - output.owedAmount : undefined,
        },
        paymentRule: pickChanged('paymentRule', 'payingAccountId'),
        paymentAmount: pickChanged('paymentAmount'),
        interestRatePct: pickChanged('interestRatePct'),
        statementDay: pickChanged('statementDay'),
        rateChange: isChanged('hasRateChange', 'rateChangeDate', 'newRatePct')
            ? rateChange
            : undefined,
        newPayment: payingAccountId && {
            name: createPaymentName(output.name),
            accountId: payingAccountId,
            dueDay,
            statementAmount,
        },
    };
}
