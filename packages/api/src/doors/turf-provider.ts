import { eq, isNull, sql } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import { turf } from "@field/db/schema/doors/turfs";
import { assignee } from "@field/db/schema/team/assignments";
import { naturalOrder } from "@field/rules/platform/natural-order";

import type { AssignmentProvider } from "../team";
import { dispatchedTo, findTurfs, lockTurf } from "./find-turfs";
import { surveyTurf, surveyTurfs } from "./survey-turfs";

export const turfProvider: AssignmentProvider = {
  kind: "canvass",

  async assignedTo(scope, member) {
    const surveys = await surveyTurfs(
      scope,
      await dispatchedTo(scope, member.id),
    );
    return surveys.map(({ summary: { id, name, status, progress } }) => ({
      id,
      kind: this.kind,
      name,
      done: progress.contacted,
      attempted: progress.attempted,
      total: progress.voters,
      isComplete: status === "complete",
    }));
  },

  async open(scope) {
    const turfs = await scope.db
      .select({ id: turf.id, name: turf.name, dispatchedAt: turf.dispatchedAt })
      .from(turf)
      .where(ofCampaign(scope, turf));
    return turfs
      .map(({ id, name, dispatchedAt }) => ({
        id,
        name: dispatchedAt ? name : `${name} (draft)`,
      }))
      .sort((a, b) => naturalOrder.compare(a.name, b.name));
  },

  async finished(scope, ids) {
    const turfs = await findTurfs(scope, isAnyOf(turf.id, ids));
    return (await surveyTurfs(scope, turfs)).flatMap(({ summary }) =>
      summary.status === "complete" ? summary.id : [],
    );
  },

  /** One unfinished turf each, spread evenly over the pool. */
  async pickForNewcomer(scope, ids) {
    const pool = () =>
      scope.db
        .select({ id: turf.id })
        .from(turf)
        .where(ofCampaign(scope, turf, isAnyOf(turf.id, ids)));
    // People who join at the same instant take turns, or they would all get the same turf.
    await pool().orderBy(turf.id).for("no key update");
    const leastStaffedFirst = await pool().orderBy(
      isNull(turf.dispatchedAt),
      scope.db.$count(
        assignee,
        ofCampaign(scope, assignee, eq(assignee.assignmentId, turf.id)),
      ),
      sql`length(${turf.name})`,
      turf.name,
      turf.id,
    );
    for (const { id } of leastStaffedFirst) {
      const { summary } = await surveyTurf(scope, await lockTurf(scope, id));
      if (summary.status !== "complete") return [id];
    }
    return [];
  },
};
