import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import { createAccountOption } from '../../components/createAccountOption';
import OptionDialog from '../../components/overlays/OptionDialog';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRecords, selectScope, selectScopeAccounts } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { describeLastUpdate } from './describeLastUpdate';

/** "Add" and "Update balance". In the combined scope, the update asks for its account. */
function BalanceActions() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const records = useSelector(selectRecords);
    const today = useSelector(selectToday);
    const scope = useSelector(selectScope);
    const accounts = useSelector(selectScopeAccounts);
    const [isChoosingAccount, setIsChoosingAccount] = useState(false);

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
            {isChoosingAccount && (
                <OptionDialog
                    title={t('dashboard.whichAccount')}
                    options={accounts.map((account) => ({
                        ...createAccountOption(account),
                        description: describeLastUpdate([account], { records, today }, formatters)
                            .text,
                    }))}
                    onSelect={updateBalance}
                    onDismiss={() => setIsChoosingAccount(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: SPACING.sm },
    // The buttons are equal until the longer label needs more than its half.
    addButton: { flexGrow: 1 },
    updateButton: { flexShrink: 1, minWidth: '48.75%' },
});

export default BalanceActions;
