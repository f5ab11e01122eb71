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

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { id: 'business', sortOrder: 0 },
        { id: 'personal', sortOrder: 1 },
    ]);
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
