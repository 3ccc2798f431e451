import { inArray, isNull } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { ofCampaign } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { hasTrait } from "@field/validators/platform/outcomes";

import type { AttemptChannel, Permit, StoredAttempt } from "../contacts";
import { loggedSince } from "../team";
import { readmitLeftOut } from "./banks/leave-out";
import { followDoNotCallResults } from "./follow-do-not-call-results";
import { withdrawNumbers } from "./live/tell-callers";
import { refreshEntries } from "./queue/refresh-entries";

// An admin reads every voter anyway, so may log for anyone in the assignment.
const PERMITS = `
  select permit.*, ${loggedSince({ voterId: "sent.voter_id", assignmentId: "sent.assignment_id", handedAt: 'permit."notBefore"' })} as logged
  from unnest($4::uuid[], $5::int[], $6::text[], $7::uuid[])
    with ordinality as sent (assignment_id, ordinal, phone, voter_id, position)
  left join lateral (
    (select handed_at as "notBefore", phone as "phoneDialled", script_version_id as "scriptVersionId" from handout
     where campaign_id = $1 and assignment_id = sent.assignment_id and member_id = $2 and voter_ordinal = sent.ordinal
     order by phone is distinct from sent.phone, handed_at desc)
    union all
    select a.created_at, entry.phone, (select current_version_id from script where campaign_id = $1 and id = a.script_id)
    from phone_assignment a, lateral (
      select phone from queue_entry
      where campaign_id = $1 and assignment_id = a.id and voter_ordinal = sent.ordinal offset 0) entry
    where $3 and a.campaign_id = $1 and a.id = sent.assignment_id
    limit 1) permit on true
  order by position`;

export const phoneChannel: AttemptChannel = {
  async authorize(scope, member, captures) {
    const permits = await scope.prepared<Permit | { notBefore: null }>(
      PERMITS,
      [
        scope.campaignId,
        member.id,
        member.role === "admin",
        captures.map(({ assignmentId }) => assignmentId),
        captures.map(({ voterOrdinal }) => voterOrdinal),
        captures.map(({ phone }) => phone),
        captures.map(({ voterId }) => voterId),
      ],
    );
    return permits.map((permit) =>
      permit.notBefore
        ? permit
        : {
            reason:
              /* i18n */ "That voter was not handed to you in this assignment.",
          },
    );
  },

  async settle(scope, memberId, { added, rejudged }) {
    const changed = [...added, ...rejudged];
    const ended = numbersOf(await endingCalls(scope, added));
    await followDoNotCallResults(scope, changed);
    await readmitLeftOut(scope, rejudged);
    const phones = await refreshEntries(scope, {
      ending: { memberId, phones: ended },
      evenIfClosed: changed.map(({ assignmentId }) => assignmentId),
      phones: numbersOf(changed),
      ordinals: [
        ...changed.map(({ voterOrdinal }) => voterOrdinal),
        ...(await reconnectedVoters(scope, rejudged)),
      ],
    });
    if (changed.some(reachesEveryBank)) await withdrawNumbers(scope, phones);
  },
};

/** A correction is about an earlier call, so it leaves a present hold alone. What is logged after an undo ends the call that the undo brought back. */
async function endingCalls(
  scope: CampaignScope,
  added: StoredAttempt[],
): Promise<StoredAttempt[]> {
  const results = added.filter(({ outcome }) => outcome);
  const earlier = results.flatMap(({ supersedes }) => supersedes ?? []);
  if (!earlier.length) return results;
  const undos = await scope.db
    .select({ id: attempt.id })
    .from(attempt)
    .where(
      ofCampaign(
        scope,
        attempt,
        inArray(attempt.id, earlier),
        isNull(attempt.outcome),
      ),
    );
  return results.filter(
    ({ supersedes }) =>
      !supersedes || undos.some(({ id }) => id === supersedes),
  );
}

/** Another caller may then have the voter or the number on screen. */
function reachesEveryBank({ outcome }: StoredAttempt): boolean {
  return (["blocks", "removesVoter", "dropsNumberForAll"] as const).some(
    (trait) => hasTrait(outcome, trait),
  );
}

function numbersOf(attempts: StoredAttempt[]): string[] {
  return attempts.flatMap(({ phoneDialled }) => phoneDialled ?? []);
}

/** Everyone who lists a number whose Disconnected was taken back. Their entries have moved off it, so no index finds them. */
async function reconnectedVoters(
  scope: CampaignScope,
  rejudged: StoredAttempt[],
): Promise<number[]> {
  const phones = numbersOf(
    rejudged.filter(({ outcome }) => hasTrait(outcome, "dropsNumberForAll")),
  );
  if (!phones.length) return [];
  const voters = await scope.sql<{ ordinal: number }>(
    "select ordinal from voter where campaign_id = $1 and (phone = any ($2) or spare_phones <> '{}' and spare_phones && $2)",
    [scope.campaignId, phones],
  );
  return voters.map(({ ordinal }) => ordinal);
}
