import { useTranslation } from 'react-i18next';

import MissingItemNotice from '../MissingItemNotice';
import { useInitialSelection } from '../useInitialSelection';
import SeriesEditor from './SeriesEditor';
import { selectSeriesDraft } from './seriesForm';

/** Takes `{seriesId}`, or `{type, accountId?, date?, goalId?, isEverydaySpending?}` to add one. */
function SeriesEditorScreen({ route: { params } }) {
    const { t } = useTranslation();
    const draft = useInitialSelection((state) => selectSeriesDraft(state, params));

    return draft ? (
        <SeriesEditor draft={draft} isEverydaySpending={params.isEverydaySpending} />
    ) : (
        <MissingItemNotice message={t('editErrors.seriesNotFound')} />
    );
}

export default SeriesEditorScreen;
