/** The SQLSTATE or system code of an error, also where Drizzle has wrapped it. */
export function errorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return "code" in error &&
    typeof error.code === "string" &&
    /^([0-9A-Z]{5}|E[A-Z]+)$/.test(error.code)
    ? error.code
    : errorCode(error.cause);
}

// Connection lost, resources used up, read-only (both mean a full disk), shutting down, I/O failure, deadlock.
const PASSING_CODES = /^(08|53|25006|57P|58|40|ECONN|EPIPE|ETIMEDOUT|ENOSPC)/;
const PASSING_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True where the database, not the request, is at fault, so that trying again later can work. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    PASSING_CODES.test(errorCode(error) ?? "") ||
    PASSING_MESSAGES.test(error.message) ||
    isOutage(error.cause)
  );
}
