import fc from 'fast-check';

import * as factories from '../../../../testing/recordFactories';
import { RECORD_SCHEMAS, TABLE_NAMES } from '../../../records/schemas';
import { listGroups, pickGroup } from './fieldGroups';
import { ABSENT_VERSION, mergeVersions, reviseVersion } from './versions';

const { buildAccount, buildExpense, buildOverride } = factories;

const SCHEDULES = [
    {},
    { frequency: 'semimonthly', dayA: 1, dayB: 15 },
    { frequency: 'daily', intervalCount: 200 },
    { weekdayOrdinal: -1, weekday: 5, endDate: '2027-06-01' },
];
const SERIES_FIELDS = [
    ...SCHEDULES,
    { name: 'Other', icon: 'home', accountId: 'joint' },
    { lineage: { originId: 'rent', afterDate: null, throughDate: '2027-03-01' } },
];
const TERMS = [{ effectiveFrom: '2027-01-01', interestRatePct: 20, statementDay: 5 }];

/** Each table's builder, and variants in which fields that depend on each other differ. */
const VARIANTS = {
    accounts: [
        buildAccount,
        [
            { type: 'card', debtTerms: TERMS, startBalance: -5 },
            { name: 'Other', currency: 'EUR', archived: true, sortOrder: 3 },
        ],
    ],
    incomeSources: [factories.buildIncomeSource, [...SERIES_FIELDS, { frequency: 'irregular' }]],
    expenses: [
        buildExpense,
        [
            ...SERIES_FIELDS,
            { type: 'transfer', toAccountId: 'joint' },
            { type: 'transfer', accountId: 'joint', toAccountId: 'personal' },
        ],
    ],
    amountSegments: [factories.buildSegment, [{ amount: 5 }, { yearlyIncreasePct: 3 }]],
    irregularPays: [factories.buildIrregularPay, [{ amount: 5 }, { date: '2027-02-02' }]],
    overrides: [buildOverride, [{ newAmount: 5 }, { newDate: '2027-02-02' }, { skipped: true }]],
    savingsGoals: [factories.buildSavingsGoal, [{ target: 5 }, { closedDate: '2027-02-02' }]],
    goalUpdates: [factories.buildGoalUpdate, [{ savedAmount: 5 }]],
    reconciliations: [
        factories.buildReconciliation,
        [{ reportedBalance: 5 }, { lateOccurrenceKeys: ['rent:2027-01-01'] }],
    ],
    scenarios: [factories.buildScenario, [{ name: 'Other' }, { horizon: '5y' }]],
    scenarioChanges: [
        factories.buildScenarioChange,
        [
            { action: 'modifyAmount', amount: 5 },
            ...SCHEDULES.map((schedule) => ({
                ...factories.buildSchedule(schedule),
                action: 'add',
                name: 'Gym',
                type: 'bill',
                amount: 9,
            })),
        ],
    ],
};

/** Versions from short histories of edits and deletions, whose times are few enough to tie. */
function createVersionArbitrary(table) {
    const [buildRecord, variants] = VARIANTS[table];
    const records = [{}, ...variants].map((fields) => buildRecord({ ...fields, id: 'id' }));
    const edit = fc.tuple(
        fc.option(fc.constantFrom(...records), { freq: 8 }),
        fc.integer({ min: 1, max: 6 }),
    );
    return fc
        .array(edit, { maxLength: 5 })
        .map((edits) =>
            edits.reduce(
                (version, [record, now]) => reviseVersion(table, version, record, now),
                ABSENT_VERSION,
            ),
        );
}

describe.each(TABLE_NAMES)('the merge of %s', (table) => {
    const merge = (left, right) => mergeVersions(table, left, right);

    function assertProperty(checkVersions) {
        const version = createVersionArbitrary(table);
        fc.assert(fc.property(version, version, version, checkVersions), { numRuns: 300 });
    }

    test('is commutative', () => {
        assertProperty((a, b) => expect(merge(a, b)).toEqual(merge(b, a)));
    });

    test('is associative', () => {
        assertProperty((a, b, c) => expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c))));
    });

    test('is idempotent', () => {
        assertProperty((a, b) => {
            expect(merge(a, a)).toEqual(a);
            expect(merge(merge(a, b), b)).toEqual(merge(a, b));
        });
    });

    test('yields a valid record', () => {
        assertProperty((a, b, c) => {
            const { record } = merge(merge(a, b), c);
            expect(RECORD_SCHEMAS[table].nullable().parse(record)).toEqual(record);
        });
    });

    test('has each field in exactly one group', () => {
        const { shape } = RECORD_SCHEMAS[table];
        const fields = listGroups(table).flatMap((group) =>
            Object.keys(pickGroup(table, shape, group)),
        );

        expect(['id', 'updatedAt', ...fields].sort()).toEqual(Object.keys(shape).sort());
    });
});

describe('a version of an expense', () => {
    const created = reviseVersion('expenses', ABSENT_VERSION, buildExpense(), 10);
    const revise = (version, fields, now) =>
        reviseVersion('expenses', version, fields && buildExpense(fields), now);
    const merge = (left, right) => mergeVersions('expenses', left, right);

    test('takes each group from its later edit', () => {
        const ended = revise(created, { endDate: '2027-03-01' }, 20);
        const renamed = revise(created, { name: 'Flat' }, 30);

        expect(merge(ended, renamed).record).toMatchObject({ name: 'Flat', endDate: '2027-03-01' });
    });

    test('takes the greater canonical JSON in a tie', () => {
        const versions = ['Flat', 'Home'].map((name) => revise(created, { name }, 20));

        expect(merge(...versions).record.name).toBe('Home');
    });

    test('wins over its predecessor when the clock is behind', () => {
        expect(merge(created, revise(created, { name: 'Flat' }, 2)).record.name).toBe('Flat');
    });

    test('wins over a predecessor at the largest timestamp', () => {
        const latest = revise(created, { name: 'Home' }, Number.MAX_SAFE_INTEGER);

        expect(merge(latest, revise(latest, { name: 'Flat' }, 20)).record.name).toBe('Flat');
    });

    test('stays deleted after a later edit that had not seen the deletion', () => {
        const renamed = revise(created, { name: 'Flat' }, 30);

        expect(merge(revise(created, null, 20), renamed).record).toBeNull();
    });

    test('wins over its tombstone once it is created again', () => {
        const deleted = revise(created, null, 30);

        expect(merge(deleted, revise(deleted, {}, 20))).toMatchObject({
            generation: 1,
            record: { name: 'Rent' },
        });
    });
});

test("a new record's unset group loses to an earlier set one", () => {
    const create = (fields, now) =>
        reviseVersion('overrides', ABSENT_VERSION, buildOverride(fields), now);

    const { record } = mergeVersions(
        'overrides',
        create({ newAmount: 19_000 }, 10),
        create({ newDate: '2027-01-05' }, 20),
    );

    expect(record).toMatchObject({ newAmount: 19_000, newDate: '2027-01-05' });
});
