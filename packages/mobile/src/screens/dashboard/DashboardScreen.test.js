import { screen, within } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildIncomeSource,
    buildRecords,
} from '../../../testing/recordFactories';
import { fillField, pickDate, pressButton, renderApp } from '../../../testing/renderApp';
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

    expect(within(screen.getByTestId('next-bills')).getAllByRole('button')).toHaveLength(3);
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
