import { snapshotSchema } from '../snapshot';

/** The Android widgets' data. `storage` has the async-storage interface. */

const SNAPSHOT_KEY = 'paytide.widget.snapshot';

/** Each instance has its own key, so that tasks which run at once cannot overwrite each other. */
function getPinKey(widgetId) {
    return `paytide.widget.pin.${widgetId}`;
}

function parseSnapshot(text) {
    try {
        return snapshotSchema.parse(JSON.parse(text));
    } catch {
        return null;
    }
}

export function writeSnapshot(storage, snapshot) {
    return storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/** Resolves to `{snapshot, pinnedScopeId}`. A value that is missing or unreadable is null. */
export async function readInstance(storage, widgetId) {
    const [snapshotText, pinnedScopeId] = await Promise.all([
        storage.getItem(SNAPSHOT_KEY),
        storage.getItem(getPinKey(widgetId)),
    ]);
    return { snapshot: parseSnapshot(snapshotText), pinnedScopeId };
}

export function writePin(storage, widgetId, scopeId) {
    return storage.setItem(getPinKey(widgetId), scopeId);
}

export function removePin(storage, widgetId) {
    return storage.removeItem(getPinKey(widgetId));
}
