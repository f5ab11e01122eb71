import { CARD_RECORDS, LOAN_RECORDS } from '../../testing/debtRecords';
import { buildScenarioChange } from '../../testing/recordFactories';
import { compareScenario, createChangeReader, projectScenarioBaseline } from '.';

const TODAY = '2027-01-13';
const PAY_MORE = buildScenarioChange({
    seriesId: 'payment',
    action: 'modifyAmount',
    amount: 60000,
});
const LOAN_COMPARISON = {
    accountId: 'loan',
    real: { payoffDate: '2027-05-01', interestAmount: 2248 },
    scenario: { payoffDate: '2027-03-01', interestAmount: 1410 },
};

function compareChange(records, accountId, change) {
    const baseline = projectScenarioBaseline(records, { accountId, today: TODAY, horizon: '1y' });
    return compareScenario(baseline, [change]);
}

test("a larger payment compares the payoff, the interest and the payer's lowest balance", () => {
    expect(compareChange(LOAN_RECORDS, 'loan', PAY_MORE)).toMatchObject({
        debts: [LOAN_COMPARISON],
        payers: [
            {
                accountId: 'personal',
                real: { balance: 197752, date: '2027-05-01' },
                scenario: { balance: 198590, date: '2027-03-01' },
            },
        ],
    });
});

test('in the paying account, a larger payment ends sooner and saves its interest', () => {
    expect(compareChange(LOAN_RECORDS, 'personal', PAY_MORE)).toMatchObject({
        difference: 838,
        debts: [LOAN_COMPARISON],
    });
});

test('a purchase on a card that is paid in full leaves the paying account', () => {
    const purchase = buildScenarioChange({
        action: 'add',
        seriesId: null,
        type: 'bill',
        amount: 40000,
        frequency: 'once',
        anchorDate: '2027-03-01',
    });
    const { difference, payers } = compareChange(CARD_RECORDS, 'card', purchase);
    expect(difference).toBe(0);
    expect([payers[0].real.balance, payers[0].scenario.balance]).toEqual([154000, 114000]);
});

test('a new amount replaces the statement of a card that is paid in full', () => {
    const { scenario } = compareChange(CARD_RECORDS, 'personal', { ...PAY_MORE, amount: 1000 });
    expect(scenario.endingBalance).toBe(288000);
});

test('a loan that is paid off has no payment to change', () => {
    const reader = createChangeReader(LOAN_RECORDS, { accountId: 'personal', today: '2027-05-02' });
    expect(reader.findFirstPayment({ seriesId: 'payment' })).toBeNull();
});
