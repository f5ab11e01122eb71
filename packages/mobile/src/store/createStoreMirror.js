/**
 * Returns a store for react-redux's Provider that follows `store` only while it is connected, and
 * otherwise keeps its last state. `connect` catches up, and returns the function that disconnects.
 */
export function createStoreMirror(store) {
    const listeners = new Set();
    let state = store.getState();

    function updateState() {
        state = store.getState();
        listeners.forEach((listener) => listener());
    }

    return {
        dispatch: store.dispatch,
        getState: () => state,

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        connect() {
            updateState();
            return store.subscribe(updateState);
        },
    };
}
