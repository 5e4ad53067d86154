/** Runs the main function of an entry point, and reports a failure as one message and status 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getRootMessage(error));
    process.exitCode = 1;
  }
}

function getRootMessage(error: unknown): string {
  // Node rejects with an AggregateError when every address of a host refuses the connection.
  if (error instanceof AggregateError) return getRootMessage(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getRootMessage(error.cause) : error.message;
}
