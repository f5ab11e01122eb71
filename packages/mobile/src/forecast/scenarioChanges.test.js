import {
    buildAccount,
    buildExpenseTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildScenarioChange,
    buildSchedule,
    buildSegment,
} from '../../testing/recordFactories';
import { createChangeReader } from '.';

const ACCOUNTS = { accounts: [buildAccount(), buildAccount({ id: 'studio' })] };
const buildRent = (fields) => buildExpenseTables({ amount: 100000, ...fields });

function createReader(...parts) {
    return createChangeReader(buildRecords(ACCOUNTS, ...parts), {
        accountId: 'personal',
        today: '2027-01-28',
    });
}

const EARLY_RENT = {
    reconciliations: [
        buildReconciliation({ date: '2027-01-28', earlyOccurrenceKeys: ['rent:2027-02-01'] }),
    ],
};

test('the next payment follows one that was paid early', () => {
    const reader = createReader(buildRent(), EARLY_RENT);
    expect(reader.findFirstPayment({ seriesId: 'rent' }).date).toBe('2027-03-01');
});

test('the next payment follows one that is skipped', () => {
    const overrides = [buildOverride({ originalDate: '2027-02-01', skipped: true })];
    const reader = createReader(buildRent(), { overrides });
    expect(reader.findFirstPayment({ seriesId: 'rent' }).date).toBe('2027-03-01');
});

test('a rise applies to the amount before its date', () => {
    const amountSegments = [buildSegment({ effectiveFrom: '2027-04-01', amount: 120000 })];
    const rise = { seriesId: 'rent', effectiveFrom: '2027-06-01', yearlyIncreasePct: 3 };
    expect(createReader(buildRent(), { amountSegments }).getRaisedAmount(rise)).toBe(123600);
});

describe('listStaleChanges', () => {
    const change = buildScenarioChange({ name: 'Old name' });
    const previousLinks = [
        { accountId: 'personal', type: 'bill', goalId: null, endDate: '2027-01-20' },
    ];

    test.each([
        ['was deleted', [], 'Old name', 'deleted'],
        ['moved', [buildRent({ accountId: 'studio', previousLinks })], 'Rent', 'moved'],
        ['was stopped', [buildRent({ endDate: '2027-01-20' })], 'Rent', 'ended'],
        [
            'made its last payment early',
            [buildRent({ endDate: '2027-02-01' }), EARLY_RENT],
            'Rent',
            'ended',
        ],
    ])('lists a change whose series %s', (_title, parts, name, reason) => {
        expect(createReader(...parts).listStaleChanges([change])).toEqual([
            { change, name, reason },
        ]);
    });

    test('lists a change that starts after its series ends', () => {
        const reader = createReader(buildRent({ endDate: '2027-05-01' }));
        expect(reader.listStaleChanges([{ ...change, effectiveFrom: '2027-05-02' }])).toMatchObject(
            [{ reason: 'ended' }],
        );
    });

    test('leaves out a change whose date has passed while its series runs', () => {
        const reader = createReader(buildRent());
        expect(reader.listStaleChanges([{ ...change, effectiveFrom: '2027-01-02' }])).toEqual([]);
    });

    test.each([
        [{ frequency: 'once', anchorDate: '2027-01-28' }, ['passed']],
        [{ frequency: 'once', anchorDate: '2027-01-29' }, []],
        [{ anchorDate: '2027-01-02' }, []],
        [{ anchorDate: '2027-01-02', endDate: '2027-02-01' }, ['passed']],
    ])('gives an item added with %j the reasons %j', (schedule, expectedReasons) => {
        const addition = buildScenarioChange({
            action: 'add',
            type: 'bill',
            amount: 90000,
            ...buildSchedule(schedule),
        });
        const staleChanges = createReader().listStaleChanges([addition]);
        expect(staleChanges.map(({ reason }) => reason)).toEqual(expectedReasons);
    });
});
