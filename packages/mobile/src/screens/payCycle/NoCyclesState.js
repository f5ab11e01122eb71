import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import { selectHasIncomeSource } from '../../store/timelineSelectors';

/** Explains why the scope has no pay cycles: it has no income, or none that starts a cycle. */
function NoCyclesState() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasIncomeSource = useSelector(selectHasIncomeSource);
    return hasIncomeSource ? (
        <EmptyState
            icon="sync-outline"
            title={t('payCycle.noPaydayTitle')}
            description={t('payCycle.noPaydayDescription')}
            action={{
                label: t('payCycle.viewIncome'),
                onPress: () => navigation.navigate('SeriesList', { type: 'income' }),
            }}
        />
    ) : (
        <EmptyState
            icon="wallet-outline"
            title={t('payCycle.noIncomeTitle')}
            description={t('payCycle.noIncomeDescription')}
            action={{
                label: t('payCycle.addIncome'),
                onPress: () => navigation.navigate('SeriesEditor', { type: 'income' }),
            }}
        />
    );
}

export default NoCyclesState;
