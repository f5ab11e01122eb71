import { screen } from '@testing-library/react-native';

import { buildAccount, buildExpenseTables, buildRecords } from '../../../testing/recordFactories';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/renderApp';

async function openList(...parts) {
    await renderApp({ records: buildRecords({ accounts: [buildAccount()] }, ...parts) });
    await pressButton('Income and bills');
}

test('a search narrows a long list by name', async () => {
    const bills = Array.from({ length: 11 }, (_, index) =>
        buildExpenseTables({ id: `bill-${index}`, name: `Bill ${index}`, amount: 100 }),
    );
    await openList(...bills);
    await pressControl('radio', 'Bills');

    await fillField('Search', 'bill 9');

    expect(screen.getAllByRole('button', { name: /Monthly on the 1st/ })).toHaveLength(1);
    expect(screen.getByText('Bill 9')).toBeOnTheScreen();
});

test('a single account has no Transfers segment', async () => {
    await openList();

    expect(await screen.findByText('No income yet')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Transfers' })).not.toBeOnTheScreen();
});

test('a transfer from a deleted account is listed and stays editable', async () => {
    await openList(
        buildExpenseTables({
            name: 'Draw',
            type: 'transfer',
            accountId: 'deleted',
            toAccountId: 'personal',
            amount: 20000,
        }),
    );
    await pressControl('radio', 'Transfers');
    await pressButton(/Deleted account to Personal/);
    await fillField('Name', 'Old draw');

    await pressButton('Save transfer');

    expect(await screen.findByRole('button', { name: /Old draw/ })).toBeOnTheScreen();
});
