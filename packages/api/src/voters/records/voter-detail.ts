import { and, desc, eq, getTableColumns } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { scriptVersion } from "@field/db/schema/contacts/scripts";
import { member } from "@field/db/schema/team/campaigns";
import { voter } from "@field/db/schema/voters/voters";
import { questionLabel } from "@field/rules/contacts/question-label";
import type { VoterDetail } from "@field/validators/voters/voters";

import { found } from "../../platform/errors";
import { ballotsOfVoter } from "../elections/read-ballots";
import { listKeptFields } from "../kept/kept-fields";
import { readKeptValues } from "../kept/kept-rows";
import { readTags } from "./read-tags";
import { isVoter } from "./read-voters";
import { STORED_ANSWERS } from "./stored-answers";
import { toVoter } from "./to-voter";

const HISTORY_LIMIT = 200;

export async function voterDetail(
  scope: CampaignScope,
  id: string,
): Promise<VoterDetail> {
  const { db, campaignId, now } = scope;
  const [row] = await db.select().from(voter).where(isVoter(scope, id));
  const shown = toVoter(found(row, "voter"), now);
  const { ordinal } = row!;
  const fields = await listKeptFields(scope);
  const values =
    (await readKeptValues(scope, [ordinal], fields)).get(ordinal) ?? {};
  const attempts = await db
    .select({
      attempt: { ...getTableColumns(attempt), answers: STORED_ANSWERS },
      memberName: member.displayName,
      questions: scriptVersion.questions,
    })
    .from(attempt)
    .leftJoin(
      member,
      and(
        eq(member.campaignId, attempt.campaignId),
        eq(member.id, attempt.memberId),
      ),
    )
    .leftJoin(
      scriptVersion,
      and(
        eq(scriptVersion.campaignId, attempt.campaignId),
        eq(scriptVersion.id, attempt.scriptVersionId),
      ),
    )
    .where(
      and(
        eq(attempt.campaignId, campaignId),
        eq(attempt.voterId, id),
        attempt.stands,
      ),
    )
    .orderBy(desc(attempt.capturedAt))
    .limit(HISTORY_LIMIT);

  return {
    voter: shown,
    kept: fields
      .filter(({ key }) => Object.hasOwn(values, key))
      .map((field) => ({ ...field, value: values[field.key]! })),
    tags: (await readTags(scope, [ordinal])).get(ordinal) ?? [],
    ballots: await ballotsOfVoter(scope, ordinal),
    history: attempts.map(({ attempt, memberName, questions }) => ({
      id: attempt.id,
      campaignId,
      voterId: attempt.voterId,
      memberId: attempt.memberId,
      channel: attempt.channel,
      outcome: attempt.outcome!,
      support: attempt.support,
      quality: attempt.quality,
      notes: attempt.notes || null,
      answers: Object.entries(attempt.answers).map(([key, answer]) => ({
        question: questionLabel(
          (questions as { key: string; text: string }[] | null)?.find(
            (asked) => asked.key === key,
          )?.text ?? key,
        ),
        answer: [answer].flat().join(", "),
      })),
      memberName: memberName ?? "",
      capturedAt: attempt.capturedAt.toISOString(),
      syncedAt: attempt.syncedAt.toISOString(),
    })),
  };
}
