import { randomUUID } from "node:crypto";
import { symmetricDecrypt, symmetricEncrypt } from "better-auth/crypto";
import { and, eq, sql } from "drizzle-orm";

import type { Queries } from "@field/db";
import { account, user } from "@field/db/schema/team/accounts";
import type { SignInProvider } from "@field/validators/team/account-options";

import type { Grant, Identity } from "./providers/identity-provider";
import { placeholderEmail } from "./sessions";

/** The user whom a provider's subject belongs to. A new subject joins the account with its trusted email, or starts one. */
export async function accountForIdentity(
  queries: Queries,
  secretKey: string,
  providerId: SignInProvider,
  identity: Identity,
  grant?: Grant,
): Promise<string> {
  const { db } = queries;
  const [known] = await db
    .select({ userId: account.userId })
    .from(account)
    .where(
      and(
        eq(account.providerId, providerId),
        eq(account.accountId, identity.subject),
      ),
    );
  const refreshToken =
    grant &&
    (await symmetricEncrypt({ key: secretKey, data: JSON.stringify(grant) }));
  const [linked] = await db
    .insert(account)
    .values({
      id: randomUUID(),
      userId: known?.userId ?? (await userWithEmailOf(queries, identity)),
      providerId,
      accountId: identity.subject,
      refreshToken,
    })
    .onConflictDoUpdate({
      target: [account.providerId, account.accountId],
      set: {
        refreshToken: sql`coalesce(excluded.refresh_token, ${account.refreshToken})`,
      },
    })
    .returning({ userId: account.userId });
  return linked!.userId;
}

async function userWithEmailOf(
  { db }: Queries,
  { email, name = "" }: Identity,
): Promise<string> {
  const id = randomUUID();
  const [row] = await db
    .insert(user)
    .values({
      id,
      name,
      email: email ?? placeholderEmail(id),
      emailVerified: Boolean(email),
    })
    .onConflictDoUpdate({
      target: user.email,
      set: { name: sql`coalesce(nullif(${user.name}, ''), excluded.name)` },
    })
    .returning({ id: user.id });
  return row!.id;
}

/** What to revoke when the user's account is deleted. One sealed with an earlier secret key is passed over. */
export async function grantsOf(
  { db }: Queries,
  secretKey: string,
  userId: string,
): Promise<(Grant & { provider: SignInProvider })[]> {
  const grants = [];
  for (const { providerId, refreshToken } of await db
    .select()
    .from(account)
    .where(eq(account.userId, userId))) {
    const json =
      refreshToken &&
      (await symmetricDecrypt({ key: secretKey, data: refreshToken }).catch(
        () => null,
      ));
    if (json)
      grants.push({
        ...(JSON.parse(json) as Grant),
        provider: providerId as SignInProvider,
      });
  }
  return grants;
}
