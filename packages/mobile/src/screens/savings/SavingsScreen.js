import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import TabScreen from '../../components/layout/TabScreen';
import { selectScope } from '../../store/selectors';
import DebtSavingsView from '../debts/DebtSavingsView';
import SavingsView from './SavingsView';

const DEFAULT_YEAR_COUNT = 5;

/** The Long-Term Savings tab. Another account keeps the horizon, and has no trial rate. */
function SavingsScreen() {
    const { t } = useTranslation();
    const { id: scopeId, isDebt } = useSelector(selectScope);
    const ScopeView = isDebt ? DebtSavingsView : SavingsView;
    const [yearCount, setYearCount] = useState(DEFAULT_YEAR_COUNT);
    return (
        <TabScreen title={t('savings.title')}>
            <ScopeView key={scopeId} yearCount={yearCount} onYearCountChange={setYearCount} />
        </TabScreen>
    );
}

export default SavingsScreen;
