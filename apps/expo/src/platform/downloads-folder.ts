import { Directory, Paths } from "expo-file-system";

/** Where exports wait for the share sheet. They hold voter data, so signing out empties it. */
export function downloadsFolder(): Directory {
  const folder = new Directory(Paths.cache, "downloads");
  folder.create({ idempotent: true });
  return folder;
}

export function clearDownloads(): void {
  downloadsFolder().delete();
}
