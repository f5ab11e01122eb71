import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectToday } from '../../../store/sessionSlice';
import { selectTimelineRange } from '../../../store/timelineSelectors';
import { addMonths, getMonthEndDate, getMonthStartDate } from '../../../utils/calendar';

/** The title of the month that starts on `monthDate`, and controls that select a day of another. */
function MonthPager({ monthDate, onSelect }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const { fromDate, toDate } = useSelector(selectTimelineRange);
    const currentMonthDate = getMonthStartDate(today);

    function pageBy(monthCount) {
        const nextMonthDate = addMonths(monthDate, monthCount);
        onSelect(nextMonthDate === currentMonthDate ? today : nextMonthDate);
    }

    return (
        <View style={styles.pager}>
            <AppText role="heading" aria-live="polite" variant="strong" style={styles.title}>
                {formatDate(monthDate, 'longMonthYear')}
            </AppText>
            {monthDate !== currentMonthDate && (
                <Button
                    variant="link"
                    label={t('calendar.goToToday')}
                    onPress={() => onSelect(today)}
                />
            )}
            <IconButton
                icon="chevron-back"
                size={20}
                label={t('calendar.previousMonth')}
                disabled={monthDate <= fromDate}
                onPress={() => pageBy(-1)}
            />
            <IconButton
                icon="chevron-forward"
                size={20}
                label={t('calendar.nextMonth')}
                disabled={getMonthEndDate(monthDate) >= toDate}
                onPress={() => pageBy(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm + SPACING.xs },
    title: { flex: 1 },
});

export default MonthPager;
