import { buildAccount, buildRecords, buildSavingsGoal } from '../../../../testing/recordFactories';
import { createTestStore } from '../../../../testing/testServices';
import { readSeriesDraft } from './seriesDraft';

async function readDraft(params) {
    const records = buildRecords({
        accounts: [
            buildAccount(),
            buildAccount({ id: 'studio', sortOrder: 1 }),
            buildAccount({ id: 'euro', sortOrder: 2, currency: 'EUR' }),
            buildAccount({ id: 'old', sortOrder: 3, archived: true }),
        ],
        savingsGoals: [buildSavingsGoal({ accountId: 'studio' })],
    });
    const { store } = await createTestStore({ records });
    return readSeriesDraft(store.getState(), params);
}

test('a new series takes a preset name, icon and date', async () => {
    const params = { type: 'bill', name: 'Vet', icon: 'pets', date: '2027-02-03' };
    expect((await readDraft(params)).values).toMatchObject({
        name: 'Vet',
        icon: 'pets',
        schedule: { frequency: 'monthly', anchorDate: '2027-02-03' },
    });
});

test('everyday spending is marked, and weekly from tomorrow', async () => {
    expect((await readDraft({ type: 'bill', isEverydaySpending: true })).values).toMatchObject({
        name: 'Everyday spending',
        isEverydaySpending: true,
        schedule: { frequency: 'weekly', anchorDate: '2027-01-14' },
    });
});

test('an allocation for a goal takes its name and account', async () => {
    expect((await readDraft({ type: 'allocation', goalId: 'goal' })).values).toMatchObject({
        name: 'Emergency fund',
        accountId: 'studio',
        goalId: 'goal',
    });
});

test('only active accounts in the same currency are offered', async () => {
    const { accounts } = await readDraft({ type: 'bill' });
    expect(accounts.map(({ id }) => id)).toEqual(['personal', 'studio']);
});

test('a deleted series has no draft', async () => {
    expect(await readDraft({ seriesId: 'rent' })).toBeNull();
});
