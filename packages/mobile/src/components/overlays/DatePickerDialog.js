import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useSelector } from 'react-redux';

import { SPACING } from '../../constants/theme';
import { selectWeekStart } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { MAX_DATE, MIN_DATE, toLocalDate, toLocalDateString } from '../../utils/calendar';
import Button from '../Button';
import AppDialog from './AppDialog';

/** The picker's month and weekday names are in the app's language, like its other text. */
const PICKER_LOCALE = 'en';
/** Holds a month that spans six weeks. */
const CALENDAR_HEIGHT = 426;

/** A month calendar in which one tap selects. With `clearLabel`, a button selects null. */
function DatePickerDialog({
    title,
    date,
    minDate = MIN_DATE,
    maxDate = MAX_DATE,
    clearLabel,
    onSelect,
    onDismiss,
}) {
    const { t } = useTranslation();
    const today = useSelector(selectToday);
    const weekStart = useSelector(selectWeekStart);
    // At module level, this call would load the library with every screen that has a date field.
    registerTranslation(PICKER_LOCALE, en);
    return (
        <AppDialog title={title} contentStyle={styles.content} onDismiss={onDismiss}>
            <View style={styles.calendar}>
                <Calendar
                    mode="single"
                    locale={PICKER_LOCALE}
                    date={toLocalDate(date ?? (minDate > today ? minDate : today))}
                    startWeekOnMonday={weekStart === 1}
                    startYear={toLocalDate(MIN_DATE).getFullYear()}
                    endYear={toLocalDate(MAX_DATE).getFullYear()}
                    validRange={{ startDate: toLocalDate(minDate), endDate: toLocalDate(maxDate) }}
                    onChange={(selection) => onSelect(toLocalDateString(selection.date))}
                />
            </View>
            <View style={styles.actions}>
                <Button variant="link" label={t('common.cancel')} onPress={onDismiss} />
                {clearLabel && (
                    <Button variant="link" label={clearLabel} onPress={() => onSelect(null)} />
                )}
            </View>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    content: { gap: 0, marginTop: -SPACING.sm, marginBottom: -SPACING.sm, paddingHorizontal: 2 },
    calendar: { height: CALENDAR_HEIGHT },
    actions: {
        flexDirection: 'row-reverse',
        justifyContent: 'space-between',
        paddingHorizontal: SPACING.lg,
    },
});

export default DatePickerDialog;
