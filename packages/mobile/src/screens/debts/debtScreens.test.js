import { screen } from '@testing-library/react-native';

import { CARD_RECORDS, LOAN_RECORDS } from '../../../testing/debtRecords';
import { buildAccount, buildReconciliation, buildRecords } from '../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';
import { THEMES } from '../../constants/theme';

async function openAccount(records, name) {
    const app = await renderApp({ records });
    await pressButton('Personal, switch account');
    await pressButton(name);
    return app;
}

async function openEditor(records, name) {
    const app = await openAccount(records, `Options for ${name}`);
    await pressButton('Edit account');
    return app;
}

test('a new card that is paid in full needs its due day and its statement day', async () => {
    await openAccount({ accounts: [buildAccount()] }, 'Add account');
    await pressControl('radio', 'Credit card');
    await fillField('Owed today', '500');
    await fillField('Name', 'Visa');
    await pressButton('Save account');

    expect(screen.getAllByText('Choose a day.')).toHaveLength(2);
});

test('renaming a loan leaves its terms and its payment as they are', async () => {
    const { services } = await openEditor(LOAN_RECORDS, 'Car loan');
    await fillField('Name', 'Van');
    await pressButton('Save account');

    expect(await listStoredRecords(services, 'accounts')).toContainEqual(
        expect.objectContaining({
            name: 'Van',
            startBalance: -100000,
            debtTerms: [{ effectiveFrom: '2027-01-01', interestRatePct: 12, statementDay: 1 }],
        }),
    );
    expect(await listStoredRecords(services, 'amountSegments')).toHaveLength(1);
});

test('a loan without a payment says so, and takes a new one', async () => {
    await openAccount({ accounts: LOAN_RECORDS.accounts }, /Loan · USD/);
    expect(screen.getByText('No payment is scheduled.')).toBeOnTheScreen();

    await pressButton('Add a payment');
    await pressButton(/^Paid from, /);
    await pressControl('radio', /Personal/);
    await pressButton(/^Due day, /);
    await pressControl('radio', '1st');
    await fillField('Payment', '300');
    await pressButton('Save account');

    expect(await screen.findByTestId('payoff-date')).toHaveTextContent('May 2027');
});

test('the weeks of a loan are not red, and have no notice', async () => {
    await openAccount(LOAN_RECORDS, /Loan · USD/);
    await pressControl('tab', 'Weekly');

    expect(screen.getAllByText(/1,000\.00/)[0]).not.toHaveStyle({
        color: THEMES.light.colors.negative,
    });
    expect(screen.queryByTestId('belowZero')).not.toBeOnTheScreen();
});

test('the Pay cycle tab of a card leads to its paying account', async () => {
    await openAccount(CARD_RECORDS, /Credit card · USD/);
    await pressControl('tab', 'Pay cycle');
    await pressButton('Open Personal');

    expect(screen.getByRole('button', { name: 'Personal, switch account' })).toBeOnTheScreen();
});

test("a statement payment's editor shows its computed amount, and no amount field", async () => {
    await openEditor(CARD_RECORDS, 'Visa');
    await pressButton('Payment dates and account');

    expect(screen.getByText('$580.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
});

test("the paying account's Savings tab shows what is owed at its horizon", async () => {
    await renderApp({ records: LOAN_RECORDS });
    await pressControl('tab', 'Savings');

    expect(screen.getByTestId('projected-owed')).toHaveTextContent('$0.00');
    expect(screen.getByText('$1,000.00 today · Car loan')).toBeOnTheScreen();
});

test('the payment after one that left the bank early is an estimate', async () => {
    const reconciliations = [
        buildReconciliation({ date: '2027-01-13', earlyOccurrenceKeys: ['payment:2027-02-09'] }),
    ];
    await openAccount(buildRecords(CARD_RECORDS, { reconciliations }), /Credit card · USD/);

    expect(screen.getByText('An estimate')).toBeOnTheScreen();
});

describe("a card's usual difference", () => {
    const accounts = CARD_RECORDS.accounts.map((account) => ({
        ...account,
        startDate: '2026-12-16',
    }));
    const reconciliations = ['2026-12-23', '2026-12-30', '2027-01-13'].map((date) =>
        buildReconciliation({ accountId: 'card', date, reportedBalance: -74000 }),
    );
    const records = buildRecords({ ...CARD_RECORDS, accounts }, { reconciliations });

    test('is on its Dashboard after an update, and goes into its Everyday spending', async () => {
        const { services } = await openAccount(records, /Credit card · USD/);
        expect(screen.getByText(/^You have owed \$40\.00 a week more/)).toBeOnTheScreen();
        await pressButton('Add $40.00 a week as Everyday spending');

        expect(await listStoredRecords(services, 'expenses')).toContainEqual(
            expect.objectContaining({ accountId: 'card', isEverydaySpending: true }),
        );
    });

    test("is on the paying account's Savings tab", async () => {
        await renderApp({ records });
        await pressControl('tab', 'Savings');

        expect(screen.getByText('Usual difference in Visa')).toBeOnTheScreen();
    });
});
