import { isRepeating } from '../forecast';

/**
 * Returns the default `startsPayCycle` of a new income with `frequency`. It is false for a one-time
 * income, and while a repeating income that has not ended starts the cycles of `accountId`.
 */
export function getDefaultStartsPayCycle(records, { accountId, frequency, today }) {
    const hasMainPay = records.incomeSources.some(
        (source) =>
            source.accountId === accountId &&
            source.startsPayCycle &&
            isRepeating(source) &&
            (source.endDate === null || source.endDate > today),
    );
    return frequency !== 'once' && !hasMainPay;
}
