import { desc, inArray } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";

import type { AssignmentProvider } from "../team";
import { stopCalling } from "./calling/give-back";
import { mayCall } from "./calling/take-seat";
import { teamProgress } from "./queue/queue-progress";

export const phoneBankProvider: AssignmentProvider = {
  kind: "phone",

  async assignedTo(scope, member, services) {
    const rows = await scope.prepared<{
      id: string;
      name: string;
      phoneCount: number;
      isPaused: boolean;
    }>(
      `select id, name, phone_count as "phoneCount", status = 'paused' as "isPaused" from phone_assignment a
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
    scope.db
      .select({
        id: phoneAssignment.id,
        name: phoneAssignment.name,
        onlyAssignees: phoneAssignment.onlyAssignees,
      })
      .from(phoneAssignment)
      .where(
        ofCampaign(
          scope,
          phoneAssignment,
          inArray(phoneAssignment.status, ["open", "paused"]),
        ),
      )
      .orderBy(desc(phoneAssignment.createdAt), phoneAssignment.id),

  release: (scope, memberId) => stopCalling(scope, { memberId }),
};
