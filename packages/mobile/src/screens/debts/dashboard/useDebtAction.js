import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { addYears } from '../../../forecast';
import { selectAccountDraft } from '../../../store/sandbox/draftSelectors';
import { horizonPicked } from '../../../store/sandbox/sandboxSlice';
import { startScenario } from '../../../store/sandbox/sandboxThunks';
import { selectToday } from '../../../store/sessionSlice';

/**
 * Returns the `{label, onPress}` of the main button on a debt's Dashboard, or null when nothing is
 * owed. `payment` is the result of selectDebtPayment.
 */
export function useDebtAction(accountId, payment, { owedAmount, payoffDate }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const today = useSelector(selectToday);
    const openDraftId = useSelector((state) => selectAccountDraft(state, accountId)?.id);
    const seriesId = payment?.series.id;

    function startDraft() {
        const draftId = dispatch(startScenario(accountId));
        const endsWithinYear = payoffDate !== null && payoffDate <= addYears(today, 1);
        dispatch(horizonPicked({ draftId, horizon: endsWithinYear ? '1y' : '5y' }));
        return draftId;
    }

    function tryPayingMore() {
        const draftId = openDraftId ?? startDraft();
        navigation.navigate('Sandbox');
        navigation.navigate('ScenarioChange', { draftId, seriesId, focusesAmount: true });
    }

    if (payment?.next?.links.paymentRule === 'statement') {
        return {
            label: t('debts.statement.enter'),
            onPress: () =>
                navigation.navigate('StatementAmount', { seriesId, key: payment.next.key }),
        };
    }
    if (!payment) {
        return {
            label: t('debts.dashboard.addPayment'),
            onPress: () => navigation.navigate('AccountEditor', { accountId }),
        };
    }
    return owedAmount > 0 && payment.next?.amount > 0
        ? { label: t('debts.dashboard.tryPayingMore'), onPress: tryPayingMore }
        : null;
}
