import { freezeSyncTimers } from './testing/phones';
import { runSimulation } from './testing/simulation';

const listSeeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

beforeAll(freezeSyncTimers);

async function expectConvergence(phones) {
    for (const phone of phones) {
        expect(phone.getStatus()).toMatchObject({
            errorCode: null,
            skippedRowCount: 0,
            rejectedRowCount: 0,
        });
        expect(phone.getState().records).toEqual(phones[0].getState().records);
        expect((await phone.listRows()).filter(({ is_pending }) => is_pending)).toEqual([]);
    }
}

test.each(listSeeds(200))(
    'three phones converge with every edit in the result or in a review item, with seed %i',
    async (seed) => {
        const { phones, ledger } = await runSimulation(seed);

        await expectConvergence(phones);
        expect(ledger.writtenValues.size).toBeGreaterThan(5);
        expect(ledger.listLostEdits(phones[0].getRecords())).toEqual([]);
    },
);

test.each(listSeeds(50))(
    'three phones converge across server restores, with seed %i',
    async (seed) => {
        const { phones } = await runSimulation(seed, { restoresServer: true });

        await expectConvergence(phones);
    },
);
