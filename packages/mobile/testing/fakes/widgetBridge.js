export const createFakeWidgetBridge = () => ({});
