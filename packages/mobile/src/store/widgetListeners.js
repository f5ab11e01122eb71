export function addWidgetListeners() {}
