import { useSelector } from 'react-redux';

import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import { selectAccounts } from '../store/selectors';
import TabNavigator from './TabNavigator';
import { useWidgetLinks } from './useWidgetLinks';

/** The bottom of the stack: the first-run screen until an account exists, then the tabs. */
function HomeRoute() {
    const hasAccounts = useSelector((state) => selectAccounts(state).length > 0);
    useWidgetLinks();
    return hasAccounts ? <TabNavigator /> : <WelcomeScreen />;
}

export default HomeRoute;
