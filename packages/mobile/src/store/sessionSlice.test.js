import { buildExpense } from '../../testing/recordFactories';
import { createTestStore } from '../../testing/testServices';
import { describeSchedule } from '../locales/describeSchedule';

test("a text that is built without the store has its date in the region's order", async () => {
    await createTestStore({ region: { locale: 'de-DE', currency: 'EUR', weekStart: 1 } });

    expect(describeSchedule(buildExpense({ frequency: 'yearly', anchorDate: '2027-04-22' }))).toBe(
        'Yearly on 22 Apr',
    );
});
