import { readGoalHistory } from '../../forecast';
import { selectGoalById } from '../../store/savingsSelectors';
import { selectRecords, selectScope, selectScopeCashAccounts } from '../../store/selectors';
import { selectLocale, selectToday } from '../../store/sessionSlice';

/** What a goal's forms start from. Without `goalId`, `goal` and `savedAmount` are undefined. */
export function readGoalState(state, goalId) {
    const goal = selectGoalById(state, goalId);
    const { accountIds, currency } = selectScope(state);
    return {
        goal,
        accountId: goal?.accountId ?? selectScopeCashAccounts(state)[0]?.id ?? accountIds[0],
        savedAmount:
            goal && readGoalHistory(selectRecords(state), goal, selectToday(state)).savedAmount,
        locale: selectLocale(state),
        currency,
    };
}
