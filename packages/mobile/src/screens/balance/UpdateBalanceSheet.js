import ClosingNotice from '../../components/ClosingNotice';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { describeSaveError } from '../../locales/describeSaveError';
import { EditError } from '../../records';
import { selectRecords } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import BalanceEditor from './BalanceEditor';
import { readBalanceUpdate } from './balanceUpdate';

function selectDraft(state, params) {
    const records = selectRecords(state);
    try {
        return { records, update: readBalanceUpdate(records, params, selectToday(state)) };
    } catch (error) {
        if (!(error instanceof EditError)) {
            throw error;
        }
        return { error };
    }
}

/** Takes `{accountId}` for today's update of an account, or `{reconciliationId}` for a stored one. */
function UpdateBalanceSheet({ route: { params } }) {
    // The answers refer to the items as they were listed, so later changes do not reach the sheet.
    const { records, update, error } = useInitialSelection((state) => selectDraft(state, params));

    return error ? (
        <ClosingNotice message={describeSaveError(error)} />
    ) : (
        <BalanceEditor records={records} update={update} />
    );
}

export default UpdateBalanceSheet;
