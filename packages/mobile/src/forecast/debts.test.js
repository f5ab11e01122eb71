import { projectBalanceChanges } from '../../testing/balanceChanges';
import {
    buildAccount,
    buildExpenseTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
} from '../../testing/recordFactories';
import { buildTimeline, summarizeDebt } from '.';

const PERSONAL = { accounts: [buildAccount({ startBalance: 300000 })] };

const buildTerms = (interestRatePct, statementDay, effectiveFrom = '2027-01-01') => ({
    effectiveFrom,
    interestRatePct,
    statementDay,
});
const buildDebt = (type, startBalance, ...debtTerms) => ({
    accounts: [buildAccount({ id: type, type, startBalance, debtTerms })],
});
const buildPayment = (toAccountId, fields) =>
    buildExpenseTables({ id: 'payment', type: 'transfer', toAccountId, ...fields });
const buildPurchase = (id, anchorDate, amount) =>
    buildExpenseTables({ id, accountId: 'card', frequency: 'once', anchorDate, amount });

const CARD = buildRecords(
    PERSONAL,
    buildDebt('card', 0, buildTerms(0, 12)),
    buildPayment('card', { paymentRule: 'statement', anchorDate: '2027-02-09', amount: 1 }),
    buildPurchase('food', '2027-01-02', 2000),
    buildPurchase('drink', '2027-01-15', 1200),
);
const LOAN = buildRecords(
    PERSONAL,
    buildDebt('loan', -100000, buildTerms(12, 1)),
    buildPayment('loan', { anchorDate: '2027-02-01', amount: 30000 }),
);

const projectChanges = (records, accountId) =>
    projectBalanceChanges(records, '2027-01-01', '2027-07-31', [accountId]);
const listEntries = (records, accountId, toDate) =>
    buildTimeline(records, { accountIds: [accountId], fromDate: '2027-02-01', toDate }).entries;

test('a statement payment leaves out purchases after the statement day', () => {
    expect(projectChanges(CARD, 'personal')).toEqual({
        '2027-01-01': 300000,
        '2027-02-09': 298000,
        '2027-03-09': 296800,
    });
});

test('a card that is paid in full returns to zero', () => {
    expect(projectChanges(CARD, 'card')).toEqual({
        '2027-01-01': 0,
        '2027-01-02': -2000,
        '2027-01-15': -3200,
        '2027-02-09': -1200,
        '2027-03-09': 0,
    });
});

test('a loan accrues interest and stops at zero', () => {
    expect(projectChanges(LOAN, 'loan')).toEqual({
        '2027-01-01': -100000,
        '2027-02-01': -71000,
        '2027-03-01': -41710,
        '2027-04-01': -12127,
        '2027-05-01': 0,
    });
});

test('the last loan payment is the remainder', () => {
    expect(projectChanges(LOAN, 'personal')).toEqual({
        '2027-01-01': 300000,
        '2027-02-01': 270000,
        '2027-03-01': 240000,
        '2027-04-01': 210000,
        '2027-05-01': 197752,
    });
});

test('interest starts when a promotional rate ends', () => {
    const card = buildDebt('card', -120000, buildTerms(0, 15), buildTerms(24, 15, '2027-03-01'));
    expect(projectBalanceChanges(buildRecords(card), '2027-01-01', '2027-04-30', ['card'])).toEqual(
        {
            '2027-01-01': -120000,
            '2027-03-15': -122400,
            '2027-04-15': -124848,
        },
    );
});

test('a 60-month loan follows the amortization formula to within a minor unit a month', () => {
    const [principal, monthlyRate, payment] = [2500000, 0.065 / 12, 48916];
    const records = buildRecords(
        PERSONAL,
        buildDebt('loan', -principal, buildTerms(6.5, 1)),
        buildPayment('loan', { anchorDate: '2027-02-01', amount: payment }),
    );
    const balances = Object.values(
        projectBalanceChanges(records, '2027-01-01', '2031-12-31', ['loan']),
    );
    const isWithinTolerance = balances.map((balance, month) => {
        const growth = (1 + monthlyRate) ** month;
        const owedAmount = principal * growth - (payment * (growth - 1)) / monthlyRate;
        return Math.abs(balance + owedAmount) <= month;
    });
    expect(isWithinTolerance).toEqual(new Array(60).fill(true));
});

test('an overridden payment is paid as it is, even past zero', () => {
    const override = buildOverride({
        seriesId: 'payment',
        originalDate: '2027-02-09',
        newAmount: 5000,
    });
    expect(
        projectChanges(buildRecords(CARD, { overrides: [override] }), 'card')['2027-02-09'],
    ).toBe(1800);
});

test('a payment that the card holds as early is not taken from the next statement again', () => {
    const override = buildOverride({
        seriesId: 'payment',
        originalDate: '2027-02-09',
        newAmount: 2000,
    });
    const update = buildReconciliation({
        accountId: 'card',
        date: '2027-02-05',
        reportedBalance: -1200,
        earlyOccurrenceKeys: ['payment:2027-02-09'],
    });
    const records = buildRecords(CARD, { overrides: [override], reconciliations: [update] });
    expect(projectChanges(records, 'personal')).toEqual(projectChanges(CARD, 'personal'));
});

test("a payment before the debt's start is an ordinary transfer", () => {
    const loan = buildAccount({
        id: 'loan',
        type: 'loan',
        startDate: '2027-02-15',
        debtTerms: [buildTerms(0, 1)],
    });
    const payment = buildPayment('loan', { anchorDate: '2027-02-01', amount: 30000 });
    expect(
        projectChanges(buildRecords(PERSONAL, { accounts: [loan] }, payment), 'personal'),
    ).toEqual({
        '2027-01-01': 300000,
        '2027-02-01': 270000,
    });
});

test('the paying account lists each payment as a bill with its statement date, and none of zero', () => {
    expect(listEntries(CARD, 'personal', '2027-07-31')).toMatchObject([
        { kind: 'bill', isDebtPayment: true, amount: 2000, statementDate: '2027-01-12' },
        { kind: 'bill', isDebtPayment: true, amount: 1200, statementDate: '2027-02-12' },
    ]);
});

test('a debt lists its interest before its payment', () => {
    expect(listEntries(LOAN, 'loan', '2027-02-28')).toMatchObject([
        { kind: 'interest', delta: -1000, balance: -101000 },
        { kind: 'payment', delta: 30000, balance: -71000 },
    ]);
});

describe('the summary of a debt', () => {
    test('has the payoff date, the payments and the interest to come', () => {
        expect(summarizeDebt(LOAN, { accountId: 'loan', today: '2027-02-10' })).toMatchObject({
            owedAmount: 71000,
            payoffDate: '2027-05-01',
            paymentCount: 3,
            interestAmount: 1248,
            nextPayment: { date: '2027-03-01', amount: 30000 },
        });
    });

    test('has no payoff date when the payment only covers the interest', () => {
        const records = buildRecords(
            PERSONAL,
            buildDebt('loan', -100000, buildTerms(12, 1)),
            buildPayment('loan', { anchorDate: '2027-02-01', amount: 1000 }),
        );
        expect(
            summarizeDebt(records, { accountId: 'loan', today: '2027-02-10' }).payoffDate,
        ).toBeNull();
    });
});
