import type { CampaignScope } from "@field/db";
import { hasTrait } from "@field/validators/platform/outcomes";

import type { AttemptChannel, Permit, StoredAttempt } from "../contacts";
import { loggedSince } from "../team";
import { readmitLeftOut } from "./banks/leave-out";
import { followDoNotCallResults } from "./follow-do-not-call-results";
import { withdrawVoters } from "./live/tell-callers";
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
    // A correction is about an earlier call, so it leaves a present hold alone.
    const ended = numbersOf(added.filter((each) => !each.supersedes));
    await followDoNotCallResults(scope, changed);
    await readmitLeftOut(scope, rejudged);
    await refreshEntries(scope, {
      ending: { memberId, phones: ended },
      evenIfClosed: changed.map(({ assignmentId }) => assignmentId),
      phones: numbersOf(changed),
      ordinals: [
        ...changed.map(({ voterOrdinal }) => voterOrdinal),
        ...(await reconnectedVoters(scope, rejudged)),
      ],
    });
    await withdrawElsewhere(scope, added);
  },
};

/** These results reach into every phone bank, where another caller may have the voter on screen. */
async function withdrawElsewhere(
  scope: CampaignScope,
  added: StoredAttempt[],
): Promise<void> {
  const final = added.filter(
    ({ outcome }) =>
      outcome === "do_not_call" ||
      outcome === "moved" ||
      outcome === "deceased",
  );
  await withdrawVoters(
    scope,
    final.map(({ voterOrdinal }) => voterOrdinal),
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
