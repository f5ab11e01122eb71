import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../testing/recordFactories';
import { listStoredRecords, pressButton, renderApp } from '../../../testing/renderApp';

const PERSONAL = buildAccount({ startBalance: 50000 });

async function openSwitcher(...otherAccounts) {
    const app = await renderApp({ records: { accounts: [PERSONAL, ...otherAccounts] } });
    await pressButton('Personal, switch account');
    return app;
}

function buildBusiness(fields) {
    return buildAccount({
        id: 'business',
        name: 'Studio',
        startBalance: 20000,
        sortOrder: 1,
        ...fields,
    });
}

test('one account has no combined entry', async () => {
    await openSwitcher();

    expect(screen.queryByText('All accounts')).not.toBeOnTheScreen();
});

test('the combined entry sums the accounts', async () => {
    await openSwitcher(buildBusiness());

    expect(screen.getByRole('button', { name: /All accounts/ })).toHaveTextContent(/\$700\.00/);
});

test('different currencies disable the combined entry', async () => {
    await openSwitcher(buildBusiness({ currency: 'EUR' }));

    expect(
        screen.getByRole('button', { name: /Accounts use different currencies/ }),
    ).toBeDisabled();
});

test('the chosen scope is remembered after a restart', async () => {
    const { services } = await openSwitcher(buildBusiness());
    await pressButton(/^Studio/);
    screen.unmount();

    await renderApp({ services });

    expect(screen.getByRole('button', { name: 'Studio, switch account' })).toBeOnTheScreen();
});

test('moving an account up stores the new order', async () => {
    const { services } = await openSwitcher(buildBusiness());
    await pressButton('Reorder');

    await pressButton('Move Studio up');
    await pressButton('Done');

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { id: 'business', sortOrder: 0 },
        { id: 'personal', sortOrder: 1 },
    ]);
});

test('Undo restores the order from before every move', async () => {
    const pot = buildAccount({ id: 'pot', name: 'Pot', sortOrder: 2 });
    const { services } = await openSwitcher(buildBusiness(), pot);
    await pressButton('Reorder');
    await pressButton('Move Pot up');
    await pressButton('Move Pot up');
    await pressButton('Done');

    await pressButton('Undo');

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { id: 'business', sortOrder: 1 },
        { id: 'personal', sortOrder: 0 },
        { id: 'pot', sortOrder: 2 },
    ]);
});

test('closing the sheet with an unsaved order asks first', async () => {
    await openSwitcher(buildBusiness());
    await pressButton('Reorder');
    await pressButton('Move Studio up');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Undo brings an archived account back', async () => {
    await openSwitcher(buildBusiness());
    await pressButton('Options for Studio');
    await pressButton('Archive account');
    await screen.findByText('Studio archived');

    await pressButton('Undo');

    expect(await screen.findByText('2 accounts')).toBeOnTheScreen();
});

test('a restored account returns to the combined entry', async () => {
    await openSwitcher(buildBusiness({ archived: true }));
    await pressButton('Options for Studio');

    await pressButton('Restore account');

    expect(await screen.findByText('2 accounts')).toBeOnTheScreen();
});

test('archiving the only active account is refused with the reason', async () => {
    await openSwitcher();
    await pressButton('Options for Personal');

    await pressButton('Archive account');

    expect(await screen.findByText(/only active account/)).toBeOnTheScreen();
});
