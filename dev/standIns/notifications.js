import { queryParameters } from '../queryParameters';
import { clock } from './clock';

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

    async listPendingIds() {
        const reminders = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? [];
        return reminders.filter(({ triggerAt }) => triggerAt > clock.now()).map(({ id }) => id);
    },

    async replaceScheduled(reminders) {
        localStorage.setItem(STORAGE_KEY, JSON.stringify(reminders));
    },

    async removeAll() {
        localStorage.removeItem(STORAGE_KEY);
    },
};
