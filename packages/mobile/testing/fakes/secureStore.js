export const createFakeSecureStore = () => ({});
