import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useApplyToQuestion } from '../../../hooks/useApplyToQuestion';
import { createSeries, listApplyToChoices, updateSeries } from '../../../records';
import { selectRecords } from '../../../store/selectors';
import { selectToday } from '../../../store/sessionSlice';
import { useConfirmedCommit } from '../useConfirmedCommit';
import { toCreateInput, toUpdateInput } from './seriesForm';

/** A new type implies its goal or destination, and a new account clears the goal. */
function listNamedLinkFields(links) {
    const fields = ['type', 'accountId'].filter((field) => field in links);
    return fields.length > 0 ? fields : Object.keys(links);
}

/**
 * Returns `saveSeries(output)`, which asks what the edit needs to know and commits it with Undo.
 * `output` is that of the form's schema. It resolves to false on cancel.
 */
export function useSeriesSave(form, draft) {
    const { t } = useTranslation();
    const store = useStore();
    const askApplyTo = useApplyToQuestion();
    const commitConfirmed = useConfirmedCommit();

    return async function saveSeries(output) {
        const { name } = output;
        const undoMessage = t('series.savedNotice', { name });
        const options = { name, currency: draft.currency, undoMessage };
        if (draft.values.id === null) {
            return commitConfirmed(createSeries, toCreateInput(output), options);
        }
        const input = toUpdateInput(output, form.formState.defaultValues, draft);
        const state = store.getState();
        const applyTo = await askApplyTo(
            listApplyToChoices(selectRecords(state), input, { today: selectToday(state) }),
            listNamedLinkFields(input.links),
        );
        return applyTo !== null && commitConfirmed(updateSeries, { ...input, applyTo }, options);
    };
}
