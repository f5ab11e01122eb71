import { useTranslation } from 'react-i18next';

import ClosingNotice from '../../../components/ClosingNotice';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { findOccurrence, findSeries } from '../../../records';
import { selectRecords, selectScope } from '../../../store/selectors';
import { selectLocale } from '../../../store/sessionSlice';
import OccurrenceEditor from './OccurrenceEditor';

/** Takes `{seriesId, key}`, an occurrence of the active scope. */
function OccurrenceOverrideSheet({ route: { params } }) {
    const { t } = useTranslation();
    const draft = useInitialSelection((state) => ({
        series: findSeries(selectRecords(state), params.seriesId),
        occurrence: findOccurrence(selectRecords(state), params),
        locale: selectLocale(state),
        currency: selectScope(state).currency,
    }));

    return draft.occurrence ? (
        <OccurrenceEditor {...draft} />
    ) : (
        <ClosingNotice message={t('editErrors.occurrenceNotFound')} />
    );
}

export default OccurrenceOverrideSheet;
