import { count, eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { signature } from "@field/db/schema/petitions/petitions";
import type {
  Petition,
  PetitionReview,
} from "@field/validators/petitions/petitions";

import type { IndexReader } from "../map";
import { openIndex } from "../map";
import type { Transact } from "../platform/services";
import { assigneesOf } from "../team";
import { outsideTest } from "./districts";
import { readPetition } from "./read-petitions";

/** A procedure's `ctx` will do. */
export type Reviewer = IndexReader & { transact: Transact };

export interface OpenPetition {
  petition: Petition;
  isOutside: ReturnType<typeof outsideTest>;
}

/** The flag is worked out on reading, so it follows new boundaries and a changed jurisdiction. */
export async function openPetition(
  { transact, services, member }: Reviewer,
  id: string,
): Promise<OpenPetition> {
  const petition = await transact((scope) => readPetition(scope, id));
  const index = await openIndex(services, member.campaignId);
  return { petition, isOutside: outsideTest(index, petition.jurisdiction) };
}

/** The ordinals of counted signers who live outside the jurisdiction. */
export async function outsideSigners(
  scope: CampaignScope,
  { petition, isOutside }: OpenPetition,
): Promise<number[]> {
  if (!isOutside) return [];
  const [row] = await scope.sql<{ ordinals: number[] | null }>(
    "select json_agg(matched_voter_ordinal) as ordinals from signature where campaign_id = $1 and petition_id = $2 and status = 'valid' and void_ids = '{}'",
    [scope.campaignId, petition.id],
  );
  return row?.ordinals?.filter(isOutside) ?? [];
}

export async function reviewPetition(
  reviewer: Reviewer,
  id: string,
): Promise<PetitionReview> {
  const opened = await openPetition(reviewer, id);
  return reviewer.transact(async (scope) => {
    const counts = {
      valid: 0,
      duplicate: 0,
      invalid: 0,
      doubtful: 0,
      outside: (await outsideSigners(scope, opened)).length,
    };
    for (const { status, isDoubtful, signatures } of await scope.db
      .select({
        status: signature.status,
        isDoubtful: signature.isDoubtful,
        signatures: count(),
      })
      .from(signature)
      .where(
        ofCampaign(
          scope,
          signature,
          eq(signature.petitionId, id),
          eq(signature.voidIds, []),
        ),
      )
      .groupBy(signature.status, signature.isDoubtful)) {
      counts[status] += signatures;
      if (isDoubtful && status === "valid") counts.doubtful = signatures;
    }
    return {
      ...opened.petition,
      campaignId: scope.campaignId,
      validCount: counts.valid,
      counts,
      isDistrict: opened.isOutside !== null,
      assigneeIds: await assigneesOf(scope, id),
    };
  });
}
