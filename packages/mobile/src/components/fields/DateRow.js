import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import Button from '../Button';
import DatePicker from '../datePicker/DatePicker';
import { useRevealView } from '../layout/useScrollReveal';
import FormRow from './FormRow';

/**
 * A row of a ListGroup that opens a calendar under itself, and closes it when a day is tapped. With
 * `emptyLabel` the date is optional, and that text stands for null. With `opensWhenEmpty` the
 * calendar shows while `date` is null. Other props go to the FormRow.
 */
function DateRow({
    label,
    date,
    dateStyle = 'monthDayYear',
    emptyLabel,
    minDate,
    maxDate,
    opensWhenEmpty = false,
    onSelect,
    ...rowProps
}) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const revealView = useRevealView();
    const containerRef = useRef(null);
    // null until the user presses the row.
    const [isOpenedByUser, setIsOpenedByUser] = useState(null);
    const isOpen = !rowProps.disabled && (isOpenedByUser ?? (opensWhenEmpty && !date));

    function toggleCalendar() {
        Keyboard.dismiss();
        setIsOpenedByUser(!isOpen);
    }

    function selectDate(selectedDate) {
        Keyboard.dismiss();
        setIsOpenedByUser(null);
        onSelect(selectedDate);
    }

    return (
        <View
            ref={containerRef}
            collapsable={false}
            onLayout={() => isOpenedByUser && revealView(containerRef.current)}
        >
            <FormRow
                {...rowProps}
                label={label}
                value={date ? formatDate(date, dateStyle) : (emptyLabel ?? t('common.choose'))}
                isExpanded={isOpen}
                onPress={toggleCalendar}
            />
            {isOpen && (
                <View style={styles.calendar}>
                    <DatePicker
                        label={label}
                        date={date}
                        minDate={minDate}
                        maxDate={maxDate}
                        onSelect={selectDate}
                    />
                    {Boolean(emptyLabel && date) && (
                        <Button
                            variant="link"
                            label={emptyLabel}
                            onPress={() => selectDate(null)}
                        />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    calendar: { paddingBottom: SPACING.xs },
});

export default DateRow;
