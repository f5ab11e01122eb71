import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectWeekStart } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { addDays, getDayOfMonth, getMonthEndDate } from '../../utils/calendar';
import { listWeekRows } from '../../utils/weekRows';
import AppText from '../AppText';
import Touchable from '../Touchable';

const WEEKDAY_ROW_HEIGHT = 22;
const MAX_WEEK_COUNT = 6;
/** Seven columns leave no room for text at the full font scale. */
const MAX_CELL_FONT_SCALE = 1.3;
const MARKER_SIZE = 36;

export const DAY_GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * MIN_TOUCH_SIZE;

/** The days of the month that starts on `monthDate`, in weeks. */
function DayGrid({ monthDate, selectedDate, minDate, maxDate, onSelect }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const days = Array.from({ length: getDayOfMonth(getMonthEndDate(monthDate)) }, (_, index) => ({
        date: addDays(monthDate, index),
    }));
    const weekRows = listWeekRows(days, useSelector(selectWeekStart));

    function renderDay(day, index) {
        if (day === null) {
            return <View key={index} style={styles.cell} />;
        }
        const { date } = day;
        const isSelected = date === selectedDate;
        const isToday = date === today;
        const fullDate = formatDate(date, 'full');
        return (
            <Touchable
                key={index}
                role="radio"
                aria-label={isToday ? t('datePicker.today', { date: fullDate }) : fullDate}
                aria-checked={isSelected}
                disabled={date < minDate || date > maxDate}
                testID={`date-picker/${date}`}
                style={styles.cell}
                onPress={() => onSelect(date)}
            >
                <View
                    style={[styles.marker, isToday && styles.today, isSelected && styles.selected]}
                >
                    <AppText
                        color={isSelected && 'onAccent'}
                        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                        style={(isSelected || isToday) && styles.boldText}
                    >
                        {getDayOfMonth(date)}
                    </AppText>
                </View>
            </Touchable>
        );
    }

    return (
        <View>
            <View aria-hidden style={[styles.row, styles.weekdays]}>
                {/* The second row is always a full week. */}
                {weekRows[1].map(({ date }) => (
                    <AppText
                        key={date}
                        variant="caption"
                        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                        style={styles.weekday}
                    >
                        {formatDate(date, 'weekdayInitial')}
                    </AppText>
                ))}
            </View>
            <View role="radiogroup" aria-label={t('datePicker.days')}>
                {weekRows.map((weekRow, index) => (
                    <View key={index} style={styles.row}>
                        {weekRow.map(renderDay)}
                    </View>
                ))}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row' },
    weekdays: { alignItems: 'center', height: WEEKDAY_ROW_HEIGHT },
    weekday: { flex: 1, textAlign: 'center' },
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minWidth: 0 },
    marker: {
        alignItems: 'center',
        justifyContent: 'center',
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        maxWidth: '100%',
        borderRadius: RADII.pill,
    },
    today: { borderWidth: 1, borderColor: colors.balanceLine },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    boldText: { fontFamily: FONT_FAMILIES.bold },
}));

export default DayGrid;
