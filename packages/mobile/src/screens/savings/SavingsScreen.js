import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import TabScreen from '../../components/layout/TabScreen';
import { selectScope } from '../../store/selectors';
import SavingsView from './SavingsView';

const DEFAULT_YEAR_COUNT = 5;

/** The Long-Term Savings tab. Another account keeps the horizon, and has no trial rate. */
function SavingsScreen() {
    const { t } = useTranslation();
    const scopeId = useSelector((state) => selectScope(state).id);
    const [yearCount, setYearCount] = useState(DEFAULT_YEAR_COUNT);
    return (
        <TabScreen title={t('savings.title')}>
            <SavingsView key={scopeId} yearCount={yearCount} onYearCountChange={setYearCount} />
        </TabScreen>
    );
}

export default SavingsScreen;
