export function registerWidgetTasks() {}
