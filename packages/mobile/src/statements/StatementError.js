/** Input that cannot be read. docs/import.md lists each `code` with its `params`. */
export class StatementError extends Error {
    constructor(code, params = {}) {
        super(`Statement error "${code}"`);
        this.name = 'StatementError';
        this.code = code;
        this.params = params;
    }
}
