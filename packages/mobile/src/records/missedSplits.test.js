import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildSchedule,
} from '../../testing/recordFactories';
import { endMissedSplits } from './upgrade';

const NO_CHANGES = { incomeSources: [], expenses: [] };

function buildSuccessor(afterDate, fields) {
    const lineage = { originId: 'rent', afterDate, throughDate: null };
    return buildExpenseTables({ id: `after-${afterDate}`, amount: 900, lineage, ...fields });
}

/** Rent, which has no end date unless `fields` give one, and `successors`. */
function buildRent(fields, successors = [buildSuccessor('2027-03-20')]) {
    const rent = buildExpenseTables({ amount: 900, ...fields });
    return buildRecords({ accounts: [buildAccount()] }, rent, ...successors);
}

test('a series that missed a split ends at it', () => {
    expect(endMissedSplits(buildRent()).expenses).toMatchObject([
        { id: 'rent', endDate: '2027-03-20' },
    ]);
});

test('an ended series is stamped 1 ms after its stored version', () => {
    expect(endMissedSplits(buildRent({ updatedAt: 500 })).expenses[0].updatedAt).toBe(501);
});

test('an earlier end date stays', () => {
    expect(endMissedSplits(buildRent({ endDate: '2027-02-01' })).expenses[0].endDate).toBe(
        '2027-02-01',
    );
});

test('a previous schedule that runs past the split ends at it', () => {
    const previousSchedules = [buildSchedule({ endDate: '2027-04-10' })];

    const [rent] = endMissedSplits(buildRent({ previousSchedules })).expenses;

    expect(rent.previousSchedules).toMatchObject([{ endDate: '2027-03-20' }]);
});

test('of two splits of one series, the later continues the earlier', () => {
    const successors = [buildSuccessor('2027-04-10'), buildSuccessor('2027-03-20')];

    expect(endMissedSplits(buildRent({}, successors)).expenses).toMatchObject([
        { id: 'rent', endDate: '2027-03-20' },
        { id: 'after-2027-03-20', endDate: '2027-04-10' },
    ]);
});

test('a successor whose account is deleted ends nothing', () => {
    const successors = [buildSuccessor('2027-03-20', { accountId: 'deleted' })];

    expect(endMissedSplits(buildRent({}, successors))).toEqual(NO_CHANGES);
});

test.each([
    ['unchanged', {}],
    ['resumed', { endDate: null }],
    ['given a later end date', { endDate: '2027-09-01' }],
])('a second call leaves a series that is %s since the first', (_name, fields) => {
    const [endedRent] = endMissedSplits(buildRent()).expenses;

    expect(endMissedSplits(buildRent({ ...endedRent, ...fields }))).toEqual(NO_CHANGES);
});
