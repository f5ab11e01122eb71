import { queryParameters } from '../queryParameters';

const STORAGE_KEY = 'paytide.dev.reminders';

let isGranted = queryParameters.get('notifications') !== 'denied';

/**
 * Stores the pending reminders in localStorage under STORAGE_KEY, and displays none.
 * `?notifications=denied` refuses permission until the system settings are opened.
 */
export const notifications = {
    hasPermission: async () => isGranted,
    requestPermission: async () => isGranted,

    async openSystemSettings() {
        isGranted = true;
    },

    async replaceScheduled(reminders) {
        localStorage.setItem(STORAGE_KEY, JSON.stringify(reminders));
    },

    async removeAll() {
        localStorage.removeItem(STORAGE_KEY);
    },
};
