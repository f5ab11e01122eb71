import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { shiftDate } from '../../forecast';
import { useFormatters } from '../../hooks/useFormatters';
import { describeRepeat } from '../../locales/describeSchedule';
import { selectToday } from '../../store/sessionSlice';
import DateRow from '../fields/DateRow';
import FormRow from '../fields/FormRow';
import ListGroup from '../ListGroup';
import CustomRepeatSheet from './CustomRepeatSheet';
import EndSheet from './EndSheet';
import { applyPreset, PRESETS_WITH_SHEET } from './repeatPresets';
import RepeatSheet from './RepeatSheet';
import { findLastPaymentDate, listShownDates } from './scheduleDates';
import { keepLastPayment, setNextDate } from './scheduleEdits';

const LATER_DATE_COUNT = 3;

/**
 * The rows Next date, Repeats and Ends of a form's `schedule` value (see scheduleForm), with the
 * dates that follow. `overriddenOccurrences` are the changed and skipped ones of a stored series.
 */
function ScheduleFields({ control, allowsIrregular = false, overriddenOccurrences = [], minDate }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const { field, fieldState } = useController({ control, name: 'schedule' });
    const [openSheet, setOpenSheet] = useState(null);
    const { value } = field;
    const { frequency, anchorDate, end } = value;
    const errors = fieldState.error ?? {};
    const startDate = minDate ?? today;
    // A stopped series shows the date on which it would resume.
    const [nextDate = anchorDate] = listShownDates(
        { ...value, end: null },
        overriddenOccurrences,
        1,
    );
    const isShifted = nextDate !== anchorDate && nextDate === shiftDate(value, anchorDate);
    const lastPaymentDate = findLastPaymentDate(value);
    const closeSheet = () => setOpenSheet(null);

    function submitValue(nextValue) {
        closeSheet();
        field.onChange(keepLastPayment(value, nextValue));
    }

    function selectPreset(preset) {
        if (PRESETS_WITH_SHEET.includes(preset)) {
            setOpenSheet(preset);
        } else {
            submitValue(applyPreset(value, preset, startDate));
        }
    }

    function describeEnd() {
        if (end === null) {
            return t('schedule.end.never');
        }
        return end.date
            ? formatDate(end.date, 'monthDayYear')
            : t('schedule.end.afterCount', { count: end.paymentCount });
    }

    function describeLaterDates() {
        if (anchorDate === null || frequency === 'once' || fieldState.invalid) {
            return null;
        }
        const dates = listShownDates(value, overriddenOccurrences, LATER_DATE_COUNT + 1);
        const dateList = dates.slice(1).map((date) => formatDate(date));
        return t('schedule.laterDates', {
            dateList: dateList.join(' · '),
            context: ['none', 'last'][dates.length],
        });
    }

    return (
        <>
            <ListGroup note={describeLaterDates()}>
                {frequency !== 'irregular' && (
                    <DateRow
                        label={t('schedule.nextDate')}
                        date={nextDate}
                        dateStyle="weekdayMonthDay"
                        minDate={minDate}
                        opensWhenEmpty
                        hint={
                            isShifted && t('schedule.movedFrom', { date: formatDate(anchorDate) })
                        }
                        error={errors.anchorDate}
                        onSelect={(date) =>
                            date !== nextDate && submitValue(setNextDate(value, date))
                        }
                    />
                )}
                <FormRow
                    label={t('schedule.repeats')}
                    value={describeRepeat(value)}
                    error={errors.frequency}
                    onPress={() => setOpenSheet('repeat')}
                />
                {frequency !== 'once' && (
                    <FormRow
                        label={t('schedule.end.title')}
                        value={describeEnd()}
                        hint={
                            lastPaymentDate &&
                            t('schedule.end.lastPayment', { date: formatDate(lastPaymentDate) })
                        }
                        error={errors.end}
                        onPress={() => setOpenSheet('end')}
                    />
                )}
            </ListGroup>
            {openSheet === 'repeat' && (
                <RepeatSheet
                    value={value}
                    allowsIrregular={allowsIrregular}
                    onSelect={selectPreset}
                    onDismiss={closeSheet}
                />
            )}
            {PRESETS_WITH_SHEET.includes(openSheet) && (
                <CustomRepeatSheet
                    value={value}
                    preset={openSheet}
                    minDate={minDate}
                    onSubmit={submitValue}
                    onDismiss={closeSheet}
                />
            )}
            {openSheet === 'end' && (
                <EndSheet value={value} onSubmit={submitValue} onDismiss={closeSheet} />
            )}
        </>
    );
}

export default ScheduleFields;
