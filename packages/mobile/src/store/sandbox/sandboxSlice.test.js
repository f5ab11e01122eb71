import { buildAccount, buildExpenseTables, buildRecords } from '../../../testing/recordFactories';
import { createTestStore } from '../../../testing/testServices';
import { deleteAccount, deleteSeries, saveSeries } from '../../records';
import { COMBINED_SCOPE_ID } from '../../services/settings';
import { commitLocalChanges } from '../commits';
import { settingsChanged } from '../settingsSlice';
import { loadStoredData } from '../startup';
import {
    selectComparison,
    selectDraft,
    selectDrafts,
    selectDroppedChanges,
    selectSandboxAccount,
    selectSandboxRows,
} from './sandboxSelectors';
import { accountPicked } from './sandboxSlice';
import { applyChange, replaceSeriesChanges, startScenario } from './sandboxThunks';

const RECORDS = buildRecords(
    { accounts: [buildAccount(), buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 })] },
    buildExpenseTables({ amount: 100000 }),
    buildExpenseTables({ id: 'ended', name: 'Old loan', amount: 5000, endDate: '2027-01-02' }),
);

/** Opens a scenario for Personal in which the monthly rent of 1,000 is switched off. */
async function createStoreWithDraft() {
    const { store } = await createTestStore({ records: RECORDS });
    store.dispatch(startScenario('personal'));
    store.dispatch(applyChange('personal', { action: 'disable', seriesId: 'rent' }));
    return { dispatch: store.dispatch, select: (selector) => selector(store.getState()) };
}

it('keeps a draft with its account while another account is active', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    dispatch(settingsChanged({ activeScopeId: 'studio' }));
    expect(select(selectDraft)).toBeUndefined();
    dispatch(settingsChanged({ activeScopeId: 'personal' }));
    expect(select(selectComparison).difference).toBe(1200000);
});

it('has no account in the combined scope until one is picked', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    dispatch(settingsChanged({ activeScopeId: COMBINED_SCOPE_ID }));
    expect(select(selectSandboxAccount)).toBeNull();
    dispatch(accountPicked('studio'));
    expect(select(selectSandboxAccount).name).toBe('Studio');
});

it('closes every draft when the records are loaded again', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    await dispatch(loadStoredData());
    expect(select(selectDrafts)).toEqual({});
});

it('closes the draft of a deleted account', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    dispatch(startScenario('studio'));
    await dispatch(commitLocalChanges(deleteAccount, { id: 'personal' }));
    expect(Object.keys(select(selectDrafts))).toEqual(['studio']);
});

it('replaces the earlier changes of a series', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    const change = { action: 'modifyAmount', amount: 110000, effectiveFrom: '2027-06-01' };
    dispatch(replaceSeriesChanges('personal', 'rent', [change]));
    expect(select(selectComparison).difference).toBe(-80000);
});

it('restores a dropped change when the deletion of its series is undone', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    const undoChangeSet = await dispatch(commitLocalChanges(deleteSeries, { id: 'rent' }));
    expect(select(selectDroppedChanges)).toHaveLength(1);
    await dispatch(commitLocalChanges(() => undoChangeSet));
    expect(select(selectComparison).difference).toBe(1200000);
});

it('lists no row for a series that has ended', async () => {
    const { select } = await createStoreWithDraft();
    expect(select(selectSandboxRows).map(({ id }) => id)).toEqual(['rent']);
});

it('moves a change to the successor when an edit splits its series', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    await dispatch(commitLocalChanges(saveSeries, { id: 'rent', type: 'allocation' }));
    expect(select(selectComparison).difference).toBe(1200000);
});

it.each([
    ['2027-01-13', null],
    ['2027-01-14', '2027-01-14'],
])('lists a change from %s with the effectiveFrom %s', async (effectiveFrom, expectedDate) => {
    const { dispatch, select } = await createStoreWithDraft();
    dispatch(replaceSeriesChanges('personal', 'rent', [{ action: 'disable', effectiveFrom }]));
    expect(select(selectSandboxRows)[0].disableChange.effectiveFrom).toBe(expectedDate);
});

it('drops a change whose series moved to another account', async () => {
    const { dispatch, select } = await createStoreWithDraft();
    const input = { id: 'rent', accountId: 'studio', applyTo: 'all' };
    await dispatch(commitLocalChanges(saveSeries, input));
    expect(select(selectDroppedChanges)).toHaveLength(1);
});
