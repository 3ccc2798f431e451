import { Storage } from "expo-sqlite/kv-store";

/** Small strings kept on the device, read and written synchronously. */
export const storage = {
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, value: string): void => Storage.setItemSync(key, value),
  remove: (key: string): void => void Storage.removeItemSync(key),
  keys: (): string[] => Storage.getAllKeysSync(),
};
