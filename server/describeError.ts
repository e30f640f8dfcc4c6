/** One line about a start-up failure. A refused connection is an `AggregateError` with no message. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join("; ");
  if (!(error instanceof Error)) return String(error);
  return error.cause ? describeError(error.cause) : error.message;
}
