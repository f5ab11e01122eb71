import { describeSaveError } from '../../locales/describeSaveError';
import { i18n } from '../../locales/i18n';
import { SyncError } from '../../services/sync/SyncError';

/** Returns the user's message for a failed sync action. `unauthorizedKey` words a 401. */
export function describeSyncError(error, unauthorizedKey = 'sync.errors.unauthorized') {
    if (!(error instanceof SyncError)) {
        return describeSaveError(error);
    }
    return error.code === 'unauthorized'
        ? i18n.t(unauthorizedKey)
        : i18n.t([`sync.errors.${error.code}`, 'sync.errors.server_error']);
}
