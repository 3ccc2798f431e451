import { createTRPCClient, httpLink } from "@trpc/client";
import type { TRPCClient } from "@trpc/client";

import type { FieldRouter } from "../root";

export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed where it is JSON, and otherwise text. */
  body: Body;
}

/** One client of the API, over real HTTP. */
export interface Caller {
  headers: Record<string, string>;
  trpc: TRPCClient<FieldRouter>;
  /** A REST call that gives any status back. */
  request: <Body>(
    method: string,
    path: string,
    body?: unknown,
  ) => Promise<Reply<Body>>;
  /** A REST call that throws unless it succeeds. */
  ok: <Body>(method: string, path: string, body?: unknown) => Promise<Body>;
  upload: <Body>(
    path: string,
    file: { name: string; content: Uint8Array | string | Blob },
    fields?: Record<string, string>,
  ) => Promise<Reply<Body>>;
}

export function callerFor(
  { url }: { url: string },
  token?: string,
  campaignId?: string,
): Caller {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(campaignId && { "x-campaign-id": campaignId }),
  };
  const request = async <Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Reply<Body>> => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: "manual",
      headers: {
        ...headers,
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const gaveJson = response.headers
      .get("content-type")
      ?.includes("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: (await (gaveJson ? response.json() : response.text())) as Body,
    };
  };
  return {
    headers,
    trpc: createTRPCClient<FieldRouter>({
      links: [
        httpLink({ url: `${url}/api/trpc`, headers, methodOverride: "POST" }),
      ],
    }),
    request,
    ok: async <Body>(method: string, path: string, body?: unknown) => {
      const reply = await request<Body>(method, path, body);
      if (reply.status !== 200)
        throw new Error(
          `${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`,
        );
      return reply.body;
    },
    upload: (path, file, fields = {}) => {
      const form = new FormData();
      const { content, name: fileName } = file;
      // The browser's types refuse bytes that might be in shared memory; a copy never is.
      const part =
        content instanceof Uint8Array ? new Uint8Array(content) : content;
      form.set("file", new Blob([part]), fileName);
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      return request("POST", path, form);
    },
  };
}
