import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildIncomeSource,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
} from '../../../testing/recordFactories';
import {
    fillField,
    pickDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';
import { THEMES } from '../../constants/theme';

const ACCOUNT = { accounts: [buildAccount({ startBalance: 50000 })] };
const REPAIR = buildExpenseTables({
    name: 'Car repair',
    amount: 65000,
    frequency: 'once',
    anchorDate: '2027-01-14',
});
const PAY = buildIncomeTables({ amount: 90000, frequency: 'weekly', anchorDate: '2027-01-15' });

test('without income, the figures stay above the request to add some', async () => {
    await renderApp({ records: buildRecords(ACCOUNT) });

    expect(screen.getByTestId('week-closing-balance')).toHaveTextContent('$500.00');
    expect(screen.getByText('Add income to see your week')).toBeOnTheScreen();
});

test('a negative closing balance is red', async () => {
    await renderApp({ records: buildRecords(ACCOUNT, REPAIR) });

    expect(screen.getByTestId('week-closing-balance')).toHaveStyle({
        color: THEMES.light.colors.negative,
    });
});

test('a negative day is stated although the week closes above zero', async () => {
    await renderApp({ records: buildRecords(ACCOUNT, REPAIR, PAY) });

    expect(screen.getByText('Below zero from Thu, Jan 14')).toBeOnTheScreen();
});

test('the next payday shows its date and amount', async () => {
    await renderApp({ records: buildRecords(ACCOUNT, PAY) });

    expect(screen.getByTestId('next-payday')).toHaveTextContent(
        /Fri, Jan 15 · in 2 days\+\$900\.00/,
    );
});

test('a weekly bill fills the three next bills', async () => {
    await renderApp({
        records: buildRecords(ACCOUNT, buildExpenseTables({ amount: 100, frequency: 'weekly' })),
    });

    expect(screen.getAllByTestId('next-bill')).toHaveLength(3);
});

test('hiding amounts removes every figure', async () => {
    await renderApp({ records: buildRecords(ACCOUNT, REPAIR, PAY) });

    await pressButton('Hide amounts');

    expect(screen.queryAllByText(/\$/, { includeHiddenElements: true })).toEqual([]);
});

test("payday and a bill due today are listed as part of today's balance", async () => {
    const pay = buildIncomeTables({ amount: 90000, anchorDate: '2027-01-13' });
    const rent = buildExpenseTables({ amount: 65000, anchorDate: '2027-01-13' });

    await renderApp({ records: buildRecords(ACCOUNT, pay, rent) });

    expect(screen.getByTestId('today-items')).toHaveTextContent(
        /Payday today\+\$900\.00.*Due today−\$650\.00/,
    );
});

test('irregular income with no pay ahead takes a payment from the Dashboard', async () => {
    const incomeSources = [buildIncomeSource({ name: 'Invoices', frequency: 'irregular' })];
    await renderApp({ records: buildRecords(ACCOUNT, { incomeSources }) });

    await pressButton(/^Add a payment/);
    await fillField('Amount', '4200');
    await pickDate('Date', '2027-01-28');
    await pressButton('Done');
    await pressButton('Save income');

    expect(await screen.findByText('Invoices saved')).toBeOnTheScreen();
    expect(await screen.findByTestId('next-payday')).toHaveTextContent(/Jan 28.*\$4,200\.00/);
});

test("the week's totals follow its closing balance", async () => {
    await renderApp({ records: buildRecords(ACCOUNT, REPAIR, PAY) });

    expect(screen.getByText('This week +$900.00 in, $650.00 out')).toBeOnTheScreen();
});

test('the next payday is listed among the bills by date', async () => {
    const rent = buildExpenseTables({
        id: 'flat',
        amount: 100,
        frequency: 'once',
        anchorDate: '2027-02-01',
    });
    await renderApp({ records: buildRecords(ACCOUNT, rent, PAY, REPAIR) });

    expect(screen.getByTestId('next-bills')).toHaveTextContent(/Jan 14.*Jan 15.*Feb 1/);
});

test("the chart's lowest point follows its range", async () => {
    const insurance = buildExpenseTables({
        amount: 64000,
        frequency: 'yearly',
        anchorDate: '2027-06-01',
    });
    await renderApp({ records: buildRecords(ACCOUNT, insurance) });
    expect(screen.getByText('Lowest $500.00 today')).toBeOnTheScreen();

    await pressControl('radio', '1 year');

    expect(screen.getByText('Lowest −$140.00 on Jun 1')).toBeOnTheScreen();
});

test('a plan with only Everyday spending has a chart', async () => {
    const spending = buildExpenseTables({
        amount: 100,
        frequency: 'weekly',
        isEverydaySpending: true,
    });
    await renderApp({ records: buildRecords(ACCOUNT, spending) });

    expect(screen.getByLabelText(/^Balance over 90 days/)).toBeOnTheScreen();
});

describe('after a balance update', () => {
    const STUDIO = { accounts: [buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 })] };
    const COMBINED = { activeScopeId: 'combined' };
    const buildUpdate = (fields) => ({
        reconciliations: [
            buildReconciliation({ date: '2027-01-13', reportedBalance: 90000, ...fields }),
        ],
    });
    const buildInvoice = (id, fields) =>
        buildIncomeTables({
            id,
            name: `Invoice ${id}`,
            amount: 42000,
            frequency: 'once',
            anchorDate: '2027-01-08',
            ...fields,
        });

    test('the Today tile says when it was', async () => {
        await renderApp({ records: buildRecords(ACCOUNT, buildUpdate({ date: '2027-01-12' })) });

        expect(screen.getByText('Updated yesterday')).toBeOnTheScreen();
    });

    test('All accounts gives the age of the oldest one', async () => {
        await renderApp({
            records: buildRecords(ACCOUNT, STUDIO, buildUpdate()),
            settings: COMBINED,
        });

        expect(screen.getByText('Oldest update 12 days ago')).toBeOnTheScreen();
    });

    test("today's items say which bill is late and which was early", async () => {
        const phone = buildExpenseTables({
            id: 'phone',
            name: 'Phone',
            amount: 5500,
            anchorDate: '2027-01-12',
        });
        const update = buildUpdate({
            lateOccurrenceKeys: ['phone:2027-01-12'],
            earlyOccurrenceKeys: ['rent:2027-01-14'],
        });

        await renderApp({ records: buildRecords(ACCOUNT, phone, REPAIR, update) });

        expect(screen.getByTestId('today-items')).toHaveTextContent(
            /PhoneLate since Jan 12 · still counted−\$55\.00.*Car repairPaid early · due Jan 14−\$650\.00/,
        );
        expect(screen.getByTestId('next-bills')).not.toHaveTextContent(/Car repair/);
    });

    test("late income dated today is not among the items that today's balance counts", async () => {
        const invoice = buildInvoice('114', { anchorDate: '2027-01-13' });
        const update = buildUpdate({ lateOccurrenceKeys: ['114:2027-01-13'] });

        await renderApp({ records: buildRecords(ACCOUNT, invoice, update) });

        expect(screen.getByText('Waiting for Invoice 114, $420.00')).toBeOnTheScreen();
        expect(screen.queryByTestId('today-items')).toBeNull();
    });

    test('several late payments share one banner', async () => {
        const update = buildUpdate({ lateOccurrenceKeys: ['114:2027-01-08', '115:2027-01-08'] });

        await renderApp({
            records: buildRecords(ACCOUNT, buildInvoice('114'), buildInvoice('115'), update),
        });

        expect(screen.getByText('Waiting for 2 payments, $840.00')).toBeOnTheScreen();
    });

    test('in All accounts, the banner names the account and opens its update', async () => {
        const invoice = buildInvoice('114', { accountId: 'studio' });
        const update = buildUpdate({ accountId: 'studio', lateOccurrenceKeys: ['114:2027-01-08'] });
        await renderApp({
            records: buildRecords(ACCOUNT, STUDIO, invoice, update),
            settings: COMBINED,
        });
        expect(screen.getByText('Studio is waiting for Invoice 114, $420.00')).toBeOnTheScreen();

        await pressButton('Update');

        expect(screen.getByRole('checkbox', { name: /^Invoice 114/ })).not.toBeChecked();
    });
});

