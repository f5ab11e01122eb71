/** A file that cannot be restored. `code` is a key of `backupErrors`, which `params` fill in. */
export class BackupError extends Error {
    constructor(code, params = {}) {
        super(`Backup rejected with code ${code} and params ${JSON.stringify(params)}`);
        this.name = 'BackupError';
        this.code = code;
        this.params = params;
    }
}
