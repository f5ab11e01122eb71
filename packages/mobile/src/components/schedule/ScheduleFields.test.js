import { zodResolver } from '@hookform/resolvers/zod';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
    fillField,
    pickDate,
    pickOpenDate,
    pressButton,
    pressControl,
} from '../../../testing/renderApp';
import { renderComponent } from '../../../testing/renderComponent';
import Button from '../Button';
import ScheduleFields from './ScheduleFields';
import { createScheduleSchema, toScheduleFormValue } from './scheduleForm';

const schema = z.object({ schedule: createScheduleSchema({ today: '2027-01-13' }) });

function ScheduleForm({ value, onSave, ...fieldProps }) {
    const { control, handleSubmit } = useForm({
        defaultValues: { schedule: value },
        resolver: zodResolver(schema),
    });
    return (
        <>
            <ScheduleFields control={control} {...fieldProps} />
            <Button label="Save" onPress={handleSubmit(({ schedule }) => onSave(schedule))} />
        </>
    );
}

/** Renders the rows, and returns a function that presses Save and returns the schema's output. */
async function renderSchedule({ schedule, end, region, ...fieldProps } = {}) {
    const onSave = jest.fn();
    const value = toScheduleFormValue({ schedule, end });
    await renderComponent(<ScheduleForm value={value} onSave={onSave} {...fieldProps} />, {
        region,
    });
    return async function saveForm() {
        await pressButton('Save');
        return onSave.mock.lastCall?.[0];
    };
}

async function chooseRepeat(name) {
    await pressButton(/^Repeats, /);
    await pressControl('radio', name);
}

const APRIL_FIRST = { anchorDate: '2027-04-01' };

test('a later day keeps the last payment of a series that ends', async () => {
    const saveForm = await renderSchedule({ schedule: APRIL_FIRST, end: { date: '2027-06-01' } });

    await pickDate('Next date', '2027-04-05');

    expect((await saveForm()).end).toEqual({ paymentCount: 3 });
});

test('a new item takes its date in one tap, which closes the calendar', async () => {
    const saveForm = await renderSchedule();

    await pressControl('radio', 'Wednesday, January 20, 2027');

    expect(screen.queryByTestId('date-picker')).toBeNull();
    expect(screen.getByText('Then Sat, Feb 20 · Sat, Mar 20 · Tue, Apr 20')).toBeOnTheScreen();
    expect((await saveForm()).schedule).toMatchObject({ anchorDate: '2027-01-20', dayA: 20 });
});

test('saving without a date asks for one', async () => {
    const saveForm = await renderSchedule();

    expect(await saveForm()).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date.');
});

test('the last day of the month needs no date', async () => {
    await renderSchedule();

    await chooseRepeat('Last day of the month');

    expect(screen.getByRole('button', { name: 'Next date, Sun, Jan 31' })).toBeCollapsed();
});

test('Irregular is offered only where it is allowed', async () => {
    await renderSchedule();

    await pressButton(/^Repeats, /);

    expect(screen.queryByRole('radio', { name: /^Irregular/ })).toBeNull();
});

test('twice a month asks for its two days', async () => {
    const saveForm = await renderSchedule();

    await chooseRepeat('Twice a month');
    await fillField('Second day', '31');
    await fillField('First day', '15');
    await pressButton('Done');

    expect((await saveForm()).schedule).toMatchObject({
        frequency: 'semimonthly',
        anchorDate: '2027-01-15',
        dayA: 15,
        dayB: 31,
    });
});

test.each([
    ['GB', 'GB-ENG'],
    ['DE', 'DE'],
    ['JP', null],
])('a new shift in the region %s takes the calendar %s', async (regionCode, expectedCalendar) => {
    const region = { locale: 'en-US', regionCode, currency: 'USD', weekStart: 1 };
    const saveForm = await renderSchedule({ schedule: APRIL_FIRST, region });

    await chooseRepeat(/^Custom/);
    await pressControl('radio', 'After');
    await pressButton('Done');

    expect((await saveForm()).schedule.holidayCalendar).toBe(expectedCalendar);
});

test('a shift for weekends only gets no calendar from an edit of the months', async () => {
    const saveForm = await renderSchedule({ schedule: { ...APRIL_FIRST, weekendShift: 'after' } });

    await chooseRepeat(/^Custom/);
    await pressControl('checkbox', 'February');
    await pressButton('Done');

    expect((await saveForm()).schedule.holidayCalendar).toBeNull();
});

test('Done without a change keeps a schedule that the sheet would write differently', async () => {
    const schedule = { frequency: 'weekly', intervalCount: 2, anchorDate: '2027-04-01' };
    const saveForm = await renderSchedule({ schedule });

    await chooseRepeat(/^Custom/);
    await pressButton('Done');

    expect((await saveForm()).schedule).toMatchObject(schedule);
});

test('closing the custom sheet keeps a valid change', async () => {
    await renderSchedule({ schedule: APRIL_FIRST });

    await chooseRepeat(/^Custom/);
    await pressButton('Increase: Every');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Repeats, Every 2 months' })).toBeOnTheScreen();
});

test('no months chosen gets a message and cannot be confirmed', async () => {
    await renderSchedule({ schedule: { ...APRIL_FIRST, months: [4] } });

    await chooseRepeat(/^Custom/);
    await pressControl('checkbox', 'April');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one month.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test.each([
    ['Day', '366', 'Enter a whole number from 1 to 365.'],
    ['Week', '', 'Enter a whole number from 1 to 52.'],
    ['Year', '5', 'Enter a whole number from 1 to 4.'],
])('the unit %s with the count "%s" gets a message', async (unit, text, expectedMessage) => {
    await renderSchedule({ schedule: APRIL_FIRST });

    await chooseRepeat(/^Custom/);
    await pressControl('radio', unit);
    await fillField('Every', text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a number of payments shows the date of the last', async () => {
    const saveForm = await renderSchedule({ schedule: { anchorDate: '2027-01-20' } });

    await pressButton('Ends, Never');
    await pressControl('radio', 'After a number of payments');
    await fillField('Payments left', '17');
    await pressButton('Done');

    expect(screen.getByText('The last is on Sat, May 20, 2028')).toBeOnTheScreen();
    expect((await saveForm()).end).toEqual({ paymentCount: 17 });
});

test('an end before the first date gets a message until the date changes', async () => {
    const saveForm = await renderSchedule({ schedule: APRIL_FIRST });
    await pressButton('Ends, Never');
    await pressControl('radio', 'On a date');
    await pickOpenDate('2027-03-31');

    await saveForm();
    expect(screen.getByRole('alert')).toHaveTextContent('This is before the next date.');
    await pickDate('Next date', '2027-03-01');

    expect(screen.queryByRole('alert')).toBeNull();
});

test('the dates leave out a skipped occurrence and show a moved one', async () => {
    const overriddenOccurrences = [
        { scheduledDate: '2027-04-01', baseDate: '2027-04-01', date: '2027-04-06' },
        {
            scheduledDate: '2027-05-01',
            baseDate: '2027-05-01',
            date: '2027-05-01',
            isSkipped: true,
        },
    ];

    await renderSchedule({ schedule: APRIL_FIRST, overriddenOccurrences });

    expect(screen.getByRole('button', { name: 'Next date, Tue, Apr 6' })).toBeOnTheScreen();
    expect(screen.getByText('Then Tue, Jun 1 · Thu, Jul 1 · Sun, Aug 1')).toBeOnTheScreen();
});
