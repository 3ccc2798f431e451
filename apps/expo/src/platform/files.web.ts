import { fetchFile } from "~/lib/fetch-file";
import type { PickedFile } from "./twin-types";

// A plain input hands over the File without reading it.
export function pickFile(
  extensions: readonly string[] = [],
): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: extensions.join(","),
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { name: file.name, size: file.size, part: file } : null);
    };
    input.click();
  });
}

export async function saveDownload(
  path: string,
  fileName: string,
  body?: object,
): Promise<void> {
  const data = await fetchFile(path, body);
  const href = URL.createObjectURL(new Blob([data]));
  Object.assign(document.createElement("a"), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
