import { useTranslation } from 'react-i18next';

import ClosingNotice from '../../../components/ClosingNotice';
import { createStatusReader, listSeriesAccountIds } from '../../../forecast';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { findSeries, findShownOccurrence } from '../../../records';
import { selectRecords, selectScope } from '../../../store/selectors';
import { selectLocale } from '../../../store/sessionSlice';
import OccurrenceEditor from './OccurrenceEditor';

/** The two sides of a transfer can differ, so only the accounts in `accountIds` count. */
function findTiming(records, occurrence, accountIds) {
    const { readStatus } = createStatusReader(records);
    const timings = listSeriesAccountIds(occurrence.links)
        .filter((accountId) => accountIds.includes(accountId))
        .map((accountId) => readStatus(accountId, occurrence).timing);
    return timings.find(Boolean) ?? null;
}

function readOccurrenceDraft(state, params) {
    const records = selectRecords(state);
    const occurrence = findShownOccurrence(records, params);
    const { accountIds, currency } = selectScope(state);
    return (
        occurrence && {
            series: findSeries(records, params.seriesId),
            occurrence,
            timing: findTiming(records, occurrence, accountIds),
            locale: selectLocale(state),
            currency,
        }
    );
}

/** Takes `{seriesId, key}`, an occurrence of the active scope. */
function OccurrenceOverrideSheet({ route: { params }, Editor = OccurrenceEditor }) {
    const { t } = useTranslation();
    const draft = useInitialSelection((state) => readOccurrenceDraft(state, params));

    return draft ? (
        <Editor {...draft} />
    ) : (
        <ClosingNotice message={t('editErrors.occurrenceNotFound')} />
    );
}

export default OccurrenceOverrideSheet;
