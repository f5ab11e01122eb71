import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../../../components/overlays/DialogProvider';
import { useFormatters } from '../../../hooks/useFormatters';
import { findSeries, previewSeriesSave } from '../../../records';
import { selectRecords } from '../../../store/selectors';
import { selectToday } from '../../../store/sessionSlice';
import { describeOverride } from '../describeOverride';
import { useBalanceQuestions } from '../useBalanceQuestions';

/** A preview stores nothing, so its new records need no real id. */
const createDraftId = () => 'draft';

/**
 * Returns `askSaveQuestions(input, name)`, which asks what saving a series needs to know. It
 * resolves to `input` with the answers, or to null on cancel, and rejects as `saveSeries` would.
 */
export function useSaveQuestions() {
    const { t } = useTranslation();
    const store = useStore();
    const showDialog = useDialog();
    const formatters = useFormatters();
    const askBalanceQuestions = useBalanceQuestions();

    function previewSave(input) {
        const state = store.getState();
        const context = { today: selectToday(state), createId: createDraftId };
        return previewSeriesSave(selectRecords(state), input, context);
    }

    function askApplyTo({ applyToOptions: options, deferredDate }, input, name) {
        const { frequency } = findSeries(selectRecords(store.getState()), input.id);
        const key = options.includes('future') ? 'apply' : 'applyAllOnly';
        const paragraphs = [
            t(`series.questions.${key}Message`, { name, context: frequency }),
            deferredDate &&
                t('series.questions.deferredMessage', {
                    date: formatters.formatDate(deferredDate),
                }),
        ];
        return showDialog({
            title: t(`series.questions.${key}Title`),
            message: paragraphs.filter(Boolean).join('\n\n'),
            choices: options.map((value) => ({
                value,
                label: t(`series.questions.applyTo.${value}`),
                variant: value === 'future' ? 'primary' : 'secondary',
            })),
        });
    }

    function confirmDroppedOverrides(occurrences) {
        const today = selectToday(store.getState());
        const isOverdue = ({ baseDate, date, isSkipped }) =>
            !isSkipped && baseDate <= today && date > today;
        const lines = occurrences.map((occurrence) =>
            t(`series.questions.${isOverdue(occurrence) ? 'droppedOverdueLine' : 'droppedLine'}`, {
                date: formatters.formatDate(occurrence.baseDate),
                change: describeOverride(occurrence, formatters),
            }),
        );
        return showDialog({
            title: t('series.questions.droppedTitle'),
            message: [t('series.questions.droppedMessage'), '', ...lines].join('\n'),
            choices: [{ value: true, label: t('series.questions.droppedConfirm') }],
        });
    }

    return async function askSaveQuestions(input, name) {
        const defaultPreview = previewSave(input);
        const { applyToOptions } = defaultPreview;
        const applyTo =
            applyToOptions.length > 0 ? await askApplyTo(defaultPreview, input, name) : 'future';
        if (!applyTo) {
            return null;
        }
        const preview = applyTo === 'future' ? defaultPreview : previewSave({ ...input, applyTo });
        const { droppedOverrides } = preview;
        if (droppedOverrides.length > 0 && !(await confirmDroppedOverrides(droppedOverrides))) {
            return null;
        }
        const includedAccountIds = await askBalanceQuestions(preview, name);
        return includedAccountIds && { ...input, applyTo, includedAccountIds };
    };
}
