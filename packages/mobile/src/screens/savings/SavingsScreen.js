import TabScreen from '../../components/layout/TabScreen';

function SavingsScreen() {
    return <TabScreen title="Savings" />;
}

export default SavingsScreen;
