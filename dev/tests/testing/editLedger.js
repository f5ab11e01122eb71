/**
 * Accounts for every value that an edit wrote, from the records and review items that phones
 * showed. It knows nothing of timestamps, generations or last synced versions.
 */
import {
    listGroups,
    serializeGroup,
} from '@paytide/mobile/src/services/sync/conflicts/fieldGroups';
import { indexRecords } from '@paytide/mobile/src/services/sync/conflicts/references';

/** Lists one string for each group of each of `entries`, with its record's key and its value. */
function listValues(entries) {
    return [...entries].flatMap(({ table, id, record }) =>
        listGroups(table).map((group) => `${table}/${id} ${serializeGroup(table, record, group)}`),
    );
}

/** An override is created with its other fields empty, which the user did not choose. */
function isEmptyValue(value) {
    return /:(null|false|0)}$/.test(value) && !value.includes(',');
}

function listReviewedValues(item) {
    const { table, recordId, group, droppedValues } = item;
    switch (item.kind) {
        case 'value':
            return [`${table}/${recordId} ${serializeGroup(table, droppedValues, group)}`];
        case 'deletion':
            return listValues(item.entries);
        default:
            return item.reason === 'lastAccount' ? [`accounts/${recordId} {"archived":true}`] : [];
    }
}

export function createEditLedger() {
    const writtenValues = new Set();
    /** Values that an edit replaced or deleted on a phone that showed them, or that were reviewed. */
    const settledValues = new Set();
    const deletedKeys = new Set();
    const createdKeys = new Set();
    /** Keys that were created after a deletion, or on two phones, one of which may keep them. */
    const recreatedKeys = new Set();

    return {
        writtenValues,

        recordEdit(recordsBefore, recordsAfter) {
            const [entriesBefore, entriesAfter] = [recordsBefore, recordsAfter].map(indexRecords);
            const valuesBefore = new Set(listValues(entriesBefore.values()));
            const valuesAfter = new Set(listValues(entriesAfter.values()));
            const isNewRecord = (value) => !entriesBefore.has(value.split(' ')[0]);
            [...valuesAfter]
                .filter((value) => !valuesBefore.has(value))
                .filter((value) => !(isNewRecord(value) && isEmptyValue(value)))
                .forEach((value) => writtenValues.add(value));
            valuesBefore.forEach((value) => valuesAfter.has(value) || settledValues.add(value));
            entriesBefore.forEach((_, key) => entriesAfter.has(key) || deletedKeys.add(key));
            entriesAfter.forEach((_, key) => {
                if (!entriesBefore.has(key)) {
                    const isKnown = deletedKeys.has(key) || createdKeys.has(key);
                    (isKnown ? recreatedKeys : createdKeys).add(key);
                }
            });
        },

        recordReviewItems(items) {
            items.flatMap(listReviewedValues).forEach((value) => settledValues.add(value));
        },

        /** Lists the values that are not in `records`, and the deletions that they have undone. */
        listLostEdits(records) {
            const entries = indexRecords(records);
            const finalValues = new Set(listValues(entries.values()));
            return [
                ...[...writtenValues].filter(
                    (value) => !finalValues.has(value) && !settledValues.has(value),
                ),
                ...[...deletedKeys].filter((key) => entries.has(key) && !recreatedKeys.has(key)),
            ];
        },
    };
}
