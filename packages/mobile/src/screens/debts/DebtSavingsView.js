import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { selectScope } from '../../store/selectors';
import UsualDifferenceCard from '../balance/UsualDifferenceCard';
import YearCountControl from '../savings/YearCountControl';
import OwedProjectionCard from './OwedProjectionCard';

/** The Savings tab of a card or loan: what it owes over the horizon. */
function DebtSavingsView({ yearCount, onYearCountChange }) {
    const { t } = useTranslation();
    const { account } = useSelector(selectScope);
    return (
        <ScreenScrollView>
            <OwedProjectionCard yearCount={yearCount}>
                <YearCountControl value={yearCount} onChange={onYearCountChange} />
            </OwedProjectionCard>
            <UsualDifferenceCard account={account} />
            <Banner icon="flag-outline" message={t('debts.savings.noGoals')} isSilent />
        </ScreenScrollView>
    );
}

export default DebtSavingsView;
