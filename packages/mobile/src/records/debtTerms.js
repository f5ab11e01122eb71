/** The `debtTerms` of a card or loan. The first entry also applies before its own date. */
import isEqual from 'fast-deep-equal';

import { sortByField } from '../utils/collections';

/** Returns the entry of `debtTerms` that is in effect on `date`. */
export function findTerms(debtTerms, date) {
    return debtTerms.filter(({ effectiveFrom }) => effectiveFrom <= date).pop() ?? debtTerms[0];
}

/** Returns the first entry of `debtTerms` that takes effect after `date`, or null. */
export function findNextTerms(debtTerms, date) {
    return debtTerms.slice(1).find(({ effectiveFrom }) => effectiveFrom > date) ?? null;
}

function setTerms(debtTerms, effectiveFrom, fields) {
    const terms = { ...findTerms(debtTerms, effectiveFrom), ...fields, effectiveFrom };
    const replacesFirst = effectiveFrom <= debtTerms[0].effectiveFrom;
    const otherTerms = debtTerms
        .slice(replacesFirst ? 1 : 0)
        .filter((entry) => entry.effectiveFrom !== effectiveFrom);
    return sortByField([...otherTerms, terms], 'effectiveFrom');
}

function removeRepeatedTerms(debtTerms) {
    return debtTerms.filter((terms, index) => {
        const previousTerms = debtTerms[index - 1];
        return !isEqual(previousTerms, { ...terms, effectiveFrom: previousTerms?.effectiveFrom });
    });
}

/** Returns `debtTerms` with the changes of a DebtInput, which apply from `today` or their date. */
export function reviseTerms(debtTerms, input, today) {
    const { paymentRule, interestRatePct, statementDay, rateChange } = input;
    const isUpcoming = (terms, index) => index > 0 && terms.effectiveFrom > today;
    let result = debtTerms;
    if (statementDay !== undefined) {
        result = setTerms(result, today, { statementDay }).map((terms, index) =>
            isUpcoming(terms, index) ? { ...terms, statementDay } : terms,
        );
    }
    if (paymentRule === 'statement') {
        const currentTerms = result.filter((terms, index) => !isUpcoming(terms, index));
        return removeRepeatedTerms(setTerms(currentTerms, today, { interestRatePct: 0 }));
    }
    if (interestRatePct !== undefined) {
        result = setTerms(result, today, { interestRatePct });
    }
    if (rateChange !== undefined) {
        const replacedTerms = findNextTerms(result, today);
        result = result.filter((terms) => terms !== replacedTerms);
    }
    if (rateChange) {
        result = setTerms(result, rateChange.date, { interestRatePct: rateChange.interestRatePct });
    }
    return removeRepeatedTerms(result);
}
