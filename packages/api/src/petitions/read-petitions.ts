import { and, desc, eq } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { petition } from "@field/db/schema/petitions/petitions";
import type { Petition } from "@field/validators/petitions/petitions";

import { found, refuse } from "../platform/errors";
import type { Membership } from "../platform/identify";
import { isAssigned } from "../team";

const { id, title, jurisdiction, validCount, threshold } = petition;

/** Newest first. */
export function readPetitions(
  { db, campaignId }: CampaignScope,
  condition?: SQL,
): Promise<Petition[]> {
  return db
    .select({ id, title, jurisdiction, validCount, threshold })
    .from(petition)
    .where(and(eq(petition.campaignId, campaignId), condition))
    .orderBy(desc(petition.createdAt), id);
}

export async function readPetition(
  scope: CampaignScope,
  petitionId: string,
): Promise<Petition> {
  const [row] = await readPetitions(scope, eq(id, petitionId));
  return found(row, "petition");
}

/** An admin may collect without being assigned. */
export async function requireCollector(
  scope: CampaignScope,
  member: Membership,
  petitionId: string,
): Promise<void> {
  if (
    member.role !== "admin" &&
    !member.removal?.assignmentIds.includes(petitionId) &&
    !(await isAssigned(scope, petitionId, member.id))
  )
    throw refuse(
      "FORBIDDEN",
      /* i18n */ "You are not assigned to this petition. Ask an organizer to add you.",
    );
}
