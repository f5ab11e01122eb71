import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FooterDivider from '../../../components/timeline/FooterDivider';
import PeriodTotals from '../../../components/timeline/PeriodTotals';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectWeekStart } from '../../../store/selectors';
import { selectToday } from '../../../store/sessionSlice';
import { listWeekRows } from '../../../utils/weekRows';
import DayCell from './DayCell';
import MonthPager from './MonthPager';

function listTotals({ incoming, outgoing, net, balanceUpdates }) {
    return [
        { name: 'incoming', labelKey: 'calendar.incoming', value: incoming, color: 'income' },
        { name: 'outgoing', labelKey: 'calendar.outgoing', value: -outgoing },
        {
            name: 'balanceUpdates',
            labelKey: 'timeline.balanceUpdates',
            value: balanceUpdates,
            isOptional: true,
        },
        { name: 'net', labelKey: 'calendar.net', value: net },
    ];
}

/** A result of selectMonth as a grid of days above its totals. */
function MonthCard({ month, selectedDate, onSelect }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const today = useSelector(selectToday);
    const weekRows = listWeekRows(month.days, useSelector(selectWeekStart));

    function renderCell(day, index) {
        return day === null ? (
            <View key={index} style={styles.column} />
        ) : (
            <DayCell
                key={index}
                day={day}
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
            <View style={styles.footer}>
                <FooterDivider />
                <PeriodTotals totals={listTotals(month)} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: SPACING.xs + 2, marginBottom: SPACING.sm + SPACING.xs },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    weekday: { paddingBottom: SPACING.xs, textAlign: 'center' },
    footer: { paddingHorizontal: SPACING.sm + 2, paddingBottom: SPACING.sm + 2 },
});

export default MonthCard;
