/** True for a failure that is worth trying again: no answer, a rate limit or a fault of the provider's. */
export function isPassing(status: number | undefined): boolean {
  return status === undefined || status === 429 || status >= 500;
}
