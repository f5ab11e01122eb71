export const createDevSyncClient = () => null;
