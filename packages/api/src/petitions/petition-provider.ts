import { inArray } from "drizzle-orm";

import { petition } from "@field/db/schema/petitions/petitions";

import type { AssignmentProvider } from "../team";
import { workOf } from "../team";
import { readPetitions } from "./read-petitions";

export const petitionProvider: AssignmentProvider = {
  kind: "petition",

  async assignedTo(scope, member) {
    const theirs = workOf(scope, member.id);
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
