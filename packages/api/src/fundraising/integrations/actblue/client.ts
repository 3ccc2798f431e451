import { setTimeout as sleep } from "node:timers/promises";
import type { AxiosRequestConfig } from "axios";
import axios, { isAxiosError } from "axios";
import { z } from "zod";

import type { ActBlueReport } from "@field/db/schema/fundraising/integrations";
import type { Settings } from "@field/env";
import type { ActBlueKeys } from "@field/validators/fundraising/integrations";

import { refuse } from "../../../platform/errors";
import { isPassing } from "../../../platform/jobs/is-passing";

const CALL = { maxContentLength: 64 * 1024, ms: 30_000 };
const DOWNLOAD = { maxContentLength: 200 * 2 ** 20, ms: 300_000 };
const TRIES = 5;
const MAX_POLLS = 90;
/** ActBlue asks for a minute's wait after a 429: six of the usual ten-second pauses. */
const PAUSES_AFTER_429 = 6;

const csvSchema = z.object({
  id: z.union([z.string(), z.number()]),
  status: z.string().optional(),
  download_url: z.url().nullish(),
});

function explain(status: number | undefined, isDownload: boolean): string {
  if (isDownload)
    return "ActBlue's report could not be downloaded. Sync again.";
  if (status === 401 || status === 403)
    return "ActBlue refused the API keys. Enter them again.";
  if (status === 429)
    return "ActBlue is limiting requests. Sync again in a few minutes.";
  return status
    ? `ActBlue answered with error ${status}. Sync again later.`
    : "ActBlue could not be reached. Sync again later.";
}

/** Gives a function that has ActBlue make a CSV, waits for it and downloads it. It keeps under ten requests a minute. */
export function actBlueReports(
  { ACTBLUE_URL, DONOR_SYNC_PAUSE_MS }: Settings,
  { clientUuid, clientSecret }: ActBlueKeys,
  signal: AbortSignal,
): (report: ActBlueReport) => Promise<Buffer> {
  let pauses = 0;

  async function send<Body>(
    request: AxiosRequestConfig,
    { ms, maxContentLength } = CALL,
  ): Promise<Body> {
    for (let tried = 1; ; tried++) {
      await sleep(pauses * DONOR_SYNC_PAUSE_MS, null, { signal });
      pauses = 1;
      try {
        const limits = {
          maxContentLength,
          maxRedirects: 0,
          signal: AbortSignal.any([signal, AbortSignal.timeout(ms)]),
        };
        return (await axios.request<Body>({ ...request, ...limits })).data;
      } catch (error) {
        const status = isAxiosError(error) ? error.response?.status : undefined;
        // The failure itself is dropped: it holds the keys, or a download address that needs none.
        if (tried === TRIES || !isPassing(status))
          throw refuse("BAD_GATEWAY", explain(status, !request.auth));
        if (status === 429) pauses = PAUSES_AFTER_429;
      }
    }
  }

  async function call(
    path: string,
    data?: object,
  ): Promise<z.infer<typeof csvSchema>> {
    const auth = { username: clientUuid, password: clientSecret };
    const reply = csvSchema.safeParse(
      await send({
        method: data ? "POST" : "GET",
        url: ACTBLUE_URL + path,
        auth,
        data,
      }),
    );
    if (!reply.success)
      throw refuse(
        "BAD_GATEWAY",
        "ActBlue's answer could not be read. Sync again later.",
      );
    return reply.data;
  }

  function download(url: string): Promise<Buffer> {
    const { protocol, origin } = new URL(url);
    if (protocol !== "https:" && origin !== new URL(ACTBLUE_URL).origin)
      throw refuse(
        "BAD_GATEWAY",
        "ActBlue offered its report at an address that is not secure.",
      );
    pauses = 0;
    return send({ url, responseType: "arraybuffer" }, DOWNLOAD);
  }

  return async ({ type, from, until }) => {
    const { id } = await call("/csvs", {
      csv_type: type,
      date_range_start: from,
      date_range_end: until,
    });
    for (let polls = 0; polls < MAX_POLLS; polls++) {
      const { status, download_url } = await call(
        `/csvs/${encodeURIComponent(id)}`,
      );
      if (download_url) return download(download_url);
      if (status !== "in_progress")
        throw refuse(
          "BAD_GATEWAY",
          "ActBlue could not make the report. Sync again later.",
        );
    }
    throw refuse(
      "GATEWAY_TIMEOUT",
      "ActBlue took too long to make the report. Sync again later.",
    );
  };
}
