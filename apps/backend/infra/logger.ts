import pino, { type DestinationStream, type Logger } from "pino";

const BUFFER_BYTE_COUNT = 4096;
const FLUSH_INTERVAL_MS = 1000;

type ErrorFields = { errorName: string; errorCode?: string; constraint?: string };

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ base: null }, destination);
}

/** Standard output without a system call per line. It flushes on exit, though not on SIGKILL. */
export function createBufferedOutput(): DestinationStream {
  return pino.destination({ minLength: BUFFER_BYTE_COUNT, periodicFlush: FLUSH_INTERVAL_MS });
}

/**
 * Returns the only parts of an error that may be logged. The message and the stack of a database or
 * SMTP error quote the values that were sent. `errorCode` is a SQLSTATE or a system error code.
 */
export function getLoggableFields(error: unknown): ErrorFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  if (error.cause instanceof Error) return getLoggableFields(error.cause);
  return {
    errorName: error.constructor.name,
    errorCode: "code" in error ? String(error.code) : undefined,
    constraint: "constraint" in error && error.constraint ? String(error.constraint) : undefined,
  };
}
