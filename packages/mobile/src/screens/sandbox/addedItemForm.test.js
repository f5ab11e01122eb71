import { buildScenarioChange, buildSchedule } from '../../../testing/recordFactories';
import { createAddedItemSchema, getAddedItemFormValues, toAddedItemFields } from './addedItemForm';

const CONTEXT = { locale: 'en-US', currency: 'USD', today: '2027-01-13', goals: [{ id: 'goal' }] };

/** Opens the form of an item that is next scheduled on `scheduledDate`. */
function openForm(fields, scheduledDate) {
    const addition = buildScenarioChange({
        action: 'add',
        type: 'bill',
        name: 'Gym',
        amount: 4550,
        ...buildSchedule(fields),
    });
    const nextPayment = scheduledDate && { scheduledDate };
    const defaultValues = getAddedItemFormValues({ addition, nextPayment }, CONTEXT);
    function parseValues({ schedule, ...editedValues } = {}) {
        const values = {
            ...defaultValues,
            ...editedValues,
            schedule: { ...defaultValues.schedule, ...schedule },
        };
        return createAddedItemSchema(values, CONTEXT).safeParse(values);
    }
    return {
        defaultValues,
        parseValues,
        submitValues: (values) =>
            toAddedItemFields(parseValues(values).data, { addition, defaultValues }),
    };
}

it('shows the next date of an item whose first date has passed', () => {
    const { defaultValues } = openForm(
        { frequency: 'biweekly', anchorDate: '2027-01-04' },
        '2027-01-18',
    );
    expect(defaultValues.schedule.anchorDate).toBe('2027-01-18');
});

it('keeps a schedule that the user did not change', () => {
    const { submitValues } = openForm(
        { frequency: 'yearly', anchorDate: '2024-02-29' },
        '2027-02-28',
    );
    expect(submitValues({ amount: '50' })).toMatchObject({
        amount: 5000,
        anchorDate: '2024-02-29',
    });
});

it('asks for a new date when the only one has passed', () => {
    const { parseValues } = openForm({ frequency: 'once', anchorDate: '2027-01-13' }, null);
    expect(parseValues().error.issues).toMatchObject([
        { path: ['schedule', 'anchorDate'], message: 'dateNotAfterToday' },
    ]);
});

// July 31, 2027 is a Saturday.
describe.each([
    ['before', '2027-07-30'],
    ['after', '2027-08-02'],
])('with the shift "%s"', (weekendShift, shownDate) => {
    const schedule = { anchorDate: '2027-03-31', weekendShift };

    it(`includes July's payment when Ends is ${shownDate}`, () => {
        const { submitValues } = openForm(schedule, '2027-03-31');
        const { endDate } = submitValues({ schedule: { end: { date: shownDate } } });
        expect(endDate).toBe(weekendShift === 'before' ? '2027-07-31' : '2027-08-02');
    });

    it(`shows an end on July's payment as ${shownDate}`, () => {
        const { defaultValues } = openForm({ ...schedule, endDate: '2027-07-31' }, '2027-03-31');
        expect(defaultValues.schedule.end).toEqual({ date: shownDate });
    });
});

it('leaves out a payment that its shift moves past Ends', () => {
    const { submitValues } = openForm(
        { anchorDate: '2027-03-31', weekendShift: 'after' },
        '2027-03-31',
    );
    expect(submitValues({ schedule: { end: { date: '2027-08-01' } } }).endDate).toBe('2027-07-30');
});

it('keeps a goal only for an allocation', () => {
    const { submitValues } = openForm({ type: 'allocation', goalId: 'goal' }, '2027-02-01');
    expect(submitValues().goalId).toBe('goal');
    expect(submitValues({ type: 'bill' }).goalId).toBeNull();
});

it('stores no rise for an item that no longer repeats', () => {
    const { submitValues } = openForm(
        { yearlyIncreasePct: 3, effectiveFrom: '2027-06-01' },
        '2027-02-01',
    );
    expect(submitValues({ schedule: { frequency: 'once', dayA: null } })).toMatchObject({
        yearlyIncreasePct: null,
        effectiveFrom: null,
    });
});
