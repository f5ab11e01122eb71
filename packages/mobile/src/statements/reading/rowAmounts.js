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

/**
 * Returns a function from a row to its signed amount, or to null.
 *
 * @param {(row: string[], index: number) => object|null} getSplitAmount
 */
export function createAmountReader(rows, choices, { getSplitAmount, currency }) {
    const { amountIndex, debitIndex, creditIndex, directionIndex, decimalSeparator } = choices;
    const format = { decimalSeparator, currency };
    const listAmounts = (index) => rows.map((row) => getSplitAmount(row, index)).filter(Boolean);
    const readCell = (row, index) => {
        const amount = getSplitAmount(row, index);
        return amount && toMinorUnits(amount, format);
    };

    if (amountIndex === null) {
        // A bank writes its debits with or without a minus. The other sign is a reversal.
        const debits = listAmounts(debitIndex).filter(({ digits }) => /[1-9]/.test(digits));
        const debitSign = getShare(debits, ({ sign }) => sign < 0) > 0.5 ? 1 : -1;
        const credits = listAmounts(creditIndex).filter(({ digits }) => /[1-9]/.test(digits));
        const creditSign = getShare(credits, ({ sign }) => sign < 0) > 0.5 ? -1 : 1;
        return (row) => {
            const [debit, credit] = [debitIndex, creditIndex].map((index) =>
                isBlank(row[index]) ? undefined : readCell(row, index),
            );
            const isValid = debit !== null && credit !== null && (debit ?? credit) !== undefined;
            return isValid ? debitSign * (debit ?? 0) + creditSign * (credit ?? 0) || 0 : null;
        };
    }
    if (directionIndex !== null) {
        const getSign = memoize(getDirectionSign);
        return (row) => {
            const amount = readCell(row, amountIndex);
            const sign = getSign(row[directionIndex] ?? '');
            return amount === null || sign === 0 ? null : sign * Math.abs(amount) || 0;
        };
    }
    // Where only credits are marked, as in "12.00 CR", the other amounts are debits.
    const amounts = listAmounts(amountIndex);
    const hasUnmarkedDebits =
        amounts.some(({ hasCreditMark }) => hasCreditMark) && amounts.every(({ sign }) => sign > 0);
    return (row) => {
        const amount = readCell(row, amountIndex);
        const isDebit =
            hasUnmarkedDebits && amount && !getSplitAmount(row, amountIndex).hasCreditMark;
        return isDebit ? -amount : amount;
    };
}
