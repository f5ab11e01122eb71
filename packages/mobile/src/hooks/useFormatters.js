import { useSelector } from 'react-redux';

import { selectFormatters } from '../store/selectors';

/** Returns the formatters of locales/formatters for the active scope's currency. */
export function useFormatters() {
    return useSelector(selectFormatters);
}
