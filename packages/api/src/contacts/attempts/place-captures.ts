import type { CampaignScope } from "@field/db";
import type { AttemptCapture } from "@field/validators/contacts/attempts";

import type { Membership } from "../../platform/identify";
import { survivorOf } from "../../voters";
import type { PlacedCapture } from "./attempt-channel";

interface Known {
  voterOrdinal: number | null;
  savedBy: string | null;
  supersededBelongsTo: string | null;
  scriptVersionId: string | null;
}

// The lock puts one member's uploads in single file, so a result and its undo always see each other.
const LOOK_UP = `
  with sender as (select from member where campaign_id = $1 and id = $2 for no key update)
  select (select ordinal from voter where campaign_id = $1 and id = sent.voter_id) as "voterOrdinal",
         (select member_id from attempt where campaign_id = $1 and id = sent.id) as "savedBy",
         (select member_id from attempt where campaign_id = $1 and id = sent.supersedes) as "supersededBelongsTo",
         (select id from script_version where campaign_id = $1 and id = sent.version_id) as "scriptVersionId"
  from sender, unnest($3::uuid[], $4::uuid[], $5::uuid[], $6::uuid[])
    with ordinality as sent (id, voter_id, supersedes, version_id, position)
  order by position`;

/** Finds each capture's voter. A repeat is neither placed nor refused: it is simply accepted again. */
export async function placeCaptures(
  scope: CampaignScope,
  member: Membership,
  captures: AttemptCapture[],
): Promise<{ placed: PlacedCapture[]; refusals: Map<string, string> }> {
  const known = await scope.prepared<Known>(LOOK_UP, [
    scope.campaignId,
    member.id,
    ...(["id", "voterId", "supersedes", "scriptVersionId"] as const).map(
      (field) => captures.map((capture) => capture[field]),
    ),
  ]);
  const placed: PlacedCapture[] = [];
  const refusals = new Map<string, string>();
  for (const [position, capture] of captures.entries()) {
    const { voterOrdinal, savedBy, supersededBelongsTo, scriptVersionId } =
      known[position]!;
    if (savedBy === member.id) continue;
    const voter =
      voterOrdinal === null
        ? await survivorOf(scope, capture.voterId)
        : { id: capture.voterId, ordinal: voterOrdinal };
    if (savedBy)
      refusals.set(capture.id, /* i18n */ "Another result has this id.");
    else if (!voter)
      refusals.set(capture.id, /* i18n */ "That voter was not found.");
    else if (supersededBelongsTo && supersededBelongsTo !== member.id)
      refusals.set(
        capture.id,
        /* i18n */ "You can change only your own results.",
      );
    else
      placed.push({
        ...capture,
        voterId: voter.id,
        voterOrdinal: voter.ordinal,
        scriptVersionId,
      });
  }
  return { placed, refusals };
}
