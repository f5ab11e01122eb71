import { buildAccount, buildRecords, buildSavingsGoal } from '../../testing/recordFactories';
import {
    applyChangeSet,
    createDeletions,
    createUpserts,
    invertChangeSet,
    mergeChangeSets,
} from './changeSet';

const ACCOUNT = buildAccount();
const GOAL = buildSavingsGoal();
const RECORDS = buildRecords({ accounts: [ACCOUNT], savingsGoals: [GOAL] });
const ACCOUNTS = [{ ...ACCOUNT, name: 'Home' }, buildAccount({ id: 'business' })];
const CHANGE_SET = mergeChangeSets(
    createUpserts('accounts', ACCOUNTS),
    createDeletions('savingsGoals', [GOAL, { id: 'missing' }]),
);

test('applyChangeSet updates, adds and deletes records', () => {
    expect(applyChangeSet(RECORDS, CHANGE_SET)).toEqual(buildRecords({ accounts: ACCOUNTS }));
});

test('applyChangeSet keeps the array of an unchanged table', () => {
    expect(applyChangeSet(RECORDS, CHANGE_SET).expenses).toBe(RECORDS.expenses);
});

test('mergeChangeSets keeps the last change to a record', () => {
    const upsert = createUpserts('accounts', [ACCOUNT]);
    const deletion = createDeletions('accounts', [ACCOUNT]);
    expect(mergeChangeSets(upsert, deletion)).toEqual(deletion);
    expect(mergeChangeSets(deletion, upsert)).toEqual(upsert);
});

test('invertChangeSet restores the earlier records', () => {
    const inverse = invertChangeSet(RECORDS, CHANGE_SET);
    expect(applyChangeSet(applyChangeSet(RECORDS, CHANGE_SET), inverse)).toEqual(RECORDS);
});
