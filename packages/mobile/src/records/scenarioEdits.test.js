import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildScenario,
    buildScenarioChange,
} from '../../testing/recordFactories';
import { deleteScenario, renameScenario, saveScenario } from './index';
import { applyEdit } from './testing/editHelpers';

const TODAY = '2027-03-20';
const SCENARIO = buildScenario();
const CHANGE = buildScenarioChange();
const REAL_RECORDS = buildRecords(
    { accounts: [buildAccount()] },
    buildExpenseTables({ amount: 9 }),
);
const RECORDS = { ...REAL_RECORDS, scenarios: [SCENARIO], scenarioChanges: [CHANGE] };

test('saving replaces the changes and writes to no real table', () => {
    const changes = [{ action: 'modifyAmount', seriesId: 'rent', amount: 5 }];
    const records = applyEdit(RECORDS, saveScenario, { ...SCENARIO, changes }, TODAY);
    expect(records.scenarioChanges).toMatchObject([{ scenarioId: 'scenario', amount: 5 }]);
    expect({ ...records, scenarios: [], scenarioChanges: [] }).toEqual(REAL_RECORDS);
});

test('saving a copy leaves the original its changes', () => {
    const input = { ...SCENARIO, id: 'copy', changes: [CHANGE] };
    expect(applyEdit(RECORDS, saveScenario, input, TODAY).scenarioChanges).toMatchObject([
        { scenarioId: 'scenario' },
        { scenarioId: 'copy' },
    ]);
});

test('renaming changes only the name', () => {
    const records = applyEdit(RECORDS, renameScenario, { id: 'scenario', name: 'Move' }, TODAY);
    expect(records).toEqual({ ...RECORDS, scenarios: [{ ...SCENARIO, name: 'Move' }] });
});

test('deleting removes the scenario and its changes', () => {
    expect(applyEdit(RECORDS, deleteScenario, SCENARIO, TODAY)).toEqual(REAL_RECORDS);
});
