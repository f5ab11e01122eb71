import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
    buildScenario,
    buildScenarioChange,
    buildSchedule,
} from '../../../testing/recordFactories';
import { createTestStore } from '../../../testing/testServices';
import {
    deleteAccount,
    deleteScenario,
    deleteSeries,
    saveAccount,
    saveScenario,
} from '../../records';
import { createUpserts } from '../../records/changeSet';
import { COMBINED_SCOPE_ID } from '../../services/settings';
import { commitLocalChanges } from '../commits';
import { selectRecords } from '../selectors';
import { settingsChanged } from '../settingsSlice';
import { loadStoredData } from '../startup';
import {
    hasEdits,
    selectDraft,
    selectDraftChanges,
    selectSandboxAccount,
    selectSaveInput,
} from './draftSelectors';
import { selectComparison, selectSandboxRows, selectStaleChanges } from './sandboxSelectors';
import { accountPicked, draftOpened, horizonPicked } from './sandboxSlice';
import {
    removeChanges,
    setAddedItem,
    setSeriesChange,
    setSeriesIncluded,
    startScenario,
} from './sandboxThunks';
import { selectStartingPoints } from './startingPoints';

const ACCOUNTS = {
    accounts: [buildAccount(), buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 })],
};
const RENT_TABLES = buildExpenseTables({ amount: 100000 });
const [RENT] = RENT_TABLES.expenses;
const GYM = { id: 'gym', type: 'bill', name: 'Gym', amount: 1500, ...buildSchedule() };

async function createStore(...parts) {
    const { store } = await createTestStore({ records: buildRecords(ACCOUNTS, ...parts) });
    const select = (selector, ...parameters) => selector(store.getState(), ...parameters);
    const commit = (edit, input) => store.dispatch(commitLocalChanges(edit, input));
    return {
        dispatch: store.dispatch,
        select,
        commit,
        saveDraft: (name) =>
            commit(saveScenario, select(selectSaveInput, select(selectDraft), name)),
    };
}

/** Starts a scenario for Personal in which the monthly rent of 1,000 is switched off. */
async function startWithoutRent(...parts) {
    const store = await createStore(RENT_TABLES, ...parts);
    const draftId = store.dispatch(startScenario('personal'));
    store.dispatch(setSeriesIncluded(draftId, RENT, false));
    return { ...store, draftId };
}

/** Reopens the scenario 'scenario', which is stored with `scenarioChanges`. */
async function reopenScenario(scenarioChanges) {
    const store = await createStore(RENT_TABLES, { scenarios: [buildScenario()], scenarioChanges });
    store.dispatch(draftOpened({ id: 'scenario', accountId: 'personal' }));
    return store;
}

describe('a draft', () => {
    it('stays with its account while another account is active', async () => {
        const { dispatch, select } = await startWithoutRent();
        dispatch(settingsChanged({ activeScopeId: 'studio' }));
        expect(select(selectDraft)).toBeUndefined();
        dispatch(settingsChanged({ activeScopeId: 'personal' }));
        expect(select(selectComparison).difference).toBe(1200000);
    });

    it('has no account in the combined scope until one is picked', async () => {
        const { dispatch, select } = await startWithoutRent();
        dispatch(settingsChanged({ activeScopeId: COMBINED_SCOPE_ID }));
        expect(select(selectSandboxAccount)).toBeNull();
        dispatch(accountPicked('studio'));
        expect(select(selectSandboxAccount).name).toBe('Studio');
    });

    it('closes when the records are loaded again', async () => {
        const { dispatch, select } = await startWithoutRent();
        await dispatch(loadStoredData());
        expect(select(selectDraft)).toBeUndefined();
    });

    it('closes when its account is deleted', async () => {
        const { commit, select } = await startWithoutRent();
        const undoEdit = await commit(deleteAccount, { id: 'personal' });
        await commit(undoEdit);
        expect(select(selectDraft)).toBeUndefined();
    });

    it('applies a change again when the deletion of its series is undone', async () => {
        const { commit, select } = await startWithoutRent();
        const undoEdit = await commit(deleteSeries, { id: 'rent' });
        expect(select(selectStaleChanges)).toMatchObject([{ name: 'Rent', reason: 'deleted' }]);
        await commit(undoEdit);
        expect(select(selectComparison).difference).toBe(1200000);
    });

    it('has no edits once its only change is switched back', async () => {
        const { dispatch, select, draftId } = await startWithoutRent();
        dispatch(setSeriesIncluded(draftId, RENT, true));
        expect(hasEdits(select(selectDraft))).toBe(false);
    });

    it('does not receive an item that is restored in an earlier draft', async () => {
        const { dispatch, select, draftId } = await startWithoutRent();
        dispatch(setAddedItem(draftId, GYM, 'USD'));
        const undoAction = dispatch(removeChanges(draftId, ['gym']));
        dispatch(startScenario('personal'));
        dispatch(undoAction);
        expect(select(selectDraftChanges)).toEqual([]);
    });
});

