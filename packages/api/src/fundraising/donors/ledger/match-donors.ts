import { randomUUID } from "node:crypto";
import { compact, sortBy } from "es-toolkit";

import { insertRows, isAnyOf, ofCampaign } from "@field/db";
import { donor, donorAlias } from "@field/db/schema/fundraising/donors";

import type { DonorScope } from "./lock-donors";
import { noteChanges } from "./note-changes";
import type { Person } from "./person";
import { likelyPreference, nameKeyOf } from "./person";

type DonorRow = typeof donor.$inferSelect;
type AliasRow = typeof donorAlias.$inferSelect;
type Identity = Pick<DonorRow, "nameKey" | "email" | "phone">;

export interface DonorMatch {
  donorId: string;
  /** Set where they are not known by the donor's own name and details. */
  aliasId: string | null;
}

/** What identifies someone, in the order tried. A name alone matches only a donor known by nothing else. */
function matchKeys({ nameKey, email, phone }: Identity): string[] {
  const keys = compact([
    email && `${email}\n${nameKey}`,
    email,
    phone && `${nameKey}\n${phone}`,
  ]);
  return keys.length ? keys : [`${nameKey}\n`];
}

export function withKnownFacts(
  known: DonorRow,
  person: Pick<Person, "email" | "phone"> &
    Partial<Pick<DonorRow, "voterId" | "bandByHand" | "contactPreference">>,
): DonorRow {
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

async function readCandidates(
  scope: DonorScope,
  people: (Person & Identity)[],
): Promise<{ donors: DonorRow[]; aliases: AliasRow[] }> {
  const [donors, aliases]: [DonorRow[], AliasRow[]] = [[], []];
  const withColumn = (column: "email" | "nameKey" | "id", values: string[]) =>
    scope.db
      .select()
      .from(donor)
      .where(ofCampaign(scope, donor, isAnyOf(donor[column], values)));
  for (const column of ["email", "nameKey"] as const) {
    const values = compact(people.map((person) => person[column]));
    const isTheirs = isAnyOf(donorAlias[column], values);
    donors.push(...(await withColumn(column, values)));
    aliases.push(
      ...(await scope.db
        .select()
        .from(donorAlias)
        .where(ofCampaign(scope, donorAlias, isTheirs))),
    );
  }
  const ids = compact([
    ...aliases.map(({ donorId }) => donorId),
    ...people.map(({ formerId }) => formerId),
  ]);
  if (ids.length) donors.push(...(await withColumn("id", ids)));
  return { donors: sortBy(donors, ["id"]), aliases };
}

/** Each person's donor: matched by email, then by name and phone, or else new. A match gains what it lacked, and keeps another name. */
export async function matchDonors(
  scope: DonorScope,
  people: Person[],
): Promise<DonorMatch[]> {
  if (!people.length) return [];
  const { campaignId, version } = scope;
  const keyed = people.map((person) => ({
    ...person,
    campaignId,
    importId: person.importId ?? null,
    nameKey: nameKeyOf(person.name),
  }));
  const { donors, aliases } = await readCandidates(scope, keyed);
  const before = new Map(donors.map((row) => [row.id, row]));
  const after = new Map<string, DonorRow>();
  const newAliases: AliasRow[] = [];
  const byKey = new Map<string, DonorMatch & { nameKey: string }>();
  const file = (who: Identity, donorId: string, aliasId: string | null) => {
    for (const key of matchKeys(who))
      if (!byKey.has(key))
        byKey.set(key, { donorId, aliasId, nameKey: who.nameKey });
  };
  for (const row of donors) file(row, row.id, null);
  for (const alias of aliases) file(alias, alias.donorId, alias.id);

  const matches = keyed.map((person): DonorMatch => {
    const match = matchKeys(person)
      .map((key) => byKey.get(key))
      .find(Boolean);
    const id =
      match?.donorId ?? before.get(person.formerId ?? "")?.id ?? randomUUID();
    const known = after.get(id) ??
      before.get(id) ?? {
        ...person,
        id,
        version,
        totalCents: 0,
        voterId: null,
        bandByHand: null,
        contactPreference: likelyPreference(person),
      };
    after.set(id, { ...withKnownFacts(known, person), version });
    file(after.get(id)!, id, null);
    if (!match || match.nameKey === person.nameKey)
      return { donorId: id, aliasId: match?.aliasId ?? null };
    const alias = {
      ...person,
      id: randomUUID(),
      donorId: id,
      lent: lentTo(known, person),
    };
    newAliases.push(alias);
    file(alias, id, alias.id);
    return { donorId: id, aliasId: alias.id };
  });

  await insertRows(scope, donor, [...after.values()], {
    key: ["campaignId", "id"],
    replace: true,
  });
  await insertRows(scope, donorAlias, newAliases);
  const { importId } = people[0]!;
  await noteChanges(
    scope,
    [...before.values()]
      .filter((row) => after.has(row.id) && row.importId !== importId)
      .map((row) => ({
        importId,
        of: "donor",
        rowId: row.id,
        before: row,
        after: after.get(row.id)!,
      })),
  );
  return matches;
}

/** The details that a donor gains from an alias, and gives back if the two are split. */
export function lentTo(
  known: DonorRow,
  alias: Pick<Person, "email" | "phone">,
): AliasRow["lent"] {
  return (["email", "phone"] as const).filter(
    (detail) => alias[detail] && !known[detail],
  );
}
