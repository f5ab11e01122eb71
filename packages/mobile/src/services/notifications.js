import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { i18n } from '../locales/i18n';

/** The Android channel of each kind of reminder. */
const CHANNEL_IDS = {
    bills: 'bill-reminders',
    lowBalance: 'low-balance-reminders',
    balanceUpdate: 'balance-update-reminders',
};

// Without a handler, a notification that arrives while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Creates or updates the Android channels. It has no effect on iOS. */
async function ensureChannels() {
    for (const [kind, channelId] of Object.entries(CHANNEL_IDS)) {
        await Notifications.setNotificationChannelAsync(channelId, {
            name: i18n.t(`reminders.${kind}.title`),
            importance: Notifications.AndroidImportance.DEFAULT,
        });
    }
}

/** Android drops a date trigger that has passed, and delivers a trigger without a date at once. */
function scheduleReminder({ id, kind, triggerAt, isDelayed, title, body }) {
    const channelId = CHANNEL_IDS[kind];
    return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: isDelayed
            ? { channelId }
            : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId },
    });
}

function hasSameText({ content }, { title, body }) {
    return content.title === title && content.body === body;
}

/** Local notifications. The app requests no push token. */
export const notifications = {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    /** Resolves to whether permission is granted. The system prompts only while it is undecided. */
    async requestPermission() {
        // Android 13 and later show the prompt only once a channel exists.
        await ensureChannels();
        const { granted } = await Notifications.requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
        });
        return granted;
    },

    openSystemSettings: () => Linking.openSettings(),

    async listPendingIds() {
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        return requests.map(({ identifier }) => identifier);
    },

    /**
     * Makes the pending notifications equal to `reminders`, from planReminders. Android's alarms are
     * inexact, so this cancels by identifier and leaves a delayed reminder pending. One whose text
     * has changed, as after Hide amounts, is delivered at once with the new text.
     */
    async replaceScheduled(reminders) {
        await ensureChannels();
        for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
            const reminder = reminders.find(({ id }) => id === request.identifier);
            if (!reminder) {
                await Notifications.cancelScheduledNotificationAsync(request.identifier);
            } else if (reminder.isDelayed && !hasSameText(request, reminder)) {
                await Notifications.cancelScheduledNotificationAsync(request.identifier);
                await scheduleReminder(reminder);
            }
        }
        // Scheduling an identifier again replaces its request.
        for (const reminder of reminders.filter(({ isDelayed }) => !isDelayed)) {
            await scheduleReminder(reminder);
        }
    },

    /** Cancels the pending notifications and dismisses the delivered ones. */
    async removeAll() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },
};
