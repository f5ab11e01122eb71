import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import ScreenList from '../../../components/layout/ScreenList';
import ListGroupItem from '../../../components/ListGroupItem';
import Section from '../../../components/Section';
import EntryRow from '../../../components/timeline/EntryRow';
import ListNote from '../../../components/timeline/ListNote';
import LowBalanceNotices from '../../../components/timeline/LowBalanceNotices';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectMonth, selectTimelineRange } from '../../../store/timelineSelectors';
import { getDayOfMonth, getMonthStartDate } from '../../../utils/calendar';
import MonthCard from './MonthCard';

/** The month card fills most of the screen, so few rows are visible at first. */
const INITIAL_ROW_COUNT = 4;

function clampDate(date, { fromDate, toDate }) {
    return [fromDate, date, toDate].sort()[1];
}

/**
 * The month of the selected day, above that day's entries. The selected day is the nearest to
 * `requestedDate` within the timeline. `onShowWeek(date)` opens its week.
 */
function CalendarView({ requestedDate, onSelect, onShowWeek }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatMoney } = useFormatters();
    const range = useSelector(selectTimelineRange);
    const date = clampDate(requestedDate, range);
    const month = useSelector((state) => selectMonth(state, getMonthStartDate(date)));
    const { balance, entries } = month.days[getDayOfMonth(date) - 1];
    const listRef = useRef(null);
    useScrollToTop(listRef);

    return (
        <ScreenList
            ref={listRef}
            data={entries}
            initialNumToRender={INITIAL_ROW_COUNT}
            renderItem={({ item, index }) => (
                <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
                    <EntryRow entry={item} hasDate={false} style={styles.row} />
                </ListGroupItem>
            )}
            ListHeaderComponent={
                <>
                    <MonthCard month={month} selectedDate={date} onSelect={onSelect} />
                    <Section
                        title={`${formatDate(date)} · ${formatMoney(balance)}`}
                        action={{
                            icon: 'add',
                            label: t('common.add'),
                            'aria-label': t('calendar.addOn', { date: formatDate(date) }),
                            onPress: () => navigation.navigate('OneOff', { date }),
                        }}
                    />
                </>
            }
            ListEmptyComponent={
                <ListGroupItem isFirst isLast>
                    <ListNote style={styles.emptyNote}>{t('timeline.nothingScheduled')}</ListNote>
                </ListGroupItem>
            }
            ListFooterComponent={
                <>
                    <Button
                        variant="link"
                        label={t('calendar.viewWeek')}
                        onPress={() => onShowWeek(date)}
                    />
                    <LowBalanceNotices period={month} style={styles.notice} />
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    emptyNote: { paddingVertical: SPACING.md + SPACING.xs },
    notice: { marginBottom: SPACING.sm },
    row: { paddingVertical: SPACING.sm + 2 },
});

export default CalendarView;