describe('the rows', () => {
    const listRowIds = (select) => select(selectSandboxRows).map(({ id }) => id);

    it('leave out a series that has ended', async () => {
        const { select } = await startWithoutRent(
            buildExpenseTables({ id: 'loan', amount: 5000, endDate: '2027-01-02' }),
        );
        expect(listRowIds(select)).toEqual(['rent']);
    });

    it('leave out a one-off that was paid early', async () => {
        const earlyOccurrenceKeys = ['sofa:2027-01-15'];
        const { select } = await startWithoutRent(
            buildExpenseTables({
                id: 'sofa',
                amount: 5000,
                frequency: 'once',
                anchorDate: '2027-01-15',
            }),
            { reconciliations: [buildReconciliation({ date: '2027-01-13', earlyOccurrenceKeys })] },
        );
        expect(listRowIds(select)).toEqual(['rent']);
    });
});

describe("a change of the account's currency", () => {
    async function addItemThenChangeCurrency(amount, currency) {
        const store = await createStore();
        const draftId = store.dispatch(startScenario('personal'));
        store.dispatch(setAddedItem(draftId, { ...GYM, amount }, 'USD'));
        await store.commit(saveAccount, { id: 'personal', currency });
        return store;
    }

    it.each([
        ['JPY', 15],
        ['EUR', 1500],
        ['KWD', 15000],
    ])('to %s keeps a typed 15, as %i minor units', async (currency, expectedAmount) => {
        const { select } = await addItemThenChangeCurrency(1500, currency);
        expect(select(selectDraftChanges)).toMatchObject([{ amount: expectedAmount }]);
    });

    it('saves the amount that the row shows', async () => {
        const { select, saveDraft } = await addItemThenChangeCurrency(1500, 'JPY');
        await saveDraft('Gym');
        expect(select(selectRecords).scenarioChanges).toMatchObject([{ amount: 15 }]);
    });

    it('loses no decimals when it is reversed', async () => {
        const { select, commit } = await addItemThenChangeCurrency(1549, 'JPY');
        await commit(saveAccount, { id: 'personal', currency: 'USD' });
        expect(select(selectDraftChanges)).toMatchObject([{ amount: 1549 }]);
    });
});

