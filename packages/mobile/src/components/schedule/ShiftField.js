import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HOLIDAY_CALENDAR_CODES, listRegionCalendars } from '../../constants/holidayCalendars';
import { scheduleShape } from '../../records/scheduleSchema';
import { selectRegionCode } from '../../store/sessionSlice';
import { sortByField } from '../../utils/collections';
import OptionDialog from '../overlays/OptionDialog';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import { setShift } from './scheduleEdits';

/** What happens to a date on a weekend or holiday, and whose holidays count. */
function ShiftField({ value, onChange }) {
    const { t } = useTranslation();
    const regionCodes = listRegionCalendars(useSelector(selectRegionCode));
    const [defaultCalendar = null] = regionCodes;
    const otherCodes = HOLIDAY_CALENDAR_CODES.filter((code) => !regionCodes.includes(code));
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const createOption = (code) => ({
        value: code,
        label: t(`schedule.calendars.${code ?? 'none'}`),
    });
    const calendarName = createOption(value.holidayCalendar).label;

    function selectCalendar(holidayCalendar) {
        setIsPickerOpen(false);
        onChange({ ...value, holidayCalendar });
    }

    return (
        <Section
            title={t('schedule.shift')}
            action={
                value.weekendShift !== 'none' && {
                    label: calendarName,
                    'aria-label': `${t('schedule.holidays')}, ${calendarName}`,
                    onPress: () => setIsPickerOpen(true),
                }
            }
        >
            <SegmentedControl
                label={t('schedule.shift')}
                options={scheduleShape.weekendShift.options.map((shift) => ({
                    value: shift,
                    label: t(`schedule.shifts.${shift}`),
                }))}
                value={value.weekendShift}
                onChange={(shift) => onChange(setShift(value, shift, defaultCalendar))}
            />
            {isPickerOpen && (
                <OptionDialog
                    title={t('schedule.holidays')}
                    options={[
                        ...[null, ...regionCodes].map(createOption),
                        ...sortByField(otherCodes.map(createOption), 'label'),
                    ]}
                    value={value.holidayCalendar}
                    onSelect={selectCalendar}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </Section>
    );
}

export default ShiftField;
