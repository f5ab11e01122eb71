import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { i18n } from '../locales/i18n';

const CHANNEL_ID = 'bill-reminders';

// Without a handler, a notification that arrives while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Creates or updates the Android channel. It has no effect on iOS. */
function ensureChannel() {
    return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('reminders.billReminders'),
        importance: Notifications.AndroidImportance.DEFAULT,
    });
}

/** Local notifications. The app requests no push token. */
export const notifications = {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    /** Resolves to whether permission is granted. The system prompts only while it is undecided. */
    async requestPermission() {
        // Android 13 and later show the prompt only once a channel exists.
        await ensureChannel();
        const { granted } = await Notifications.requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
        });
        return granted;
    },

    openSystemSettings: () => Linking.openSettings(),

    /** Replaces the pending notifications with `reminders`, each `{id, triggerAt, title, body}`. */
    async replaceScheduled(reminders) {
        await ensureChannel();
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const { id, triggerAt, title, body } of reminders) {
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date: triggerAt,
                    channelId: CHANNEL_ID,
                },
            });
        }
    },

    /** Cancels the pending notifications and dismisses the delivered ones. */
    async removeAll() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },
};
