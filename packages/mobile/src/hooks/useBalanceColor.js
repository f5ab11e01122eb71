import { useSelector } from 'react-redux';

import { getBalanceColor } from '../components/getBalanceColor';
import { selectScope } from '../store/selectors';

/** Returns getBalanceColor for the active scope. A balance that includes a debt is never low. */
export function useBalanceColor() {
    const hasDebt = useSelector((state) => selectScope(state).hasDebt);
    return (balance) => (hasDebt ? undefined : getBalanceColor(balance));
}
