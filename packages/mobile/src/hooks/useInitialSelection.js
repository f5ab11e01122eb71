import { useState } from 'react';
import { useStore } from 'react-redux';

/** Runs `selector` once, so that an open form outlives a change to the records that it read. */
export function useInitialSelection(selector) {
    const store = useStore();
    const [selection] = useState(() => selector(store.getState()));
    return selection;
}
