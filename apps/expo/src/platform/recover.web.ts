/** React remembers a route whose code failed to load, so only a reload tries it again. */
export function recover(): void {
  location.reload();
}
