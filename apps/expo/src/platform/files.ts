import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { fetchFile } from "~/lib/fetch-file";
import { downloadsFolder } from "./downloads-folder";
import type { PickedFile } from "./twin-types";

/** React Native's FormData streams a `{uri, name, type}` part from disk. */
export function fileAt(
  uri: string,
  name: string,
  type = "application/octet-stream",
): PickedFile {
  return { name, part: { uri, name, type } as unknown as Blob };
}

/** Gives `null` if the user cancels. `extensions` (".csv") narrows a browser's picker only. */
export async function pickFile(
  _extensions?: readonly string[],
): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset
    ? { ...fileAt(asset.uri, asset.name, asset.mimeType), size: asset.size }
    : null;
}

/** Fetches a path with the session's token and hands the file to the user. */
export async function saveDownload(
  path: string,
  fileName: string,
  body?: object,
): Promise<void> {
  const data = await fetchFile(path, body);
  const file = new File(downloadsFolder(), fileName.replace(/[^\w .-]/g, "_"));
  file.write(new Uint8Array(data));
  await shareAsync(file.uri);
}