describe('a reopened scenario', () => {
    const buildAmountChange = (fields) =>
        buildScenarioChange({ action: 'modifyAmount', ...fields });

    it('has no edits after another horizon is viewed', async () => {
        const { dispatch, select } = await reopenScenario([buildScenarioChange()]);
        dispatch(horizonPicked({ draftId: 'scenario', horizon: '5y' }));
        expect(select(selectComparison).difference).toBe(6000000);
        expect(hasEdits(select(selectDraft))).toBe(false);
    });

    it('has no edits after a switch is turned on and off again', async () => {
        const { dispatch, select } = await reopenScenario([buildScenarioChange()]);
        dispatch(setSeriesIncluded('scenario', RENT, true));
        dispatch(setSeriesIncluded('scenario', RENT, false));
        expect(hasEdits(select(selectDraft))).toBe(false);
    });

    it('keeps on save what was stored while it was open', async () => {
        const { dispatch, select, commit, saveDraft } = await reopenScenario([
            buildAmountChange({ amount: 90000 }),
        ]);
        dispatch(setAddedItem('scenario', GYM, 'USD'));
        await commit(() =>
            createUpserts('scenarios', [buildScenario({ name: 'Move', horizon: '5y' })]),
        );
        await commit(() =>
            createUpserts('scenarioChanges', [
                buildAmountChange({ amount: 80000 }),
                buildScenarioChange(),
            ]),
        );
        await saveDraft();
        expect(select(selectRecords)).toMatchObject({
            scenarios: [{ name: 'Move', horizon: '5y' }],
            scenarioChanges: [{ amount: 80000 }, { action: 'disable' }, { name: 'Gym' }],
        });
    });

    it('closes when it is deleted without edits', async () => {
        const { commit, select } = await reopenScenario([buildScenarioChange()]);
        await commit(deleteScenario, { id: 'scenario' });
        expect(select(selectDraft)).toBeUndefined();
    });

    it('keeps its edits when it is deleted', async () => {
        const { commit, dispatch, select } = await reopenScenario([]);
        dispatch(setAddedItem('scenario', GYM, 'USD'));
        await commit(deleteScenario, { id: 'scenario' });
        expect(select(selectDraftChanges)).toMatchObject([{ name: 'Gym' }]);
    });

    describe('with two changes of one kind', () => {
        const AMOUNT_CHANGES = [
            buildAmountChange({ id: 'first', amount: 50000 }),
            buildAmountChange({ id: 'second', amount: 90000 }),
        ];

        it('shows in the row the change that the comparison uses', async () => {
            const { select } = await reopenScenario(AMOUNT_CHANGES);
            expect(select(selectSandboxRows)[0].amountChange.amount).toBe(90000);
            expect(select(selectComparison).difference).toBe(120000);
        });

        it('replaces both with an edit', async () => {
            const { dispatch, select, saveDraft } = await reopenScenario(AMOUNT_CHANGES);
            const edit = { series: RENT, action: 'modifyAmount', fields: { amount: 70000 } };
            dispatch(setSeriesChange('scenario', { ...edit, currency: 'USD' }));
            await saveDraft();
            expect(select(selectRecords).scenarioChanges).toMatchObject([{ amount: 70000 }]);
        });

        it('switches a series on with one tap', async () => {
            const { dispatch, select } = await reopenScenario(
                ['first', 'second'].map((id) => buildScenarioChange({ id })),
            );
            dispatch(setSeriesIncluded('scenario', RENT, true));
            expect(select(selectComparison).difference).toBe(0);
        });
    });
});

describe('the starting points', () => {
    const buildBill = (name, amount) => buildExpenseTables({ id: name, name, amount });

    it('offer the largest repeating income', async () => {
        const { select } = await createStore(
            buildIncomeTables({ amount: 200000 }),
            buildIncomeTables({ id: 'lodger', amount: 50000 }),
            buildIncomeTables({
                id: 'bonus',
                amount: 900000,
                frequency: 'once',
                anchorDate: '2027-06-01',
            }),
        );
        expect(select(selectStartingPoints).pay.id).toBe('pay');
    });

    it('offer a subscription before a smaller bill', async () => {
        const { select } = await createStore(buildBill('Streaming', 1500), buildBill('Water', 900));
        expect(select(selectStartingPoints)).toMatchObject({
            bill: { id: 'Streaming' },
            isSubscription: true,
        });
    });

    it('offer the smallest bill when there is no subscription', async () => {
        const { select } = await createStore(RENT_TABLES, buildBill('Water', 900));
        expect(select(selectStartingPoints)).toMatchObject({
            bill: { id: 'Water' },
            isSubscription: false,
        });
    });
});
