import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectScope, selectWeekStart } from '../../../store/selectors';
import { selectLocale, selectToday } from '../../../store/sessionSlice';
import { selectTimelineRange } from '../../../store/timelineSelectors';
import { DAYS_PER_WEEK } from '../../../utils/calendar';
import { getCurrencySymbol } from '../../../utils/moneyFormat';
import { listWeekRows } from '../../../utils/weekRows';
import DayCell from './DayCell';
import DayMarker from './DayMarker';
import { formatDayBalance, MARKER_KINDS } from './monthGrid';
import MonthPager from './MonthPager';

/** Horizontal space that the screen's margins and the card's border and padding take. */
const GRID_INSET = 42;

/** Mean advance width of a character of a day's balance. */
const CHARACTER_WIDTH = 6;

/** A month as a grid of `days`, the result of selectMonthDays. */
function MonthCard({ days, selectedDate, onSelect }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { width } = useWindowDimensions();
    const today = useSelector(selectToday);
    const locale = useSelector(selectLocale);
    const { currency } = useSelector(selectScope);
    const { fromDate, toDate } = useSelector(selectTimelineRange);
    const weekRows = listWeekRows(days, useSelector(selectWeekStart));
    const balanceFormat = {
        currencySymbol: getCurrencySymbol({ locale, currency }),
        maxLength: Math.floor((width - GRID_INSET) / DAYS_PER_WEEK / CHARACTER_WIDTH),
    };

    function renderCell(day, index) {
        if (day === null) {
            return <View key={index} style={styles.column} />;
        }
        if (day.date < fromDate || day.date > toDate) {
            return <DayCell key={index} day={day} disabled formatters={formatters} />;
        }
        return (
            <DayCell
                key={index}
                day={day}
                balanceText={formatDayBalance(day.balance, formatters, balanceFormat)}
                isToday={day.date === today}
                isSelected={day.date === selectedDate}
                formatters={formatters}
                onSelect={onSelect}
            />
        );
    }

    return (
        <Card style={styles.card}>
            <MonthPager selectedDate={selectedDate} onSelect={onSelect} />
            <View aria-hidden style={styles.row}>
                {/* The second row is always a full week. */}
                {weekRows[1].map(({ date }) => (
                    <AppText key={date} variant="caption" style={[styles.column, styles.weekday]}>
                        {formatters.formatDate(date, 'weekdayInitial')}
                    </AppText>
                ))}
            </View>
            <View role="radiogroup" aria-label={t('calendar.days')}>
                {weekRows.map((weekRow, index) => (
                    <View key={index} style={styles.row}>
                        {weekRow.map(renderCell)}
                    </View>
                ))}
            </View>
            <View aria-hidden style={styles.legend}>
                {MARKER_KINDS.map((kind) => (
                    <View key={kind} style={styles.legendItem}>
                        <DayMarker kind={kind} />
                        <AppText variant="small">{t(`calendar.markers.${kind}`)}</AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: SPACING.xs, marginBottom: SPACING.xs },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    weekday: { paddingBottom: SPACING.xs, textAlign: 'center' },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: SPACING.sm + SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default MonthCard;
