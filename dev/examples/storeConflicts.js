import { createUpserts, mergeChangeSets } from '@paytide/mobile/src/records/changeSet';
import { createEmptyRecords } from '@paytide/mobile/src/records/schemas';
import { readRows, writeLocalChanges } from '@paytide/mobile/src/services/localChanges';
import { applyDownload } from '@paytide/mobile/src/services/sync/applyDownload';
import { getVersion } from '@paytide/mobile/src/services/sync/conflicts/rows';
import { reviseVersion } from '@paytide/mobile/src/services/sync/conflicts/versions';

import { clock } from '../standIns/clock';
import { database } from '../standIns/database';

async function readRecords(queries) {
    const records = createEmptyRecords();
    (await queries.listRecordRows()).forEach(({ table, record }) => records[table].push(record));
    return records;
}

/** Returns the entry that another phone's earlier edit of `record` sends. Null `fields` delete it. */
async function createRemoteEntry(queries, [table, record, fields]) {
    const [row] = await readRows(queries, [{ table, id: record.id }]);
    const editedRecord = fields && { ...record, ...fields };
    const version = reviseVersion(table, getVersion(row), editedRecord, clock.now() - 60_000);
    return { table, id: record.id, serverUpdatedAt: 1, isTombstone: !fields, version };
}

/** Edits four bills of the stored example as two phones would, and merges the results. */
export function storeConflicts() {
    database.runTransaction(async (queries) => {
        const { expenses, amountSegments } = await readRecords(queries);
        if ((await queries.listReviewItems()).length > 0) {
            return;
        }
        const [first, second, third, fourth] = expenses.filter(({ type }) => type === 'bill');
        const changeAmount = (bill, difference) => {
            const segment = amountSegments.find(({ seriesId }) => seriesId === bill.id);
            return ['amountSegments', segment, { amount: segment.amount - difference }];
        };
        const monthly = { frequency: 'monthly', dayA: 28, dayB: null, intervalCount: 1 };
        const localEdits = [
            changeAmount(first, 100),
            ['expenses', second, { icon: 'home' }],
            changeAmount(third, 100),
        ];
        const remoteEdits = [
            changeAmount(first, 250),
            ['expenses', second, null],
            ['expenses', third, monthly],
        ];
        const entries = await Promise.all(
            remoteEdits.map((edit) => createRemoteEntry(queries, edit)),
        );
        const unverifiedTombstone = {
            table: 'expenses',
            id: fourth.id,
            serverUpdatedAt: 1,
            isTombstone: true,
            version: null,
        };
        const changeSets = localEdits.map(([table, record, fields]) =>
            createUpserts(table, [{ ...record, ...fields }]),
        );
        await writeLocalChanges(queries, mergeChangeSets(...changeSets), clock.now());
        await applyDownload(queries, [...entries, unverifiedTombstone], await readRecords(queries));
    });
}
