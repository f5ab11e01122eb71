import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import ClosingNotice from '../../../components/ClosingNotice';
import { readSeriesDraft } from './seriesDraft';
import SeriesEditor from './SeriesEditor';

/**
 * Takes `{type, accountId?, date?, goalId?, name?, icon?, isEverydaySpending?}` to add a series, or
 * `{seriesId}` to edit one. With `{seriesId, isAddingPayment, date?}`, irregular income opens on a
 * new payment.
 */
function SeriesEditorScreen({ route: { params } }) {
    const { t } = useTranslation();
    const store = useStore();
    const [draft, setDraft] = useState(() => readSeriesDraft(store.getState(), params));
    const [savedCount, setSavedCount] = useState(0);

    function startNextSeries({ type, accountId }) {
        setDraft(readSeriesDraft(store.getState(), { type, accountId, date: params.date }));
        setSavedCount(savedCount + 1);
    }

    return draft ? (
        <SeriesEditor
            key={savedCount}
            draft={draft}
            newPayment={params.isAddingPayment ? { date: params.date ?? null, amount: null } : null}
            onAddAnother={startNextSeries}
        />
    ) : (
        <ClosingNotice
            message={t(`editErrors.${params.seriesId ? 'seriesNotFound' : 'accountNotFound'}`)}
        />
    );
}

export default SeriesEditorScreen;
