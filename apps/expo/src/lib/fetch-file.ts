import { t } from "@field/rules/platform/translate";

import { toast } from "~/components/ui/toast";
import { rest } from "./api";

/** Less than a toast lasts, so that one stays up for the whole download. */
const TELL_EVERY_MS = 2_000;

/** A file from the server, fetched with the session's token for as long as it takes. A `body` is posted. */
export async function fetchFile(
  path: string,
  body?: object,
): Promise<ArrayBuffer> {
  let toldAt = Date.now();
  const { data } = await rest.request<ArrayBuffer>({
    url: path,
    method: body ? "POST" : "GET",
    data: body,
    responseType: "arraybuffer",
    timeout: 0,
    onDownloadProgress: ({ loaded }) => {
      if (Date.now() - toldAt < TELL_EVERY_MS) return;
      toldAt = Date.now();
      toast(
        t("Downloading: {megabytes} MB so far", {
          megabytes: (loaded / 1e6).toFixed(1),
        }),
      );
    },
  });
  return data;
}
