import { randomUUID } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";

import { insertRows } from "@field/db";
import { donor } from "@field/db/schema/fundraising/donors";

import type { DonorScope } from "./lock-donors";
import type { Person } from "./person";
import { likelyPreference, nameKeyOf } from "./person";

type DonorRow = typeof donor.$inferSelect;

/** What identifies someone, in the order tried. A name alone matches only a donor known by nothing else. */
function matchKeys({
  nameKey,
  email,
  phone,
}: Pick<DonorRow, "nameKey" | "email" | "phone">): string[] {
  const keys = [email, phone && `${nameKey}\n${phone}`].filter(
    (key) => key !== null,
  );
  return keys.length ? keys : [`${nameKey}\n`];
}

function withKnownFacts(known: DonorRow, person: Person): DonorRow {
  return {
    ...known,
    email: known.email ?? person.email,
    phone: known.phone ?? person.phone,
    voterId: known.voterId ?? person.voterId ?? null,
    bandByHand: person.bandByHand ?? known.bandByHand,
    // Only an edit by hand lifts a wish for no contact.
    contactPreference:
      known.contactPreference === "none"
        ? "none"
        : (person.contactPreference ?? known.contactPreference),
  };
}

/** Each person's donor id: matched by email, then by name and phone, or else new. A match gains what it lacked. */
export async function matchDonors(
  scope: DonorScope,
  people: Person[],
): Promise<string[]> {
  if (!people.length) return [];
  const { db, campaignId, version } = scope;
  const keyed = people.map((person) => ({
    ...person,
    nameKey: nameKeyOf(person.name),
  }));
  const having = (column: "email" | "nameKey") =>
    db
      .select()
      .from(donor)
      .where(
        and(
          eq(donor.campaignId, campaignId),
          sql`${donor[column]} = any(${sql.param(keyed.map((person) => person[column]))})`,
        ),
      );

  const byId = new Map<string, DonorRow>();
  const idByKey = new Map<string, string>();
  const remember = (row: DonorRow): void => {
    byId.set(row.id, row);
    for (const key of matchKeys(row))
      if (!idByKey.has(key)) idByKey.set(key, row.id);
  };
  [...(await having("email")), ...(await having("nameKey"))]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .forEach(remember);

  const ids = keyed.map((person) => {
    const formerId = byId.get(person.formerId ?? "")?.id;
    const id =
      matchKeys(person)
        .map((key) => idByKey.get(key))
        .find(Boolean) ??
      formerId ??
      randomUUID();
    const known = byId.get(id) ?? {
      ...person,
      campaignId,
      id,
      version,
      totalCents: 0,
      voterId: null,
      bandByHand: null,
      contactPreference: likelyPreference(person),
    };
    remember({ ...withKnownFacts(known, person), version });
    return id;
  });
  await insertRows(
    scope,
    donor,
    [...new Set(ids)].map((id) => byId.get(id)!),
    { key: ["campaignId", "id"], replace: true },
  );
  return ids;
}
