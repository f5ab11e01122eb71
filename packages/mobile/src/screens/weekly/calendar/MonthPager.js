import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import DatePickerDialog from '../../../components/overlays/DatePickerDialog';
import Touchable from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectToday } from '../../../store/sessionSlice';
import { selectTimelineRange } from '../../../store/timelineSelectors';
import { addMonths, getMonthEndDate, getMonthStartDate } from '../../../utils/calendar';

/** The month of `selectedDate`, with controls that select a day of another month. */
function MonthPager({ selectedDate, onSelect }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const { fromDate, toDate } = useSelector(selectTimelineRange);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const currentMonthDate = getMonthStartDate(today);
    const monthDate = getMonthStartDate(selectedDate);
    const month = formatDate(monthDate, 'longMonthYear');
    useChangeAnnouncement(month);

    function pickDate(date) {
        setIsPickerOpen(false);
        onSelect(date);
    }

    function pageBy(monthCount) {
        const nextMonthDate = addMonths(monthDate, monthCount);
        onSelect(nextMonthDate === currentMonthDate ? today : nextMonthDate);
    }

    return (
        <View style={styles.pager}>
            <Touchable
                aria-label={t('calendar.monthButton', { month })}
                style={styles.month}
                onPress={() => setIsPickerOpen(true)}
            >
                <AppText variant="row" style={styles.title}>
                    {month}
                </AppText>
                <Icon name="chevron-down" size={14} />
            </Touchable>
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
                color="accentText"
                isRepeatable
                label={t('calendar.previousMonth')}
                disabled={monthDate <= fromDate}
                onPress={() => pageBy(-1)}
            />
            <IconButton
                icon="chevron-forward"
                size={20}
                color="accentText"
                isRepeatable
                label={t('calendar.nextMonth')}
                disabled={getMonthEndDate(monthDate) >= toDate}
                onPress={() => pageBy(1)}
            />
            {isPickerOpen && (
                <DatePickerDialog
                    title={t('calendar.goToDate')}
                    date={selectedDate}
                    minDate={fromDate}
                    maxDate={toDate}
                    onSelect={pickDate}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm + 2 },
    month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    title: { flexShrink: 1 },
});

export default MonthPager;
