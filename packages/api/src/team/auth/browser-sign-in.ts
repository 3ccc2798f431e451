import { z } from "zod";

import {
  accountForIdentity,
  issueTicket,
  keyedDigest,
  randomSecret,
  redeemTicket,
  sameSecret,
} from "@field/auth";
import type {
  browserCallbackSchema,
  browserStartSchema,
  SignedIn,
} from "@field/validators/team/accounts";

import type { RawReply, RequestContext } from "../../platform/context";
import { logFailure } from "../../platform/errors";
import type { Services } from "../../platform/services";
import { notSetUp, providerFailure, providerNamed } from "./providers";
import { countSignInStart } from "./sign-in-limits";
import { signInAs, tookTooLong } from "./token-sign-in";

export const CALLBACK_PATH = "/auth/browser/callback";

type Start = z.output<typeof browserStartSchema>;
type Callback = z.output<typeof browserCallbackSchema>;

interface Flow extends Start {
  nonce: string;
  /** The digest of the secret that only the app which started the flow holds. */
  proof: string;
}

const proofOf = ({ secretKey }: Services, secret: string): string =>
  keyedDigest(secretKey, "browser-sign-in", secret);

export async function startBrowserSignIn(
  context: RequestContext,
  start: Start,
): Promise<{ url: string; secret: string }> {
  const { services } = context;
  const provider = providerNamed(services, start.provider);
  if (!provider.browserClientId) throw notSetUp(start.provider);
  await countSignInStart(context);
  const [secret, nonce] = [randomSecret(), randomSecret()];
  const flow: Flow = { ...start, nonce, proof: proofOf(services, secret) };
  const state = await issueTicket(
    services.database,
    services.now(),
    "state",
    flow,
  );
  const redirectUri = services.settings.PUBLIC_URL + CALLBACK_PATH;
  const url = await provider
    .authorizationUrl({ redirectUri, state, nonce })
    .catch((error) => {
      throw providerFailure(services, start.provider, error);
    });
  return { url, secret };
}

/** Sends the browser back to the app with a hand-off, which is useless without the app's secret. No session token enters a URL. */
export async function receiveCallback(
  services: Services,
  callback: Callback,
): Promise<RawReply> {
  const flow = await redeemTicket<Flow>(
    services.database,
    services.now(),
    "state",
    callback.state ?? "",
  );
  const back =
    flow?.returnTo === "app"
      ? "campaignfield://sign-in"
      : `${services.settings.PUBLIC_URL}/app/sign-in`;
  const redirect = (query: string): RawReply => ({
    status: 303,
    headers: { location: `${back}?${query}` },
  });
  if (/access_denied|cancelled/.test(callback.error ?? ""))
    return redirect("error=cancelled");
  if (!flow || !callback.code) return redirect("error=failed");
  try {
    return redirect(
      `handoff=${await handOff(services, flow, callback.code, callback.user)}`,
    );
  } catch (error) {
    logFailure(services.log, error, { service: flow.provider });
    return redirect("error=failed");
  }
}

async function handOff(
  services: Services,
  flow: Flow,
  code: string,
  appleUser?: string,
): Promise<string> {
  const { database, secretKey, settings } = services;
  const provider = providerNamed(services, flow.provider);
  const { idToken, grant } = await provider.exchangeCode(
    code,
    settings.PUBLIC_URL + CALLBACK_PATH,
  );
  const identity = await provider.verify(idToken, flow.nonce);
  const named = {
    ...identity,
    name: identity.name ?? nameFromApple(appleUser),
  };
  const userId = await accountForIdentity(
    database,
    secretKey,
    flow.provider,
    named,
    grant,
  );
  return issueTicket(database, services.now(), "handoff", {
    userId,
    proof: flow.proof,
  });
}

const appleUserSchema = z.object({
  name: z.object({
    firstName: z.string().default(""),
    lastName: z.string().default(""),
  }),
});

function nameFromApple(json = "{}"): string | undefined {
  const name = appleUserSchema.safeParse(JSON.parse(json)).data?.name;
  return name && `${name.firstName} ${name.lastName}`.trim();
}

export async function finishBrowserSignIn(
  context: RequestContext,
  handoff: string,
  secret: string,
): Promise<SignedIn> {
  const { services } = context;
  const done = await redeemTicket<{ userId: string; proof: string }>(
    services.database,
    services.now(),
    "handoff",
    handoff,
  );
  if (!done || !sameSecret(proofOf(services, secret), done.proof))
    throw tookTooLong();
  return signInAs(context, done.userId);
}