describe('a low balance', () => {
    const buildPersonal = (fields) => ({
        accounts: [buildAccount({ startBalance: 50000, ...fields })],
    });

    test('that began before today is below zero now', async () => {
        const bill = buildExpenseTables({ amount: 65000, anchorDate: '2027-01-11' });
        await renderApp({ records: buildRecords(ACCOUNT, bill) });

        expect(screen.getByText('Below zero now')).toBeOnTheScreen();
    });

    test('under a buffer has the warning colour and names both days', async () => {
        await renderApp({
            records: buildRecords(buildPersonal({ minimumBalance: 60000 }), REPAIR),
        });

        expect(screen.getByTestId('today-balance')).toHaveStyle({
            color: THEMES.light.colors.warning,
        });
        expect(
            screen.getByText('Below your $600 minimum now Below zero from Thu, Jan 14'),
        ).toBeOnTheScreen();
    });

    test('inside an overdraft limit is red, with no notice', async () => {
        await renderApp({
            records: buildRecords(buildPersonal({ minimumBalance: -20000 }), REPAIR),
        });

        expect(screen.getByTestId('week-closing-balance')).toHaveStyle({
            color: THEMES.light.colors.negative,
        });
        expect(screen.queryByTestId('low-balance')).toBeNull();
    });

    test('beyond an overdraft limit names the limit', async () => {
        await renderApp({
            records: buildRecords(buildPersonal({ minimumBalance: -10050 }), REPAIR),
        });

        expect(
            screen.getByText('Over your $100.50 overdraft limit from Thu, Jan 14'),
        ).toBeOnTheScreen();
    });

    test('is named for each account in All accounts', async () => {
        const accounts = [
            buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1, startBalance: -21000 }),
            buildAccount({ id: 'reserve', name: 'Reserve', sortOrder: 2, startBalance: 200000 }),
        ];
        await renderApp({
            records: buildRecords(ACCOUNT, { accounts }, REPAIR),
            settings: { activeScopeId: 'combined' },
        });

        const [first, second] = screen.getAllByTestId('low-balance');
        expect(first).toHaveTextContent(/StudioBelow zero now/);
        expect(second).toHaveTextContent(/PersonalBelow zero from Thu, Jan 14/);
    });
});

