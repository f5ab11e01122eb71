/** In-memory notifications. `scheduled` lists the pending ones; `isGranted` is the user's answer. */
export function createFakeNotifications({ isGranted = true } = {}) {
    const notifications = {
        isGranted,
        scheduled: [],
        hasPermission: jest.fn(async () => notifications.isGranted),
        requestPermission: jest.fn(async () => notifications.isGranted),
        openSystemSettings: jest.fn(async () => {}),
        listPendingIds: jest.fn(async () => notifications.scheduled.map(({ id }) => id)),
        replaceScheduled: jest.fn(async (reminders) => {
            notifications.scheduled = reminders;
        }),
        removeAll: jest.fn(async () => {
            notifications.scheduled = [];
        }),
    };
    return notifications;
}
