export const widgetBridge = {};
