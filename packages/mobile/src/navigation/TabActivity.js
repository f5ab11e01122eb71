import { useNavigationState } from '@react-navigation/native';
import { Activity } from 'react';

/** Suspends the store subscriptions of a tab that is not selected, and keeps its state. */
function TabActivity({ route, children }) {
    const isSelected = useNavigationState((state) => state.routes[state.index].key === route.key);
    return <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}

export default TabActivity;
