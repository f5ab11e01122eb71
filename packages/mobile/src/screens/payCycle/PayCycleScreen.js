import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import TabScreen from '../../components/layout/TabScreen';
import { selectScope } from '../../store/selectors';
import { createScopedScreen } from '../debts/createScopedScreen';
import DebtPayCycle from '../debts/DebtPayCycle';
import CycleList from './CycleList';

/** The Pay Cycle tab: the timeline in periods from one payday to the day before the next. */
function PayCycleScreen() {
    const { t } = useTranslation();
    const scope = useSelector(selectScope);
    return (
        <TabScreen title={t('payCycle.title')}>
            <CycleList key={scope.id} />
        </TabScreen>
    );
}

export default createScopedScreen(PayCycleScreen, DebtPayCycle);
