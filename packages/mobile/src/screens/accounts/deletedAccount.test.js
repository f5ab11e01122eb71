import { screen } from '@testing-library/react-native';

import { buildAccount, buildRecords } from '../../../testing/recordFactories';
import {
    commitEdit,
    fillField,
    listStoredRecords,
    pressButton,
    renderApp,
} from '../../../testing/renderApp';
import { deleteAccount } from '../../records';

const DELETED_MESSAGE = 'This account has been deleted.';

const deletePersonalAccount = () => commitEdit(deleteAccount, { id: 'personal' });

let services;

beforeEach(async () => {
    ({ services } = await renderApp({ records: buildRecords({ accounts: [buildAccount()] }) }));
});

test('adding a bill after the last account is deleted gives a notice', async () => {
    await pressButton('Add');
    await deletePersonalAccount();

    await pressButton(/^Bill/);

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test('the setup of a deleted account closes with a notice', async () => {
    await pressButton('Personal, switch account');
    await pressButton('Add account');
    await fillField('Name', 'Studio');
    await pressButton('Save account');
    await screen.findByText('Set up your plan');
    const accounts = await listStoredRecords(services, 'accounts');

    await commitEdit(
        deleteAccount,
        accounts.find(({ name }) => name === 'Studio'),
    );

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Update balance' })).toBeOnTheScreen();
});

test('"Edit account" for a deleted account gives a notice, not a new account', async () => {
    await pressButton('Personal, switch account');
    await pressButton('Options for Personal');
    await deletePersonalAccount();

    await pressButton('Edit account');

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test('an open balance update is refused once its account is deleted', async () => {
    await pressButton('Update balance');
    await fillField('What your bank shows now', '440');
    await deletePersonalAccount();

    await pressButton('Save balance');

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test.each([
    [
        'account editor',
        ['Personal, switch account', 'Options for Personal', 'Edit account'],
        'Starting balance',
        'Save account',
    ],
    ['one-off', ['Add', /^One-off/], 'Amount', 'Save one-off'],
])('an open %s is refused once its account is deleted', async (_, buttons, field, saveButton) => {
    for (const button of buttons) {
        await pressButton(button);
    }
    await fillField(field, '40');
    await deletePersonalAccount();

    await pressButton(saveButton);

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});
