/**
 * From a bank's file or a pasted list to proposed series. Dates are 'YYYY-MM-DD', and amounts are
 * signed integer minor units. Each function's module documents its result; docs/import.md has the
 * rules. The async functions also take `onProgress(fraction)` and an AbortSignal, `signal`.
 */

/**
 * readStatement(bytes, {locale, currency, columns?}): Promise<Statement>
 * negateStatement(statement): Statement
 */
export { negateStatement, readStatement } from './reading/readStatement';

/**
 * analyzeTransactions(transactions, {toDate}):
 *     Promise<{series, candidates, stoppedSeries, weeklySpending}>
 * findRecurringSeries(transactions, {toDate}): Promise<Item[]>, only `series`
 */
export { analyzeTransactions, findRecurringSeries } from './detection/analyzeTransactions';

/** parsePastedList(text, {locale, currency, today}): {items, skippedRows} */
export { parsePastedList } from './pasting/parsePastedList';

export { setScheduleDate } from './items';
export { checkStatementSize } from './limits';
export { getNameSimilarity, isSimilarName } from './names';
export { StatementError } from './StatementError';
