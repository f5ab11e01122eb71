import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { selectLocale } from '../../store/sessionSlice';
import { parseAmount } from '../../utils/money';
import { convertFigure } from './balanceForm';

/** Returns the typed balance of a useBalanceUpdate result in minor units, or null if it is invalid. */
export function useReportedBalance({ editor, currency, isDebt }) {
    const locale = useSelector(selectLocale);
    const text = useWatch({ control: editor.control, name: 'reportedBalance' });
    const figure = parseAmount(text, { locale, currency });
    return figure === null ? null : convertFigure(figure, isDebt);
}
