import { useTranslation } from 'react-i18next';

import ClosingNotice from '../../../components/ClosingNotice';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { selectSeriesDraft } from './seriesDraft';
import SeriesEditor from './SeriesEditor';

/**
 * Takes `{type, accountId?, date?, goalId?, isEverydaySpending?}` to add a series, or `{seriesId}`
 * to edit one. With `{seriesId, isAddingPayment, date?}`, irregular income opens on a new payment.
 */
function SeriesEditorScreen({ route: { params } }) {
    const { t } = useTranslation();
    const draft = useInitialSelection((state) => selectSeriesDraft(state, params));

    return draft ? (
        <SeriesEditor
            draft={draft}
            isEverydaySpending={params.isEverydaySpending}
            newPayment={params.isAddingPayment ? { date: params.date ?? null, amount: null } : null}
        />
    ) : (
        <ClosingNotice
            message={t(`editErrors.${params.seriesId ? 'seriesNotFound' : 'accountNotFound'}`)}
        />
    );
}

export default SeriesEditorScreen;
