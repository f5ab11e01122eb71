import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../components/ErrorBanner';
import ItemTile from '../../../components/ItemTile';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Sheet from '../../../components/layout/Sheet';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import DatePickerDialog from '../../../components/overlays/DatePickerDialog';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGoBack } from '../../../hooks/useGoBack';
import { saveOccurrence } from '../../../records';
import { useConfirmedCommit } from '../useConfirmedCommit';
import TimingNotice from './TimingNotice';

/** Offers to edit the occurrence of a forecast `entry` or its series, or to date late income. */
function EntryActionsSheet({ navigation, route }) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const commitConfirmed = useConfirmedCommit();
    const { runAction, errorMessage } = useAsyncAction();
    const { formatDate, formatMoney } = useFormatters();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { entry } = route.params;
    const { seriesId, key, name, timing } = entry;
    const changeKey = entry.isIrregular ? 'series.entry.changePayment' : 'series.entry.changeOne';

    async function saveDate(date) {
        setIsPickerOpen(false);
        const undoMessage = t('series.entry.datedNotice', { name, date: formatDate(date) });
        if (await commitConfirmed(saveOccurrence, { seriesId, key, date }, { name, undoMessage })) {
            goBack();
        }
    }

    return (
        <Sheet
            title={name}
            subtitle={`${formatDate(entry.date)} · ${formatMoney(entry.amount)}`}
            leading={<ItemTile icon={entry.icon} name={name} type={entry.kind} />}
        >
            <ScreenScrollView>
                <ErrorBanner message={errorMessage} />
                <TimingNotice timing={timing} dueDate={entry.dueDate} />
                <ListGroup>
                    {timing === 'awaited' && (
                        <ListRow
                            icon="calendar-outline"
                            title={t('series.entry.setDate')}
                            subtitle={t('series.entry.setDateDetail')}
                            hasChevron
                            onPress={() => setIsPickerOpen(true)}
                        />
                    )}
                    {entry.isStatementPayment && (
                        <ListRow
                            icon="card-outline"
                            title={t('debts.statement.enter')}
                            subtitle={t('debts.statement.enterDetail')}
                            hasChevron
                            onPress={() => navigation.replace('StatementAmount', { seriesId, key })}
                        />
                    )}
                    <ListRow
                        icon="today-outline"
                        title={t(changeKey)}
                        subtitle={t(`${changeKey}Detail`)}
                        hasChevron
                        onPress={() => navigation.replace('OccurrenceOverride', { seriesId, key })}
                    />
                    <ListRow
                        icon="repeat"
                        title={t('series.entry.editSeries')}
                        subtitle={t('series.entry.editSeriesDetail')}
                        hasChevron
                        onPress={() => navigation.replace('SeriesEditor', { seriesId })}
                    />
                </ListGroup>
            </ScreenScrollView>
            {isPickerOpen && (
                <DatePickerDialog
                    title={t('series.entry.setDate')}
                    date={null}
                    onSelect={(date) => runAction(() => saveDate(date))}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </Sheet>
    );
}

export default EntryActionsSheet;
