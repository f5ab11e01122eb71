import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createFakeNotifications } from '../../../testing/fakes/notifications';
import { readFixture } from '../../../testing/fixtures/readFixture';
import { buildAccount, buildRecords } from '../../../testing/recordFactories';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';
import { readSettings } from '../../services/settings';
import { writeConnection } from '../../services/sync/connectionStorage';
import { appBackgrounded, appForegrounded } from '../../store/sessionSlice';

const RECORDS = { accounts: [buildAccount()] };
const BLOCKED_MESSAGE = "Reminders need notifications, which are off in your phone's settings.";

async function openSettings(options) {
    const { services } = await renderApp({ records: RECORDS, ...options });
    await pressButton('Settings');
    return services;
}

test('switching reminders on requests permission and offers the timing', async () => {
    const { notifications, settingsStorage } = await openSettings();
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    await pressControl('switch', /^Bill reminders/);
    await pressButton(/^Remind me/);
    await pressControl('radio', '3 days before');

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(await readSettings(settingsStorage)).toMatchObject({
        remindersEnabled: true,
        reminderLeadDays: 3,
    });
});

test('a refused permission is explained, with a way to the system settings', async () => {
    const notifications = createFakeNotifications({ isGranted: false });
    await openSettings({ notifications });

    await pressControl('switch', /^Bill reminders/);
    await pressButton('Open phone settings');

    expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Bill reminders/ })).not.toBeChecked();
    expect(notifications.openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each([
    ['Bill reminders', 'remindersEnabled'],
    ['Low balance', 'lowBalanceRemindersEnabled'],
    ['Balance updates', 'balanceUpdateRemindersEnabled'],
])('a refused %s switch turns on once the permission is granted', async (title, setting) => {
    const notifications = createFakeNotifications({ isGranted: false });
    const { settingsStorage } = await openSettings({ notifications });
    const { dispatch } = screen.UNSAFE_getByType(Provider).props.store;
    const name = new RegExp(`^${title}`);
    await pressControl('switch', name);

    await act(async () => dispatch(appBackgrounded()));
    notifications.isGranted = true;
    await act(async () => dispatch(appForegrounded()));

    expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
    expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
    expect(await readSettings(settingsStorage)).toMatchObject({ [setting]: true });
});

test('a revoked permission is explained', async () => {
    const notifications = createFakeNotifications({ isGranted: false });

    await openSettings({ notifications, settings: { remindersEnabled: true } });

    expect(await screen.findByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
});

test('a failed export is reported', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('disk is full'));

    await pressButton(/^Export all data/);

    expect(await screen.findByText(/^Couldn't export/)).toBeOnTheScreen();
});

test('a backup without accounts says so before it is restored', async () => {
    const { files } = await openSettings();
    files.selectFile({ text: JSON.stringify({ schemaVersion: 2, records: buildRecords() }) });

    await pressButton('Restore from a backup');
    await pressButton('Choose a file');

    expect(await screen.findByText('No accounts')).toBeOnTheScreen();
});

describe('on a connected phone, the erase confirmation', () => {
    async function openEraseConfirmation({ isPending }) {
        const services = await createTestServices({ records: RECORDS, syncClient: {} });
        await services.database.runTransaction((queries) =>
            writeConnection(queries, services.secureStore, { connectionId: 'id' }),
        );
        await services.connection.runAsync('UPDATE records SET is_pending = ?', [
            Number(isPending),
        ]);
        await openSettings({ services });
        await pressButton('Erase all data');
    }

    test('says that the phone forgets its sync code', async () => {
        await openEraseConfirmation({ isPending: false });

        expect(await screen.findByText(/forgets its sync code/)).toBeOnTheScreen();
        expect(screen.queryByText(/haven't reached the cloud copy/)).not.toBeOnTheScreen();
    });

    test('says that changes are not synced yet', async () => {
        await openEraseConfirmation({ isPending: true });

        expect(await screen.findByText(/haven't reached the cloud copy/)).toBeOnTheScreen();
    });
});

test("a confirmed restore opens the Dashboard with the backup's settings", async () => {
    const { files, settingsStorage } = await openSettings();
    files.selectFile({ text: readFixture('backup-v1.json').toString() });

    await pressButton('Restore from a backup');
    await pressButton('Choose a file');
    await pressButton('Restore this backup');
    await pressButton('Replace with backup');

    expect(await screen.findByRole('button', { name: 'Business, switch account' })).toBeVisible();
    expect(await readSettings(settingsStorage)).toMatchObject({
        weekStart: 0,
        reminderLeadDays: 3,
    });
});
