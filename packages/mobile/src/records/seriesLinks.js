/** Changes the account, type, goal or destination of a series, which stays one record. */
import isEqual from 'fast-deep-equal';

import { getSeriesType, isDebtAccount } from '../forecast';
import { getLatestDate } from '../utils/calendar';
import { EditError } from './EditError';
import { findRecord, pickChangedFields, requireOpenGoal, requireRecord } from './recordQueries';
import { LINK_FIELDS, pickLinks } from './schemas';
import { isEarly, splitOccurrences } from './seriesPast';
import { setRecordFields } from './seriesState';

/** Returns the link fields of a record, with null in those that `type` does not use. */
export function createLinks({ type, accountId, goalId, toAccountId, paymentRule = 'fixed' }) {
    if (type === 'income') {
        return { accountId };
    }
    return type === 'transfer'
        ? { accountId, type, goalId: null, toAccountId: toAccountId ?? null, paymentRule }
        : { accountId, type, goalId: goalId ?? null, toAccountId: null, paymentRule: 'fixed' };
}

function checkCurrency(account, otherAccount, code) {
    if (account.currency !== otherAccount.currency) {
        const params = { fromCurrency: account.currency, toCurrency: otherAccount.currency };
        throw new EditError(code, params);
    }
}

/** @throws {EditError} When `links` name accounts or a goal that cannot be linked. */
export function checkLinks(records, { accountId, type, goalId, toAccountId, paymentRule }) {
    const account = requireRecord(records, 'accounts', accountId);
    if (isDebtAccount(account) && (type === 'allocation' || type === 'transfer')) {
        throw new EditError('debtHasNoOutgoing');
    }
    if (goalId && requireOpenGoal(records, goalId).accountId !== accountId) {
        throw new EditError('goalInOtherAccount');
    }
    if (type !== 'transfer') {
        return;
    }
    if (toAccountId === null || toAccountId === accountId) {
        throw new EditError('destinationRequired');
    }
    const destination = requireRecord(records, 'accounts', toAccountId);
    checkCurrency(account, destination, 'transferCurrencyMismatch');
    if (paymentRule === 'statement' && destination.type !== 'card') {
        throw new EditError('statementNeedsCard');
    }
}

/**
 * Returns the links of `record` with `changes`, or null when none differs. A stored goal that is
 * gone, or that the series leaves behind in another account, is dropped.
 *
 * @throws {EditError}
 */
export function mergeLinks(records, record, changes = {}) {
    const type = getSeriesType(record);
    const fields = { ...record, type, ...pickChangedFields(changes, LINK_FIELDS) };
    if ((fields.type === 'income') !== (type === 'income')) {
        throw new EditError('seriesKindChanged');
    }
    if (isEqual(createLinks(fields), createLinks({ ...record, type }))) {
        return null;
    }
    const storedGoal = findRecord(records, 'savingsGoals', record.goalId);
    const keepsGoal = storedGoal?.accountId === fields.accountId && storedGoal.closedDate === null;
    const isGoalDropped = changes.goalId === undefined && !keepsGoal;
    const links = createLinks(isGoalDropped ? { ...fields, goalId: null } : fields);
    checkLinks(records, links);
    const storedAccount = findRecord(records, 'accounts', record.accountId);
    if (storedAccount) {
        const account = requireRecord(records, 'accounts', links.accountId);
        checkCurrency(storedAccount, account, 'accountCurrencyMismatch');
    }
    return links;
}

/** An entry is redundant when the links that follow it are the same. */
function setLinks(state, links, previousLinks) {
    const distinctLinks = previousLinks.filter(
        (entry, index) => !isEqual(pickLinks(entry), pickLinks(previousLinks[index + 1] ?? links)),
    );
    return setRecordFields(state, { ...links, previousLinks: distinctLinks });
}

/** Ends the current links on `lastPastDate`, or at the last early occurrence if that is later. */
export function changeFutureLinks(state, links, lastPastDate) {
    const { record } = state;
    const { past } = splitOccurrences(state, lastPastDate);
    const earlyDates = past.filter((each) => isEarly(state, each)).map(({ date }) => date);
    const endDate = getLatestDate([lastPastDate, ...earlyDates]);
    const isUsed = past.some((each) => each.links === record && each.date <= endDate);
    const endedLinks = isUsed ? [{ ...pickLinks(record), endDate }] : [];
    return setLinks(state, links, [...record.previousLinks, ...endedLinks]);
}

/** Corrects the past too, but leaves an earlier account or type that this edit does not concern. */
export function changeAllLinks(state, links) {
    const { record } = state;
    const isCorrected = (entry) =>
        ['accountId', 'type'].every(
            (field) => links[field] !== record[field] || entry[field] === record[field],
        );
    const previousLinks = record.previousLinks.map((entry) =>
        isCorrected(entry) ? { ...links, endDate: entry.endDate } : entry,
    );
    return setLinks(state, links, previousLinks);
}
