import { CARD_RECORDS, LOAN_RECORDS } from '../../testing/debtRecords';
import { buildAccount, buildRecords } from '../../testing/recordFactories';
import { buildTimeline } from '../forecast';
import {
    createDebt,
    createSeries,
    deleteAccount,
    findShownOccurrence,
    getCombinedScope,
    saveGoal,
    saveOccurrence,
    saveStatementAmount,
    summarizeSeries,
    updateDebt,
    updateSeries,
} from '.';
import { applyEdit, getBalance, getErrorCode, updateBalance } from './testing/editHelpers';
import { buildInputSchedule } from './testing/seriesFixtures';

const TODAY = '2027-01-13';
const PERSONAL = buildRecords({ accounts: [buildAccount({ currency: 'EUR' })] });

function addCard(input, payment) {
    const account = { name: 'Visa', type: 'card', colour: '#7c5cff', startBalance: -50000 };
    const newPayment = { name: 'Visa payment', accountId: 'personal', dueDay: 26, ...payment };
    const fullInput = { id: 'card', account, paymentRule: 'statement', ...input, newPayment };
    return applyEdit(PERSONAL, createDebt, fullInput, TODAY);
}

/** Lists what leaves the paying account through `toDate`, as "MM-DD amount". */
function listPaidAmounts(records, toDate) {
    return buildTimeline(records, { accountIds: ['personal'], fromDate: '2027-01-01', toDate })
        .entries.filter(({ key }) => key)
        .map(({ date, amount }) => `${date.slice(5)} ${amount}`);
}

const listTerms = ({ accounts }) => accounts[1].debtTerms.map(Object.values);

describe('createDebt', () => {
    test('takes the currency of the paying account, and stays out of All accounts', () => {
        const records = addCard();
        expect(records.accounts[1]).toMatchObject({ currency: 'EUR', includeInCombined: false });
        expect(getCombinedScope(records).isOffered).toBe(false);
    });

    test('gives a fixed payment a statement on its due day, and its rate change', () => {
        const rateChange = { date: '2027-07-01', interestRatePct: 22.9 };
        const records = addCard({ paymentRule: 'fixed', paymentAmount: 100, rateChange });
        expect(listTerms(records)).toEqual([
            ['2027-01-13', 0, 26],
            ['2027-07-01', 22.9, 26],
        ]);
    });

    test.each([
        [42000, ['01-26 42000', '02-26 8000']],
        [0, ['02-26 50000']],
    ])('pays a typed statement of %i first', (statementAmount, expected) => {
        const records = addCard({ statementDay: 2 }, { statementAmount });
        expect(listPaidAmounts(records, '2027-03-31')).toEqual(expected);
    });

    test('starts next month when the due day is today', () => {
        expect(listPaidAmounts(addCard({}, { dueDay: 13 }), '2027-03-31')).toEqual(['02-13 50000']);
    });
});

describe('updateDebt', () => {
    const fixedInput = {
        id: 'card',
        paymentRule: 'fixed',
        paymentAmount: 5000,
        interestRatePct: 24,
    };

    test('applies a new rate from today', () => {
        const input = { id: 'loan', interestRatePct: 24 };
        const records = applyEdit(LOAN_RECORDS, updateDebt, input, '2027-02-10');
        expect(getBalance(records, '2027-02-10', 'loan')).toBe(-71000);
        expect(getBalance(records, '2027-03-01', 'loan')).toBe(-42420);
    });

    test('removes an upcoming rate change', () => {
        const rateChange = { date: '2027-04-01', interestRatePct: 20 };
        const changed = applyEdit(LOAN_RECORDS, updateDebt, { id: 'loan', rateChange }, TODAY);
        const records = applyEdit(changed, updateDebt, { id: 'loan', rateChange: null }, TODAY);
        expect(listTerms(records)).toEqual([['2027-01-01', 12, 1]]);
    });

    test('keeps the past statements of a card that changes to a fixed payment', () => {
        const records = applyEdit(CARD_RECORDS, updateDebt, fixedInput, '2027-02-20');
        expect(listPaidAmounts(records, '2027-03-31')).toEqual(['02-09 58000', '03-09 5000']);
    });

    test('ends the interest of a card that is paid in full again', () => {
        const fixed = applyEdit(CARD_RECORDS, updateDebt, fixedInput, '2027-02-20');
        const input = { id: 'card', paymentRule: 'statement' };
        const records = applyEdit(fixed, updateDebt, input, '2027-03-20');
        expect(listTerms(records).pop()).toEqual(['2027-03-20', 0, 15]);
        expect(listPaidAmounts(records, '2027-04-30').slice(1)).toEqual([
            '03-09 5000',
            '04-09 11220',
        ]);
    });
});

