import { and, eq } from "drizzle-orm";

import type { Queries } from "@field/db";
import { installationFact } from "@field/db/schema/platform/installation";
import { isPrivateToThisMachine } from "@field/env";

import type { Services } from "../../platform/services";
import { describeAccount } from "./describe-account";

const name = "first_account";

/** Makes this user the installation's first account unless it has one, and says whether it did. Joining by code never calls it. */
export async function claimFirstAccount(
  { db }: Queries,
  userId: string,
): Promise<boolean> {
  const claimed = await db
    .insert(installationFact)
    .values({ name, value: userId })
    .onConflictDoNothing()
    .returning();
  return claimed.length > 0;
}

export async function firstAccountId(
  queries: Queries,
): Promise<string | undefined> {
  const [fact] = await queries.prepared<{ value: string }>(
    "select value from installation_fact where name = $1",
    [name],
  );
  return fact?.value;
}

/** Keeps the first account first when it gains an email, and with that a new id. */
export async function passOnFirstAccount(
  { db }: Queries,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await db
    .update(installationFact)
    .set({ value: toUserId })
    .where(
      and(
        eq(installationFact.name, name),
        eq(installationFact.value, fromUserId),
      ),
    );
}

export async function mayCreateCampaigns(
  { settings, database }: Services,
  userId: string,
): Promise<boolean> {
  if (
    isPrivateToThisMachine(settings) ||
    (await firstAccountId(database)) === userId
  )
    return true;
  const { email } = await describeAccount(database, userId);
  return email !== null && settings.ORGANIZER_EMAILS.includes(email);
}
