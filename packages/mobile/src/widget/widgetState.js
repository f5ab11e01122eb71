import { toLocalDateString } from '../utils/calendar';

const SNAPSHOT_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Lists the entries that a widget can pin. `snapshot` is null before the first write. */
export function listEntries(snapshot) {
    return snapshot === null ? [] : [...snapshot.accounts, snapshot.combined].filter(Boolean);
}

/**
 * Decides what one widget instance shows at the timestamp `now`. An instance without a
 * `pinnedScopeId` follows the default. targets/widget/Snapshot.swift has the same rules for iOS.
 *
 * @returns {{
 *     kind: 'figures'|'refresh'|'chooseAccount', scopeId: string|null, name?: string, day?: object,
 * }} `name` and `day` are present when `kind` is 'figures'.
 */
export function getWidgetState({ snapshot, pinnedScopeId, now }) {
    const scopeId = pinnedScopeId ?? snapshot?.defaultScopeId ?? null;
    if (snapshot === null || now - snapshot.generatedAt > SNAPSHOT_LIFETIME_MS) {
        return { kind: 'refresh', scopeId };
    }
    const entry = listEntries(snapshot).find(({ id }) => id === scopeId);
    if (!entry) {
        return { kind: 'chooseAccount', scopeId };
    }
    const today = toLocalDateString(now);
    const day = entry.days.find(({ date }) => date === today);
    return day ? { kind: 'figures', scopeId, name: entry.name, day } : { kind: 'refresh', scopeId };
}
