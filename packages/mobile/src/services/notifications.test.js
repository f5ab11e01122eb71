import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    cancelAllScheduledNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

test('creates the Android channel before it requests permission', async () => {
    expect(await notifications.requestPermission()).toBe(false);
    expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
        getCallOrder(Notifications.requestPermissionsAsync),
    );
});

test('cancels the pending notifications, then schedules date triggers on the channel', async () => {
    await notifications.replaceScheduled([
        { id: 'a', triggerAt: 5000, title: 'Due', body: 'Rent' },
    ]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'a',
        content: { title: 'Due', body: 'Rent', sound: true },
        trigger: { type: 'date', date: 5000, channelId: 'bill-reminders' },
    });
    expect(getCallOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeLessThan(
        getCallOrder(Notifications.scheduleNotificationAsync),
    );
});
