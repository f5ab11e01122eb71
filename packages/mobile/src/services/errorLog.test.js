import { StorageError } from './database/database';
import { appendError, formatErrorLog } from './errorLog';
import { SyncError } from './sync/SyncError';

const listSummaries = (entries) => entries.map(({ summary }) => summary);

test('the message of an unexpected error is left out, even when it resembles a frame', () => {
    const error = new TypeError('Cannot read "Rent"\n    at Elmwood Lettings');

    const text = formatErrorLog(appendError([], 'sync', error, 0));

    expect(text).toMatch(/^1970-01-01T00:00:00.000Z sync: TypeError\n {4}at .*errorLog\.test\.js/);
    expect(text).not.toMatch(/Rent|Elmwood/);
});

test("a storage error keeps SQLite's message", () => {
    const error = new StorageError(new Error('database or disk is full'));

    expect(listSummaries(appendError([], 'startup', error, 0))).toEqual([
        'StorageError: database or disk is full',
    ]);
});

test('a repeated error keeps only its last time', () => {
    const error = new SyncError('network_error', 'timeout');

    expect(appendError(appendError([], 'sync', error, 1), 'sync', error, 2)).toMatchObject([
        { time: 2 },
    ]);
});

test('the log holds the last ten errors', () => {
    const entries = Array.from({ length: 12 }).reduce(
        (log, _, index) => appendError(log, 'sync', new SyncError('code', index), index),
        [],
    );

    expect(entries.map(({ time }) => time)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});
