import { buildScenarioChange, buildSchedule } from '../../../testing/recordFactories';
import { createAddedItemSchema, getAddedItemFormValues } from './addedItemForm';

const CONTEXT = { locale: 'en-US', currency: 'USD', today: '2027-01-13' };

const ADDITION = buildScenarioChange({
    action: 'add',
    type: 'bill',
    name: 'Gym',
    amount: 4550,
    ...buildSchedule({ frequency: 'biweekly', anchorDate: '2027-01-04' }),
});

it('keeps the cadence of an item whose first date has passed', () => {
    const values = getAddedItemFormValues(ADDITION, CONTEXT);
    expect(createAddedItemSchema(CONTEXT).parse(values)).toMatchObject({
        action: 'add',
        amount: 4550,
        frequency: 'biweekly',
        anchorDate: '2027-01-18',
    });
});

it('rejects a next date of today, which a scenario would ignore', () => {
    const values = getAddedItemFormValues(ADDITION, CONTEXT);
    const schedule = { ...values.schedule, nextDate: '2027-01-13' };
    const { error } = createAddedItemSchema(CONTEXT).safeParse({ ...values, schedule });
    expect(error.issues).toMatchObject([
        { path: ['schedule', 'nextDate'], message: 'dateNotAfterToday' },
    ]);
});
