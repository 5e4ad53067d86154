/** The rejection handler of a best-effort call. The call site says why a failure is harmless. */
export function ignoreError(): void {}
