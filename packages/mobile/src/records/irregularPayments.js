/** Adds, changes and removes the dated payments of irregular income. */
import { getLatestDate } from '../utils/calendar';
import { EditError } from './EditError';
import { pickChangedFields } from './recordQueries';
import { listSchedules, setRecordFields } from './seriesState';

/** Pay counts only up to the end of an irregular schedule, so this extends the last one. */
function coverPayments(state) {
    const { record, irregularPays } = state;
    const schedule = listSchedules(record)
        .filter(({ frequency }) => frequency === 'irregular')
        .pop();
    if (!schedule?.endDate) {
        return state;
    }
    const endDate = getLatestDate([schedule.endDate, ...irregularPays.map(({ date }) => date)]);
    const previousSchedules = record.previousSchedules.map((entry) =>
        entry === schedule ? { ...entry, endDate } : entry,
    );
    return setRecordFields(state, schedule === record ? { endDate } : { previousSchedules });
}

/** Applies `changedPayments` and `removedPaymentIds`. One that no longer exists is ignored. */
export function changePayments(state, { changedPayments = [], removedPaymentIds = [] }) {
    const irregularPays = state.irregularPays
        .filter(({ id }) => !removedPaymentIds.includes(id))
        .map((pay) => {
            const change = changedPayments.find(({ id }) => id === pay.id) ?? {};
            return { ...pay, ...pickChangedFields(change, ['date', 'amount']) };
        });
    return coverPayments({ ...state, irregularPays });
}

/** changePayments with `addedPayments`, for the editor. @throws {EditError} payAfterEndDate */
export function applyPayments(state, input, createId) {
    const addedPays = (input.addedPayments ?? []).map(({ date, amount }) => ({
        id: createId(),
        date,
        amount,
    }));
    const irregularPays = [...state.irregularPays, ...addedPays];
    const nextState = changePayments({ ...state, irregularPays }, input);
    const { endDate } = state.record;
    if (nextState.record.endDate !== endDate) {
        throw new EditError('payAfterEndDate', { date: nextState.record.endDate, endDate });
    }
    return nextState;
}
