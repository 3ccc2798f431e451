import axios, { isAxiosError } from "axios";
import type { AxiosRequestConfig, AxiosResponse } from "axios";

import type { FieldRouter } from "@field/api";
import { activeLanguage } from "@field/rules/platform/translate";

import { queryClient } from "./query-client";
import { isCreating, sendOnce } from "./send-once";
import { endSession, useSession } from "./session";
import {
  createTRPCClient,
  createTRPCOptionsProxy,
  httpLink,
} from "./trpc-library";

export type { RouterOutputs } from "@field/api";
export { errorMessage, errorStatus, fieldFault } from "./errors";
export { queryClient };

// Here a 401 is about what was offered, not about the session.
const SIGN_IN_PATHS = "/auth/";
const TRPC_PATH = "/api/trpc";

/** For the spec's named calls, uploads and downloads. Paths start at the server's root. */
export const rest = axios.create({
  timeout: 30_000,
  // Sessions use no cookie, and looking for one would hold each request back by a frame.
  withXSRFToken: false,
});

rest.interceptors.request.use(
  (request) => {
    const { server, token, campaignId } = useSession.getState();
    request.baseURL = server;
    request.allowAbsoluteUrls = false;
    request.headers.set("Accept-Language", activeLanguage());
    // A request that brings its own token also says which campaign it is for.
    if (token && !request.headers.has("Authorization")) {
      request.headers.set("Authorization", `Bearer ${token}`);
      if (campaignId) request.headers.set("X-Campaign-Id", campaignId);
    }
    return request;
  },
  null,
  { synchronous: true },
);

rest.interceptors.response.use(undefined, (error: unknown) => {
  if (
    isAxiosError(error) &&
    error.response?.status === 401 &&
    !error.config?.url?.startsWith(SIGN_IN_PATHS)
  ) {
    const sent = error.config?.headers.get("Authorization");
    if (sent === `Bearer ${useSession.getState().token}`) endSession();
  }
  throw error;
});

/** Posts JSON to a route that creates something. */
export function postOnce<Reply>(
  path: string,
  body: object,
  config?: AxiosRequestConfig,
): Promise<AxiosResponse<Reply>> {
  return sendOnce(path, (requestId) =>
    rest.post<Reply>(path, { ...body, requestId }, config),
  );
}

/** tRPC's transport. Its own error bodies go back to it; anything else is thrown as it is. */
async function postOverAxios(
  url: unknown,
  init?: { body?: unknown; signal?: AbortSignal | null },
) {
  const [path, body] = [url as string, init?.body as string | undefined];
  const config = { signal: init?.signal ?? undefined, timeout: 60_000 };
  const sending = isCreating(path.slice(TRPC_PATH.length + 1))
    ? postOnce(path, JSON.parse(body ?? "{}") as object, config)
    : rest.post<unknown>(path, body ?? "", {
        ...config,
        headers: { "Content-Type": "application/json" },
        transformRequest: [],
      });
  const response = await sending.catch((error: unknown) => {
    if (
      isAxiosError<{ error?: unknown } | null>(error) &&
      error.response?.data?.error
    )
      return error.response;
    throw error;
  });
  return {
    ok: response.status === 200,
    json: () => Promise.resolve(response.data),
  };
}

/** For calls outside React: `api.lists.list.query()`. */
export const api = createTRPCClient<FieldRouter>({
  // Queries go by POST: filters can outgrow a URL, and searched names stay out of access logs.
  links: [
    httpLink({
      url: TRPC_PATH,
      methodOverride: "POST",
      fetch: postOverAxios,
    }),
  ],
});

/** For screens: `useQuery(trpc.lists.list.queryOptions())`. */
export const trpc = createTRPCOptionsProxy<FieldRouter>({
  client: api,
  queryClient,
});
