import ClosingNotice from '../../components/ClosingNotice';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { describeSaveError } from '../../locales/describeSaveError';
import { EditError, findReconciliation } from '../../records';
import { findRecord } from '../../records/recordQueries';
import { selectRecords } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import BalanceEditor from './BalanceEditor';

/** Returns the props of BalanceEditor, or the `error` that prevents an update. */
function selectTarget(state, params) {
    const records = selectRecords(state);
    const today = selectToday(state);
    const stored = params.reconciliationId
        ? findRecord(records, 'reconciliations', params.reconciliationId)
        : findReconciliation(records, params.accountId, today);
    if (params.reconciliationId && !stored) {
        return { error: new EditError('reconciliationNotFound') };
    }
    const account = findRecord(records, 'accounts', stored?.accountId ?? params.accountId);
    if (!account) {
        return { error: new EditError('accountNotFound') };
    }
    if (account.startDate > today) {
        return { error: new EditError('accountNotStarted', { date: account.startDate }) };
    }
    return { account, stored, hasFixedDate: Boolean(params.reconciliationId) };
}

/** Takes `{accountId}` for today's update of an account, or `{reconciliationId}` for a stored one. */
function UpdateBalanceSheet({ route: { params } }) {
    const { error, ...target } = useInitialSelection((state) => selectTarget(state, params));
    return error ? (
        <ClosingNotice message={describeSaveError(error)} />
    ) : (
        <BalanceEditor {...target} />
    );
}

export default UpdateBalanceSheet;
