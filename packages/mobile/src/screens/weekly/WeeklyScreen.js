import TabScreen from '../../components/layout/TabScreen';

function WeeklyScreen() {
    return <TabScreen title="Weekly" />;
}

export default WeeklyScreen;
