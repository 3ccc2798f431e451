/** React remembers a route whose code failed to load, so only a reload tries it again. */
export function recover(_retry: () => Promise<void>): void {
  location.reload();
}
