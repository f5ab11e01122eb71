/**
 * The links of a series decide which balances and which goal it affects.
 *
 * @typedef {object} Links The record itself, or an entry of its `previousLinks`. Those of an income
 *     source have only `accountId`.
 * @property {string} accountId
 * @property {'bill'|'allocation'|'transfer'} [type]
 * @property {string|null} [goalId]
 * @property {string|null} [toAccountId]
 */
import { toDayNumber } from '../utils/calendar';

/** @returns {'income'|'bill'|'allocation'|'transfer'} */
export function getSeriesType(links) {
    return links.type ?? 'income';
}

/** Lists the accounts that `links` name: two for a transfer, otherwise one. */
export function listSeriesAccountIds({ type, accountId, toAccountId }) {
    return type === 'transfer' ? [accountId, toAccountId] : [accountId];
}

/** Lists the accounts that the current or any previous links of `record` name. */
export function listLinkedAccountIds(record) {
    return Array.from(new Set([record, ...record.previousLinks].flatMap(listSeriesAccountIds)));
}

/** Lists the links of `record`, each with the first and last final day to which they apply. */
export function listLinkPeriods(record) {
    const endDays = record.previousLinks.map(({ endDate }) => toDayNumber(endDate));
    return [...record.previousLinks, record].map((links, index) => ({
        links,
        firstDay: index === 0 ? -Infinity : endDays[index - 1] + 1,
        lastDay: endDays[index] ?? Infinity,
    }));
}

/** Returns the links of an occurrence from the result of listLinkPeriods and its final `day`. */
export function findLinks(linkPeriods, day) {
    return linkPeriods.find(({ lastDay }) => day <= lastDay).links;
}
