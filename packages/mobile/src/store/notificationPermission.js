/** Thunks that give the screens access to the notification permission. */

/** Resolves to whether permission is granted, without a prompt. */
export function checkNotificationPermission() {
    return (_dispatch, _getState, { notifications }) => notifications.hasPermission();
}

/** Resolves to whether permission is granted, after the system's prompt if it shows one. */
export function requestNotificationPermission() {
    return (_dispatch, _getState, { notifications }) => notifications.requestPermission();
}

export function openNotificationSettings() {
    return (_dispatch, _getState, { notifications }) => notifications.openSystemSettings();
}
