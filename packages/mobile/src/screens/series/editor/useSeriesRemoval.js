import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../../../components/overlays/DialogProvider';
import { useCommit } from '../../../hooks/useCommit';
import { deleteSeries, endSeries } from '../../../records';
import { selectStoredSeries } from './storedSeries';

const EDITS_BY_ACTION = { stop: endSeries, delete: deleteSeries };

/**
 * Returns `removeSeries({id, name})`, which stops or deletes a series with Undo, and resolves to
 * false on cancel. A series with no past is deleted without a question.
 */
export function useSeriesRemoval() {
    const { t } = useTranslation();
    const store = useStore();
    const showDialog = useDialog();
    const commit = useCommit();

    function askAction(name, hasUpcoming) {
        const title = t('series.removal.title', { name });
        const stopChoice = { value: 'stop', label: t('series.removal.stop') };
        const deleteChoice = {
            value: 'delete',
            label: t('series.removal.delete'),
            variant: 'danger',
        };
        return showDialog(
            hasUpcoming
                ? {
                      title,
                      message: t('series.removal.message'),
                      choices: [stopChoice, deleteChoice],
                  }
                : {
                      title,
                      message: t('series.removal.endedMessage'),
                      choices: [deleteChoice],
                      cancelLabel: t('series.removal.keep'),
                  },
        );
    }

    return async function removeSeries({ id, name }) {
        const { hasPast, isEnded } = selectStoredSeries(store.getState(), id).summary;
        const action = hasPast ? await askAction(name, !isEnded) : 'delete';
        if (!action) {
            return false;
        }
        const undoMessage = t(`series.removal.${action}Notice`, { name });
        await commit(EDITS_BY_ACTION[action], { id }, { undoMessage });
        return true;
    };
}
