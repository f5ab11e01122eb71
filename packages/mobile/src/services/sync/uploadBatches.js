/**
 * Chooses the pending rows of the next request.
 *
 * @typedef {{table: string, id: string, editNumber: number, dataLength: number}} PendingKey
 */
import { SERIES_TABLES, TABLE_NAMES } from '../../records/schemas';
import { groupByField } from '../../utils/collections';
import { BULK_EDIT_NUMBER } from './conflicts/rows';

export const MAX_UPLOAD_ROW_COUNT = 500;

/** About 512 KiB once padded and encoded, which a slow connection sends within the timeout. */
const MAX_UPLOAD_DATA_LENGTH = 256 * 1024;

/** A tombstone in one of these tables deletes a whole item, never a part that an edit replaced. */
const ITEM_TABLES = ['accounts', ...SERIES_TABLES, 'savingsGoals', 'scenarios'];

const isTombstone = ({ dataLength }) => dataLength === 0;

/**
 * Orders the rows of an edit that needs several requests: records with children before parents,
 * then tombstones with parents first. Other phones hide orphans, so an item comes and goes whole.
 */
function compareRows(left, right) {
    const tableOrder = TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table);
    return (
        Number(isTombstone(left)) - Number(isTombstone(right)) ||
        (isTombstone(left) ? tableOrder : -tableOrder)
    );
}

function listEdits(pendingKeys) {
    return [...groupByField(pendingKeys, 'editNumber')]
        .sort(([leftNumber], [rightNumber]) => leftNumber - rightNumber)
        .map(([, keys]) => keys.sort(compareRows));
}

/** Returns the leading `keys` that fit one request, and always the first. */
function takeFitting(keys, rowLimit) {
    let dataLength = 0;
    return keys.slice(0, rowLimit).filter((key, index) => {
        dataLength += key.dataLength;
        return index === 0 || dataLength <= MAX_UPLOAD_DATA_LENGTH;
    });
}

/**
 * Returns the oldest whole edits that fit `rowLimit` rows, or else the start of the oldest edit.
 *
 * @param {PendingKey[]} pendingKeys
 */
export function selectBatch(pendingKeys, rowLimit) {
    const keys = listEdits(pendingKeys).flat();
    const fittingKeys = takeFitting(keys, rowLimit);
    const splitEditNumber = keys[fittingKeys.length]?.editNumber;
    const wholeKeys = fittingKeys.filter(({ editNumber }) => editNumber !== splitEditNumber);
    return wholeKeys.length > 0 ? wholeKeys : fittingKeys;
}

/** Lists the tombstones that can go up without the records of their edit, for a full quota. */
export function listIndependentTombstones(pendingKeys) {
    const deletesItem = (key) => isTombstone(key) && ITEM_TABLES.includes(key.table);
    return listEdits(pendingKeys)
        .filter((keys) => keys.every(isTombstone) || keys.some(deletesItem))
        .flat()
        .filter(isTombstone);
}

/** Lists the rows that must stay pending with `refusedRow`, so that no phone sees half an edit. */
export function listEditKeys(pendingKeys, refusedRow) {
    return refusedRow.editNumber === BULK_EDIT_NUMBER
        ? [refusedRow]
        : pendingKeys.filter(({ editNumber }) => editNumber === refusedRow.editNumber);
}