test.each([
    ['2026-12-31', 'Updated 13 days ago', 'textSecondary'],
    ['2026-12-30', 'No update in 14 days', 'warning'],
])('a balance from %s reads "%s"', async (startDate, text, color) => {
    await renderApp({ records: buildRecords({ accounts: [buildAccount({ startDate })] }) });

    expect(screen.getByText(text)).toHaveStyle({ color: THEMES.light.colors[color] });
});

test('a bill that a goal pays in part shows the rest, and the split', async () => {
    const savingsGoals = [buildSavingsGoal({ startAmount: 30000 })];
    const bill = buildExpenseTables({
        amount: 50000,
        frequency: 'once',
        anchorDate: '2027-01-20',
        goalId: 'goal',
    });
    await renderApp({ records: buildRecords(ACCOUNT, { savingsGoals }, bill) });

    expect(screen.getByTestId('next-bill')).toHaveTextContent(
        /\$300\.00 paid from Emergency fund−\$200\.00/,
    );
});

test('a next bill offers the same choice as in Weekly', async () => {
    const rent = buildExpenseTables({ amount: 100, anchorDate: '2027-01-20' });
    await renderApp({ records: buildRecords(ACCOUNT, rent) });

    await pressButton('Wed, Jan 20');

    expect(await screen.findByRole('button', { name: /^Change only this one/ })).toBeOnTheScreen();
});

test('an account with only a transfer out has a chart', async () => {
    const accounts = [buildAccount({ id: 'studio', sortOrder: 1 })];
    const transfer = buildExpenseTables({
        type: 'transfer',
        toAccountId: 'studio',
        amount: 100,
        frequency: 'yearly',
        anchorDate: '2027-09-01',
    });
    await renderApp({ records: buildRecords(ACCOUNT, { accounts }, transfer) });

    expect(screen.getByLabelText(/^Balance over 90 days/)).toBeOnTheScreen();
});
