/** The backup file, which docs/data-formats.md describes. */
import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '../../constants/limits';
import { SCHEMA_VERSION } from '../../records/schemas';
import { MAX_DATE, toLocalDateString } from '../../utils/calendar';
import { settingsSchema } from '../settings';
import { BackupError } from './BackupError';
import { parseBackupRecords } from './backupRecords';
import { exceedsStructureLimits } from './jsonStructure';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Matches the visible ASCII characters that begin a backup, whichever order its keys are in. */
const BACKUP_START_PATTERN = /^\{"(schemaVersion|exportedAt|settings|records)"/;
const START_BYTE_COUNT = 256;

/** Sync settings and the reminder switches depend on one phone's keys and permissions. */
const portableSettingsSchema = settingsSchema.pick({
    weekStart: true,
    activeScopeId: true,
    hideAmounts: true,
    widgetScopeId: true,
    reminderLeadDays: true,
});

/** The fields that identify a backup of any version. */
const envelopeSchema = z.object({ schemaVersion: z.int().positive(), records: z.object({}) });

/** No record depends on these fields, so an invalid one takes its default. */
const metadataSchema = z.object({
    exportedAt: z.int().nonnegative().max(Date.parse(MAX_DATE)).nullable().catch(null),
    settings: portableSettingsSchema.catch(portableSettingsSchema.parse({})),
});

function checkByteCount(byteCount) {
    if (byteCount > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge', { limit: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE });
    }
}

/**
 * Returns the `{name, mimeType, text}` of a backup of `records`, which must hold no orphans.
 *
 * @throws {BackupError} tooLarge, so that no file is written that readBackupFile would reject.
 */
export function createBackupFile({ records, settings, now }) {
    const text = JSON.stringify({
        schemaVersion: SCHEMA_VERSION,
        exportedAt: now,
        settings: portableSettingsSchema.parse(settings),
        records,
    });
    checkByteCount(new TextEncoder().encode(text).length);
    return {
        name: `paytide-backup-${toLocalDateString(now)}.json`,
        mimeType: 'application/json',
        text,
    };
}

/** Returns the error `code` for `bytes` that begin like a backup, and 'foreign' for any others. */
function createSyntaxError(code, bytes) {
    const start = String.fromCharCode(...bytes.subarray(0, START_BYTE_COUNT));
    const isBackup = BACKUP_START_PATTERN.test(start.replace(/[^!-~]/g, ''));
    return new BackupError(isBackup ? code : 'foreign');
}

function decodeText(bytes) {
    try {
        // `stream` tolerates a truncated last character, so that JSON.parse reports the truncation.
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
    } catch {
        throw createSyntaxError('notUtf8', bytes);
    }
}

function parseJson(bytes) {
    const text = decodeText(bytes);
    if (exceedsStructureLimits(bytes)) {
        throw createSyntaxError('malformed', bytes);
    }
    try {
        return JSON.parse(text);
    } catch {
        throw createSyntaxError('malformed', bytes);
    }
}

/**
 * Reads and validates a whole `{size, readBytes}` file. Rejects with a BackupError for its first
 * defect.
 *
 * @returns {Promise<{exportedAt: ?number, settings: object, records: object}>}
 */
export async function readBackupFile({ size, readBytes }) {
    if (size === 0) {
        throw new BackupError('emptyFile');
    }
    checkByteCount(size);
    const backup = parseJson(await readBytes());
    if (!envelopeSchema.safeParse(backup).success) {
        throw new BackupError('foreign');
    }
    if (backup.schemaVersion > SCHEMA_VERSION) {
        throw new BackupError('newerVersion');
    }
    return { ...metadataSchema.parse(backup), records: parseBackupRecords(backup) };
}
