/** Reads the signed amount, the balance and the currency of each row of a table. */
import { getShare } from '../statistics';
import { memoize } from '../text';
import { isCurrencySymbol, isOwnCurrency, toMinorUnits } from './amountCells';
import { isBlank } from './columnProfiles';
import { getDirectionSign } from './vocabulary';

/** Returns the currency that the header of an amount names, as in "Amount (EUR)", or undefined. */
function findHeaderCurrency(amountColumns) {
    return amountColumns
        .flatMap(({ header }) => header?.split(/[ ()[\]_]+/).slice(1) ?? [])
        .find((word) => word !== '' && isCurrencySymbol(word));
}

/** Returns a function from a row to its currency when that is not the account's, or to null. */
export function createForeignCurrencyReader(columns, choices, options) {
    const amountColumns = [choices.amountIndex, choices.debitIndex, choices.creditIndex]
        .map((index) => columns[index])
        .filter(Boolean);
    const headerCurrency = findHeaderCurrency(amountColumns);
    const currencyColumn = columns.find(
        ({ kind, role, fillShare }) => kind === 'currency' && role !== 'foreign' && fillShare > 0.9,
    );
    const toForeignCurrency = memoize((symbol) =>
        symbol && isCurrencySymbol(symbol) && !isOwnCurrency(symbol, options) ? symbol : null,
    );
    return (row) => toForeignCurrency(headerCurrency ?? row[currencyColumn?.index]);
}

/** A bank writes a whole column with or without a minus. The other sign is then a reversal. */
function getUsualSign(column) {
    return getShare(column?.amounts.filter(Boolean) ?? [], (amount) => amount < 0) > 0.5 ? -1 : 1;
}

function createPairReader(columns, { debitIndex, creditIndex }, readCell) {
    const debitSign = -getUsualSign(columns[debitIndex]);
    const creditSign = getUsualSign(columns[creditIndex]);
    return (row) => {
        const hasDebit = !isBlank(row[debitIndex]);
        const hasCredit = !isBlank(row[creditIndex]);
        const debit = hasDebit ? readCell(row[debitIndex]) : 0;
        const credit = hasCredit ? readCell(row[creditIndex]) : 0;
        const isValid = (hasDebit || hasCredit) && debit !== null && credit !== null;
        return isValid ? debitSign * debit + creditSign * credit || 0 : null;
    };
}

function createDirectedReader({ amountIndex, directionIndex }, readCell) {
    const getSign = memoize(getDirectionSign);
    return (row) => {
        const amount = readCell(row[amountIndex]);
        const sign = getSign(row[directionIndex] ?? '');
        return amount === null || sign === 0 ? null : sign * Math.abs(amount) || 0;
    };
}

/** Returns a function from one of `bodyRows` to its signed amount, or to null. */
export function createAmountReader({ bodyRows, columns, choices }, { splitAmount }, currency) {
    const { amountIndex, directionIndex, decimalSeparator } = choices;
    const format = { decimalSeparator, currency };
    const readCell = (cell = '') => toMinorUnits(splitAmount(cell), format);
    if (amountIndex === null) {
        return createPairReader(columns, choices, readCell);
    }
    if (directionIndex !== null) {
        return createDirectedReader(choices, readCell);
    }
    // Where only credits are marked, as in "12.00 CR", the other amounts are debits.
    const splitRowAmount = (row) => splitAmount(row[amountIndex] ?? '');
    const hasUnmarkedDebits =
        !bodyRows.some((row) => splitRowAmount(row)?.sign < 0) &&
        bodyRows.some((row) => splitRowAmount(row)?.hasCreditMark);
    return (row) => {
        const amount = readCell(row[amountIndex]);
        return hasUnmarkedDebits && amount && !splitRowAmount(row).hasCreditMark ? -amount : amount;
    };
}
