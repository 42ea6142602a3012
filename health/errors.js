/** What a query rejects with. `code` is noAccess, locked, quota or failed. */
export class HealthError extends Error {
    constructor(code, cause) {
        super(cause?.message ?? code, { cause });
        this.code = code;
    }
}
