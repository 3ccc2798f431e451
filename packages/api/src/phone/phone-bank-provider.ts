import type { AssignmentProvider } from "../team";
import { stopCalling } from "./calling/give-back";
import { mayCall } from "./calling/take-seat";
import { teamProgress } from "./calling/team-progress";

export const phoneBankProvider: AssignmentProvider = {
  kind: "phone",

  async assignedTo(scope, member, services) {
    const rows = await scope.prepared<{
      id: string;
      name: string;
      voterCount: number;
      isPaused: boolean;
    }>(
      `select id, name, voter_count as "voterCount", status = 'paused' as "isPaused" from phone_assignment a
       where campaign_id = $1 and status in ('open', 'paused') and ${mayCall("$2")}
       order by status, created_at desc, id`,
      [scope.campaignId, member.id],
    );
    const assignments = [];
    for (const { name, isPaused, ...row } of rows) {
      const { contacted, attempted, total } = await teamProgress(
        services,
        scope,
        row,
      );
      assignments.push({
        id: row.id,
        kind: this.kind,
        name,
        done: contacted,
        attempted,
        total,
        isPaused,
      });
    }
    return assignments;
  },

  open: (scope) =>
    scope.sql(
      `select id, name from phone_assignment
       where campaign_id = $1 and status in ('open', 'paused') order by created_at desc, id`,
      [scope.campaignId],
    ),

  release: (scope, memberId) => stopCalling(scope, { memberId }),
};
