import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import DashboardScreen from '../screens/dashboard/DashboardScreen';
import PayCycleScreen from '../screens/payCycle/PayCycleScreen';
import SandboxScreen from '../screens/sandbox/SandboxScreen';
import SavingsScreen from '../screens/savings/SavingsScreen';
import WeeklyScreen from '../screens/weekly/WeeklyScreen';
import TabActivity from './TabActivity';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
    {
        name: 'Dashboard',
        component: DashboardScreen,
        titleKey: 'tabs.dashboard',
        icon: 'home-outline',
    },
    { name: 'Weekly', component: WeeklyScreen, titleKey: 'tabs.weekly', icon: 'calendar-outline' },
    {
        name: 'PayCycle',
        component: PayCycleScreen,
        titleKey: 'tabs.payCycle',
        icon: 'sync-outline',
    },
    { name: 'Sandbox', component: SandboxScreen, titleKey: 'tabs.sandbox', icon: 'flask-outline' },
    {
        name: 'Savings',
        component: SavingsScreen,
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
                <TabActivity route={route}>{children}</TabActivity>
            )}
            tabBar={(props) => <TabBar {...props} />}
        >
            {TABS.map(({ name, component, titleKey, icon }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{ title: t(titleKey), tabBarIconName: icon }}
                />
            ))}
        </Tab.Navigator>
    );
}

export default TabNavigator;
