import { toDayNumber } from '../../utils/calendar';
import { listPayeeWords } from '../names';
import { visitInChunks } from '../progress';
import { countValues } from '../statistics';
import { memoize } from '../text';

/** A word is the bank's own, such as its term for a card payment, when most payees have it. */
const BANK_WORD = { minPayeeCount: 5, minPayeeShare: 0.5 };

function findBankWords(wordLists) {
    const payees = [...new Set(wordLists.map((words) => words.join(' ')))];
    const payeeCounts = countValues(payees.flatMap((payee) => [...new Set(payee.split(' '))]));
    const minCount = Math.max(BANK_WORD.minPayeeCount, BANK_WORD.minPayeeShare * payees.length);
    return new Set([...payeeCounts.keys()].filter((word) => payeeCounts.get(word) >= minCount));
}

/** Filters `words`, unless that leaves none. */
function narrowWords(words, predicate) {
    const narrowedWords = words.filter(predicate);
    return narrowedWords.length > 0 ? narrowedWords : words;
}

/**
 * Returns `{payments, bankWords}`. There is a payment, `{day, amount, transaction, payeeKey,
 * broadKey}`, for each transaction that moves money by `toDay`, oldest first. `payeeKey` has the
 * sign and the payee's words; a word that occurs once is a reference. `broadKey` has the first word.
 */
export async function listPayments(transactions, toDay, task) {
    const getDay = memoize(toDayNumber);
    const getSharedList = memoize((text) => text.split(' ').filter(Boolean));
    const getWords = memoize((description) => getSharedList(listPayeeWords(description).join(' ')));
    const payments = [];
    const wordCounts = new Map();
    await visitInChunks(transactions, task, (transaction) => {
        const { amount } = transaction;
        const day = getDay(transaction.date);
        if (amount !== 0 && day <= toDay) {
            // With their digits masked, most descriptions repeat and are split only once.
            const words = getWords(transaction.description.replace(/\d{3,}|\d\d[-./]\d\d/g, '000'));
            words.forEach((word) => wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1));
            payments.push({ day, amount, transaction, words, payeeKey: '', broadKey: '' });
        }
    });
    const getRepeatedWords = memoize((words) =>
        narrowWords(words, (word) => wordCounts.get(word) > 1),
    );
    const bankWords = findBankWords(
        [...new Set(payments.map(({ words }) => words))].map(getRepeatedWords),
    );
    const getKeys = memoize((words) => {
        const keyWords = narrowWords(getRepeatedWords(words), (word) => !bankWords.has(word));
        return { payeeKey: keyWords.join(' '), broadKey: keyWords[0] ?? '' };
    });
    payments.forEach((payment) => {
        const sign = payment.amount > 0 ? '+' : '-';
        const { payeeKey, broadKey } = getKeys(payment.words);
        payment.payeeKey = sign + payeeKey;
        payment.broadKey = sign + broadKey;
    });
    return { payments: payments.sort((left, right) => left.day - right.day), bankWords };
}
