import type { SQL } from "drizzle-orm";
import { and, eq, lte, max } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { assistantMessage } from "@field/db/schema/assistant/assistant";
import type {
  AssistantMessage,
  AssistantReply,
} from "@field/validators/assistant/assistant";
import { ASSISTANT_LIMITS } from "@field/validators/assistant/assistant-options";

function ownedBy(
  { campaignId }: CampaignScope,
  memberId: string,
): SQL | undefined {
  return and(
    eq(assistantMessage.campaignId, campaignId),
    eq(assistantMessage.memberId, memberId),
  );
}

/** Oldest first. */
export async function readHistory(
  scope: CampaignScope,
  memberId: string,
): Promise<AssistantMessage[]> {
  const rows = await scope.db
    .select()
    .from(assistantMessage)
    .where(ownedBy(scope, memberId))
    .orderBy(assistantMessage.position);
  return rows.map(({ id, role, text, actions, createdAt }) => ({
    id,
    memberId,
    role,
    text,
    actions,
    createdAt: createdAt.toISOString(),
  }));
}

/** The only write that a question leads to. It happens after the answer is complete. */
export async function keepExchange(
  scope: CampaignScope,
  memberId: string,
  question: string,
  reply: AssistantReply,
): Promise<void> {
  const { db, campaignId, now } = scope;
  const [latest] = await db
    .select({ position: max(assistantMessage.position) })
    .from(assistantMessage)
    .where(ownedBy(scope, memberId));
  const position = (latest?.position ?? 0) + 2;
  const both = { campaignId, memberId, createdAt: now };
  await db.insert(assistantMessage).values([
    {
      ...both,
      position: position - 1,
      role: "user",
      text: question,
      actions: [],
    },
    { ...both, position, role: "assistant", ...reply },
  ]);
  await db
    .delete(assistantMessage)
    .where(
      and(
        ownedBy(scope, memberId),
        lte(
          assistantMessage.position,
          position - ASSISTANT_LIMITS.messagesKept,
        ),
      ),
    );
}

export async function forgetHistory(
  scope: CampaignScope,
  memberId: string,
): Promise<void> {
  await scope.db.delete(assistantMessage).where(ownedBy(scope, memberId));
}
