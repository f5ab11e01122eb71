export function addReminderListeners() {}
