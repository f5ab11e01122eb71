import { z } from 'zod';

const STORAGE_KEY = 'paytide.settings';

/** Scope id of the view that sums several accounts. Any other scope id is an account id. */
export const COMBINED_SCOPE_ID = 'combined';

export const APPEARANCES = ['system', 'dark', 'light'];

/** A missing or invalid field takes its default, so one bad value cannot reset the others. */
export const settingsSchema = z.object({
    appearance: z.enum(APPEARANCES).catch('system'),
    /** 0 is Sunday and 1 is Monday; null follows the device. */
    weekStart: z.literal([0, 1]).nullable().catch(null),
    activeScopeId: z.string().nullable().catch(null),
    hideAmounts: z.boolean().catch(false),
    widgetScopeId: z.string().nullable().catch(null),
    remindersEnabled: z.boolean().catch(false),
    lowBalanceRemindersEnabled: z.boolean().catch(false),
    balanceUpdateRemindersEnabled: z.boolean().catch(false),
    reminderLeadDays: z.int().min(0).max(7).catch(1),
    syncEnabled: z.boolean().catch(false),
    lastSyncAt: z.int().nullable().catch(null),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Reads this phone's settings from `storage`, which has the async-storage interface. */
export async function readSettings(storage) {
    const text = await storage.getItem(STORAGE_KEY);
    try {
        return settingsSchema.parse(JSON.parse(text));
    } catch {
        return DEFAULT_SETTINGS;
    }
}

export function writeSettings(storage, settings) {
    return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
