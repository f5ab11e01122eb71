import { useSelector } from 'react-redux';

import { selectScope } from '../../store/selectors';

/** Returns a tab's screen that renders `DebtScreen` for a card or loan, and otherwise `CashScreen`. */
export function createScopedScreen(CashScreen, DebtScreen) {
    return function ScopedScreen(props) {
        const isDebt = useSelector((state) => selectScope(state).isDebt);
        return isDebt ? <DebtScreen {...props} /> : <CashScreen {...props} />;
    };
}
