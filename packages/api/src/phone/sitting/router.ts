// Before a caller's first call and after their last. Neither draws or holds a voter.
import type { CampaignScope } from "@field/db";
import { phoneAssignmentIdSchema } from "@field/validators/phone/banks";
import {
  practiceSchema,
  recapRequestSchema,
  recapSchema,
} from "@field/validators/phone/sitting";
import type { Recap } from "@field/validators/phone/sitting";
import { traitSql } from "@field/validators/platform/outcomes";

import { loadScript } from "../../contacts";
import type { Membership } from "../../platform/identify";
import type { Services } from "../../platform/services";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { callerTally } from "../calling/own-calls";
import { mayCall, permitted } from "../calling/take-seat";

interface Bank {
  name: string;
  briefing: string;
  scriptId: string;
}

const RESULTS =
  "attempt where campaign_id = $1 and assignment_id = $2 and stands";
const IS_SUPPORTER = "support >= 4";

const DAYS_WORK = `
  select count(*) as dials, count(*) filter (where ${traitSql("conversation")}) as conversations,
    count(*) filter (where quality) as "qualityConversations",
    count(distinct voter_ordinal) filter (where ${IS_SUPPORTER}) as supporters, count(distinct member_id) as callers
  from ${RESULTS} and captured_at >= greatest($3::timestamptz, $4::timestamptz - interval '25 hours')`;

const FOLLOWED = `
  with own as (select id, voter_ordinal, support from ${RESULTS} and member_id = $3)
  select count(*) as "followUps", count(done_at) as "followUpsDone",
    count(owner_id) filter (where done_at is null) as "followUpsOwned",
    (select count(*) from voter where campaign_id = $1 and already_voted
       and ordinal = any (array(select voter_ordinal from own where ${IS_SUPPORTER}))) as "supportersVoted"
  from follow_up where campaign_id = $1 and attempt_id = any (array(select id from own))`;

async function callersBank(
  scope: CampaignScope,
  member: Membership,
  id: string,
): Promise<Bank> {
  const [row] = await scope.sql<Bank & { allowed: boolean }>(
    `select name, briefing, script_id as "scriptId", ${mayCall("$3")} as allowed
     from phone_assignment a where campaign_id = $1 and id = $2`,
    [scope.campaignId, id, member.id],
  );
  return permitted(row);
}

async function recap(
  services: Services,
  scope: CampaignScope,
  member: Membership,
  { id, since }: { id: string; since?: string },
): Promise<Recap> {
  const { name } = await callersBank(scope, member, id);
  const day = [scope.campaignId, id, since, scope.now];
  const [team] = await scope.sql<Recap["team"]>(DAYS_WORK, day);
  const [mine] = await scope.sql<Recap["mine"]>(
    `${DAYS_WORK} and member_id = $5`,
    [...day, member.id],
  );
  const [followed] = await scope.sql<Recap["followed"]>(FOLLOWED, [
    scope.campaignId,
    id,
    member.id,
  ]);
  const tally = await callerTally(services, scope, member, id);
  return {
    name,
    mine: mine!,
    team: team!,
    followed: followed!,
    progress: tally.team,
  };
}

export const sittingRouter = router({
  practice: memberProcedure()
    .meta(rest("GET", "/phone-assignments/{id}/practice"))
    .input(phoneAssignmentIdSchema)
    .output(practiceSchema)
    .query(({ ctx, input }) =>
      ctx.transact(
        async (scope) => {
          const { briefing, scriptId } = await callersBank(
            scope,
            ctx.member,
            input.id,
          );
          return { briefing, script: await loadScript(scope, scriptId) };
        },
        { readOnly: true },
      ),
    ),

  recap: memberProcedure()
    .meta(rest("GET", "/phone-assignments/{id}/recap"))
    .input(recapRequestSchema)
    .output(recapSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => recap(ctx.services, scope, ctx.member, input), {
        readOnly: true,
      }),
    ),
});
