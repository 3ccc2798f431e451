export function clearDownloads(): void {
  // A browser's downloads go straight to the user, and the app keeps no copy.
}
