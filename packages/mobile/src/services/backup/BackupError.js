/**
 * A backup that cannot be restored. `code` is a key of `backupErrors` for a picked file and of
 * `exportErrors` for an export, and `params` fill that message in.
 */
export class BackupError extends Error {
    constructor(code, params = {}) {
        super(`Backup rejected with code ${code} and params ${JSON.stringify(params)}`);
        this.name = 'BackupError';
        this.code = code;
        this.params = params;
    }
}
