/** Tries a crashed screen again. */
export function recover(retry: () => Promise<void>): void {
  void retry();
}