describe('the amount of a payment', () => {
    const PAYMENT = { seriesId: 'payment', key: 'payment:2027-02-09' };

    test('is a typed statement, and the rest goes on the next one', () => {
        const input = { ...PAYMENT, amount: 55000 };
        const records = applyEdit(CARD_RECORDS, saveStatementAmount, input, '2027-01-20');
        expect(listPaidAmounts(records, '2027-03-31')).toEqual(['02-09 55000', '03-09 11000']);
        expect(findShownOccurrence(records, PAYMENT)).toMatchObject({
            amount: 55000,
            baseAmount: 58000,
        });
    });

    test('is an override that equals the usual amount, not the smaller last payment', () => {
        const input = { seriesId: 'payment', key: 'payment:2027-05-01', amount: 30000 };
        const records = applyEdit(LOAN_RECORDS, saveOccurrence, input, TODAY);
        expect(listPaidAmounts(records, '2027-06-30').pop()).toBe('05-01 30000');
    });

    test.each([
        ['early', '2027-02-07', true],
        ['on its own day', '2027-02-09', true],
        ['late', '2027-02-16', false],
    ])('is fixed when the card lists it %s', (_timing, date, isCleared) => {
        const input = { accountId: 'card', isClearedByKey: { [PAYMENT.key]: isCleared } };
        const records = updateBalance(CARD_RECORDS, date, -1000, input);
        expect(listPaidAmounts(records, '2027-02-28')).toEqual(['02-09 58000']);
    });

    test('stays in the paying account when the debt is deleted', () => {
        const records = applyEdit(LOAN_RECORDS, deleteAccount, { id: 'loan' }, '2027-07-10');
        expect(listPaidAmounts(records, '2027-12-31')).toEqual([
            '02-01 30000',
            '03-01 30000',
            '04-01 30000',
            '05-01 12248',
        ]);
    });

    test('stays in the card when the paying account is deleted', () => {
        const records = applyEdit(CARD_RECORDS, deleteAccount, { id: 'personal' }, '2027-02-20');
        expect(getBalance(records, '2027-02-20', 'card')).toBe(-8000);
    });

    test('is the computed one in the summary of its series', () => {
        expect(summarizeSeries(CARD_RECORDS, { today: TODAY }).payment.amount).toBe(58000);
    });

    test('is the last one when the loan is paid off, which ends the series', () => {
        expect(summarizeSeries(LOAN_RECORDS, { today: '2027-07-10' }).payment).toMatchObject({
            isEnded: true,
            isPaidOff: true,
            amount: 12248,
            last: { date: '2027-05-01' },
        });
    });
});

describe('a debt', () => {
    test.each(['allocation', 'transfer'])('refuses an outgoing %s', (type) => {
        const schedule = buildInputSchedule('2027-02-01');
        const input = {
            type,
            accountId: 'card',
            toAccountId: 'personal',
            name: 'A',
            amount: 1,
            schedule,
        };
        expect(getErrorCode(CARD_RECORDS, createSeries, input, TODAY)).toBe('debtHasNoOutgoing');
    });

    test('refuses a goal', () => {
        const input = { accountId: 'card', name: 'Trip', target: 100 };
        expect(getErrorCode(CARD_RECORDS, saveGoal, input, TODAY)).toBe('debtHasNoGoals');
    });

    test('is paid in full only if it is a card', () => {
        const input = { id: 'payment', links: { paymentRule: 'statement' } };
        expect(getErrorCode(LOAN_RECORDS, updateSeries, input, TODAY)).toBe('statementNeedsCard');
    });
});
