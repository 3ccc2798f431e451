import { rest } from "./api";

/** A file from the server, fetched with the session's token for as long as it takes. A `body` is posted. */
export async function fetchFile(
  path: string,
  body?: object,
): Promise<ArrayBuffer> {
  const { data } = await rest.request<ArrayBuffer>({
    url: path,
    method: body ? "POST" : "GET",
    data: body,
    responseType: "arraybuffer",
    timeout: 0,
  });
  return data;
}
