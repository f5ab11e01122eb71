import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import { SPACING } from '../../constants/theme';
import { isDebtAccount, sumAmounts } from '../../forecast';
import { useFormatters } from '../../hooks/useFormatters';
import { selectScopeAccounts } from '../../store/selectors';

/** The first day below zero, and the late income that each account is waiting for. */
function DashboardBanners({ summary: { awaitedIncome, projection } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatMoney } = useFormatters();
    const accounts = useSelector(selectScopeAccounts);
    const firstNegativeDate = !accounts.some(isDebtAccount) && projection.firstNegativeDate;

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
            amount: formatMoney(sumAmounts(entries.map(({ amount }) => amount))),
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

    if (!firstNegativeDate && awaitedIncome.length === 0) {
        return null;
    }
    return (
        <View style={styles.banners}>
            {firstNegativeDate && (
                <Banner
                    icon="trending-down"
                    color="negative"
                    message={t('timeline.belowZeroFrom', { date: formatDate(firstNegativeDate) })}
                    action={{
                        label: t('dashboard.view'),
                        onPress: () => navigation.navigate('Weekly', { date: firstNegativeDate }),
                    }}
                />
            )}
            {accounts.map(renderAwaitedIncome)}
        </View>
    );
}

const styles = StyleSheet.create({
    banners: { gap: SPACING.sm },
});

export default DashboardBanners;
