export function keepOfflineCopy(): void {
  // An installed app already holds all of its code.
}
