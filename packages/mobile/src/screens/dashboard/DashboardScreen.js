import TabScreen from '../../components/layout/TabScreen';

function DashboardScreen() {
    return <TabScreen title="Dashboard" />;
}

export default DashboardScreen;
