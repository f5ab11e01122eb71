import { toDayNumber } from '../../utils/calendar';
import { listPayeeWords } from '../names';
import { visitInChunks } from '../progress';
import { memoize } from '../text';

/**
 * Returns `{day, amount, transaction, payeeKey, broadKey}` for each transaction that moves money by
 * `toDay`, oldest first. `payeeKey` has the sign and those words of the description that occur
 * again, since a word that occurs once is a reference. `broadKey` has only the first of them.
 */
export async function listPayments(transactions, toDay, task) {
    const getDay = memoize(toDayNumber);
    const getWords = memoize(listPayeeWords);
    const payments = [];
    const wordCounts = new Map();
    await visitInChunks(transactions, task, (transaction) => {
        const { amount } = transaction;
        const day = getDay(transaction.date);
        if (amount !== 0 && day <= toDay) {
            // With their digits masked, most descriptions repeat and are split only once.
            const words = getWords(transaction.description.replace(/\d{3,}/g, '000'));
            words.forEach((word) => wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1));
            payments.push({ day, amount, transaction, words, payeeKey: '', broadKey: '' });
        }
    });
    const getKeys = memoize((words) => {
        const repeatedWords = words.filter((word) => wordCounts.get(word) > 1);
        const keyWords = repeatedWords.length > 0 ? repeatedWords : words;
        return { payeeKey: keyWords.join(' '), broadKey: keyWords[0] ?? '' };
    });
    payments.forEach((payment) => {
        const sign = payment.amount > 0 ? '+' : '-';
        const { payeeKey, broadKey } = getKeys(payment.words);
        payment.payeeKey = sign + payeeKey;
        payment.broadKey = sign + broadKey;
    });
    return payments.sort((left, right) => left.day - right.day);
}
