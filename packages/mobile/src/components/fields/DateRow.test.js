import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../testing/renderApp';
import { renderComponent } from '../../../testing/renderComponent';
import DateRow from './DateRow';

const getDay = (name) => screen.getByRole('radio', { name });

async function openCalendar({ region, ...props } = {}) {
    const onSelect = jest.fn();
    await renderComponent(
        <DateRow label="Date" date="2027-01-20" onSelect={onSelect} {...props} />,
        { region },
    );
    await pressButton(/^Date, /);
    return onSelect;
}

test('a tap on a day selects it and closes the calendar', async () => {
    const onSelect = await openCalendar();

    await pressControl('radio', 'Friday, January 22, 2027');

    expect(onSelect.mock.calls).toEqual([['2027-01-22']]);
    expect(screen.getByRole('button', { name: /^Date, / })).toBeCollapsed();
});

test('screen readers hear which day is selected and which is today', async () => {
    await openCalendar();

    expect(getDay('Wednesday, January 20, 2027')).toBeChecked();
    expect(getDay('Wednesday, January 13, 2027, today')).not.toBeChecked();
});

test.each([
    [0, 'SMTWTFS'],
    [1, 'MTWTFSS'],
])('with weekStart %i the columns are %s', async (weekStart, expectedInitials) => {
    await openCalendar({ region: { locale: 'en-US', currency: 'USD', weekStart } });

    const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });

    expect(initials.map(({ props }) => props.children).join('')).toBe(expectedInitials);
});

test('days and months outside minDate to maxDate are disabled', async () => {
    await openCalendar({ minDate: '2027-01-15', maxDate: '2027-01-25' });

    expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(11);
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('an empty date opens on the month of a later minDate', async () => {
    await openCalendar({ date: null, minDate: '2027-06-15' });

    expect(getDay('Tuesday, June 15, 2027')).toBeEnabled();
});

test('a far date is reached through its year and month', async () => {
    const onSelect = await openCalendar();

    await pressButton('January 2027, choose a year');
    await pressButton('Later years');
    await pressControl('radio', '2055');
    await pressControl('radio', 'September 2055');
    await pressControl('radio', 'Wednesday, September 1, 2055');

    expect(onSelect.mock.calls).toEqual([['2055-09-01']]);
});

test('an optional date can be cleared', async () => {
    const onSelect = await openCalendar({ emptyLabel: 'No date' });

    await pressButton('No date');

    expect(onSelect.mock.calls).toEqual([[null]]);
});
