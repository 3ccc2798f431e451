import { and, eq, inArray } from "drizzle-orm";

import { petition } from "@field/db/schema/petitions";
import { assignee } from "@field/db/schema/work";

import type { WorkProvider } from "../work";
import { readPetitions } from "./read-petitions";

export const petitionWork: WorkProvider = {
  kind: "petition",

  async assignedTo(scope, member) {
    const theirs = scope.db
      .select({ id: assignee.assignmentId })
      .from(assignee)
      .where(
        and(
          eq(assignee.campaignId, scope.campaignId),
          eq(assignee.memberId, member.id),
        ),
      );
    const petitions = await readPetitions(scope, inArray(petition.id, theirs));
    return petitions.map(({ id, title, validCount, threshold }) => ({
      id,
      kind: this.kind,
      name: title,
      done: validCount,
      total: threshold,
    }));
  },

  async open(scope) {
    const petitions = await readPetitions(scope);
    return petitions.map(({ id, title }) => ({ id, name: title }));
  },
};
