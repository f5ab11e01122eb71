import { detectDateOrder, splitDate, toDate } from '../dates';
import { createSubtask, visitInChunks } from '../progress';
import { getMode, getShare } from '../statistics';
import { joinDescription, memoize } from '../text';
import { createAmountSplitter, detectDecimalSeparator, toMinorUnits } from './amountCells';
import { chooseColumns } from './columnChoices';
import { profileColumns } from './columnProfiles';
import { splitHeader, splitRows } from './csvRows';
import { createAmountReader, createForeignCurrencyReader } from './rowAmounts';
import { findClosingBalance, isChainReversed } from './runningBalance';
import { isPendingStatus, isSummaryDescription } from './vocabulary';

const SAMPLE_VALUE_COUNT = 3;

/** A card's export can show purchases as positive, with a few negative repayments. */
const CARD_EXPORT = { minRowCount: 8, minPositiveShare: 0.7 };

/** The number of rows that show the direction of a running balance. */
const CHAIN_ROW_COUNT = 500;

/** The functions cache their results, since every cell of a chosen column is read twice. */
function createCellReaders(options) {
    const getDateParts = memoize((cell) => splitDate(cell, options.locale));
    const isDate = memoize((cell) => {
        const parts = getDateParts(cell);
        return parts !== null && ['dmy', 'mdy', 'ymd'].some((order) => toDate(parts, order));
    });
    return { getDateParts, isDate, splitAmount: memoize(createAmountSplitter(options)) };
}

/** Detects the date order and the decimal separator from every row of the chosen columns. */
async function detectFormats(rows, indexes, { getDateParts, splitAmount }, options, task) {
    const { dateIndex, amountIndex, debitIndex, creditIndex, balanceIndex } = indexes;
    const amountIndexes = [amountIndex, debitIndex, creditIndex, balanceIndex].filter(
        Number.isInteger,
    );
    const dateParts = new Set();
    const amounts = new Set();
    await visitInChunks(rows, task, (row) => {
        dateParts.add(getDateParts(row[dateIndex] ?? ''));
        amountIndexes.forEach((index) => amounts.add(splitAmount(row[index] ?? '')));
    });
    return {
        ...detectDateOrder([...dateParts].filter(Boolean), options.locale),
        decimalSeparator: detectDecimalSeparator([...amounts].filter(Boolean), options),
    };
}

/** Returns a function from a row to `{date, description, amount, balance}` or `{skipReason}`. */
function createRowReader({ headers, bodyRows, columns, choices }, cellReaders, options) {
    const getSplitAmount = (row, index) => cellReaders.splitAmount(row[index] ?? '');
    const { currency } = options;
    const readAmount = createAmountReader({ bodyRows, columns, choices }, cellReaders, currency);
    const readForeignCurrency = createForeignCurrencyReader(columns, choices, options);
    const readDate = memoize((cell) => {
        const parts = cellReaders.getDateParts(cell);
        return parts && toDate(parts, choices.dateOrder);
    });
    const balanceFormat = { currency, decimalSeparator: choices.decimalSeparator };
    const amountIndexes = [choices.amountIndex, choices.debitIndex, choices.creditIndex];
    // A delimiter that was not quoted moves the later cells of its row.
    const columnCount = Math.max(headers.length, getMode(bodyRows.map(({ length }) => length)));

    return function readRow(row) {
        if (row.some(isPendingStatus)) {
            return { skipReason: 'pending' };
        }
        const date = readDate(row[choices.dateIndex] ?? '');
        if (!date) {
            return { skipReason: 'noDate' };
        }
        const description = joinDescription(choices.descriptionIndexes.map((index) => row[index]));
        const amount = readAmount(row);
        const isShifted =
            headers.length > 0 && row.length > columnCount && row.slice(columnCount).some(Boolean);
        if (amount === null || isShifted || isSummaryDescription(description)) {
            return { skipReason: 'noAmount' };
        }
        const foreignCurrency =
            readForeignCurrency(row) ??
            amountIndexes.map((index) => getSplitAmount(row, index)?.foreignCurrency).find(Boolean);
        if (foreignCurrency) {
            return { skipReason: 'otherCurrency', foreignCurrency };
        }
        const balance = getSplitAmount(row, choices.balanceIndex);
        return {
            date,
            description,
            amount,
            balance: toMinorUnits(balance, balanceFormat),
        };
    };
}

function hasAmbiguousSigns(rows, { amountIndex, directionIndex }) {
    const signedRows = rows.filter(({ amount }) => amount !== 0);
    const positiveShare = getShare(signedRows, ({ amount }) => amount > 0);
    const isLikeCardExport =
        signedRows.length >= CARD_EXPORT.minRowCount &&
        positiveShare >= CARD_EXPORT.minPositiveShare;
    const hasOneSign = positiveShare === 0 || positiveShare === 1;
    return amountIndex !== null && directionIndex === null && (hasOneSign || isLikeCardExport);
}

/** A balance that rises with money out is an amount owed, which is negative. */
function readClosingBalance(rows) {
    const isOwed = isChainReversed(rows.slice(0, CHAIN_ROW_COUNT));
    const negateBalance = (row) => ({ ...row, balance: row.balance && -row.balance });
    return findClosingBalance(isOwed ? rows.map(negateBalance) : rows);
}

function describeColumns(columns) {
    return columns
        .filter(({ kind, role }) => kind !== 'empty' || role === 'debit' || role === 'credit')
        .map(({ index, header, values }) => ({
            index,
            header,
            samples: [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT),
        }));
}

/** Reads delimited `text` into the fields of a Statement, with the transactions in file order. */
export async function readCsv(text, options) {
    const overrides = options.columns ?? {};
    const cellReaders = createCellReaders(options);
    const allRows = await splitRows(text, cellReaders, createSubtask(options, 0, 0.4));
    const { headers, bodyRows } = splitHeader(allRows, cellReaders);
    const columns = profileColumns({ headers, bodyRows }, cellReaders, options);
    const indexes = chooseColumns(columns, overrides);
    const formatTask = createSubtask(options, 0.4, 0.65);
    const formats = await detectFormats(bodyRows, indexes, cellReaders, options, formatTask);
    const { dateOrder = formats.dateOrder, decimalSeparator = formats.decimalSeparator } =
        overrides;
    const choices = { ...indexes, dateOrder, decimalSeparator };

    const readRow = createRowReader({ headers, bodyRows, columns, choices }, cellReaders, options);
    const rows = [];
    const skippedRowCounts = {};
    let foreignCurrency;
    await visitInChunks(bodyRows, createSubtask(options, 0.65, 1), (cells) => {
        const row = readRow(cells);
        if (row.skipReason) {
            skippedRowCounts[row.skipReason] = (skippedRowCounts[row.skipReason] ?? 0) + 1;
            foreignCurrency = foreignCurrency ?? row.foreignCurrency;
        } else {
            rows.push(row);
        }
    });
    return {
        format: 'csv',
        transactions: rows.map(({ date, description, amount }) => ({ date, description, amount })),
        closingBalance: readClosingBalance(rows),
        isSignAmbiguous: hasAmbiguousSigns(rows, choices),
        isDateOrderAmbiguous: formats.isAmbiguous && !overrides.dateOrder,
        skippedRowCounts,
        foreignCurrency,
        table: { columns: describeColumns(columns), choices },
    };
}
