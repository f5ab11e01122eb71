import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import TabBar from './TabBar';
import TabStoreProvider from './TabStoreProvider';

const Tab = createBottomTabNavigator();

const TABS = [
    {
        name: 'Dashboard',
        getComponent: () => require('../screens/dashboard/DashboardScreen').default,
        titleKey: 'tabs.dashboard',
        icon: 'home-outline',
    },
    {
        name: 'Weekly',
        getComponent: () => require('../screens/weekly/WeeklyScreen').default,
        titleKey: 'tabs.weekly',
        icon: 'calendar-outline',
    },
    {
        name: 'PayCycle',
        getComponent: () => require('../screens/payCycle/PayCycleScreen').default,
        titleKey: 'tabs.payCycle',
        icon: 'sync-outline',
    },
    {
        name: 'Sandbox',
        getComponent: () => require('../screens/sandbox/SandboxScreen').default,
        titleKey: 'tabs.sandbox',
        icon: 'flask-outline',
    },
    {
        name: 'Savings',
        getComponent: () => require('../screens/savings/SavingsScreen').default,
        titleKey: 'tabs.savings',
        icon: 'trending-up-outline',
    },
];

/** The five main tabs. */
function TabNavigator() {
    const { t } = useTranslation();
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => (
                <TabStoreProvider route={route}>{children}</TabStoreProvider>
            )}
            tabBar={(props) => <TabBar {...props} />}
        >
            {TABS.map(({ name, getComponent, titleKey, icon }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    getComponent={getComponent}
                    options={{ title: t(titleKey), tabBarIconName: icon }}
                />
            ))}
        </Tab.Navigator>
    );
}

export default TabNavigator;
