import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildScenario,
    buildScenarioChange,
} from '../../testing/recordFactories';
import { createChange, deleteScenario, deleteSeries, renameScenario, saveScenario } from './index';
import { applyEdit, getErrorCode } from './testing/editHelpers';

const TODAY = '2027-03-20';
const SCENARIO = buildScenario();
const CHANGE = buildScenarioChange();
const REAL_RECORDS = buildRecords(
    { accounts: [buildAccount()] },
    buildExpenseTables({ amount: 9 }),
);
const RECORDS = { ...REAL_RECORDS, scenarios: [SCENARIO], scenarioChanges: [CHANGE] };

const NEW_CHANGE = createChange({ id: 'new', action: 'modifyAmount', seriesId: 'rent', amount: 5 });
const UNCHANGED_INPUT = {
    id: 'scenario',
    accountId: 'personal',
    changes: [],
    removedChangeIds: [],
};

test('saving a new scenario writes to no real table', () => {
    const input = { ...UNCHANGED_INPUT, name: 'Move', horizon: '5y', changes: [NEW_CHANGE] };
    const records = applyEdit(REAL_RECORDS, saveScenario, input, TODAY);
    expect(records.scenarioChanges).toMatchObject([{ scenarioId: 'scenario', amount: 5 }]);
    expect({ ...records, scenarios: [], scenarioChanges: [] }).toEqual(REAL_RECORDS);
});

test('saving keeps the name, horizon and changes that the input omits', () => {
    const input = { ...UNCHANGED_INPUT, changes: [NEW_CHANGE] };
    expect(applyEdit(RECORDS, saveScenario, input, TODAY)).toMatchObject({
        scenarios: [SCENARIO],
        scenarioChanges: [CHANGE, { id: 'new' }],
    });
});

test('saving deletes the removed changes', () => {
    const input = { ...UNCHANGED_INPUT, removedChangeIds: [CHANGE.id] };
    expect(applyEdit(RECORDS, saveScenario, input, TODAY).scenarioChanges).toEqual([]);
});

test('saving the edits of a deleted scenario without a name is refused', () => {
    expect(getErrorCode(REAL_RECORDS, saveScenario, UNCHANGED_INPUT, TODAY)).toBe(
        'scenarioNotFound',
    );
});

test('deleting a series leaves its name in its changes', () => {
    const records = applyEdit(RECORDS, deleteSeries, { id: 'rent' }, TODAY);
    expect(records.scenarioChanges).toEqual([{ ...CHANGE, name: 'Rent' }]);
});

test('renaming changes only the name', () => {
    const records = applyEdit(RECORDS, renameScenario, { id: 'scenario', name: 'Move' }, TODAY);
    expect(records).toEqual({ ...RECORDS, scenarios: [{ ...SCENARIO, name: 'Move' }] });
});

test('deleting removes the scenario and its changes', () => {
    expect(applyEdit(RECORDS, deleteScenario, SCENARIO, TODAY)).toEqual(REAL_RECORDS);
});
