import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import Button from '../../../components/Button';
import FormRow from '../../../components/fields/FormRow';
import ListRow from '../../../components/ListRow';
import { showSaveError } from '../../../hooks/useCommit';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeOverride } from '../describeOverride';
import { useOccurrenceReset } from '../useOccurrenceReset';
import ListSheet from './ListSheet';
import { toSeriesFormValues } from './seriesForm';
import { selectStoredSeries } from './storedSeries';

/** Lists the changed and skipped `occurrences` of a series. Reset saves at once, with Undo. */
function OverridesRow({ form, draft, occurrences }) {
    const { t } = useTranslation();
    const store = useStore();
    const resetOverride = useOccurrenceReset();
    const formatters = useFormatters();
    const [isOpen, setIsOpen] = useState(false);

    /** A reset can bring back an earlier next date, which unedited fields must then start from. */
    function refreshNextPayment() {
        const { values } = selectStoredSeries(store.getState(), draft.values.id);
        const defaultValues = toSeriesFormValues({ ...draft, values });
        ['schedule', 'amount']
            .filter((name) => !form.getFieldState(name).isDirty)
            .forEach((name) => form.resetField(name, { defaultValue: defaultValues[name] }));
    }

    function renderRow(occurrence) {
        const date = formatters.formatDate(occurrence.baseDate);
        return (
            <ListRow
                title={date}
                subtitle={describeOverride(occurrence, draft.currency, formatters)}
                trailing={
                    <Button
                        variant="link"
                        label={t('series.reset')}
                        aria-label={t('series.overrides.resetLabel', { date })}
                        onPress={() =>
                            resetOverride(draft.values, occurrence).then(
                                refreshNextPayment,
                                showSaveError,
                            )
                        }
                    />
                }
            />
        );
    }

    return (
        <>
            <FormRow
                label={t('series.overrides.title')}
                value={String(occurrences.length)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ListSheet
                    title={t('series.overrides.title')}
                    items={occurrences}
                    renderRow={renderRow}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export default OverridesRow;
