import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    cancelScheduledNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'a', kind: 'bills', triggerAt: 5000, title: 'Due', body: 'Rent' };
const REQUEST = { identifier: 'a', content: { title: 'Due', body: 'Rent' } };

const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

beforeEach(() => {
    jest.clearAllMocks();
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
});

test('creates the Android channel before it requests permission', async () => {
    expect(await notifications.requestPermission()).toBe(false);
    expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
        getCallOrder(Notifications.requestPermissionsAsync),
    );
});

test("schedules a date trigger on the channel of the reminder's kind", async () => {
    await notifications.replaceScheduled([{ ...REMINDER, isDelayed: false }]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'a',
        content: { title: 'Due', body: 'Rent', sound: true },
        trigger: { type: 'date', date: 5000, channelId: 'bill-reminders' },
    });
});

test('cancels a request that has left the plan, by its identifier', async () => {
    await notifications.replaceScheduled([]);

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['a']]);
});

test('leaves a delayed reminder pending', async () => {
    await notifications.replaceScheduled([{ ...REMINDER, isDelayed: true }]);

    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('delivers a delayed reminder at once when its text has changed', async () => {
    await notifications.replaceScheduled([{ ...REMINDER, isDelayed: true, body: 'Gym' }]);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'a',
        content: { title: 'Due', body: 'Gym', sound: true },
        trigger: { channelId: 'bill-reminders' },
    });
});
