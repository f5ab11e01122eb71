import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { resetOccurrence } from '../../records';
import { useConfirmedCommit } from './useConfirmedCommit';

/**
 * Returns `resetOverride(series, occurrence)`, which removes an override with Undo, and resolves to
 * false on cancel.
 */
export function useOccurrenceReset() {
    const { t } = useTranslation();
    const commitConfirmed = useConfirmedCommit();
    const { formatDate } = useFormatters();

    return function resetOverride({ id: seriesId, name }, { key, baseDate }) {
        const undoMessage = t('series.overrides.resetNotice', { date: formatDate(baseDate) });
        return commitConfirmed(resetOccurrence, { seriesId, key }, { name, undoMessage });
    };
}
