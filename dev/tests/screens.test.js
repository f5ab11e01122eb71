import { deleteCloudCopy } from '@paytide/mobile/src/store/sync/connection';
import { fillField, pressButton, pressControl, renderApp } from '@paytide/mobile/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { createFakeSync } from '../fakeSync';
import { stopPeriodicSyncs } from './testing/phones';
import { createSyncedPhones, RENT_RECORDS, uploadInvalidExpense } from './testing/syncedPhones';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const SWITCH_NAME = /^Sync between my phones/;

afterEach(() => {
    jest.useRealTimers();
    stopPeriodicSyncs();
});

async function openJoinScreen(server) {
    await renderApp({ syncClient: server.client });
    await pressButton('I already use Paytide');
    await pressButton(/^Enter a sync code/);
}

test('joining from first run with a pasted code lands on the Dashboard', async () => {
    const { server, syncCode } = await createSyncedPhones();
    getStringAsync.mockResolvedValue(` ${syncCode}\n`);
    await openJoinScreen(server);

    await pressButton('Paste code');
    await pressButton('Join');

    expect(
        await screen.findByRole('button', { name: 'Personal, switch account' }),
    ).toBeOnTheScreen();
});

test('an unknown code is explained and stays in the field', async () => {
    await openJoinScreen(createFakeSync());

    await fillField('Sync code', 'A'.repeat(24));
    await pressButton('Join');

    expect(await screen.findByText(/^No cloud copy has this code/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('A'.repeat(24))).toBeOnTheScreen();
});

test('turning sync on while offline explains why, and leaves the switch off', async () => {
    const server = createFakeSync();
    server.switches.fault = 'offline';
    await renderApp({ records: RENT_RECORDS, syncClient: server.client });

    await pressButton('Settings');
    await pressControl('switch', SWITCH_NAME);

    expect(await screen.findByText(/^Can't reach the sync server/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
});

test('the code can be copied while it stays hidden', async () => {
    const { first, syncCode } = await createSyncedPhones();
    setStringAsync.mockResolvedValue(true);
    await renderApp({ services: first.services });

    await pressButton('Settings');
    await pressButton(/^Sync code/);
    await pressButton('Copy code');

    expect(await screen.findByText('Sync code copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(syncCode);
    expect(screen.getByRole('img', { name: 'Sync code hidden' })).toBeOnTheScreen();
});

test('Retry removes the banner once the server works again', async () => {
    const { server, first } = await createSyncedPhones();
    server.switches.fault = '500';
    await renderApp({ services: first.services });
    await screen.findByText("Can't sync. Your edits are saved here.");

    server.switches.fault = null;
    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText(/^Can't sync/)).toBeNull());
});

test("a revoked key reconnects with the phone's own code", async () => {
    const { server, first } = await createSyncedPhones();
    await server.client.deleteDevice('fake-key-1');
    await renderApp({ services: first.services });
    await screen.findByText('Sync key not recognised');

    await pressButton('Reconnect');
    await pressButton(/^Try this phone's code again/);

    expect(await screen.findByText('This phone is connected')).toBeOnTheScreen();
    expect(screen.queryByText('Sync key not recognised')).toBeNull();
});

test.each([
    [3, 'Update Paytide to keep syncing'],
    [2, "1 item in the cloud copy couldn't be read and was left out."],
])('an invalid record with schemaVersion %i shows "%s"', async (schemaVersion, message) => {
    const phones = await createSyncedPhones();
    await uploadInvalidExpense(phones, schemaVersion);

    await renderApp({ services: phones.first.services });

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a phone whose date is two days ahead says so', async () => {
    const { first } = await createSyncedPhones({ firstOffsetMs: 2 * 24 * 60 * 60 * 1000 });

    await renderApp({ services: first.services });

    expect(await screen.findByText(/^This phone's date looks wrong/)).toBeOnTheScreen();
});

test('after the cloud copy was deleted, the banner and Erase both say so', async () => {
    const { first, second } = await createSyncedPhones();
    await first.dispatch(deleteCloudCopy());
    await renderApp({ services: second.services });
    await screen.findByText(/^The cloud copy was deleted, or the server no longer knows/);

    await pressButton('Settings');
    await pressButton(/^Erase all data/);

    expect(await screen.findByText(/this may be the only copy of your data/)).toBeOnTheScreen();
    expect(screen.queryByText(/keep their data/)).toBeNull();
});

test("an action's error leaves Settings after a successful sync", async () => {
    const { server, clock, first } = await createSyncedPhones();
    await renderApp({ services: first.services });
    await pressButton('Settings');
    server.switches.fault = 'offline';
    await pressButton(/^Delete cloud copy/);
    await pressButton('Delete cloud copy');
    await screen.findByText(/^Can't reach the sync server/);

    server.switches.fault = null;
    clock.advance(60_000);
    await pressButton(/^Sync now/);

    await waitFor(() => expect(screen.queryByText(/^Can't reach the sync server/)).toBeNull());
});

test('Settings copies the last errors', async () => {
    const { server, first } = await createSyncedPhones();
    server.switches.fault = '500';
    setStringAsync.mockResolvedValue(true);
    await renderApp({ services: first.services });

    await pressButton('Settings');
    await pressButton(/^Copy recent errors/);

    expect(await screen.findByText('Errors copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith(
        expect.stringContaining('sync: SyncError internal_error'),
    );
});
