import { eq } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { donor } from "@field/db/schema/fundraising/donors";
import { fullName } from "@field/rules/platform/name-case";

import { readListOrdinals } from "../../map";
import type { VoterMerge } from "../../voters";
import { lockDonors } from "../donors/ledger/lock-donors";
import { matchDonors } from "../donors/ledger/match-donors";
import { nameKeyOf } from "../donors/ledger/person";
import { callingTurn, IS_CALLABLE, isDialable } from "./callable";

interface ListedVoter {
  id: string;
  firstName: string;
  lastName: string;
  phone: string | null;
  dialable: boolean;
}

interface KnownDonor {
  id: string;
  voterId: string | null;
  nameKey: string;
  phone: string | null;
  totalCents: number;
  callable: boolean;
  turn: number;
}

const VOTERS = `
  select v.id, v.first_name as "firstName", v.last_name as "lastName", v.phone, ${isDialable("v.phone", "v.id")} as dialable
  from voter v where v.campaign_id = $1 and v.ordinal = any($2) and v.active and v.departed is null
  order by v.support_score desc nulls last, v.ordinal`;

const DONORS = `
  select d.id, d.voter_id as "voterId", d.name_key as "nameKey", d.phone, d.total_cents as "totalCents",
    ${IS_CALLABLE} as callable, ${callingTurn("$4")} as turn
  from donor d where d.campaign_id = $1 and (d.voter_id = any($2) or d.phone = any($3)) order by callable desc, d.id`;

/**
 * Up to `size` donors for a list's voters: call-backs that are due, those never called, then by giving, then by support score.
 * A voter is the donor linked to them before, or the one with their name and number, or else a new prospect.
 */
export async function prospectsFromList(
  scope: CampaignScope,
  listId: string,
  size: number,
): Promise<string[]> {
  const { sql, campaignId } = scope;
  const locked = await lockDonors(scope);
  const voters = await sql<ListedVoter>(VOTERS, [
    campaignId,
    await readListOrdinals(scope, listId),
  ]);
  const donors = await sql<KnownDonor>(DONORS, [
    campaignId,
    voters.map(({ id }) => id),
    voters.map(({ phone }) => phone),
    scope.now,
  ]);
  // Of two donors with one name and number, the one who may not be called comes last and so decides.
  const byVoter = new Map(donors.map((donor) => [donor.voterId, donor]));
  const byPhone = groupBy(
    donors.filter(({ phone }) => phone),
    ({ phone }) => phone!,
  );

  // The voter file may spell their name another way.
  const barred = new Set(
    donors.filter(({ callable }) => !callable).map(({ phone }) => phone),
  );
  const chosen = voters
    .map((voter) => ({
      voter,
      donor:
        byVoter.get(voter.id) ??
        byPhone[voter.phone ?? ""]?.findLast(
          ({ nameKey }) => nameKey === nameKeyOf(fullName(voter)),
        ),
    }))
    .filter(
      ({ voter, donor }) =>
        donor?.callable ?? (voter.dialable && !barred.has(voter.phone)),
    )
    .sort(
      (a, b) =>
        (a.donor?.turn ?? 1) - (b.donor?.turn ?? 1) ||
        (b.donor?.totalCents ?? 0) - (a.donor?.totalCents ?? 0),
    )
    .slice(0, size);

  const unlinked = chosen.filter(({ donor }) => !donor?.voterId);
  const matches = await matchDonors(
    locked,
    unlinked.map(({ voter }) => ({
      name: fullName(voter),
      email: null,
      phone: voter.phone,
      voterId: voter.id,
    })),
  );
  return [
    ...new Set(
      chosen.map(
        (each) => matches[unlinked.indexOf(each)]?.donorId ?? each.donor!.id,
      ),
    ),
  ];
}

export async function relinkProspects(
  scope: CampaignScope,
  { kept, gone }: VoterMerge,
): Promise<void> {
  await scope.db
    .update(donor)
    .set({ voterId: kept.id })
    .where(ofCampaign(scope, donor, eq(donor.voterId, gone.id)));
}
