/**
 * The last errors, for a bug report. They are kept outside the database, whose failure to open is
 * one of them. A message can quote user data, so only those of the two classes below are kept.
 */
import { z } from 'zod';

import { StorageError } from './database/database';
import { SyncError } from './sync/SyncError';

const STORAGE_KEY = 'paytide.errorLog';
const MAX_ENTRY_COUNT = 10;
const MAX_FRAME_COUNT = 8;
const MAX_SUMMARY_LENGTH = 300;

const entriesSchema = z.array(
    z.object({
        time: z.int(),
        source: z.string(),
        summary: z.string(),
        frames: z.array(z.string()),
    }),
);

function summarizeError(error) {
    if (error instanceof SyncError) {
        return `SyncError ${error.code}: ${error.message}`;
    }
    return error instanceof StorageError ? `StorageError: ${error.message}` : String(error?.name);
}

/** Returns the stack frames of `error`, without the message that precedes them. */
function listFrames(error) {
    return String(error?.stack ?? '')
        .replace(error?.message, '')
        .split('\n')
        .map((line) => line.trim())
        .filter((line) => line.startsWith('at '))
        .slice(0, MAX_FRAME_COUNT);
}

/** Returns `entries` with `error` appended. It replaces an earlier entry of the same error. */
export function appendError(entries, source, error, time) {
    const summary = summarizeError(error).slice(0, MAX_SUMMARY_LENGTH);
    const otherEntries = entries.filter(
        (entry) => entry.source !== source || entry.summary !== summary,
    );
    const entry = { time, source, summary, frames: listFrames(error) };
    return [...otherEntries, entry].slice(-MAX_ENTRY_COUNT);
}

/** Reads the entries from `storage`, which has the async-storage interface. */
export async function readErrorLog(storage) {
    try {
        return entriesSchema.parse(JSON.parse(await storage.getItem(STORAGE_KEY)));
    } catch {
        return [];
    }
}

export function writeErrorLog(storage, entries) {
    return storage.setItem(STORAGE_KEY, JSON.stringify(entries));
}

export function formatErrorLog(entries) {
    return entries
        .map(({ time, source, summary, frames }) =>
            [`${new Date(time).toISOString()} ${source}: ${summary}`, ...frames].join('\n    '),
        )
        .join('\n\n');
}
