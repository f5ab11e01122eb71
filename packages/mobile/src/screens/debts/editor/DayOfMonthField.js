import SelectField from '../../../components/fields/SelectField';
import { describeDayOfMonth } from '../../../locales/describeSchedule';
import { LAST_DAY_OF_MONTH } from '../../../utils/calendar';

/** A row that picks a day of the month. With an `emptyLabel`, null is an option too. */
function DayOfMonthField({ emptyLabel, ...fieldProps }) {
    const options = Array.from({ length: LAST_DAY_OF_MONTH }, (_, index) => ({
        value: index + 1,
        label: describeDayOfMonth(index + 1),
    }));
    return (
        <SelectField
            options={emptyLabel ? [{ value: null, label: emptyLabel }, ...options] : options}
            {...fieldProps}
        />
    );
}

export default DayOfMonthField;
