import { z } from 'zod';

const STORAGE_KEY = 'paytide.reminderLog';

/** The events that have been scheduled, each with its reminder. It holds no name and no amount. */
const logSchema = z.array(
    z.object({ subject: z.string(), date: z.iso.date(), id: z.string(), triggerAt: z.int() }),
);

/** `storage` has the async-storage interface. A missing or unreadable log is empty. */
export async function readReminderLog(storage) {
    const text = await storage.getItem(STORAGE_KEY);
    try {
        return logSchema.parse(JSON.parse(text));
    } catch {
        return [];
    }
}

export function writeReminderLog(storage, log) {
    return storage.setItem(STORAGE_KEY, JSON.stringify(log));
}
