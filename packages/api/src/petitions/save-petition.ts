import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { petition } from "@field/db/schema/petitions/petitions";
import type {
  NewPetition,
  PetitionChange,
} from "@field/validators/petitions/petitions";

import { notify, setAssignees } from "../team";
import { readPetition } from "./read-petitions";

export async function createPetition(
  scope: CampaignScope,
  { assigneeIds = [], ...fields }: NewPetition,
): Promise<string> {
  const id = randomUUID();
  await scope.db.insert(petition).values({
    ...fields,
    id,
    campaignId: scope.campaignId,
    createdAt: scope.now,
  });
  await assignCollectors(scope, { id, title: fields.title }, assigneeIds);
  return id;
}

export async function changePetition(
  scope: CampaignScope,
  { id, assigneeIds, assigneesSeen, ...changes }: PetitionChange,
): Promise<void> {
  const { title } = await readPetition(scope, id);
  const fields = { ...changes, title: changes.title ?? title };
  await scope.db
    .update(petition)
    .set(fields)
    .where(and(eq(petition.campaignId, scope.campaignId), eq(petition.id, id)));
  if (assigneeIds)
    await assignCollectors(
      scope,
      { id, title: fields.title },
      assigneeIds,
      assigneesSeen,
    );
}

async function assignCollectors(
  scope: CampaignScope,
  { id, title }: { id: string; title: string },
  memberIds: string[],
  seen?: string[],
): Promise<void> {
  const added = await setAssignees(
    scope,
    { id, kind: "petition" },
    memberIds,
    seen,
  );
  await notify(scope, added, {
    text: /* i18n */ `You have signatures to collect: ${title}`,
    path: `/collect/${id}`,
  });
}
