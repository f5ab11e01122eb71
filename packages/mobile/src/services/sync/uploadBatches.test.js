import { listIndependentTombstones, selectBatch } from './uploadBatches';

const buildKey = (id, editNumber, table = 'overrides', dataLength = 100) => ({
    table,
    id,
    editNumber,
    dataLength,
});
const listIds = (keys) => keys.map(({ id }) => id);

test('a batch ends before an edit that does not fit whole', () => {
    const keys = [buildKey('c', 2), buildKey('a', 1), buildKey('d', 2), buildKey('b', 1)];

    expect(listIds(selectBatch(keys, 3))).toEqual(['a', 'b']);
});

test('a batch ends at 256 KiB of records', () => {
    const keys = ['a', 'b', 'c'].map((id, index) => buildKey(id, index, 'overrides', 100_000));

    expect(listIds(selectBatch(keys, 500))).toEqual(['a', 'b']);
});

test('an edit over the limit sends children, then parents, then tombstones from the top', () => {
    const keys = [
        buildKey('deleted amount', 1, 'amountSegments', 0),
        buildKey('deleted bill', 1, 'expenses', 0),
        buildKey('account', 1, 'accounts'),
        buildKey('bill', 1, 'expenses'),
        buildKey('amount', 1, 'amountSegments'),
    ];

    expect(listIds(selectBatch(keys, 4))).toEqual(['amount', 'bill', 'account', 'deleted bill']);
});

test('the tombstone of a replaced amount depends on its replacement', () => {
    const keys = [
        buildKey('old amount', 1, 'amountSegments', 0),
        buildKey('new amount', 1, 'amountSegments'),
        buildKey('account', 2, 'accounts', 0),
        buildKey('ended transfer', 2, 'expenses'),
        buildKey('reset payment', 3, 'overrides', 0),
    ];

    expect(listIds(listIndependentTombstones(keys))).toEqual(['account', 'reset payment']);
});
