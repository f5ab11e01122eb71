import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/sessionSlice';
import {
    addMonths,
    getEarliestDate,
    getLatestDate,
    getMonthStartDate,
    MAX_DATE,
    MIN_DATE,
    MONTHS_PER_YEAR,
} from '../../utils/calendar';
import DayGrid, { DAY_GRID_HEIGHT } from './DayGrid';
import PeriodGrid from './PeriodGrid';
import PickerHeader from './PickerHeader';

const YEARS_PER_PAGE = 20;

/** The months that one page of each view covers. */
const PAGE_MONTH_COUNTS = {
    days: 1,
    months: MONTHS_PER_YEAR,
    years: YEARS_PER_PAGE * MONTHS_PER_YEAR,
};

const getYear = (date) => Number(date.slice(0, 4));

function getPageStartDate(view, monthDate) {
    const year = getYear(monthDate);
    const firstYear = view === 'years' ? year - (year % YEARS_PER_PAGE) : year;
    return view === 'days' ? monthDate : `${firstYear}-01-01`;
}

/**
 * A calendar in which one tap on a day calls `onSelect`. Its title opens a grid of years and then
 * one of months, which reach a far date in three more taps. Without a `date`, it opens on the
 * month of `initialDate` or of today.
 */
function DatePicker({
    label,
    date,
    initialDate,
    minDate = MIN_DATE,
    maxDate = MAX_DATE,
    onSelect,
}) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const clampMonth = (value) =>
        getMonthStartDate(getEarliestDate([getLatestDate([value, minDate]), maxDate]));
    const [view, setView] = useState('days');
    const [monthDate, setMonthDate] = useState(() => clampMonth(date ?? initialDate ?? today));
    const pageMonthCount = PAGE_MONTH_COUNTS[view];
    const pageStartDate = getPageStartDate(view, monthDate);
    const firstYear = getYear(pageStartDate);
    const titles = {
        days: formatDate(monthDate, 'longMonthYear'),
        months: String(firstYear),
        years: `${firstYear} – ${firstYear + YEARS_PER_PAGE - 1}`,
    };

    function listPeriods(monthCount, getLabels) {
        return Array.from({ length: pageMonthCount / monthCount }, (_, index) => {
            const startDate = addMonths(pageStartDate, index * monthCount);
            const nextStartDate = addMonths(startDate, monthCount);
            return {
                startDate,
                ...getLabels(startDate),
                isSelected: monthDate >= startDate && monthDate < nextStartDate,
                disabled: startDate > maxDate || nextStartDate <= minDate,
            };
        });
    }

    function showPage(nextView, nextDate) {
        setView(nextView);
        setMonthDate(clampMonth(nextDate));
    }

    return (
        <View role="group" aria-label={label} testID="date-picker">
            <PickerHeader
                view={view}
                title={titles[view]}
                hasPrevious={pageStartDate > minDate}
                hasNext={addMonths(pageStartDate, pageMonthCount) <= maxDate}
                onPage={(step) => showPage(view, addMonths(monthDate, step * pageMonthCount))}
                onTitlePress={() => setView(view === 'years' ? 'days' : 'years')}
            />
            <View style={styles.page}>
                {view === 'days' && (
                    <DayGrid
                        monthDate={monthDate}
                        selectedDate={date}
                        minDate={minDate}
                        maxDate={maxDate}
                        onSelect={onSelect}
                    />
                )}
                {view === 'months' && (
                    <PeriodGrid
                        label={t('datePicker.months')}
                        periods={listPeriods(1, (startDate) => ({
                            label: formatDate(startDate, 'month'),
                            accessibilityLabel: formatDate(startDate, 'longMonthYear'),
                            testID: `date-picker/${startDate.slice(0, 7)}`,
                        }))}
                        onSelect={(startDate) => showPage('days', startDate)}
                    />
                )}
                {view === 'years' && (
                    <PeriodGrid
                        label={t('datePicker.years')}
                        periods={listPeriods(MONTHS_PER_YEAR, (startDate) => ({
                            label: startDate.slice(0, 4),
                            testID: `date-picker/${startDate.slice(0, 4)}`,
                        }))}
                        onSelect={(startDate) =>
                            showPage('months', `${getYear(startDate)}${monthDate.slice(4)}`)
                        }
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // One height for every page keeps the arrows under the thumb in a dialog or a sheet.
    page: { minHeight: DAY_GRID_HEIGHT },
});

export default DatePicker;
