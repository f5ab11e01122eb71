export function addSyncListeners() {}
