import type { InternalAxiosRequestConfig } from "axios";
import { AxiosError } from "axios";

import { rest } from "~/lib/api";

export interface SeenRequest {
  path: string;
  body: unknown;
  token: string | undefined;
  campaignId: string | undefined;
}

/** A status and body; `"offline"` is no answer at all. */
type Answer =
  [status: number, body: unknown, headers?: Record<string, string>] | "offline";

/** Answers the app's requests in a test, below its real axios and tRPC clients. Gives the requests seen. */
export function standInServer(
  answer: (request: SeenRequest) => Answer,
): SeenRequest[] {
  const seen: SeenRequest[] = [];
  rest.defaults.adapter = (config: InternalAxiosRequestConfig) => {
    const header = (name: string) =>
      config.headers.toJSON()[name] as string | undefined;
    const request = {
      path: config.url ?? "",
      body: config.data
        ? (JSON.parse(config.data as string) as unknown)
        : undefined,
      token: header("Authorization")?.replace("Bearer ", ""),
      campaignId: header("X-Campaign-Id"),
    };
    seen.push(request);
    const reply = answer(request);
    if (reply === "offline")
      return Promise.reject(
        new AxiosError("Network Error", "ERR_NETWORK", config),
      );
    const response = {
      status: reply[0],
      data: reply[1],
      statusText: "",
      headers: reply[2] ?? {},
      config,
    };
    return response.status === 200
      ? Promise.resolve(response)
      : Promise.reject(
          new AxiosError("Refused", undefined, config, null, response),
        );
  };
  return seen;
}
