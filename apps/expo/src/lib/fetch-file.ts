import { rest } from "./api";

/** A file from the server, fetched with the session's token for as long as it takes. */
export async function fetchFile(path: string): Promise<ArrayBuffer> {
  const { data } = await rest.get<ArrayBuffer>(path, {
    responseType: "arraybuffer",
    timeout: 0,
  });
  return data;
}
