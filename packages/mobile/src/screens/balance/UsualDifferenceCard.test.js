import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildReconciliation,
    buildRecords,
} from '../../../testing/recordFactories';
import {
    listStoredRecords,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';

const ACCOUNT = { accounts: [buildAccount({ startDate: '2026-12-16', startBalance: 100000 })] };
const SPENDING = buildExpenseTables({
    name: 'Everyday spending',
    isEverydaySpending: true,
    frequency: 'weekly',
    anchorDate: '2026-12-17',
    amount: 2000,
});
const buildUpdates = (lastDate) => ({
    reconciliations: [
        buildReconciliation({ date: '2026-12-22', reportedBalance: 95000 }),
        buildReconciliation({ date: '2026-12-30', reportedBalance: 90000 }),
        buildReconciliation({ date: lastDate, reportedBalance: 80000 }),
    ],
});

test("after today's update the Dashboard offers a new Everyday spending, once", async () => {
    const { services } = await renderApp({
        records: buildRecords(ACCOUNT, buildUpdates('2027-01-13')),
    });
    expect(
        screen.getByText(/\$50\.00 a week less than the forecast, over 3 updates since Dec 16/),
    ).toBeOnTheScreen();

    await pressButton('Add $50.00 a week as Everyday spending');

    expect(
        await screen.findByText(/Everyday spending is \$50\.00 from Jan 14\./),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /a week/ })).toBeNull();
    expect(await listStoredRecords(services, 'expenses')).toMatchObject([
        { isEverydaySpending: true, frequency: 'weekly', anchorDate: '2027-01-14' },
    ]);
});

test('an existing one changes from the next one on, and Undo restores the offer', async () => {
    await renderApp({ records: buildRecords(ACCOUNT, SPENDING, buildUpdates('2027-01-13')) });

    await pressButton('Make Everyday spending $50.00 a week');
    expect(
        await screen.findByText(/\$30\.00 a week less.*is \$50\.00 from Jan 14\./),
    ).toBeOnTheScreen();
    await pressButton('Undo');

    expect(
        await screen.findByRole('button', { name: 'Make Everyday spending $50.00 a week' }),
    ).toBeOnTheScreen();
});

test('on later days it is on Savings alone', async () => {
    await renderApp({ records: buildRecords(ACCOUNT, buildUpdates('2027-01-12')) });
    expect(screen.queryByText('Usual difference')).toBeNull();

    await pressControl('tab', 'Savings');

    expect(await screen.findByText('Usual difference')).toBeOnTheScreen();
});
