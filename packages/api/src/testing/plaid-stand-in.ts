import { createHash, randomUUID } from "node:crypto";
import { json } from "node:stream/consumers";
import { exportJWK, generateKeyPair, SignJWT } from "jose";

import type { StandIn } from "./stand-in";
import { startStandIn } from "./stand-in";

const PAGE = 2;
const SECRET = "test-plaid-secret";

type Body = Record<string, string | undefined>;
type Change = [
  "added" | "modified" | "removed",
  {
    transaction_id: string;
    account_id?: string;
    amount?: number;
    pending?: boolean;
    name?: string;
    date?: string;
  },
];

export interface TestItem {
  id: string;
  /** The bank's history. A cursor is a position in it. */
  changes: Change[];
  removed: boolean;
}

export interface PlaidStandIn extends StandIn {
  environment: Record<string, string>;
  requests: { path: string; body: Body }[];
  /** Asked before each request, and may give the status and error code to fail it with. */
  interfere: (path: string, body: Body) => [number, string] | undefined;
  /** Does what a user does on the page at this address. */
  signIn: (url: string, changes?: Change[]) => TestItem;
  /** Posts a signed webhook, and returns the status. `signedBody` and `issuedAt` make a bad one. */
  deliver: (
    url: string,
    body: object,
    faults?: { signedBody?: object; issuedAt?: Date },
  ) => Promise<number>;
}

/** The parts of Plaid that the server uses, after its SDK's types. */
export async function startPlaidStandIn(): Promise<PlaidStandIn> {
  const { publicKey, privateKey } = await generateKeyPair("ES256");
  const kid = randomUUID();
  const key = {
    ...(await exportJWK(publicKey)),
    kid,
    alg: "ES256",
    use: "sig",
    created_at: 1,
    expired_at: null,
  };
  // An item, its link token and its other tokens share one id.
  const items = new Map<string, TestItem>();
  const itemOf = (token = "") => items.get(token.replace(/^[a-z]+-/, ""));

  const routes: Record<string, (body: Body) => object | undefined> = {
    "/link/token/create": () => {
      const id = randomUUID();
      return {
        link_token: `link-${id}`,
        hosted_link_url: `${server.url}/hosted/${id}`,
      };
    },
    "/link/token/get": ({ link_token }) => {
      const item = itemOf(link_token);
      const added = {
        public_token: `public-${item?.id}`,
        institution: { institution_id: "ins_1", name: "Example Bank" },
        accounts: [{ name: "Checking", mask: "0042" }],
      };
      return item
        ? { link_sessions: [{ results: { item_add_results: [added] } }] }
        : {};
    },
    "/item/public_token/exchange": ({ public_token }) => ({
      item_id: itemOf(public_token)!.id,
      access_token: `access-${itemOf(public_token)!.id}`,
    }),
    "/item/remove": ({ access_token }) =>
      Object.assign(itemOf(access_token)!, { removed: true }) && {},
    "/webhook_verification_key/get": ({ key_id }) =>
      key_id === kid ? { key } : undefined,
    "/transactions/sync": ({ access_token, cursor }) => {
      const { changes } = itemOf(access_token)!;
      const start = Number(cursor ?? 0);
      const end = Math.min(start + PAGE, changes.length);
      const rows = (kind: Change[0]) =>
        changes.slice(start, end).flatMap(([each, row]) =>
          each === kind
            ? {
                account_id: "checking",
                date: "2026-03-12",
                name: "BRANCH DEPOSIT",
                pending: false,
                iso_currency_code: "USD",
                ...row,
              }
            : [],
        );
      return {
        accounts: [
          { account_id: "checking", type: "depository" },
          { account_id: "card", type: "credit" },
          { account_id: "loan", type: "loan" },
        ],
        added: rows("added"),
        modified: rows("modified"),
        removed: rows("removed"),
        next_cursor: end ? String(end) : "",
        has_more: end < changes.length,
      };
    },
  };

  const server = await startStandIn(async (request, response) => {
    const send = (status: number, body: object) =>
      response
        .writeHead(status, { "content-type": "application/json" })
        .end(JSON.stringify(body));
    if (request.method === "GET") return response.end("Sign in to your bank");
    if (request.headers["plaid-secret"] !== SECRET)
      return send(400, { error_code: "INVALID_API_KEYS" });
    const [path, body] = [request.url!, (await json(request)) as Body];
    plaid.requests.push({ path, body });
    const fault = plaid.interfere(path, body);
    const reply = fault ? undefined : routes[path]?.(body);
    return reply
      ? send(200, reply)
      : send(fault?.[0] ?? 400, { error_code: fault?.[1] ?? "INVALID_FIELD" });
  });

  const plaid: PlaidStandIn = {
    ...server,
    environment: {
      PLAID_URL: server.url,
      PLAID_CLIENT_ID: "test-client",
      PLAID_SECRET: SECRET,
    },
    requests: [],
    interfere: () => undefined,
    signIn: (url, changes = []) => {
      const item = { id: url.split("/").at(-1)!, changes, removed: false };
      items.set(item.id, item);
      return item;
    },
    deliver: async (url, body, { signedBody = body, issuedAt } = {}) => {
      const request_body_sha256 = createHash("sha256")
        .update(JSON.stringify(signedBody, null, 2))
        .digest("hex");
      const token = await new SignJWT({ request_body_sha256 })
        .setProtectedHeader({ alg: "ES256", kid })
        .setIssuedAt(issuedAt)
        .sign(privateKey);
      const headers = {
        "content-type": "application/json",
        "plaid-verification": token,
      };
      return (
        await fetch(url, {
          method: "POST",
          headers,
          body: JSON.stringify(body, null, 2),
        })
      ).status;
    },
  };
  return plaid;
}
