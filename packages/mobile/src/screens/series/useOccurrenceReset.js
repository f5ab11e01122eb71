import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { useCommit } from '../../hooks/useCommit';
import { useFormatters } from '../../hooks/useFormatters';
import { previewOccurrenceReset, resetOccurrence } from '../../records';
import { selectRecords } from '../../store/selectors';

/**
 * Returns `resetOverride(seriesId, occurrence)`, which removes an override with Undo, and resolves
 * to false on cancel. It asks first if the usual date contradicts a stated balance.
 */
export function useOccurrenceReset() {
    const { t } = useTranslation();
    const store = useStore();
    const showDialog = useDialog();
    const commit = useCommit();
    const { formatDate } = useFormatters();

    function confirmConflict({ balanceDate, isIncluded }, date) {
        return showDialog({
            title: t('series.questions.resetTitle', { date }),
            message: t(`series.questions.${isIncluded ? 'resetIncluded' : 'resetPending'}`, {
                balanceDate: formatDate(balanceDate),
                date,
            }),
            choices: [{ value: true, label: t('series.questions.resetConfirm') }],
        });
    }

    return async function resetOverride(seriesId, { key, baseDate }) {
        const date = formatDate(baseDate);
        const conflict = previewOccurrenceReset(selectRecords(store.getState()), { seriesId, key });
        if (conflict && !(await confirmConflict(conflict, date))) {
            return false;
        }
        const undoMessage = t('series.overrides.resetNotice', { date });
        await commit(resetOccurrence, { seriesId, key }, { undoMessage });
        return true;
    };
}
