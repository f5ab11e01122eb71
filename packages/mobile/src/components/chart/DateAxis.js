import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectLocale, selectToday } from '../../store/sessionSlice';
import { formatCalendarDate } from '../../utils/dateFormat';
import TickLabel from './TickLabel';

/** Labels the start, the middle and the end of `data`, a result of createChartData. */
function DateAxis({ data, style }) {
    const { t } = useTranslation();
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);

    function formatTick(fraction) {
        const date = data.getDate(Math.round((data.series[0].values.length - 1) * fraction));
        const dateStyle = data.isMonthly ? 'monthYear' : 'monthDay';
        return date === today
            ? t('chart.today')
            : formatCalendarDate(date, { locale, style: dateStyle });
    }

    return (
        <View style={[styles.axis, style]}>
            <TickLabel style={styles.start}>{formatTick(0)}</TickLabel>
            <TickLabel>{formatTick(0.5)}</TickLabel>
            <TickLabel style={styles.end}>{formatTick(1)}</TickLabel>
        </View>
    );
}

const styles = StyleSheet.create({
    axis: { flexDirection: 'row' },
    start: { flex: 1 },
    end: { flex: 1, textAlign: 'right' },
});

export default DateAxis;
