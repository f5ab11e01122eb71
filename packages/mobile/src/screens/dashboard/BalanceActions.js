import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import ColumnRow from '../../components/ColumnRow';
import { createAccountOption } from '../../components/createAccountOption';
import OptionDialog from '../../components/overlays/OptionDialog';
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
            <ColumnRow minColumnWidth={135}>
                <Button
                    icon="add"
                    label={t('common.add')}
                    onPress={() => navigation.navigate('AddSeries')}
                />
                <Button
                    variant="secondary"
                    label={t('balance.title')}
                    onPress={() =>
                        scope.account ? updateBalance(scope.id) : setIsChoosingAccount(true)
                    }
                />
            </ColumnRow>
            {isChoosingAccount && (
                <OptionDialog
                    title={t('dashboard.whichAccount')}
                    options={accounts.map((account) => ({
                        ...createAccountOption(account),
                        description: describeLastUpdate([account], { records, today }, formatters),
                    }))}
                    onSelect={updateBalance}
                    onDismiss={() => setIsChoosingAccount(false)}
                />
            )}
        </>
    );
}

export default BalanceActions;
