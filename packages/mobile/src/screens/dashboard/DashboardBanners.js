import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import { SPACING } from '../../constants/theme';
import { sumAmounts } from '../../forecast';
import { useFormatters } from '../../hooks/useFormatters';
import { describeLowBalance } from '../../locales/describeLowBalance';
import { selectScopeAccounts } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';

/** Each account that goes low, and the late income that each is waiting for. */
function DashboardBanners({ summary: { awaitedIncome, lowBalances } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const today = useSelector(selectToday);
    const accounts = useSelector(selectScopeAccounts);

    function renderLowBalance(lowBalance) {
        const { accountId, date } = lowBalance;
        const { color, lines } = describeLowBalance(lowBalance, { today }, formatters);
        return (
            <Banner
                key={accountId}
                icon="trending-down"
                color={color}
                title={accounts.length > 1 && accounts.find(({ id }) => id === accountId).name}
                message={lines.join('\n')}
                action={{
                    label: t('dashboard.view'),
                    onPress: () => navigation.navigate('Weekly', { date }),
                }}
                testID="low-balance"
            />
        );
    }

    function renderAwaitedIncome({ id: accountId, name: accountName }) {
        const entries = awaitedIncome.filter((entry) => entry.accountId === accountId);
        if (entries.length === 0) {
            return null;
        }
        const message = t('dashboard.waiting', {
            context: accounts.length > 1 ? 'account' : undefined,
            accountName,
            count: entries.length,
            name: entries[0].name,
            amount: formatters.formatMoney(sumAmounts(entries.map(({ amount }) => amount))),
        });
        return (
            <Banner
                key={accountId}
                icon="hourglass-outline"
                message={message}
                action={{
                    label: t('dashboard.update'),
                    onPress: () => navigation.navigate('UpdateBalance', { accountId }),
                }}
            />
        );
    }

    if (lowBalances.length === 0 && awaitedIncome.length === 0) {
        return null;
    }
    return (
        <View style={styles.banners}>
            {lowBalances.map(renderLowBalance)}
            {accounts.map(renderAwaitedIncome)}
        </View>
    );
}

const styles = StyleSheet.create({
    banners: { gap: SPACING.sm },
});

export default DashboardBanners;
