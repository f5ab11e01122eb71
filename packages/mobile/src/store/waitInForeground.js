import { appBackgrounded, selectIsInBackground } from './sessionSlice';

/**
 * Waits `delayMs` in a listener's effect, and rejects if that effect is cancelled. The system
 * suspends timers in the background, so the wait ends or is skipped there.
 */
export async function waitInForeground(listener, delayMs) {
    listener.throwIfCancelled();
    if (!selectIsInBackground(listener.getState())) {
        await listener.condition(appBackgrounded.match, delayMs);
    }
}
