import type { AttemptChannel, Permit } from "../contacts";
import { loggedSince } from "../team";

interface HeldTurf {
  id: string;
  dispatchedAt: Date;
  scriptVersionId: string | null;
  ordinals: number[];
  /** By voter id. */
  logged: Record<string, number>;
}

const HELD_TURFS = `
  select id, dispatched_at as "dispatchedAt", to_json(voter_ordinals) as ordinals,
    (select current_version_id from script where campaign_id = $1 and id = turf.script_id) as "scriptVersionId",
    (select json_object_agg(sent, ${loggedSince({ voterId: "sent", assignmentId: "turf.id", handedAt: "turf.dispatched_at" })})
     from unnest($6::uuid[]) as sent) as logged
  from turf
  where campaign_id = $1 and id = any ($4::uuid[]) and dispatched_at is not null and ($3 or id = any ($5::uuid[])
    or exists (select from assignee where campaign_id = $1 and member_id = $2 and assignment_id = turf.id)
    or exists (select from turf_holder where campaign_id = $1 and turf_id = turf.id and member_id = $2))`;

export const doorChannel: AttemptChannel = {
  async authorize(scope, member, captures) {
    const turfs = await scope.prepared<HeldTurf>(HELD_TURFS, [
      scope.campaignId,
      member.id,
      member.role === "admin",
      [...new Set(captures.map(({ assignmentId }) => assignmentId))],
      member.removal?.assignmentIds ?? [],
      captures.map(({ voterId }) => voterId),
    ]);
    return captures.map(({ assignmentId, voterId, voterOrdinal }) => {
      const turf = turfs.find(({ id }) => id === assignmentId);
      if (!turf)
        return { reason: /* i18n */ "That turf was not dispatched to you." };
      if (!turf.ordinals.includes(voterOrdinal))
        return { reason: /* i18n */ "That voter is not in this turf." };
      return {
        notBefore: turf.dispatchedAt,
        logged: turf.logged[voterId]!,
        phoneDialled: null,
        scriptVersionId: turf.scriptVersionId,
      } satisfies Permit;
    });
  },
};
