import fs from "node:fs";

/** The engine cannot survive a failed write to its log, so ordinary writes stop while this much is still free. */
export const RESERVE_MB = 128;

/** Work that may use the reserve stops here. */
export const FLOOR_MB = 32;

export function freeMb(folder: string): number {
  const { bavail, bsize } = fs.statfsSync(folder);
  return Math.floor((bavail * bsize) / 2 ** 20);
}

/** Fails as a full disk would, before it is one. */
export function requireFreeMb(folder: string, neededMb: number): void {
  const free = freeMb(folder);
  if (free >= neededMb) return;
  throw Object.assign(
    new Error(
      `The disk of ${folder} has ${free} MB free, and ${Math.ceil(neededMb)} MB is needed. Free some space.`,
    ),
    { code: "ENOSPC" },
  );
}
