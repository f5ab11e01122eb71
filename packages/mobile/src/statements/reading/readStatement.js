import { sortByField } from '../../utils/collections';
import { checkRowCount, checkStatementSize } from '../limits';
import { checkCancellation } from '../progress';
import { StatementError } from '../StatementError';

/**
 * @typedef {object} Statement
 * @property {'csv'|'ofx'} format
 * @property {{date: string, description: string, amount: number}[]} transactions Oldest first.
 * @property {string} fromDate
 * @property {string} toDate
 * @property {{date: string, amount: number}|null} closingBalance
 * @property {boolean} isSignAmbiguous True when positive amounts could be money out.
 * @property {boolean} isDateOrderAmbiguous True when another order also reads every date.
 * @property {object} skippedRowCounts The number of rows left out, by reason.
 * @property {{columns: object[], choices: import('./columnChoices').Choices}|null} table
 */

const NO_SKIPPED_ROWS = { pending: 0, noDate: 0, noAmount: 0, otherCurrency: 0, otherAccount: 0 };

/** Each module is required on first use, so that its library stays out of the app's start-up. */
function parseBytes(bytes, options) {
    const text = require('./decodeText').decodeText(bytes);
    return /<OFX[\s>]/.test(text) && /^\s*(OFXHEADER|<)/.test(text)
        ? require('./readOfx').readOfx(text, options)
        : require('./readCsv').readCsv(text, options);
}

/**
 * Reads a CSV, TSV, OFX or QFX file, or rejects with a StatementError.
 *
 * @param {Uint8Array} bytes
 * @param {{locale: string, currency: string, columns?: object}} options `columns` holds any of
 *     the `choices` of `table`; the rest are detected.
 * @returns {Promise<Statement>}
 */
export async function readStatement(bytes, options) {
    checkStatementSize(bytes.length);
    checkCancellation(options);
    const statement = await parseBytes(bytes, options);
    const { table, foreignCurrency, ...fields } = statement;
    const skippedRowCounts = { ...NO_SKIPPED_ROWS, ...statement.skippedRowCounts };
    if (statement.transactions.length === 0) {
        if (foreignCurrency) {
            const params = { fileCurrency: foreignCurrency, currency: options.currency };
            throw new StatementError('otherCurrency', params);
        }
        if (skippedRowCounts.noAmount > 0) {
            throw new StatementError('noAmounts', { table });
        }
        throw skippedRowCounts.noDate > 0
            ? new StatementError('noDates', { table })
            : new StatementError('empty');
    }
    checkRowCount(statement.transactions.length);
    const transactions = sortByField(statement.transactions, 'date');
    options.onProgress?.(1);
    return {
        ...fields,
        transactions,
        fromDate: transactions[0].date,
        toDate: transactions[transactions.length - 1].date,
        skippedRowCounts,
        table,
    };
}

/** Reverses the sign of each amount, for a file in which money out is positive. */
export function negateStatement(statement) {
    const negateAmount = (row) => ({ ...row, amount: 0 - row.amount });
    return {
        ...statement,
        transactions: statement.transactions.map(negateAmount),
        closingBalance: statement.closingBalance && negateAmount(statement.closingBalance),
    };
}
