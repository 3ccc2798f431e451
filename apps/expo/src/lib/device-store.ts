import { memberKey, useSession } from "./session";
import { readJson, writeJson } from "./stored-json";

function scoped(key: string): string | null {
  const { member } = useSession.getState();
  return member && memberKey(member, key);
}

/**
 * JSON kept on the device for the current server, campaign and member: drafts, held calls,
 * offline turfs. It is erased when the session or the membership ends.
 */
export const deviceStore = {
  get<Value>(key: string): Value | null {
    const name = scoped(key);
    return name ? readJson<Value>(name) : null;
  },
  /** Says false when nothing could be kept. */
  set(key: string, value: unknown): boolean {
    const name = scoped(key);
    return name !== null && writeJson(name, value);
  },
  remove(key: string): void {
    deviceStore.set(key, null);
  },
};
