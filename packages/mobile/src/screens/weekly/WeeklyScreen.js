import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import Chip from '../../components/Chip';
import TabScreen from '../../components/layout/TabScreen';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { selectScope, selectWeekStart } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { selectTimelineRange } from '../../store/timelineSelectors';
import { getWeekStartDate } from '../../utils/calendar';
import CalendarView from './calendar/CalendarView';
import PastWeeks from './PastWeeks';
import UpcomingWeeks from './UpcomingWeeks';

const SEGMENTS = ['weeks', 'calendar'];

/** Without a flex basis, Yoga gives the segments the whole line and wraps the chip. */
const MIN_SEGMENTS_WIDTH = 150;

/**
 * The Weekly Breakdown tab. With the route parameter `date` the list starts at that date's week, so
 * that the rows before it need no layout. Pressing the tab clears the parameter.
 */
function WeeklyScreen({ navigation, route: { params } }) {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const scope = useSelector(selectScope);
    const weekStart = useSelector(selectWeekStart);
    const { currentWeekDate } = useSelector(selectTimelineRange);
    const [view, setView] = useState('weeks');
    const [handledParams, setHandledParams] = useState(params);
    // A request for the week that already starts the list must scroll back to it too.
    const [requestCount, setRequestCount] = useState(0);
    if (params !== handledParams) {
        setHandledParams(params);
        if (params?.date) {
            setView('weeks');
            setRequestCount(requestCount + 1);
        }
    }

    // Today is stored as null, so that the selection moves on at midnight.
    const today = useSelector(selectToday);
    const [calendarDate, setCalendarDate] = useState(null);
    if (calendarDate === today) {
        setCalendarDate(null);
    }

    const firstWeekDate = params?.date ? getWeekStartDate(params.date, weekStart) : currentWeekDate;
    const isHistory = view === 'history';

    /** The current week takes no `date`, so that the list moves on when that week ends. */
    function showWeek(date) {
        const isCurrentWeek = getWeekStartDate(date, weekStart) === currentWeekDate;
        setView('weeks');
        navigation.setParams({ date: isCurrentWeek ? undefined : date });
    }

    return (
        <TabScreen title={t('weekly.title')}>
            <View style={styles.toolbar}>
                <SegmentedControl
                    label={t('weekly.view')}
                    options={SEGMENTS.map((value) => ({ value, label: t(`weekly.${value}`) }))}
                    value={isHistory ? 'weeks' : view}
                    onChange={setView}
                    style={[styles.segments, { flexBasis: MIN_SEGMENTS_WIDTH * fontScale }]}
                />
                {view !== 'calendar' && (
                    <Chip
                        role="switch"
                        aria-checked={isHistory}
                        icon="time-outline"
                        label={t('weekly.pastWeeks')}
                        isSelected={isHistory}
                        onPress={() => setView(isHistory ? 'weeks' : 'history')}
                    />
                )}
            </View>
            {view === 'weeks' && (
                <UpcomingWeeks
                    key={`${scope.id}/${firstWeekDate}/${requestCount}`}
                    firstWeekDate={firstWeekDate}
                    onShowWeek={showWeek}
                />
            )}
            {isHistory && <PastWeeks key={scope.id} onShowWeek={showWeek} />}
            {view === 'calendar' && (
                <CalendarView
                    requestedDate={calendarDate ?? today}
                    onSelect={setCalendarDate}
                    onShowWeek={showWeek}
                />
            )}
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.sm,
    },
    segments: { flexGrow: 1 },
});

export default WeeklyScreen;
