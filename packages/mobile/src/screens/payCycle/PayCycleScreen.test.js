import { screen, within } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
} from '../../../testing/recordFactories';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';

const ACCOUNT = { accounts: [buildAccount({ startBalance: 50000, startDate: '2027-01-11' })] };
const PAY = { amount: 184000, frequency: 'biweekly', anchorDate: '2027-01-15' };
const PLAN = [
    buildIncomeTables(PAY),
    buildExpenseTables({ id: 'phone', name: 'Phone', amount: 5500, anchorDate: '2027-01-12' }),
    buildExpenseTables({ amount: 126700, anchorDate: '2027-01-20' }),
    buildExpenseTables({ id: 'fund', type: 'allocation', amount: 15000, anchorDate: '2027-01-15' }),
];

async function renderPayCycle(...parts) {
    await renderApp({ records: buildRecords(ACCOUNT, ...parts) });
    await pressControl('tab', 'Pay cycle');
}

test('before the first payday the tab opens on the days until then', async () => {
    await renderPayCycle(...PLAN);

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(
        /^Jan 11 – Jan 14Now · payday in 2 days/,
    );
    expect(screen.getByRole('button', { name: /^Phone, Tue, Jan 12/ })).toBeOnTheScreen();
});

test('left over is pay minus bills minus allocations', async () => {
    await renderPayCycle(...PLAN);

    const header = within(screen.getByTestId('period/2027-01-15/2027-01-28/header'));
    expect(header.getByTestId('pay')).toHaveTextContent('+$1,840.00');
    expect(header.getByTestId('bills')).toHaveTextContent('−$1,267.00');
    expect(header.getByTestId('setAside')).toHaveTextContent('−$150.00');
    expect(header.getByTestId('leftOver')).toHaveTextContent('$423.00');
});

test('a later cycle shows its rows once it is expanded', async () => {
    await renderPayCycle(...PLAN);
    expect(screen.queryByRole('button', { name: /^Pay, Fri, Jan 15/ })).toBeNull();

    await pressButton(/^Jan 15 – Jan 28/);

    expect(screen.getByRole('button', { name: /^Pay, Fri, Jan 15/ })).toBeOnTheScreen();
});

test.each([
    [207000, 'Comes out of the $500.00 you start with'],
    [234001, 'More than the $500.00 you start with'],
])('a shortfall from a bill of %d reads "%s"', async (amount, expectedText) => {
    await renderPayCycle(
        buildIncomeTables(PAY),
        buildExpenseTables({ amount, frequency: 'once', anchorDate: '2027-01-20' }),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a balance update has its own figure beside what is left over', async () => {
    const reconciliations = [buildReconciliation({ date: '2027-01-13', reportedBalance: 169000 })];
    await renderPayCycle(buildIncomeTables({ ...PAY, anchorDate: '2027-01-12' }), {
        reconciliations,
    });

    expect(screen.getByTestId('balanceUpdates')).toHaveTextContent('−$650.00');
});

describe('a current cycle of seven rows from January 12 to February 11', () => {
    const renderLongCycle = () =>
        renderPayCycle(
            buildIncomeTables({ amount: 184000, anchorDate: '2027-01-12' }),
            buildExpenseTables({
                name: 'Food',
                id: 'food',
                amount: 100,
                frequency: 'weekly',
                anchorDate: '2027-01-13',
            }),
            buildExpenseTables({ amount: 100, anchorDate: '2027-02-01' }),
        );

    test('shows the rows after the next four on request', async () => {
        await renderLongCycle();
        expect(screen.queryByRole('button', { name: /^Food, Wed, Feb 3,/ })).toBeNull();

        await pressButton('Show 2 more');

        expect(screen.getByRole('button', { name: /^Food, Wed, Feb 3,/ })).toBeOnTheScreen();
    });

    test('names the month once, where it changes', async () => {
        await renderLongCycle();

        await pressButton('Show 2 more');

        expect(screen.getByTestId('period/2027-01-12/2027-02-11/month')).toHaveTextContent(
            'February 2027',
        );
    });
});

test('without income the tab leads to the income editor', async () => {
    await renderPayCycle();
    expect(screen.getByText('Add income to see your pay cycles')).toBeOnTheScreen();

    await pressButton('Add income');

    expect(await screen.findByRole('button', { name: 'Save income' })).toBeOnTheScreen();
});

test('income that starts no cycle is explained', async () => {
    await renderPayCycle(buildIncomeTables({ ...PAY, startsPayCycle: false }));

    expect(screen.getByText('No payday starts a cycle')).toBeOnTheScreen();
});
