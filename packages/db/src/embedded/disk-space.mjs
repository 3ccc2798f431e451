import { statfsSync } from "node:fs";

/** The engine cannot survive a failed write to its log, so it stops writing while this much is still free. */
export const RESERVE_MB = 128;

/** @param {string} folder @returns {boolean} */
export function isDiskNearlyFull(folder) {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize < RESERVE_MB * 2 ** 20;
}
