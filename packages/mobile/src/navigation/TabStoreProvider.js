import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';

import { createStoreMirror } from '../store/createStoreMirror';

/**
 * Withholds store updates from a tab that is not selected, so that it runs no selector. React's
 * Activity would too, but it discards the tab's native views and their scroll position.
 */
function TabStoreProvider({ route, children }) {
    const store = useStore();
    const [mirror] = useState(() => createStoreMirror(store));
    const isSelected = useNavigationState((state) => state.routes[state.index].key === route.key);
    useLayoutEffect(() => (isSelected ? mirror.connect() : undefined), [isSelected, mirror]);
    return <Provider store={mirror}>{children}</Provider>;
}

export default TabStoreProvider;
