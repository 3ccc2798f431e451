import { desc, eq } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { member } from "@field/db/schema/team/campaigns";
import { voter } from "@field/db/schema/voters/voters";
import type { Filters } from "@field/validators/map/filters";
import type { LatestConversation } from "@field/validators/map/plan";

import { both, ordinalsOf } from "../voter-index/columns/bitset";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { withFilters } from "../voter-index/evaluate-filters";

const SHOWN = 5;

/** The latest quality conversations with the voters who match. */
export async function latestConversations(
  reader: IndexReader,
  filters: Filters,
): Promise<LatestConversation[]> {
  const { index, ordinals } = await withFilters(
    reader,
    filters,
    ({ index, matching }) => ({
      index,
      ordinals: [...ordinalsOf(both(matching, index.contacts.quality.bits))],
    }),
  );
  if (ordinals.length === 0) return [];
  return index.transact(
    (scope) =>
      scope.db
        .select({
          id: attempt.id,
          voterId: voter.id,
          firstName: voter.firstName,
          lastName: voter.lastName,
          memberName: member.displayName,
          capturedAt: attempt.capturedAt,
          support: attempt.support,
          reasons: attempt.qualityReasons,
          notes: attempt.notes,
        })
        .from(voter)
        .innerJoin(
          attempt,
          ofCampaign(
            scope,
            attempt,
            eq(attempt.voterId, voter.id),
            attempt.stands,
            attempt.quality,
          ),
        )
        .leftJoin(
          member,
          ofCampaign(scope, member, eq(member.id, attempt.memberId)),
        )
        .where(ofCampaign(scope, voter, isAnyOf(voter.ordinal, ordinals)))
        .orderBy(desc(attempt.capturedAt), voter.ordinal)
        .limit(SHOWN),
    { readOnly: true },
  );
}
