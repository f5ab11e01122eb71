import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ColumnRow from '../../../components/ColumnRow';
import HeroAmount from '../../../components/HeroAmount';
import { SPACING } from '../../../constants/theme';
import { MAX_PAYOFF_YEARS } from '../../../forecast';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectLocale, selectToday } from '../../../store/sessionSlice';
import AmountVisibilityButton from '../../dashboard/AmountVisibilityButton';
import { describeTerms } from '../describeDebt';
import NextPaymentTiles from './NextPaymentTiles';
import PayoffTiles from './PayoffTiles';
import { useDebtAction } from './useDebtAction';

const MIN_BUTTON_WIDTH = 150;

/** What a card or loan owes today, where its payments lead, and what can be done about it. */
function OwedCard({ account, payment, summary, isPaidInFull }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    const action = useDebtAction(account.id, payment, summary);
    const [balance] = summary.balances;
    const label = t(balance > 0 ? 'debts.inCreditToday' : 'debts.owedToday');

    function renderOutlook() {
        if (isPaidInFull) {
            return <NextPaymentTiles next={payment.next} />;
        }
        if (summary.owedAmount === 0) {
            const message = t(`debts.dashboard.nothingOwed.${account.type}`);
            return <Banner icon="checkmark-circle-outline" color="income" message={message} />;
        }
        if (summary.payoffDate !== null) {
            return <PayoffTiles summary={summary} />;
        }
        const key = summary.nextPayment ? 'neverPaidOff' : 'noPayment';
        const message = t(`debts.dashboard.${key}`, { count: MAX_PAYOFF_YEARS });
        return <Banner icon="alert-circle-outline" color="warning" message={message} />;
    }

    return (
        <Card>
            <View>
                <AppText variant="label" style={styles.label}>
                    {label}
                </AppText>
                <HeroAmount testID="owed-today" label={label} value={Math.abs(balance)} />
                <AppText variant="caption">
                    {describeTerms(account, { isPaidInFull, today, locale, formatDate })}
                </AppText>
            </View>
            <AmountVisibilityButton />
            {renderOutlook()}
            <ColumnRow minColumnWidth={MIN_BUTTON_WIDTH}>
                {action && <Button {...action} style={styles.button} />}
                <Button
                    variant="secondary"
                    label={t('balance.title')}
                    style={styles.button}
                    onPress={() => navigation.navigate('UpdateBalance', { accountId: account.id })}
                />
            </ColumnRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    label: { marginRight: SPACING.lg },
    button: { paddingHorizontal: SPACING.xs },
});

export default OwedCard;
