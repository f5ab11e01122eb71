import { useSelector } from 'react-redux';

import { getBalanceColor } from '../components/getBalanceColor';
import { isDebtAccount } from '../forecast';
import { selectScopeAccounts } from '../store/selectors';

/**
 * Returns getBalanceColor for the total of `accounts`, by default those of the active scope. Only
 * a single account has a minimum, and a balance that includes a debt is never low.
 */
export function useBalanceColor(accounts) {
    const scopeAccounts = useSelector(selectScopeAccounts);
    const summedAccounts = accounts ?? scopeAccounts;
    const hasDebt = summedAccounts.some(isDebtAccount);
    const minimum = summedAccounts.length === 1 ? summedAccounts[0].minimumBalance : 0;
    return (balance) => (hasDebt ? undefined : getBalanceColor(balance, minimum));
}
