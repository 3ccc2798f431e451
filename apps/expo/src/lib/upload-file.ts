import type { PickedFile } from "~/platform/twin-types";
import { rest } from "./api";
import { sendOnce } from "./send-once";

interface UploadOptions {
  /** Other form fields. They are sent before the file, so that the server can stream it. */
  fields?: Record<string, string | undefined>;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** Posts a picked file as the multipart field `file`, without reading it into memory. */
export async function uploadFile<Reply>(
  path: string,
  file: PickedFile,
  { fields = {}, onProgress, signal }: UploadOptions = {},
): Promise<Reply> {
  const { data } = await sendOnce(`${path} ${file.name}`, (requestId) => {
    const form = new FormData();
    for (const [name, value] of Object.entries({ ...fields, requestId })) {
      if (value !== undefined) form.append(name, value);
    }
    form.append("file", file.part, file.name);
    return rest.post<Reply>(path, form, {
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
  });
  return data;
}
