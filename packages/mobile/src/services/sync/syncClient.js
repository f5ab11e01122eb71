export const createSyncClient = () => null;
