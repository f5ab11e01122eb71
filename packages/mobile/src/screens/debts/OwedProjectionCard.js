import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HeroAmount from '../../components/HeroAmount';
import { useFormatters } from '../../hooks/useFormatters';
import { selectOwedProjection, selectRelatedDebts } from '../../store/debtSelectors';
import OwedChart from './OwedChart';

/** What the scope's cards and loans owe over `yearCount` years. Without any it renders nothing. */
function OwedProjectionCard({ yearCount, style, children }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const debts = useSelector(selectRelatedDebts);
    const owedAmounts = useSelector((state) => selectOwedProjection(state, yearCount));
    if (debts.length === 0) {
        return null;
    }
    const title = t('debts.savings.owedIn', { count: yearCount });
    const todayText = t('debts.savings.today', { amount: formatMoney(owedAmounts[0]) });
    return (
        <Card style={style}>
            <View>
                <AppText role="heading" variant="label">
                    {title}
                </AppText>
                <HeroAmount
                    testID="projected-owed"
                    label={title}
                    value={owedAmounts[owedAmounts.length - 1]}
                />
                <AppText variant="caption">
                    {`${todayText} · ${debts.map(({ name }) => name).join(', ')}`}
                </AppText>
            </View>
            <OwedChart owedAmounts={owedAmounts} height={140} />
            {children}
        </Card>
    );
}

export default OwedProjectionCard;
