/**
 * Edits of a card or loan together with its payment.
 *
 * @typedef {object} DebtInput For updateDebt, it holds only what the user changed.
 * @property {string} id
 * @property {object} [account] Fields for saveAccount.
 * @property {'fixed'|'statement'} [paymentRule] 'statement' is "Paid in full", which has no interest.
 * @property {number} [paymentAmount] Required with the rule 'fixed'.
 * @property {number} [interestRatePct]
 * @property {number} [statementDay]
 * @property {{date: string, interestRatePct: number}|null} [rateChange] It replaces the next one.
 * @property {NewPayment} [newPayment]
 *
 * @typedef {object} NewPayment A monthly payment that starts after today.
 * @property {string} name
 * @property {string} accountId The paying account.
 * @property {number} dueDay
 * @property {number|null} [statementAmount] What its first occurrence pays.
 */
import { DEFAULT_SCHEDULE_FIELDS } from '../constants/scheduleFields';
import { findDateFrom, isRepeating } from '../forecast';
import { addDays } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { saveAccount } from './accountEdits';
import { chainChangeSets } from './changeSet';
import { fixComputedAmounts } from './debtPayments';
import { reviseTerms } from './debtTerms';
import { EditError } from './EditError';
import { saveStatementAmount } from './occurrenceEdits';
import { requireRecord } from './recordQueries';
import { createSeries, updateSeries } from './seriesEdits';
import { splitOccurrences } from './seriesPast';
import { createSeriesChangeSet, readSeriesState, readSeriesStates } from './seriesState';

/** Every series needs an amount, although a statement payment never pays it. */
const STATEMENT_SEGMENT_AMOUNT = 1;

/** Returns the repeating series that pays a debt and has dates left, preferring one in full. */
export function findDebtPayment(records, debtId, today) {
    const transfers = records.expenses.filter(
        (expense) => expense.toAccountId === debtId && isRepeating(expense),
    );
    const payments = readSeriesStates(records, sortByField(transfers, 'id'))
        .filter((state) => splitOccurrences(state, today).nextDate)
        .map(({ record }) => record);
    return payments.find(({ paymentRule }) => paymentRule === 'statement') ?? payments[0] ?? null;
}

function createMonthlySchedule(dayA, fromDate) {
    const schedule = {
        ...DEFAULT_SCHEDULE_FIELDS,
        frequency: 'monthly',
        dayA,
        anchorDate: fromDate,
        endDate: null,
    };
    return { ...schedule, anchorDate: findDateFrom(schedule, fromDate) };
}

function listCreationSteps({ id, paymentRule, paymentAmount, newPayment }, context) {
    const { name, accountId, dueDay, statementAmount = null } = newPayment;
    const seriesId = context.createId();
    const schedule = createMonthlySchedule(dueDay, addDays(context.today, 1));
    const amount = paymentRule === 'statement' ? STATEMENT_SEGMENT_AMOUNT : paymentAmount;
    const links = { type: 'transfer', accountId, toAccountId: id, paymentRule };
    const statement = {
        seriesId,
        key: `${seriesId}:${schedule.anchorDate}`,
        amount: statementAmount,
    };
    return [
        (records) =>
            createSeries(records, { id: seriesId, name, ...links, amount, schedule }, context),
        statementAmount !== null && ((records) => saveStatementAmount(records, statement, context)),
    ].filter(Boolean);
}

/** A payment that was due and is postponed would take the new rule, so it keeps its amount. */
function fixPostponedPayments(records, seriesId, today) {
    const state = readSeriesState(records, seriesId);
    const postponed = splitOccurrences(state, today).past.filter(({ date }) => date > today);
    return createSeriesChangeSet(state, fixComputedAmounts(state, postponed));
}

function listUpdateSteps(records, { id, paymentRule, paymentAmount }, context) {
    if (paymentRule === undefined && paymentAmount === undefined) {
        return [];
    }
    const payment = findDebtPayment(records, id, context.today);
    if (!payment) {
        throw new EditError('seriesNotFound');
    }
    const update = { id: payment.id, links: { paymentRule }, amount: paymentAmount };
    return [
        paymentRule && ((current) => fixPostponedPayments(current, payment.id, context.today)),
        (current) => updateSeries(current, update, context),
    ].filter(Boolean);
}

/**
 * Adds a card or loan that starts today, and its payment. It takes the currency and kind of the
 * paying account, and is left out of All accounts.
 *
 * @param {object} records
 * @param {DebtInput} input
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError}
 */
export function createDebt(records, input, context) {
    const { today } = context;
    const { accountId, dueDay } = input.newPayment;
    const { currency, kind } = requireRecord(records, 'accounts', accountId);
    const defaultTerms = { effectiveFrom: today, interestRatePct: 0, statementDay: dueDay };
    const account = {
        includeInCombined: false,
        ...input.account,
        id: input.id,
        currency,
        kind,
        startDate: today,
        debtTerms: reviseTerms([defaultTerms], input, today),
    };
    return chainChangeSets(records, [
        (current) => saveAccount(current, account, context),
        ...listCreationSteps(input, context),
    ]);
}

/** Applies a DebtInput. The terms change from today, and the payment from its next date. */
export function updateDebt(records, input, context) {
    const stored = requireRecord(records, 'accounts', input.id);
    const debtTerms = reviseTerms(stored.debtTerms, input, context.today);
    const account = { ...input.account, id: input.id, debtTerms };
    return chainChangeSets(records, [
        ...(input.newPayment
            ? listCreationSteps(input, context)
            : listUpdateSteps(records, input, context)),
        (current) => saveAccount(current, account, context),
    ]);
}
