import { naturalOrder } from "@field/rules/platform/natural-order";

import type { AssignmentProvider } from "../team";
import { dispatchedTo, lockTurf } from "./find-turfs";
import { surveyTurf, surveyTurfs } from "./survey-turfs";

const LEAST_STAFFED_FIRST = `
  select id from turf where campaign_id = $1 and id = any ($2::uuid[])
  order by dispatched_at is null,
    (select count(*) from assignee where campaign_id = $1 and assignment_id = turf.id), length(name), name, id`;

export const turfProvider: AssignmentProvider = {
  kind: "canvass",

  async assignedTo(scope, member) {
    const surveys = await surveyTurfs(
      scope,
      await dispatchedTo(scope, member.id),
    );
    return surveys.map(({ summary: { id, name, progress } }) => ({
      id,
      kind: this.kind,
      name,
      done: progress.contacted,
      attempted: progress.attempted,
      total: progress.voters,
    }));
  },

  async open(scope) {
    const turfs = await scope.sql<{ id: string; name: string }>(
      `select id, name || case when dispatched_at is null then ' (draft)' else '' end as name
       from turf where campaign_id = $1`,
      [scope.campaignId],
    );
    return turfs.sort((a, b) => naturalOrder.compare(a.name, b.name));
  },

  /** One unfinished turf each, spread evenly over the pool. */
  async pickForNewcomer(scope, ids) {
    const pool = [scope.campaignId, ids];
    // People who join at the same instant take turns, or they would all get the same turf.
    await scope.sql(
      "select from turf where campaign_id = $1 and id = any ($2::uuid[]) order by id for no key update",
      pool,
    );
    for (const { id } of await scope.sql<{ id: string }>(
      LEAST_STAFFED_FIRST,
      pool,
    )) {
      const { summary } = await surveyTurf(scope, await lockTurf(scope, id));
      if (summary.status !== "complete") return [id];
    }
    return [];
  },
};
