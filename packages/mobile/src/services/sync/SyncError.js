/**
 * A sync failure. `code` is one of the server's error codes, or else 'network_error',
 * 'invalid_response', 'no_progress', 'outdated_server' or 'cancelled'. `field` is the path that a
 * 422 names.
 */
export class SyncError extends Error {
    constructor(code, message, field) {
        super(message);
        this.name = 'SyncError';
        this.code = code;
        this.field = field;
    }
}
