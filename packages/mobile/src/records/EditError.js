/** A refused edit. The UI translates `code` and interpolates `params` into the message. */
export class EditError extends Error {
    constructor(code, params = {}) {
        super(`Edit refused with code ${code} and params ${JSON.stringify(params)}`);
        this.name = 'EditError';
        this.code = code;
        this.params = params;
    }
}
