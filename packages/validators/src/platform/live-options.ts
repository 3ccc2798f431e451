// Free of zod, so that the app can use these without loading it.

export const LIVE_LIMITS = {
  beatMs: 10_000,
  /** After this long without an event, a window no longer trusts what it shows. */
  silentMs: 15_000,
  windowsPerAccount: 20,
  windowsPerProcess: 20_000,
  unreadEvents: 100,
  minutesOpen: 60,
} as const;
