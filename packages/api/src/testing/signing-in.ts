import { callerFor } from "./caller";
import type { Caller } from "./caller";
import type { TestCampaign } from "./test-campaign";
import type { TestServer } from "./test-server";

/** Asks for an email code and reads it from the terminal. */
export async function askForCode(
  server: TestServer,
  email: string,
): Promise<string> {
  await callerFor(server).ok("POST", "/auth/email-code", { email });
  const prefix = `Sign-in code for ${email.trim().toLowerCase()}: `;
  return server.printed
    .findLast((line) => line.startsWith(prefix))!
    .slice(prefix.length);
}

/** With `from`, that caller's token goes along, as when a volunteer adds an email. */
export async function signInByEmail(
  server: TestServer,
  email: string,
  from: Caller = callerFor(server),
): Promise<Caller> {
  const code = await askForCode(server, email);
  const { token } = await from.ok<{ token: string }>("POST", "/auth/verify", {
    email,
    code,
  });
  return callerFor(server, token);
}

/** A code-only volunteer, who joins on a new invite unless a code is given. */
export async function joinByCode(
  { server, admin }: TestCampaign,
  name = "Test Newcomer",
  code?: string,
): Promise<Caller & { token: string; memberId: string }> {
  code ??= (await admin.trpc.invites.create.mutate({ role: "volunteer" })).code;
  const { token, memberId } = await callerFor(server).trpc.join.accept.mutate({
    code,
    name,
  });
  return { ...callerFor(server, token), token, memberId };
}
