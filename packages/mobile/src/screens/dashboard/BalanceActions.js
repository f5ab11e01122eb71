import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { createAccountOption } from '../../components/createAccountOption';
import OptionDialog from '../../components/overlays/OptionDialog';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { findLatestStatedBalance } from '../../records';
import { selectRecords, selectScope, selectScopeAccounts } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';

/** "Add" and "Update balance", and when the balance was last updated. */
function BalanceActions() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatRelativeDate } = useFormatters();
    const records = useSelector(selectRecords);
    const today = useSelector(selectToday);
    const scope = useSelector(selectScope);
    const accounts = useSelector(selectScopeAccounts);
    const [isChoosingAccount, setIsChoosingAccount] = useState(false);

    function describeLastUpdate({ id, startDate }) {
        const statedBalance = findLatestStatedBalance(records, id, today);
        return statedBalance
            ? t('dashboard.lastUpdated', { when: formatRelativeDate(statedBalance.date) })
            : t('dashboard.startsOn', { date: formatDate(startDate) });
    }

    function updateBalance(accountId) {
        setIsChoosingAccount(false);
        navigation.navigate('UpdateBalance', { accountId });
    }

    return (
        <>
            <View style={styles.buttons}>
                <Button
                    icon="add"
                    style={styles.addButton}
                    label={t('common.add')}
                    onPress={() => navigation.navigate('AddSeries')}
                />
                <Button
                    variant="secondary"
                    style={styles.updateButton}
                    label={t('balance.title')}
                    onPress={() =>
                        scope.account ? updateBalance(scope.id) : setIsChoosingAccount(true)
                    }
                />
            </View>
            {scope.account && (
                <AppText variant="caption" style={styles.lastUpdate}>
                    {describeLastUpdate(scope.account)}
                </AppText>
            )}
            {isChoosingAccount && (
                <OptionDialog
                    title={t('dashboard.whichAccount')}
                    options={accounts.map((account) => ({
                        ...createAccountOption(account),
                        description: describeLastUpdate(account),
                    }))}
                    onSelect={updateBalance}
                    onDismiss={() => setIsChoosingAccount(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm + 2 },
    addButton: { flexGrow: 3 },
    updateButton: { flexGrow: 1 },
    lastUpdate: { marginTop: -2, marginBottom: -6, textAlign: 'center' },
});

export default BalanceActions;
