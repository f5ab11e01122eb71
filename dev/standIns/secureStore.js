const PREFIX = 'secureStore.';

/** A browser has no keychain, so items go to localStorage, unprotected. */
export const secureStore = {
    getItem: async (key) => localStorage.getItem(PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
    deleteItem: async (key) => localStorage.removeItem(PREFIX + key),
};
