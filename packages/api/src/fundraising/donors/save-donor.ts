import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { donor } from "@field/db/schema/fundraising/donors";
import type { DonorInput } from "@field/validators/fundraising/donors";

import { refuse } from "../../platform/errors";
import { toE164 } from "../../voters";
import { lockDonors } from "./ledger/lock-donors";
import { likelyPreference, nameKeyOf } from "./ledger/person";
import { isDonor, readDonorRow } from "./read-donor";

/** Adds a donor, or with an id replaces that donor's details. */
export async function saveDonor(
  scope: CampaignScope,
  input: DonorInput & { id?: string },
): Promise<{ id: string }> {
  const { db, campaignId, version } = await lockDonors(scope);
  const before = input.id ? await readDonorRow(scope, input.id) : undefined;
  const details = {
    name: input.name,
    nameKey: nameKeyOf(input.name),
    email: input.email ?? null,
    phone: toE164(input.phone),
  };
  if (input.phone && !details.phone)
    throw refuse("BAD_REQUEST", "phone: Enter a number with its area code.");

  const others = (column: "email" | "nameKey") =>
    db
      .select()
      .from(donor)
      .where(
        and(
          eq(donor.campaignId, campaignId),
          eq(donor[column], details[column] ?? ""),
        ),
      );
  const owner = (await others("email")).find(({ id }) => id !== before?.id);
  if (owner && details.email !== before?.email)
    throw refuse("CONFLICT", `email: ${owner.name} already has this address.`);
  if (
    !before &&
    details.phone &&
    (await others("nameKey")).some(({ phone }) => phone === details.phone)
  )
    throw refuse(
      "CONFLICT",
      "phone: A donor with this name and number is already on file.",
    );

  const values = {
    ...details,
    version,
    importId: null,
    bandByHand: input.capacityBand ?? null,
    contactPreference:
      input.contactPreference ??
      before?.contactPreference ??
      likelyPreference(details),
  };
  const [saved] = await (before
    ? db
        .update(donor)
        .set(values)
        .where(isDonor(scope, before.id))
        .returning({ id: donor.id })
    : db
        .insert(donor)
        .values({ ...values, campaignId })
        .returning({ id: donor.id }));
  return saved!;
}
