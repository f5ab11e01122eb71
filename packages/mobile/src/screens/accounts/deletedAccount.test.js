import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildAccount, buildRecords } from '../../../testing/recordFactories';
import { fillField, pressButton, renderApp } from '../../../testing/renderApp';
import { deleteAccount } from '../../records';
import { commitLocalChanges } from '../../store/commits';
import { selectScope } from '../../store/selectors';

const DELETED_MESSAGE = 'This account has been deleted.';

/** Deletes the account of the active scope without a screen, as a sync does. */
async function deleteActiveAccount() {
    const { store } = screen.UNSAFE_getByType(Provider).props;
    const { id } = selectScope(store.getState());
    await act(() => store.dispatch(commitLocalChanges(deleteAccount, { id })));
}

beforeEach(() => renderApp({ records: buildRecords({ accounts: [buildAccount()] }) }));

test('adding a bill after the last account is deleted gives a notice', async () => {
    await pressButton('Add');
    await deleteActiveAccount();

    await pressButton(/^Bill/);

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test('the setup of a deleted account closes with a notice', async () => {
    await pressButton('Personal, switch account');
    await pressButton('Add account');
    await fillField('Name', 'Studio');
    await pressButton('Save account');
    await screen.findByText('Set up your plan');

    await deleteActiveAccount();

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Update balance' })).toBeOnTheScreen();
});

test('"Edit account" for a deleted account gives a notice, not a new account', async () => {
    await pressButton('Personal, switch account');
    await pressButton('Options for Personal');
    await deleteActiveAccount();

    await pressButton('Edit account');

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test('an open balance update is refused once its account is deleted', async () => {
    await pressButton('Update balance');
    await fillField('What your bank shows now', '440');
    await deleteActiveAccount();

    await pressButton('Save balance');

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});
