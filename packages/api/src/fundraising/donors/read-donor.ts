import type { SQL } from "drizzle-orm";
import { and, desc, eq } from "drizzle-orm";
import { uniq, without } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import {
  callLog,
  donation,
  donor,
  donorAlias,
} from "@field/db/schema/fundraising/donors";
import { capacityBand } from "@field/rules/fundraising/capacity-band";
import { toDollars } from "@field/rules/fundraising/money";
import type { Donor, DonorDetail } from "@field/validators/fundraising/donors";

import { isBlocked } from "../../contacts";
import { found } from "../../platform/errors";

export type DonorRow = typeof donor.$inferSelect;

export type ListedDonor = Omit<
  DonorRow,
  "campaignId" | "voterId" | "importId"
> & {
  aliases: Pick<DonorRow, "name" | "nameKey">[] | null;
};

export function isDonor(
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined {
  return and(eq(donor.campaignId, campaignId), eq(donor.id, id));
}

export function toDonor({
  id,
  name,
  email,
  phone,
  contactPreference,
  totalCents,
  bandByHand,
  aliases,
}: ListedDonor): Donor {
  return {
    id,
    name,
    otherNames: aliases
      ? without(uniq(aliases.map((alias) => alias.name)), name)
      : [],
    email,
    phone,
    contactPreference,
    capacityBand: capacityBand(totalCents, bandByHand),
    bandSetByHand: bandByHand !== null,
    totalGiven: toDollars(totalCents),
  };
}

/** The donor, or a 404. */
export async function readDonorRow(
  scope: CampaignScope,
  id: string,
): Promise<DonorRow> {
  const [row] = await scope.db.select().from(donor).where(isDonor(scope, id));
  return found(row, "donor");
}

export async function readDonor(
  scope: CampaignScope,
  id: string,
): Promise<DonorDetail> {
  const { db, campaignId } = scope;
  const row = await readDonorRow(scope, id);
  const gifts = await db
    .select()
    .from(donation)
    .where(and(eq(donation.campaignId, campaignId), eq(donation.donorId, id)))
    .orderBy(desc(donation.date), donation.sourceRef);
  const calls = await db
    .select()
    .from(callLog)
    .where(and(eq(callLog.campaignId, campaignId), eq(callLog.donorId, id)))
    .orderBy(desc(callLog.loggedAt));
  const aliases = await db
    .select()
    .from(donorAlias)
    .where(
      and(eq(donorAlias.campaignId, campaignId), eq(donorAlias.donorId, id)),
    )
    .orderBy(donorAlias.name);
  const [number] = await scope.sql<{ isBlocked: boolean }>(
    `select ${isBlocked("$2", "$3")} as "isBlocked"`,
    [campaignId, row.phone, row.voterId],
  );
  return {
    ...toDonor({ ...row, aliases }),
    campaignId,
    aliases,
    doNotCall: number!.isBlocked,
    gifts: gifts.map((gift) => ({
      id: gift.id,
      donorId: id,
      amount: toDollars(gift.cents),
      date: gift.date,
      source: gift.source,
      sourceRef: gift.sourceRef,
      givenAs: aliases.find((alias) => alias.id === gift.aliasId)?.name ?? null,
      uncounted: gift.otherCommittee
        ? "other_committee"
        : gift.refunded
          ? "refunded"
          : null,
    })),
    calls: calls.map(({ pledgeCents, callbackAt, loggedAt, ...call }) => ({
      ...call,
      callbackAt: callbackAt?.toISOString() ?? null,
      pledge: pledgeCents === null ? null : toDollars(pledgeCents),
      loggedAt: loggedAt.toISOString(),
    })),
  };
}
