import TabScreen from '../../components/layout/TabScreen';

function PayCycleScreen() {
    return <TabScreen title="PayCycle" />;
}

export default PayCycleScreen;
