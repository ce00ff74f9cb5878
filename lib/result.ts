/** The outcome of reading untrusted input. */
export type Result<Value, Failure = string> = { ok: true; value: Value } | { ok: false; error: Failure };
