/** Ids that derive from a record's content, so that two phones making one edit write one record. */
import { v5 as uuidV5 } from 'uuid';

const ID_NAMESPACE = '7c1f0b52-6d0e-4b8a-9a57-3e2f8c41d6a9';

/** Returns the UUIDv5 of the record of `table` that belongs to `parentId` and `date`. */
export function deriveRecordId(table, parentId, date) {
    return uuidV5(`${table}:${parentId}:${date}`, ID_NAMESPACE);
}
