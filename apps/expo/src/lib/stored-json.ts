import { storage } from "~/platform/storage";

/** A value kept on the device, or `null` if there is none or it was damaged. */
export function readJson<Value>(key: string): Value | null {
  try {
    return JSON.parse(storage.get(key) ?? "null") as Value | null;
  } catch {
    return null;
  }
}

/** Keeps a value, or removes it given `null`. Says false when the device has no room. */
export function writeJson(key: string, value: unknown): boolean {
  try {
    if (value === null || value === undefined) storage.remove(key);
    else storage.set(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
