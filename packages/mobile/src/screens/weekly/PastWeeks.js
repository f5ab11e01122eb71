import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ListNote from '../../components/timeline/ListNote';
import { usePagedPeriods } from '../../components/timeline/usePagedPeriods';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPastWeekPage, selectTimelineRange } from '../../store/timelineSelectors';
import WeekList from './WeekList';

/** The weeks before the current one, latest first. `onShowWeek(date)` leaves the history. */
function PastWeeks({ onShowWeek }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { currentWeekDate, fromDate } = useSelector(selectTimelineRange);
    const { periods, isComplete, loadNextPage } = usePagedPeriods(selectPastWeekPage);
    return (
        <WeekList
            weeks={periods}
            ListEmptyComponent={
                <EmptyState
                    icon="time-outline"
                    title={t('weekly.noHistory')}
                    description={t('weekly.noHistoryDescription')}
                    action={{
                        label: t('weekly.backToThisWeek'),
                        onPress: () => onShowWeek(currentWeekDate),
                    }}
                />
            }
            ListFooterComponent={
                isComplete && periods.length > 0 ? (
                    <ListNote>{t('weekly.historyEnd', { date: formatDate(fromDate) })}</ListNote>
                ) : null
            }
            onEndReached={loadNextPage}
        />
    );
}

export default PastWeeks;
