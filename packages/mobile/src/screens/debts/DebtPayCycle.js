import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import TabScreen from '../../components/layout/TabScreen';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { selectDebtPayment } from '../../store/debtSelectors';
import { selectActiveAccounts, selectScope } from '../../store/selectors';

/** The Pay cycle tab of a card or loan, which leads to that of its paying account. */
function DebtPayCycle() {
    const { t } = useTranslation();
    const changeSettings = useSettingsUpdate();
    const { account } = useSelector(selectScope);
    const payment = useSelector((state) => selectDebtPayment(state, account.id));
    const payingAccount = useSelector(selectActiveAccounts).find(
        ({ id }) => id === payment?.series.accountId,
    );
    return (
        <TabScreen title={t('payCycle.title')}>
            <ScreenScrollView>
                <EmptyState
                    icon="sync-outline"
                    title={t(`debts.payCycle.title.${account.type}`)}
                    description={t('debts.payCycle.description')}
                    action={
                        payingAccount && {
                            label: t('debts.payCycle.open', { name: payingAccount.name }),
                            onPress: () => changeSettings({ activeScopeId: payingAccount.id }),
                        }
                    }
                />
            </ScreenScrollView>
        </TabScreen>
    );
}

export default DebtPayCycle;
