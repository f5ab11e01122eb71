export const disconnectSync = () => async () => {};
